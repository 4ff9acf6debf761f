/** Which actions a member is offered on a booking. */
import {getDueAmount} from './balance';
import {
  canCreateBooking,
  canEditBooking,
  canEditPayments,
  canManageWorkspace,
} from './permissions';
import type {Booking, Member} from './types';

const AVAILABILITY_RULES = {
  confirm: (member, booking) =>
    canEditBooking(member, booking) && booking.status === 'pending',
  cancel: (member, booking) =>
    canEditBooking(member, booking) && booking.status !== 'cancelled',
  restore: (member, booking) =>
    canEditBooking(member, booking) && booking.status === 'cancelled',
  markDepositPaid: (member, {paymentStatus}) =>
    canEditPayments(member) && paymentStatus === 'unpaid',
  markPaid: (member, {paymentStatus}) =>
    canEditPayments(member) && paymentStatus !== 'paid',
  // Extras that were added after the full payment.
  markBalancePaid: (member, booking) =>
    canEditPayments(member) &&
    booking.paymentStatus === 'paid' &&
    getDueAmount(booking) !== null,
  undoPayment: (member, {paymentStatus}) =>
    canEditPayments(member) && paymentStatus !== 'unpaid',
  editAmounts: canEditPayments,
  bookAgain: canCreateBooking,
  bookAnotherSpace: (member, {status}) =>
    canCreateBooking(member) && status !== 'cancelled',
  delete: canManageWorkspace,
} satisfies Record<string, (member: Member, booking: Booking) => boolean>;

export type BookingAction = keyof typeof AVAILABILITY_RULES;

const ACTIVE_BOOKING_STEPS = [
  'confirm',
  'markDepositPaid',
  'markPaid',
  'markBalancePaid',
] as const;
const MAX_NEXT_STEP_COUNT = 2;

export type NextStep = (typeof ACTIVE_BOOKING_STEPS)[number] | 'restore';

export const NEXT_STEP_LABELS: Record<NextStep, string> = {
  confirm: 'Confirm',
  markDepositPaid: 'Mark Deposit Paid',
  markPaid: 'Mark Fully Paid',
  markBalancePaid: 'Mark Balance Paid',
  restore: 'Restore',
};

export const isActionAvailable = (
  action: BookingAction,
  member: Member,
  booking: Booking,
): boolean => AVAILABILITY_RULES[action](member, booking);

/** The steps that move the booking forward, the most likely first. */
export const listNextSteps = (member: Member, booking: Booking): NextStep[] => {
  const steps: readonly NextStep[] =
    booking.status === 'cancelled' ? ['restore'] : ACTIVE_BOOKING_STEPS;
  return steps
    .filter(step => isActionAvailable(step, member, booking))
    .slice(0, MAX_NEXT_STEP_COUNT);
};
