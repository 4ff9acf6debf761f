/** Mirrors `DUE_AMOUNT` on the server, which the reports add up. */
import {fromThousandths, toThousandths} from './money';
import type {Booking} from './types';

export const hasUnrecordedPayment = ({
  paymentStatus,
  paidAmount,
}: Booking): boolean => paymentStatus !== 'unpaid' && paidAmount === null;

/**
 * The price minus the money received, in thousandths. Null for a cancelled booking, which owes
 * nothing, and when either amount is missing.
 */
const getBalance = (booking: Booking): number | null => {
  const {status, totalPrice, paidAmount} = booking;
  return status === 'cancelled' ||
    totalPrice === null ||
    hasUnrecordedPayment(booking)
    ? null
    : toThousandths(totalPrice) - toThousandths(paidAmount ?? '0');
};

/** Null unless the client is known to owe something. */
export const getDueAmount = (booking: Booking): string | null => {
  const balance = getBalance(booking) ?? 0;
  return balance > 0 ? fromThousandths(balance) : null;
};

/** Null unless the client has paid more than the price. */
export const getOverpaidAmount = (booking: Booking): string | null => {
  const balance = getBalance(booking) ?? 0;
  return balance < 0 ? fromThousandths(-balance) : null;
};

/** The part of the price that is paid, from 0 to 1, or null when there is no balance. */
export const getPaidRatio = (booking: Booking): number | null => {
  const balance = getBalance(booking);
  if (balance === null) {
    return null;
  }
  return balance > 0
    ? Number(booking.paidAmount) / Number(booking.totalPrice)
    : 1;
};
