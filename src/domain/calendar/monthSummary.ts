import groupBy from 'lodash/groupBy';
import {coversSpace} from '../conflicts';
import {formatCount} from '../text';
import {
  areOverlapping,
  containsInterval,
  mergeIntervals,
  parseInterval,
  type Interval,
} from '../time/intervals';
import type {LocalDate} from '../time/localDates';
import {getDayInterval, toWallTime} from '../time/zonedTime';
import type {Booking} from '../types';
import type {FilteredSchedule} from './filters';
import {listDates, type Period} from './periods';

/** `full` means that every shown space is blocked all day. */
type BlockCoverage = 'none' | 'partial' | 'full';

export type DaySummary = {
  /** Cancelled ones come last, so that they never displace an active one. */
  bookings: Booking[];
  blockCoverage: BlockCoverage;
};

/** A date heading, or a booking under it. */
export type AgendaRow = LocalDate | Booking;

const getBlockCoverage = (
  {blocks, spaces}: FilteredSchedule,
  day: Interval,
): BlockCoverage => {
  const dayBlocks = blocks.filter(block =>
    areOverlapping(parseInterval(block), day),
  );
  const intervalsBySpace = spaces.map(space =>
    mergeIntervals(
      dayBlocks
        .filter(block => coversSpace(block, space.id))
        .map(parseInterval),
    ),
  );
  if (intervalsBySpace.every(intervals => intervals.length === 0)) {
    return 'none';
  }
  return intervalsBySpace.every(intervals =>
    intervals.some(interval => containsInterval(interval, day)),
  )
    ? 'full'
    : 'partial';
};

export const summarizeDays = (
  schedule: FilteredSchedule,
  period: Period,
  timeZone: string,
): Record<LocalDate, DaySummary> => {
  const entries = [
    ...schedule.bookings.filter(({status}) => status !== 'cancelled'),
    ...schedule.bookings.filter(({status}) => status === 'cancelled'),
  ].map(booking => ({booking, interval: parseInterval(booking)}));
  return Object.fromEntries(
    listDates(period).map(date => {
      const day = getDayInterval(date, timeZone);
      const bookings = entries
        .filter(({interval}) => areOverlapping(interval, day))
        .map(({booking}) => booking);
      return [date, {bookings, blockCoverage: getBlockCoverage(schedule, day)}];
    }),
  );
};

/** `2 bookings, 1 pending, partly blocked`, or nothing for an empty day. */
export const describeDay = ({bookings, blockCoverage}: DaySummary): string => {
  const {pending = [], cancelled = []} = groupBy(bookings, 'status');
  const activeCount = bookings.length - cancelled.length;
  return [
    activeCount > 0 && formatCount(activeCount, 'booking'),
    pending.length > 0 && `${pending.length} pending`,
    cancelled.length > 0 && `${cancelled.length} cancelled`,
    blockCoverage === 'partial' && 'partly blocked',
    blockCoverage === 'full' && 'blocked',
  ]
    .filter(Boolean)
    .join(', ');
};

/** `bookings` are sorted by start. One that began before `firstDate` is listed under that date. */
export const buildAgenda = (
  bookings: Booking[],
  firstDate: LocalDate,
  timeZone: string,
): AgendaRow[] => {
  const bookingsByDate = groupBy(bookings, booking => {
    const {date} = toWallTime(Date.parse(booking.start), timeZone);
    return date < firstDate ? firstDate : date;
  });
  return Object.entries(bookingsByDate).flatMap(([date, dateBookings]) => [
    date,
    ...dateBookings,
  ]);
};
