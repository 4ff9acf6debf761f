import {PAYMENT_LABELS, STATUS_LABELS} from './bookingLabels';
import {describeHistoryEntry, type HistoryContext} from './history';
import type {Booking} from './types';

const COMPARED_FIELDS = [
  'start',
  'end',
  'spaceId',
  'setupMinutes',
  'cleanupMinutes',
  'clientName',
  'clientPhone',
  'clientEmail',
  'guestCount',
  'eventTypeId',
  'totalPrice',
  'paidAmount',
] as const;

/** One line for each difference. New notes are quoted, since an edit may be about to replace them. */
export const describeBookingDifferences = (
  previous: Booking,
  latest: Booking,
  context: HistoryContext,
): string[] => {
  const hasChanged = (field: keyof Booking): boolean =>
    previous[field] !== latest[field];
  const changes = COMPARED_FIELDS.filter(hasChanged).map(field => ({
    field,
    oldValue: previous[field],
    newValue: latest[field],
  }));
  return [
    hasChanged('status') && `Status is now ${STATUS_LABELS[latest.status]}`,
    hasChanged('paymentStatus') &&
      `Payment is now ${PAYMENT_LABELS[latest.paymentStatus]}`,
    ...(changes.length > 0
      ? describeHistoryEntry({action: 'edited', changes}, context)
      : []),
    hasChanged('notes') &&
      (latest.notes ? `Notes changed to “${latest.notes}”` : 'Notes removed'),
  ].filter(line => line !== false);
};
