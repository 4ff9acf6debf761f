import sortBy from 'lodash/sortBy';

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** Half-open: includes `start` and excludes `end`. */
export type Interval = {start: Instant; end: Instant};
export type IsoInterval = {start: string; end: string};

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const parseInterval = ({start, end}: IsoInterval): Interval => ({
  start: Date.parse(start),
  end: Date.parse(end),
});

/** Omits zero milliseconds, as the server does, so that equal instants are equal text. */
export const serializeInstant = (instant: Instant): string =>
  new Date(instant).toISOString().replace('.000Z', 'Z');

export const serializeInterval = ({start, end}: Interval): IsoInterval => ({
  start: serializeInstant(start),
  end: serializeInstant(end),
});

export const areOverlapping = (first: Interval, second: Interval): boolean =>
  first.start < second.end && second.start < first.end;

export const containsInterval = (outer: Interval, inner: Interval): boolean =>
  outer.start <= inner.start && inner.end <= outer.end;

export const getDurationMinutes = ({start, end}: Interval): number =>
  Math.round((end - start) / MINUTE_MS);

/** Joins the intervals that overlap or touch, and sorts the result. */
export const mergeIntervals = (intervals: Interval[]): Interval[] => {
  const merged: Interval[] = [];
  for (const {start, end} of sortBy(intervals, 'start')) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      merged.push({start, end});
    }
  }
  return merged;
};
