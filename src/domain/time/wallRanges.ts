/** The start and end of a booking as a form holds them. */
import isEqual from 'lodash/isEqual';
import {MAX_BOOKING_DAYS} from '../../constants/limits';
import {DAY_MS, type Instant, type Interval} from './intervals';
import {
  MINUTES_PER_DAY,
  addWallMinutes,
  countWallMinutesBetween,
  type LocalTime,
  type WallTime,
} from './localDates';
import {isSkippedTime, toInstant, toWallTime} from './zonedTime';

export type WallRange = {start: WallTime; end: WallTime};

export type WallRangeError =
  'startSkipped' | 'endSkipped' | 'endNotAfterStart' | 'tooLong';

export const toWallRange = (
  {start, end}: Interval,
  timeZone: string,
): WallRange => ({
  start: toWallTime(start, timeZone),
  end: toWallTime(end, timeZone),
});

/**
 * A wall time that `original` also shows keeps that instant, which may be the second occurrence
 * of a repeated hour.
 */
export const toInterval = (
  range: WallRange,
  timeZone: string,
  original?: Interval,
): Interval => {
  const resolveBound = (bound: keyof Interval): Instant =>
    original && isEqual(toWallTime(original[bound], timeZone), range[bound])
      ? original[bound]
      : toInstant(range[bound], timeZone);
  return {start: resolveBound('start'), end: resolveBound('end')};
};

export const validateWallRange = (
  range: WallRange,
  timeZone: string,
  original?: Interval,
): WallRangeError | null => {
  if (isSkippedTime(range.start, timeZone)) {
    return 'startSkipped';
  }
  if (isSkippedTime(range.end, timeZone)) {
    return 'endSkipped';
  }
  const {start, end} = toInterval(range, timeZone, original);
  if (end <= start) {
    return 'endNotAfterStart';
  }
  return end - start > MAX_BOOKING_DAYS * DAY_MS ? 'tooLong' : null;
};

/** Keeps the length on the wall clock. */
export const moveStart = (range: WallRange, start: WallTime): WallRange => ({
  start,
  end: addWallMinutes(start, countWallMinutesBetween(range.start, range.end)),
});

/** An overnight event whose end moves back before midnight ends on its start date again. */
export const changeEndTime = (
  {start, end}: WallRange,
  time: LocalTime,
): WallRange => {
  const isUnderOneDay = countWallMinutesBetween(start, end) < MINUTES_PER_DAY;
  const date = isUnderOneDay && time > start.time ? start.date : end.date;
  return {start, end: {date, time}};
};
