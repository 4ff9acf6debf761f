/** Search of the cached bookings, for when the server cannot be asked. */
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import {foldText} from './text';
import type {Instant} from './time/intervals';
import type {Booking} from './types';

const MIN_PHONE_QUERY_DIGITS = 3;

/** `words` matches each word in any client field; `client` matches the whole client name. */
export type BookingQuery = {kind: 'words' | 'client'; text: string};

const splitWords = (text: string): string[] =>
  foldText(text).trim().split(/\s+/);

/** Drops formatting and the leading zeros of a trunk or international prefix. */
const extractDigits = (phoneText: string): string =>
  phoneText.replace(/\(0\)|\D/g, '').replace(/^0+/, '');

const matchesPhone = ({clientPhone}: Booking, text: string): boolean => {
  const digits = /^[\d\s+()./-]+$/.test(text) ? extractDigits(text) : '';
  return (
    digits.length >= MIN_PHONE_QUERY_DIGITS &&
    extractDigits(clientPhone ?? '').includes(digits)
  );
};

const matchesWords = (
  {clientName, clientPhone, clientEmail, notes}: Booking,
  words: string[],
): boolean => {
  const searchText = foldText(
    [clientName, clientPhone, clientEmail, notes].join(' '),
  );
  return words.every(word => searchText.includes(word));
};

export const isUpcoming = (booking: Booking, now: Instant): boolean =>
  Date.parse(booking.end) > now;

/** Upcoming matches come first, then the most recent, as on the server. */
export const findMatchingBookings = (
  bookings: Booking[],
  {kind, text}: BookingQuery,
  now: Instant,
): Booking[] => {
  const words = splitWords(text);
  const matches = bookings.filter(booking =>
    kind === 'client'
      ? splitWords(booking.clientName).join(' ') === words.join(' ')
      : matchesWords(booking, words) || matchesPhone(booking, text),
  );
  const [upcoming, past] = partition(matches, booking =>
    isUpcoming(booking, now),
  );
  return [
    ...orderBy(upcoming, 'start', 'asc'),
    ...orderBy(past, 'start', 'desc'),
  ];
};
