/** Mirrors `DUE_AMOUNT` on the server, which the reports add up. */
import {fromThousandths, toThousandths} from './money';
import type {Booking} from './types';

export const hasUnrecordedPayment = ({
  paymentStatus,
  paidAmount,
}: Booking): boolean => paymentStatus !== 'unpaid' && paidAmount === null;

/** What the client still owes. Null when that is nothing, or when an amount that it needs is missing. */
export const getDueAmount = (booking: Booking): string | null => {
  const {status, totalPrice, paidAmount} = booking;
  if (
    status === 'cancelled' ||
    totalPrice === null ||
    hasUnrecordedPayment(booking)
  ) {
    return null;
  }
  const balance = toThousandths(totalPrice) - toThousandths(paidAmount ?? '0');
  return balance > 0 ? fromThousandths(balance) : null;
};

/** What the client has paid above the price, or null. */
export const getOverpaidAmount = ({
  totalPrice,
  paidAmount,
}: Booking): string | null => {
  if (totalPrice === null || paidAmount === null) {
    return null;
  }
  const excess = toThousandths(paidAmount) - toThousandths(totalPrice);
  return excess > 0 ? fromThousandths(excess) : null;
};
