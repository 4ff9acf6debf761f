/** Words the entries of a booking's history for the user. */
import keyBy from 'lodash/keyBy';
import type {FieldChange, HistoryEntryResponse} from '../api/schema';
import {formatPhoneNumber} from './phoneNumbers';
import {getDurationMinutes, type Instant} from './time/intervals';
import {formatDuration, type TimeFormatter} from './time/timeFormatter';
import {toWallTime} from './time/zonedTime';

type NamedRows = Record<string, {name: string} | undefined>;

export type HistoryContext = TimeFormatter & {
  formatMoney: (amount: string) => string;
  timeZone: string;
  spacesById: NamedRows;
  eventTypesById: NamedRows;
};

type FieldValue = FieldChange['oldValue'];
type ChangesByField = Record<string, FieldChange | undefined>;
type ValueFormatter = (value: string, context: HistoryContext) => string;

const formatMinutes: ValueFormatter = value => formatDuration(Number(value));
const formatMoneyValue: ValueFormatter = (value, {formatMoney}) =>
  formatMoney(value);

const EDITED_FIELDS: Record<
  string,
  {label: string; formatValue: ValueFormatter} | undefined
> = {
  spaceId: {
    label: 'Space',
    formatValue: (id, {spacesById}) => spacesById[id]?.name ?? 'another space',
  },
  eventTypeId: {
    label: 'Event type',
    formatValue: (id, {eventTypesById}) =>
      eventTypesById[id]?.name ?? 'a deleted type',
  },
  setupMinutes: {label: 'Set-up time', formatValue: formatMinutes},
  cleanupMinutes: {label: 'Clean-up time', formatValue: formatMinutes},
  clientName: {label: 'Client name', formatValue: String},
  clientPhone: {label: 'Phone', formatValue: formatPhoneNumber},
  clientEmail: {label: 'Email', formatValue: String},
  guestCount: {label: 'Guests', formatValue: String},
  totalPrice: {label: 'Price', formatValue: formatMoneyValue},
  depositAmount: {label: 'Deposit', formatValue: formatMoneyValue},
  paidAmount: {label: 'Amount paid', formatValue: formatMoneyValue},
};

const describeNotesChange = ({oldValue, newValue}: FieldChange): string => {
  if (!oldValue) {
    return 'Notes added';
  }
  return newValue ? 'Notes changed' : 'Notes removed';
};

const describeFieldChange = (
  change: FieldChange,
  context: HistoryContext,
): string | null => {
  if (change.field === 'notes') {
    return describeNotesChange(change);
  }
  const field = EDITED_FIELDS[change.field];
  if (!field) {
    return null;
  }
  const [oldText, newText] = [change.oldValue, change.newValue].map(value =>
    value === null ? null : field.formatValue(String(value), context),
  );
  if (oldText === null) {
    return `${field.label} set to ${newText}`;
  }
  return newText === null
    ? `${field.label} removed (was ${oldText})`
    : `${field.label} changed from ${oldText} to ${newText}`;
};

const parseInstants = ({oldValue, newValue}: FieldChange): Instant[] =>
  [oldValue, newValue].map(value => Date.parse(String(value)));

/** `from 14:00 to 15:00`. Each time follows its date when the dates of `instants` differ. */
const describeMove = (
  instants: Instant[],
  context: HistoryContext,
  timeTexts = instants.map(context.formatTime),
): string => {
  const [oldDate, newDate] = instants.map(
    instant => toWallTime(instant, context.timeZone).date,
  );
  const [oldText, newText] = timeTexts;
  return oldDate === newDate
    ? `from ${oldText} to ${newText}`
    : `from ${context.formatDate(oldDate)}, ${oldText} to ${context.formatDate(newDate)}, ${newText}`;
};

const describeTimeChange = (
  {start, end}: ChangesByField,
  context: HistoryContext,
): string | null => {
  if (start && end) {
    const starts = parseInstants(start);
    const intervals = parseInstants(end).map((instant, index) => ({
      start: starts[index],
      end: instant,
    }));
    const [oldMinutes, newMinutes] = intervals.map(getDurationMinutes);
    const rangeTexts =
      oldMinutes === newMinutes
        ? undefined
        : intervals.map(context.formatTimeRange);
    return `Moved ${describeMove(starts, context, rangeTexts)}`;
  }
  if (start) {
    return `Start moved ${describeMove(parseInstants(start), context)}`;
  }
  return end ? `End moved ${describeMove(parseInstants(end), context)}` : null;
};

const describeAction = (
  action: HistoryEntryResponse['action'],
  changes: ChangesByField,
  {formatMoney}: HistoryContext,
): string => {
  const {depositAmount, paidAmount, paymentStatus, worker, task, fileName} =
    changes;
  const appendAmount = (text: string, amount: FieldValue = null): string =>
    amount === null ? text : `${text}: ${formatMoney(String(amount))}`;

  switch (action) {
    case 'created':
      return 'Booking created';
    case 'imported':
      return 'Imported from a file';
    case 'edited':
      return 'Booking edited';
    case 'confirmed':
      return 'Booking confirmed';
    case 'cancelled':
      return 'Booking cancelled';
    case 'restored':
      return 'Restored as pending';
    case 'deleted':
      return 'Booking deleted';
    case 'undeleted':
      return 'Brought back after deletion';
    case 'deposit_paid':
      return appendAmount('Deposit marked as paid', depositAmount?.newValue);
    case 'paid':
      return appendAmount('Marked as fully paid', paidAmount?.newValue);
    case 'payment_undone':
      return appendAmount(
        paymentStatus?.oldValue === 'paid'
          ? 'Full payment undone'
          : 'Deposit undone',
        paidAmount?.oldValue,
      );
    case 'worker_assigned':
      return `${worker?.newValue} assigned${task ? `: ${task.newValue}` : ''}`;
    case 'worker_unassigned':
      return `${worker?.oldValue} unassigned`;
    case 'task_changed':
      return task?.newValue
        ? `Task for ${worker?.newValue} set to ${task.newValue}`
        : `Task for ${worker?.newValue} removed`;
    case 'attachment_added':
      return `File attached: ${fileName?.newValue}`;
    case 'attachment_removed':
      return `File removed: ${fileName?.oldValue}`;
  }
};

/** Returns one line for each change of an edit, and one line for any other action. */
export const describeHistoryEntry = (
  {action, changes}: Pick<HistoryEntryResponse, 'action' | 'changes'>,
  context: HistoryContext,
): string[] => {
  const changesByField = keyBy(changes, 'field');
  const editLines =
    action === 'edited'
      ? [
          describeTimeChange(changesByField, context),
          ...changes.map(change => describeFieldChange(change, context)),
        ].filter(line => line !== null)
      : [];
  return editLines.length > 0
    ? editLines
    : [describeAction(action, changesByField, context)];
};
