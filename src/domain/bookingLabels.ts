import {getOccupiedInterval} from './conflicts';
import {formatCount} from './text';
import {parseInterval} from './time/intervals';
import type {TimeFormatter} from './time/timeFormatter';
import type {Booking, Space} from './types';

export const STATUS_LABELS: Record<Booking['status'], string> = {
  pending: 'Pending',
  confirmed: 'Confirmed',
  cancelled: 'Cancelled',
};

export const PAYMENT_LABELS: Record<Booking['paymentStatus'], string> = {
  unpaid: 'Unpaid',
  deposit_paid: 'Deposit paid',
  paid: 'Paid',
};

/** The sentence that a screen reader speaks for a booking in a list or on the calendar. */
export const describeBooking = (
  booking: Booking,
  space: Space | undefined,
  {formatDateTimeRange}: TimeFormatter,
): string =>
  [
    booking.clientName,
    space?.name,
    formatDateTimeRange(parseInterval(booking)),
    formatCount(booking.guestCount, 'guest'),
    STATUS_LABELS[booking.status],
    PAYMENT_LABELS[booking.paymentStatus],
  ].join(', ');

export const listTurnaroundTexts = (
  booking: Booking,
  {formatTime}: TimeFormatter,
): string[] => {
  const {start, end} = getOccupiedInterval(booking);
  return [
    ...(booking.setupMinutes > 0 ? [`set-up from ${formatTime(start)}`] : []),
    ...(booking.cleanupMinutes > 0
      ? [`clean-up until ${formatTime(end)}`]
      : []),
  ];
};
