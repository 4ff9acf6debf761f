/** Which hours of a day the calendar shows, and where. */
import clamp from 'lodash/clamp';
import min from 'lodash/min';
import range from 'lodash/range';
import {MINUTES_PER_DAY, toMinuteOfDay} from '../time/localDates';
import type {Workspace} from '../types';
import type {MinuteRange, Segment} from './segments';

export const MINUTES_PER_HOUR = 60;

const TICK_STEPS_MINUTES = [60, 120, 180, 240, 360];
const LONGEST_TICK_STEP_MINUTES = 480;

const NIGHT_AXIS_MINUTES = 90;
const MAX_LOOK_BACK_MINUTES = 180;

/** A linear range of the day. The time before it is compressed into `nightLength`, in axis minutes. */
export type TimeAxis = MinuteRange & {nightLength: number};

/** False for a segment that only continues something: from the night before, or as clean-up. */
const startsOnItsDate = ({kind, startMinute}: Segment): boolean =>
  startMinute > 0 && kind !== 'cleanup';

const floorToHour = (minute: number): number =>
  Math.floor(minute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;

/**
 * The opening hours, widened to whole hours that show every segment. What runs on from midnight
 * gets a compressed night, so that one late party does not shrink the whole week's bars.
 */
export const getTimeAxis = (
  segments: Segment[],
  {openingTime, closingTime}: Workspace,
): TimeAxis => {
  const timedSegments = segments.filter(
    ({kind, startMinute, endMinute}) =>
      kind !== 'block' || endMinute - startMinute < MINUTES_PER_DAY,
  );
  const startMinute = floorToHour(
    Math.min(
      toMinuteOfDay(openingTime),
      ...timedSegments
        .filter(startsOnItsDate)
        .map(segment => segment.startMinute),
    ),
  );
  const lastMinute = Math.max(
    toMinuteOfDay(closingTime),
    ...timedSegments.map(segment => segment.endMinute),
  );
  const hasNight = timedSegments.some(
    segment => segment.startMinute < startMinute,
  );
  return {
    startMinute,
    endMinute: Math.ceil(lastMinute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    nightLength: hasNight ? Math.min(NIGHT_AXIS_MINUTES, startMinute) : 0,
  };
};

/** The distance of a wall-clock minute from the start of the axis, in axis minutes. */
export const toAxisOffset = (
  minute: number,
  {startMinute, endMinute, nightLength}: TimeAxis,
): number =>
  minute < startMinute
    ? (minute / startMinute) * nightLength
    : nightLength + Math.min(minute, endMinute) - startMinute;

export const fromAxisOffset = (
  offset: number,
  {startMinute, endMinute, nightLength}: TimeAxis,
): number =>
  offset >= 0 && offset < nightLength
    ? (offset / nightLength) * startMinute
    : clamp(startMinute + offset - nightLength, startMinute, endMinute - 1);

/** Round hours within the range, at least `minStepMinutes` apart and half that from its end. */
export const listTickMinutes = (
  {startMinute, endMinute}: MinuteRange,
  minStepMinutes: number,
): number[] => {
  const step =
    TICK_STEPS_MINUTES.find(candidate => candidate >= minStepMinutes) ??
    LONGEST_TICK_STEP_MINUTES;
  return range(
    Math.ceil(startMinute / step) * step,
    endMinute - minStepMinutes / 2,
    step,
  );
};

/**
 * The hour at the top of Day when it opens. With `currentMinute`, for today, it shows that time and
 * the start of what is on. Otherwise it shows the first start, or else the end of what runs on from
 * the night before, or else the opening time.
 */
export const getTopMinute = (
  segments: Segment[],
  {openingTime}: Workspace,
  currentMinute: number | null,
): number => {
  const focusMinute =
    currentMinute ??
    min(segments.filter(startsOnItsDate).map(({startMinute}) => startMinute)) ??
    min(
      segments
        .map(({endMinute}) => endMinute)
        .filter(end => end < MINUTES_PER_DAY),
    ) ??
    toMinuteOfDay(openingTime);
  const leadMinute = floorToHour(focusMinute) - MINUTES_PER_HOUR;
  const unfinishedStarts = segments
    .filter(
      ({startMinute, endMinute}) =>
        endMinute >= focusMinute &&
        startMinute >= focusMinute - MAX_LOOK_BACK_MINUTES,
    )
    .map(({startMinute}) => startMinute);
  return Math.max(floorToHour(Math.min(leadMinute, ...unfinishedStarts)), 0);
};
