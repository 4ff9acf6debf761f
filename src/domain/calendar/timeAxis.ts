/** Which hours of a day the calendar shows first. */
import min from 'lodash/min';
import range from 'lodash/range';
import {MINUTES_PER_DAY, toMinuteOfDay} from '../time/localDates';
import type {Workspace} from '../types';
import type {MinuteRange, Segment} from './segments';

export const MINUTES_PER_HOUR = 60;

const TICK_STEPS_MINUTES = [60, 120, 180, 240, 360];
const LONGEST_TICK_STEP_MINUTES = 480;

const isAllDay = ({startMinute, endMinute}: MinuteRange): boolean =>
  startMinute === 0 && endMinute === MINUTES_PER_DAY;

/** The opening hours, widened to whole hours that show every segment. */
export const getVisibleRange = (
  segments: Segment[],
  {openingTime, closingTime}: Workspace,
): MinuteRange => {
  const timedSegments = segments.filter(
    segment => segment.kind !== 'block' || !isAllDay(segment),
  );
  const firstMinute = Math.min(
    toMinuteOfDay(openingTime),
    ...timedSegments.map(segment => segment.startMinute),
  );
  const lastMinute = Math.max(
    toMinuteOfDay(closingTime),
    ...timedSegments.map(segment => segment.endMinute),
  );
  return {
    startMinute: Math.floor(firstMinute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    endMinute: Math.ceil(lastMinute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
  };
};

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
 * The minute that Day opens on for any date but today: the first start, or else the end of what
 * runs on from the night before, or else the opening time.
 */
export const getFocusMinute = (
  segments: Segment[],
  {openingTime}: Workspace,
): number =>
  min(
    segments.map(({startMinute}) => startMinute).filter(start => start > 0),
  ) ??
  min(
    segments
      .map(({endMinute}) => endMinute)
      .filter(end => end < MINUTES_PER_DAY),
  ) ??
  toMinuteOfDay(openingTime);
