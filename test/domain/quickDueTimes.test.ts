import {listQuickDueTimes} from '../../src/domain/reminders/quickDueTimes';
import {serializeInstant} from '../../src/domain/time/intervals';

const getTimesByLabel = (
  now: string,
  timeZone: string,
  bookingStart?: string,
) =>
  Object.fromEntries(
    listQuickDueTimes(
      Date.parse(now),
      timeZone,
      bookingStart ? Date.parse(bookingStart) : undefined,
    ).map(({label, instant}) => [label, serializeInstant(instant)]),
  );

test('mornings stay at 09:00 across a clock change', () => {
  expect(getTimesByLabel('2027-03-27T12:20:45Z', 'Europe/Berlin')).toEqual({
    'In 1 hour': '2027-03-27T13:20:00Z',
    Tomorrow: '2027-03-28T07:00:00Z',
    'Next week': '2027-04-03T07:00:00Z',
  });
});

test('times that have passed are left out', () => {
  expect(
    Object.keys(
      getTimesByLabel('2027-06-12T19:00:00Z', 'UTC', '2027-06-13T14:00:00Z'),
    ),
  ).toEqual(['1 hour before', 'In 1 hour', 'Tomorrow', 'Next week']);
});

test('an instant is offered once', () => {
  expect(
    getTimesByLabel('2027-06-12T17:00:00Z', 'UTC', '2027-06-14T14:00:00Z'),
  ).not.toHaveProperty('Tomorrow');
});
