import type {FieldChange, HistoryEntryResponse} from '../../src/api/schema';
import {
  describeHistoryEntry,
  type HistoryContext,
} from '../../src/domain/history';
import {formatAmount} from '../../src/domain/money';
import {createTimeFormatter} from '../../src/domain/time/timeFormatter';
import {UK_LOCALE} from '../support/factories';

type Action = HistoryEntryResponse['action'];
type ValuePairs = Record<string, FieldChange['oldValue'][]>;

const CONTEXT: HistoryContext = {
  ...createTimeFormatter(UK_LOCALE, 'UTC', '2027-06-12'),
  formatMoney: amount => formatAmount(amount, 'GBP', UK_LOCALE),
  timeZone: 'UTC',
  spacesById: {main: {name: 'Main'}, garden: {name: 'Garden'}},
  eventTypesById: {party: {name: 'Party'}},
};

const describeEntry = (action: Action, valuePairs: ValuePairs) =>
  describeHistoryEntry(
    {
      action,
      changes: Object.entries(valuePairs).map(
        ([field, [oldValue, newValue]]) => ({field, oldValue, newValue}),
      ),
    },
    CONTEXT,
  );

const buildInstants = (...dayTimes: string[]) =>
  dayTimes.map(dayTime => `2027-06-${dayTime}:00Z`);

test.each<[string, ValuePairs]>([
  [
    'Moved from 14:00 to 15:00',
    {
      start: buildInstants('12T14:00', '12T15:00'),
      end: buildInstants('12T16:00', '12T17:00'),
    },
  ],
  [
    'Moved from 14:00–16:00 to 15:00–18:00',
    {
      start: buildInstants('12T14:00', '12T15:00'),
      end: buildInstants('12T16:00', '12T18:00'),
    },
  ],
  [
    'Moved from Sat 12 Jun, 14:00 to Sun 13 Jun, 14:00',
    {
      start: buildInstants('12T14:00', '13T14:00'),
      end: buildInstants('12T16:00', '13T16:00'),
    },
  ],
  [
    'Start moved from 14:00 to 13:30',
    {start: buildInstants('12T14:00', '12T13:30')},
  ],
  [
    'End moved from 16:00 to 17:00',
    {end: buildInstants('12T16:00', '12T17:00')},
  ],
  ['Space changed from Main to Garden', {spaceId: ['main', 'garden']}],
  [
    'Event type changed from a deleted type to Party',
    {eventTypeId: ['unknown', 'party']},
  ],
  [
    'Clean-up time changed from 0\u00A0min to 1\u00A0h\u00A030\u00A0min',
    {cleanupMinutes: [0, 90]},
  ],
  ['Price set to £1,200.50', {totalPrice: [null, '1200.50']}],
  [
    'Phone removed (was +44 7700 900123)',
    {clientPhone: ['+447700900123', null]},
  ],
  ['Notes added', {notes: ['', 'Cake']}],
])('an edit reads "%s"', (expectedLine, valuePairs) => {
  expect(describeEntry('edited', valuePairs)).toEqual([expectedLine]);
});

test('an edit has one line for each change', () => {
  expect(
    describeEntry('edited', {guestCount: [30, 45], notes: ['Cake', '']}),
  ).toEqual(['Guests changed from 30 to 45', 'Notes removed']);
});

test.each<[Action, string, ValuePairs]>([
  ['confirmed', 'Booking confirmed', {status: ['pending', 'confirmed']}],
  ['deposit_paid', 'Deposit marked as paid', {}],
  ['paid', 'Marked as fully paid: £900', {paidAmount: ['200.00', '900.00']}],
  ['paid', 'Marked as fully paid', {paidAmount: ['200.00', null]}],
  [
    'payment_undone',
    'Deposit undone: £200',
    {paymentStatus: ['deposit_paid', 'unpaid'], paidAmount: ['200.00', null]},
  ],
  [
    'worker_assigned',
    'Dana assigned: Bar',
    {worker: [null, 'Dana'], task: [null, 'Bar']},
  ],
  ['worker_unassigned', 'Dana unassigned', {worker: ['Dana', null]}],
  [
    'task_changed',
    'Task for Dana removed',
    {worker: ['Dana', 'Dana'], task: ['Bar', null]},
  ],
  [
    'attachment_removed',
    'File removed: menu.pdf',
    {fileName: ['menu.pdf', null]},
  ],
])('%s reads "%s"', (action, expectedLine, valuePairs) => {
  expect(describeEntry(action, valuePairs)).toEqual([expectedLine]);
});
