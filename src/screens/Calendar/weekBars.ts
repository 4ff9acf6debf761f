/** The geometry of the bars in one row of Week. */
import partition from 'lodash/partition';
import type {PositionedSegment} from '../../domain/calendar/laneLayout';
import {getMinuteLeft, SEGMENT_GAP, type WeekMetrics} from './gridMetrics';
import type {Frame} from './types';

const MIN_BAR_SIZE = 4;
const MIN_NAME_WIDTH = 52;
const NAME_MARGIN = 4;

type WeekBar = {segment: PositionedSegment; frame: Frame};
export type OuterName = {frame: Frame; alignItems: 'flex-start' | 'flex-end'};

const getRight = ({frame}: WeekBar): number => frame.left + frame.width;

export const buildWeekBar = (
  segment: PositionedSegment,
  metrics: WeekMetrics,
  laneHeight: number,
): WeekBar => {
  const left = getMinuteLeft(segment.startMinute, metrics) + 1;
  const right = getMinuteLeft(segment.endMinute, metrics);
  const height = (segment.laneEnd - segment.laneStart) * laneHeight;
  return {
    segment,
    frame: {
      left,
      width: Math.max(right - left, MIN_BAR_SIZE),
      top: segment.laneStart * laneHeight + SEGMENT_GAP / 2,
      height: Math.max(height - SEGMENT_GAP, MIN_BAR_SIZE),
    },
  };
};

/**
 * Finds room beside a booking's bar when the name does not fit in it. Only the first bar of a lane
 * may use its left side, so two names never share a gap.
 */
export const findOuterName = (
  {segment, frame}: WeekBar,
  bars: WeekBar[],
  metrics: WeekMetrics,
): OuterName | null => {
  const fillsLane = segment.laneEnd - segment.laneStart === 1;
  if (
    segment.kind !== 'booking' ||
    !fillsLane ||
    frame.width >= MIN_NAME_WIDTH
  ) {
    return null;
  }
  const laneBars = bars.filter(
    bar =>
      bar.segment.laneStart < segment.laneEnd &&
      segment.laneStart < bar.segment.laneEnd,
  );
  const [ownBars, otherBars] = partition(
    laneBars,
    bar => bar.segment.item === segment.item,
  );
  const ownLeft = Math.min(...ownBars.map(bar => bar.frame.left)) - NAME_MARGIN;
  const ownRight = Math.max(...ownBars.map(getRight)) + NAME_MARGIN;
  const [laterBars, earlierBars] = partition(
    otherBars,
    bar => bar.frame.left > frame.left,
  );
  const gapRight = Math.min(
    getMinuteLeft(metrics.axis.endMinute, metrics),
    ...laterBars.map(bar => bar.frame.left),
  );
  if (gapRight - ownRight >= MIN_NAME_WIDTH) {
    return {
      frame: {...frame, left: ownRight, width: gapRight - ownRight},
      alignItems: 'flex-start',
    };
  }
  return earlierBars.length === 0 && ownLeft >= MIN_NAME_WIDTH
    ? {frame: {...frame, left: 0, width: ownLeft}, alignItems: 'flex-end'}
    : null;
};
