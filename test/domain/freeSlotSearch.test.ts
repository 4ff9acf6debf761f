import {getDayPartHours, searchFreeDays} from '../../src/domain/freeSlotSearch';
import {serializeInterval} from '../../src/domain/time/intervals';
import {NOW, buildSpace, buildWorkspace} from '../support/factories';

const SATURDAY_EVENINGS = {
  guestCount: 120,
  durationMinutes: 240,
  firstDate: '2027-06-01',
  lastDate: '2027-06-30',
  weekdays: [6],
  hours: {startTime: '17:00', endTime: '24:00'},
};

const CONTEXT = {
  spaces: [buildSpace()],
  schedule: {bookings: [], blocks: []},
  loadedIntervals: [{start: 0, end: Infinity}],
  timeZone: 'UTC',
  now: Date.parse(NOW),
};

test('lists the matching weekdays that have not passed', () => {
  const {days} = searchFreeDays(SATURDAY_EVENINGS, CONTEXT);

  expect(days.map(day => day.date)).toEqual([
    '2027-06-12',
    '2027-06-19',
    '2027-06-26',
  ]);
});

test('counts a date that is not loaded and never shows it as free', () => {
  const loadedIntervals = [{start: 0, end: Date.parse('2027-06-16')}];

  expect(
    searchFreeDays(SATURDAY_EVENINGS, {...CONTEXT, loadedIntervals}),
  ).toMatchObject({days: [{date: '2027-06-12'}], unloadedDateCount: 2});
});

test('hours that end before they start run past midnight', () => {
  const hours = {startTime: '20:00', endTime: '02:00'};

  const {days} = searchFreeDays({...SATURDAY_EVENINGS, hours}, CONTEXT);

  expect(days[0].slots.map(serializeInterval)).toEqual([
    {start: '2027-06-12T20:00:00Z', end: '2027-06-13T02:00:00Z'},
  ]);
});

test.each([
  ['morning', {startTime: '08:00', endTime: '12:00'}],
  ['afternoon', {startTime: '12:00', endTime: '16:00'}],
  ['evening', null],
] as const)('the opening hours limit the %s', (dayPart, expected) => {
  expect(
    getDayPartHours(dayPart, buildWorkspace({closingTime: '16:00'})),
  ).toEqual(expected);
});
