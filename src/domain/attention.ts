/** The rules of "Needs attention". */
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import {getDueAmount} from './balance';
import {toThousandths} from './money';
import {formatCount} from './text';
import {serializeInstant} from './time/intervals';
import {
  addLocalDays,
  countDaysBetween,
  type LocalDate,
} from './time/localDates';
import {getDayInterval, toWallTime} from './time/zonedTime';
import type {Booking} from './types';

export const ATTENTION_DAYS = 14;

type AttentionLists = {
  unconfirmedBookings: Booking[];
  dueBookings: Booking[];
  /** The sum of the balances of `dueBookings`. */
  dueThousandths: number;
};

/** UTC instants compare as text, which saves parsing every cached booking. */
const getLimitInstants = memoize(
  (today: LocalDate, timeZone: string) => {
    const getDayEndText = (dayOffset: number): string =>
      serializeInstant(
        getDayInterval(addLocalDays(today, dayOffset), timeZone).end,
      );
    return {
      todayStart: getDayEndText(-1),
      startLimit: getDayEndText(ATTENTION_DAYS),
      creationLimit: getDayEndText(-ATTENTION_DAYS),
    };
  },
  (...parts) => parts.join(' '),
);

/** Days are whole dates in `timeZone`. An event that is over no longer needs confirming. */
export const findAttentionLists = (
  bookings: Booking[],
  today: LocalDate,
  timeZone: string,
): AttentionLists => {
  const {todayStart, startLimit, creationLimit} = getLimitInstants(
    today,
    timeZone,
  );
  const unconfirmedBookings = bookings.filter(
    ({status, start, end, createdAt}) =>
      status === 'pending' &&
      end > todayStart &&
      (start < startLimit || createdAt < creationLimit),
  );
  const dueBookings = bookings.filter(
    booking => booking.start < startLimit && getDueAmount(booking) !== null,
  );
  return {
    unconfirmedBookings,
    dueBookings,
    dueThousandths: sumBy(dueBookings, booking =>
      toThousandths(getDueAmount(booking) ?? '0'),
    ),
  };
};

/** How near the event is or, for a distant one, how long its booking has waited. */
export const describeUrgency = (
  booking: Booking,
  today: LocalDate,
  timeZone: string,
): string => {
  const [daysToStart, daysToCreation] = [booking.start, booking.createdAt].map(
    instant =>
      countDaysBetween(today, toWallTime(Date.parse(instant), timeZone).date),
  );
  if (daysToStart > ATTENTION_DAYS) {
    return `Waiting for ${formatCount(-daysToCreation, 'day')}`;
  }
  if (daysToStart === 0) {
    return 'Event today';
  }
  const dayText = formatCount(Math.abs(daysToStart), 'day');
  return daysToStart > 0 ? `Event in ${dayText}` : `Event ${dayText} ago`;
};
