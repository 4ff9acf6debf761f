/** All conversion between instants and wall time in a workspace's zone. */
import {getTimezoneOffset} from 'date-fns-tz/getTimezoneOffset';
import memoize from 'lodash/memoize';
import {DAY_MS, MINUTE_MS, type Instant, type Interval} from './intervals';
import {
  addLocalDays,
  addLocalMonths,
  getMonthStart,
  toMinuteOfDay,
  type LocalDate,
  type WallTime,
} from './localDates';
import {getDeviceZoneName} from './zoneNames';

const buildCacheKey = (...parts: unknown[]): string => parts.join(' ');

const getWallClock = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone: getDeviceZoneName(timeZone),
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

/** date-fns-tz is off by an hour next to a clock change, so exact offsets come from Intl. */
const readOffset = (instant: Instant, timeZone: string): number => {
  const parts = getWallClock(timeZone).formatToParts(instant);
  const {year, month, day, hour, minute} = Object.fromEntries(
    parts.map(part => [part.type, Number(part.value)]),
  );
  // Some engines print midnight as hour 24.
  const wallMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallMs - (instant - (instant % MINUTE_MS));
};

/** The offset that holds for a whole UTC day, or null on a day with a clock change. */
const getConstantOffset = memoize(
  (dayIndex: number, timeZone: string): number | null => {
    const offset = readOffset(dayIndex * DAY_MS, timeZone);
    return offset === readOffset((dayIndex + 1) * DAY_MS, timeZone)
      ? offset
      : null;
  },
  buildCacheKey,
);

/** Cached by day, since each Intl call on Hermes crosses into the operating system. */
const getOffset = (instant: Instant, timeZone: string): number =>
  getConstantOffset(Math.floor(instant / DAY_MS), timeZone) ??
  readOffset(instant, timeZone);

/** The offsets before and after any clock change on `date`. */
const getSurroundingOffsets = memoize(
  (date: LocalDate, timeZone: string): number[] =>
    [-2, 2].map(dayCount =>
      getTimezoneOffset(
        getDeviceZoneName(timeZone),
        Date.parse(date) + dayCount * DAY_MS,
      ),
    ),
  buildCacheKey,
);

const toWallMs = ({date, time}: WallTime): number =>
  Date.parse(date) + toMinuteOfDay(time) * MINUTE_MS;

export const toWallTime = (instant: Instant, timeZone: string): WallTime => {
  const isoText = new Date(
    instant + getOffset(instant, timeZone),
  ).toISOString();
  return {date: isoText.slice(0, 10), time: isoText.slice(11, 16)};
};

/** A repeated `wallTime` means its first occurrence; a skipped one moves past the gap. */
export const toInstant = (wallTime: WallTime, timeZone: string): Instant => {
  const wallMs = toWallMs(wallTime);
  const offsets = getSurroundingOffsets(wallTime.date, timeZone);
  const matchingOffset = offsets.find(
    offset => getOffset(wallMs - offset, timeZone) === offset,
  );
  return wallMs - (matchingOffset ?? offsets[0]);
};

export const isSkippedTime = (
  wallTime: WallTime,
  timeZone: string,
): boolean => {
  const instant = toInstant(wallTime, timeZone);
  return instant + getOffset(instant, timeZone) !== toWallMs(wallTime);
};

export const getDayStart = memoize(
  (date: LocalDate, timeZone: string): Instant =>
    toInstant({date, time: '00:00'}, timeZone),
  buildCacheKey,
);

const getDayEnd = memoize(
  (date: LocalDate, timeZone: string): Instant =>
    getDayStart(addLocalDays(date, 1), timeZone),
  buildCacheKey,
);

/** From the start of `firstDate` to the end of `lastDate`. */
export const getDateRangeInterval = (
  firstDate: LocalDate,
  lastDate: LocalDate,
  timeZone: string,
): Interval => ({
  start: getDayStart(firstDate, timeZone),
  end: getDayEnd(lastDate, timeZone),
});

export const getDayInterval = (date: LocalDate, timeZone: string): Interval =>
  getDateRangeInterval(date, date, timeZone);

export const getMonthInterval = (
  monthStart: LocalDate,
  timeZone: string,
): Interval => ({
  start: getDayStart(monthStart, timeZone),
  end: getDayStart(addLocalMonths(monthStart, 1), timeZone),
});

/** The last date that `interval` occupies. One that ends at midnight stays on the day before. */
export const getLastDate = (interval: Interval, timeZone: string): LocalDate =>
  toWallTime(interval.end - 1, timeZone).date;

/** The first date of each month that `interval` overlaps. */
export const listMonthStarts = (
  interval: Interval,
  timeZone: string,
): LocalDate[] => {
  const lastDate = getLastDate(interval, timeZone);
  const monthStarts: LocalDate[] = [];
  for (
    let month = getMonthStart(toWallTime(interval.start, timeZone).date);
    month <= lastDate;
    month = addLocalMonths(month, 1)
  ) {
    monthStarts.push(month);
  }
  return monthStarts;
};
