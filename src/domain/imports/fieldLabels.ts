import type {ImportField} from './options';

export const FIELD_LABELS: Record<ImportField, string> = {
  clientName: 'Client name',
  date: 'Date',
  start: 'Start time',
  end: 'End time',
  endDate: 'End date',
  space: 'Space',
  guestCount: 'Guest count',
  clientPhone: 'Phone number',
  clientEmail: 'Email address',
  eventType: 'Event type',
  notes: 'Note',
  status: 'Status',
  totalPrice: 'Total price',
  paymentStatus: 'Payment status',
  depositAmount: 'Deposit',
  depositPaidAt: 'Deposit date',
  paidAmount: 'Amount paid',
  setupMinutes: 'Set-up time',
  cleanupMinutes: 'Clean-up time',
  timeZone: 'Time zone',
};

/** For the middle of a sentence. */
export const getFieldNoun = (field: ImportField): string =>
  FIELD_LABELS[field].toLowerCase();
