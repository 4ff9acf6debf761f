import {getDueAmount, hasUnrecordedPayment} from './balance';
import {PAYMENT_LABELS} from './bookingLabels';
import {parseInterval} from './time/intervals';
import type {TimeFormatter} from './time/timeFormatter';
import {getLastDate, toWallTime} from './time/zonedTime';
import type {Booking, EventType, Space, Workspace} from './types';

const STATUS_TEXTS: Record<Booking['status'], string> = {
  pending: 'is not confirmed yet',
  confirmed: 'is confirmed',
  cancelled: 'is cancelled',
};

type ConfirmationSource = {
  booking: Booking;
  workspace: Workspace;
  space?: Space;
  eventType?: EventType;
};

/** The message for the client. It always has the year, and never the team's notes. */
export const buildConfirmationText = (
  {booking, workspace, space, eventType}: ConfirmationSource,
  {
    formatDate,
    formatTime,
    formatMoney,
  }: TimeFormatter & {formatMoney: (amount: string) => string},
): string => {
  const interval = parseInterval(booking);
  const [startDate, endDate] = [interval.start, interval.end].map(
    instant => toWallTime(instant, workspace.timeZone).date,
  );
  const startText = `${formatDate(startDate, 'long', true)}, ${formatTime(interval.start)}`;
  const dueAmount = getDueAmount(booking);
  return [
    `Your booking at ${workspace.name} ${STATUS_TEXTS[booking.status]}.\n`,
    `Name: ${booking.clientName}`,
    eventType && `Event: ${eventType.name}`,
    getLastDate(interval, workspace.timeZone) === startDate
      ? `When: ${startText}–${formatTime(interval.end)}`
      : `When: ${startText} to ${formatDate(endDate, 'long', true)}, ${formatTime(interval.end)}`,
    space && `Where: ${space.name}`,
    `Guests: ${booking.guestCount}`,
    booking.totalPrice && `Total: ${formatMoney(booking.totalPrice)}`,
    booking.paidAmount && `Paid: ${formatMoney(booking.paidAmount)}`,
    hasUnrecordedPayment(booking) &&
      `Payment: ${PAYMENT_LABELS[booking.paymentStatus]}`,
    dueAmount && `Still to pay: ${formatMoney(dueAmount)}`,
  ]
    .filter(Boolean)
    .join('\n');
};
