/**
 * Bookings and blocks are grouped by the UTC month of their start. A query then reads only a few
 * buckets however large the cache is, and a change rewrites one stored value.
 */
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import {
  DAY_MS,
  areOverlapping,
  parseInterval,
  serializeInstant,
  type Instant,
  type Interval,
  type IsoInterval,
} from '../../domain/time/intervals';

export type TimedRow = IsoInterval & {id: string};
export type Bucket<Row> = Record<string, Row>;
export type MonthBuckets<Row> = Record<string, Bucket<Row>>;

const getMonthKey = (isoInstant: string): string => isoInstant.slice(0, 7);

export const groupByMonth = <Row extends TimedRow>(
  rows: Row[],
): MonthBuckets<Row> =>
  mapValues(
    groupBy(rows, row => getMonthKey(row.start)),
    monthRows => keyBy(monthRows, 'id'),
  );

export const findRow = <Row>(
  buckets: MonthBuckets<Row>,
  id: string,
): Row | undefined => Object.values(buckets).find(bucket => id in bucket)?.[id];

export const listAllRows = <Row>(buckets: MonthBuckets<Row>): Row[] =>
  Object.values(buckets).flatMap(bucket => Object.values(bucket));

/** `row` is the copy that `buckets` holds, whose start names its bucket. */
export const removeRow = <Row extends TimedRow>(
  buckets: MonthBuckets<Row>,
  row: Row | undefined,
): void => {
  if (row) {
    delete buckets[getMonthKey(row.start)][row.id];
  }
};

export const addRow = <Row extends TimedRow>(
  buckets: MonthBuckets<Row>,
  row: Row,
): void => {
  const monthKey = getMonthKey(row.start);
  buckets[monthKey] ??= {};
  buckets[monthKey][row.id] = row;
};

/** One extra day covers a row that a clock change lengthens. */
const getFirstMonthKey = (instant: Instant, maxRowDays: number): string =>
  getMonthKey(serializeInstant(instant - (maxRowDays + 1) * DAY_MS));

/** The buckets that can hold a row that ends after `instant`. No row is longer than `maxRowDays`. */
export const listBucketsFrom = <Row>(
  buckets: MonthBuckets<Row>,
  instant: Instant,
  maxRowDays: number,
): Bucket<Row>[] => {
  const firstMonthKey = getFirstMonthKey(instant, maxRowDays);
  return Object.keys(buckets)
    .filter(monthKey => monthKey >= firstMonthKey)
    .map(monthKey => buckets[monthKey]);
};

/** The rows that overlap `interval`, by start time. No row is longer than `maxRowDays`. */
export const listOverlappingRows = <Row extends TimedRow>(
  buckets: MonthBuckets<Row>,
  interval: Interval,
  maxRowDays: number,
): Row[] => {
  const firstMonthKey = getFirstMonthKey(interval.start, maxRowDays);
  const lastMonthKey = getMonthKey(serializeInstant(interval.end));
  const rows = Object.keys(buckets)
    .filter(monthKey => firstMonthKey <= monthKey && monthKey <= lastMonthKey)
    .flatMap(monthKey => Object.values(buckets[monthKey]))
    .filter(row => areOverlapping(parseInterval(row), interval));
  return sortBy(rows, 'start', 'id');
};

/** The earliest row that starts at or after `isoInstant` and satisfies `predicate`. */
export const findNextRow = <Row extends TimedRow>(
  buckets: MonthBuckets<Row>,
  isoInstant: string,
  predicate: (row: Row) => boolean,
): Row | undefined => {
  const monthKeys = Object.keys(buckets).filter(
    monthKey => monthKey >= getMonthKey(isoInstant),
  );
  for (const monthKey of monthKeys.sort()) {
    const rows = Object.values(buckets[monthKey]).filter(
      row => row.start >= isoInstant && predicate(row),
    );
    if (rows.length > 0) {
      return sortBy(rows, 'start', 'id')[0];
    }
  }
  return undefined;
};
