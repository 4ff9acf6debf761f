/** Cuts bookings and blocks into the parts that fall on one date. */
import {TIME_STEP_MINUTES} from '../../constants/limits';
import {getOccupiedInterval, isActiveBooking} from '../conflicts';
import {
  areOverlapping,
  parseInterval,
  type Instant,
  type Interval,
} from '../time/intervals';
import {
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type LocalDate,
} from '../time/localDates';
import {getDayInterval, toWallTime} from '../time/zonedTime';
import type {Block, Booking, Schedule} from '../types';

export type TurnaroundKind = 'setup' | 'cleanup';

type TimedItem = {interval: Interval} & (
  | {kind: 'block'; item: Block}
  | {kind: 'booking'; item: Booking}
  | {kind: TurnaroundKind; item: Booking}
);

/** Minutes on the wall clock, so that a time is on its line on the day of a clock change too. */
export type MinuteRange = {startMinute: number; endMinute: number};

export type Segment = TimedItem & MinuteRange & {startsEarlier: boolean};

export const getWallMinute = (instant: Instant, timeZone: string): number =>
  toMinuteOfDay(toWallTime(instant, timeZone).time);

const splitBooking = (item: Booking): TimedItem[] => {
  const interval = parseInterval(item);
  const occupied = isActiveBooking(item) ? getOccupiedInterval(item) : interval;
  const parts: TimedItem[] = [
    {kind: 'setup', item, interval: {...occupied, end: interval.start}},
    {kind: 'booking', item, interval},
    {kind: 'cleanup', item, interval: {...occupied, start: interval.end}},
  ];
  return parts.filter(part => part.interval.start < part.interval.end);
};

const toMinuteRange = (
  {start, end}: Interval,
  day: Interval,
  timeZone: string,
): MinuteRange => {
  const startMinute = start <= day.start ? 0 : getWallMinute(start, timeZone);
  const endMinute =
    end >= day.end ? MINUTES_PER_DAY : getWallMinute(end, timeZone);
  return {
    startMinute,
    // Within the hour that a clock change repeats, an end can read earlier than its start.
    endMinute:
      endMinute > startMinute ? endMinute : startMinute + TIME_STEP_MINUTES,
  };
};

export const splitSchedule = ({bookings, blocks}: Schedule): TimedItem[] => [
  ...blocks.map((item): TimedItem => ({
    kind: 'block',
    item,
    interval: parseInterval(item),
  })),
  ...bookings.flatMap(splitBooking),
];

export const clipItemsToDate = (
  items: TimedItem[],
  date: LocalDate,
  timeZone: string,
): Segment[] => {
  const day = getDayInterval(date, timeZone);
  return items
    .filter(({interval}) => areOverlapping(interval, day))
    .map(item => ({
      ...item,
      ...toMinuteRange(item.interval, day, timeZone),
      startsEarlier: item.interval.start < day.start,
    }));
};

export const listSegments = (
  schedule: Schedule,
  date: LocalDate,
  timeZone: string,
): Segment[] => clipItemsToDate(splitSchedule(schedule), date, timeZone);
