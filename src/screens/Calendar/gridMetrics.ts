/** The sizes of the Day and Week grids, in dp. */
import {MIN_TOUCH_SIZE} from '../../constants/theme';
import {DAYS_PER_WEEK} from '../../domain/calendar/periods';
import {
  listTickMinutes,
  MINUTES_PER_HOUR,
  toAxisOffset,
  type TimeAxis,
} from '../../domain/calendar/timeAxis';

/** For text in a column whose width cannot grow, such as one of seven. */
export const MAX_GRID_FONT_SCALE = 1.3;
export const SEGMENT_GAP = 2;
export const SEGMENT_RADIUS = 6;
export const WEEK_ROW_PADDING = 3;

/** A quarter of an hour holds one line of caption text. */
const HOUR_HEIGHT = 68;
const HOUR_GUTTER_WIDTH = 56;
const MIN_DAY_LANE_WIDTH = 82;

const DATE_COLUMN_WIDTH = 46;
const LANE_MARK_WIDTH = 8;
const LANE_NAME_WIDTH_FRACTION = 0.2;
const MAX_LANE_NAME_WIDTH = 112;
/** With more lanes than this, colour alone no longer tells them apart. */
const MAX_UNNAMED_LANE_COUNT = 4;
const MIN_WEEK_LANE_HEIGHT = 20;
const MIN_TICK_SPACING = 46;
const NIGHT_ICON_CLEARANCE = 30;

type ScreenSize = {width: number; fontScale: number; isWide: boolean};

export type DayMetrics = {
  gutterWidth: number;
  laneWidth: number;
  minuteHeight: number;
  hasOverflow: boolean;
};

export type WeekMetrics = {
  axis: TimeAxis;
  dateWidth: number;
  hasLaneNames: boolean;
  laneLabelWidth: number;
  minuteWidth: number;
  tickMinutes: number[];
  rowHeight: number;
  /** For a day with nothing in any single lane. Lower than `rowHeight` when the week does not fit. */
  emptyRowHeight: number;
};

export const getDayMetrics = (
  {width, fontScale}: ScreenSize,
  laneCount: number,
): DayMetrics => {
  const gutterWidth =
    HOUR_GUTTER_WIDTH * Math.min(fontScale, MAX_GRID_FONT_SCALE);
  const lanesWidth = width - gutterWidth;
  const laneCapacity = lanesWidth / (MIN_DAY_LANE_WIDTH * fontScale);
  const hasOverflow = laneCount > laneCapacity;
  // Half a lane at the edge shows that there are more.
  const visibleLaneCount = hasOverflow
    ? Math.round(laneCapacity) - 0.5
    : laneCount;
  return {
    gutterWidth,
    laneWidth: lanesWidth / visibleLaneCount,
    minuteHeight: (HOUR_HEIGHT * fontScale) / MINUTES_PER_HOUR,
    hasOverflow,
  };
};

export const getWeekMetrics = (
  {width, fontScale, isWide}: ScreenSize,
  viewportHeight: number,
  laneCount: number,
  axis: TimeAxis,
): WeekMetrics => {
  const dateWidth = DATE_COLUMN_WIDTH * fontScale;
  const hasLaneNames = laneCount > (isWide ? 1 : MAX_UNNAMED_LANE_COUNT);
  const laneLabelWidth = hasLaneNames
    ? Math.min(width * LANE_NAME_WIDTH_FRACTION, MAX_LANE_NAME_WIDTH)
    : LANE_MARK_WIDTH;
  const minuteWidth =
    (width - dateWidth - laneLabelWidth - LANE_MARK_WIDTH) /
    toAxisOffset(axis.endMinute, axis);
  const fittingRowHeight = Math.max(
    Math.floor(viewportHeight / DAYS_PER_WEEK),
    MIN_TOUCH_SIZE * fontScale + 2 * WEEK_ROW_PADDING,
  );
  return {
    axis,
    dateWidth,
    hasLaneNames,
    laneLabelWidth,
    minuteWidth,
    tickMinutes: listTickMinutes(
      axis,
      (MIN_TICK_SPACING * fontScale) / minuteWidth,
    ).filter(
      minute =>
        axis.nightLength === 0 ||
        toAxisOffset(minute, axis) * minuteWidth >=
          NIGHT_ICON_CLEARANCE * fontScale,
    ),
    rowHeight: Math.max(
      fittingRowHeight,
      laneCount * MIN_WEEK_LANE_HEIGHT * fontScale + 2 * WEEK_ROW_PADDING,
    ),
    emptyRowHeight: fittingRowHeight,
  };
};

/** The position of a wall-clock minute within a row of Week. */
export const getMinuteLeft = (
  minute: number,
  {axis, minuteWidth}: WeekMetrics,
): number => toAxisOffset(minute, axis) * minuteWidth;
