import uniqBy from 'lodash/uniqBy';
import {MINUTE_MS, type Instant} from '../time/intervals';
import {addLocalDays} from '../time/localDates';
import {toInstant, toWallTime} from '../time/zonedTime';

const HOUR_MS = 60 * MINUTE_MS;
const MORNING_TIME = '09:00';

export type QuickDueTime = {label: string; instant: Instant};

/** The first entry is the default. Every entry lies after `now`. */
export const listQuickDueTimes = (
  now: Instant,
  timeZone: string,
  bookingStart?: Instant,
): QuickDueTime[] => {
  const getMorning = (instant: Instant, dayOffset: number): Instant =>
    toInstant(
      {
        date: addLocalDays(toWallTime(instant, timeZone).date, dayOffset),
        time: MORNING_TIME,
      },
      timeZone,
    );

  const beforeBooking =
    bookingStart === undefined
      ? []
      : [
          {label: 'Day before', instant: getMorning(bookingStart, -1)},
          {label: 'Week before', instant: getMorning(bookingStart, -7)},
          {label: '1 hour before', instant: bookingStart - HOUR_MS},
        ];
  const candidates = [
    ...beforeBooking,
    {label: 'In 1 hour', instant: now - (now % MINUTE_MS) + HOUR_MS},
    {label: 'Tomorrow', instant: getMorning(now, 1)},
    {label: 'Next week', instant: getMorning(now, 7)},
  ];
  return uniqBy(candidates, 'instant').filter(({instant}) => instant > now);
};
