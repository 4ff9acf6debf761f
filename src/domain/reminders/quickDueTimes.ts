import uniqBy from 'lodash/uniqBy';
import {MINUTE_MS, type Instant} from '../time/intervals';
import {addLocalDays, type LocalTime} from '../time/localDates';
import {toInstant, toWallTime} from '../time/zonedTime';

const HOUR_MS = 60 * MINUTE_MS;
const MORNING_TIME = '09:00';
const EVENING_TIME = '18:00';

export type QuickDueTime = {label: string; instant: Instant};

/** The first entry is the default. Every entry lies after `now`. */
export const listQuickDueTimes = (
  now: Instant,
  timeZone: string,
  bookingStart?: Instant,
): QuickDueTime[] => {
  const shiftByDays = (
    instant: Instant,
    dayCount: number,
    time: LocalTime = MORNING_TIME,
  ): Instant =>
    toInstant(
      {date: addLocalDays(toWallTime(instant, timeZone).date, dayCount), time},
      timeZone,
    );

  const beforeBooking =
    bookingStart === undefined
      ? []
      : [
          {label: 'Day before', instant: shiftByDays(bookingStart, -1)},
          {label: 'Week before', instant: shiftByDays(bookingStart, -7)},
          {label: '1 hour before', instant: bookingStart - HOUR_MS},
        ];
  const candidates = [
    ...beforeBooking,
    {label: 'In 1 hour', instant: now - (now % MINUTE_MS) + HOUR_MS},
    {label: 'This evening', instant: shiftByDays(now, 0, EVENING_TIME)},
    {label: 'Tomorrow', instant: shiftByDays(now, 1)},
    {label: 'Next week', instant: shiftByDays(now, 7)},
  ];
  return uniqBy(candidates, 'instant').filter(({instant}) => instant > now);
};
