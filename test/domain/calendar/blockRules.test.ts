import {
  findBlockConflicts,
  validateBlockRule,
  type BlockRule,
} from '../../../src/domain/calendar/blockRules';
import {describeBlockRule} from '../../../src/domain/calendar/blockSentence';
import {createTimeFormatter} from '../../../src/domain/time/timeFormatter';
import {
  GARDEN_SPACE_ID,
  UK_LOCALE,
  buildBooking,
} from '../../support/factories';

const buildRule = (overrides: Partial<BlockRule> = {}): BlockRule => ({
  startDate: '2027-06-12',
  endDate: '2027-06-12',
  ...overrides,
});

const SKIPPED_TIME = {
  startDate: '2027-03-28',
  startTime: '02:30',
  endTime: '05:00',
};

test.each([
  [{endDate: '2027-06-11'}, 'endDateBeforeStart'],
  [{endDate: '2028-06-11'}, null],
  [{endDate: '2028-06-12'}, 'tooLong'],
  [{endDate: '2027-06-13', weekdays: [1]}, 'noMatchingWeekday'],
  [{startTime: '10:00', endTime: '10:00'}, 'endTimeNotAfterStart'],
  [{...SKIPPED_TIME, endDate: '2027-03-28'}, 'timeSkipped'],
  [{...SKIPPED_TIME, endDate: '2027-03-29'}, null],
])('the error of %j is %s', (overrides, expectedError) => {
  expect(validateBlockRule(buildRule(overrides), 'Europe/Berlin')).toBe(
    expectedError,
  );
});

test('an overnight booking conflicts on both dates and is listed once', () => {
  const booking = buildBooking({
    start: '2027-06-12T20:00:00Z',
    end: '2027-06-13T02:00:00Z',
  });

  expect(
    findBlockConflicts(buildRule({endDate: '2027-06-14'}), [booking], 'UTC'),
  ).toEqual({
    bookings: [booking],
    conflictingDates: ['2027-06-12', '2027-06-13'],
    freeDates: ['2027-06-14'],
  });
});

test.each([
  ['a booking in another space', {spaceId: GARDEN_SPACE_ID}, buildBooking()],
  ['a cancelled booking', {}, buildBooking({status: 'cancelled'})],
  [
    'clean-up time',
    {startTime: '16:00', endTime: '18:00'},
    buildBooking({cleanupMinutes: 30}),
  ],
])('%s is no conflict', (_name, overrides, booking) => {
  expect(
    findBlockConflicts(buildRule(overrides), [booking], 'UTC').bookings,
  ).toEqual([]);
});

test.each([
  [{}, 'Main will be blocked all day on Sat 12 Jun.'],
  [
    {startTime: '20:00', endTime: '24:00'},
    'Main will be blocked from 20:00 to midnight on Sat 12 Jun.',
  ],
  [
    {endDate: '2028-01-31', weekdays: [1, 2, 4]},
    'Main will be blocked all day, every Monday, Tuesday and Thursday from Sat 12 Jun to Mon 31 Jan 2028.',
  ],
])('the sentence for %j', (overrides, expectedSentence) => {
  const formatter = createTimeFormatter(UK_LOCALE, 'UTC', '2027-06-12');
  const rule = buildRule(overrides);
  const conflicts = findBlockConflicts(rule, [], 'UTC');

  expect(describeBlockRule(rule, 'Main', conflicts, formatter)).toBe(
    expectedSentence,
  );
});
