import {formatSegmentTimes} from '../../../src/domain/calendar/segmentLabels';
import {listSegments} from '../../../src/domain/calendar/segments';
import {
  getDurationMinutes,
  serializeInterval,
} from '../../../src/domain/time/intervals';
import {fromMinuteOfDay} from '../../../src/domain/time/localDates';
import {createTimeFormatter} from '../../../src/domain/time/timeFormatter';
import {toInterval} from '../../../src/domain/time/wallRanges';
import type {Booking} from '../../../src/domain/types';
import {UK_LOCALE, buildBooking} from '../../support/factories';

const listBookingSegments = (
  fields: Partial<Booking>,
  date: string,
  timeZone = 'UTC',
) =>
  listSegments({bookings: [buildBooking(fields)], blocks: []}, date, timeZone);

const listRanges = (...args: Parameters<typeof listBookingSegments>) =>
  listBookingSegments(...args).map(
    ({kind, startMinute, endMinute}) =>
      `${kind} ${fromMinuteOfDay(startMinute)}-${fromMinuteOfDay(endMinute)}`,
  );

test.each([
  ['2027-03-28', 180],
  ['2027-10-31', 300],
])(
  '00:30 to 04:30 on %s in Berlin lasts %d minutes and is drawn on its wall times',
  (date, expectedMinutes) => {
    const interval = toInterval(
      {start: {date, time: '00:30'}, end: {date, time: '04:30'}},
      'Europe/Berlin',
    );

    expect(getDurationMinutes(interval)).toBe(expectedMinutes);
    expect(
      listRanges(serializeInterval(interval), date, 'Europe/Berlin'),
    ).toEqual(['booking 00:30-04:30']);
  },
);

test('a booking within a repeated hour keeps a visible length', () => {
  const times = {start: '2027-10-31T00:30:00Z', end: '2027-10-31T01:15:00Z'};

  expect(listRanges(times, '2027-10-31', 'Europe/Berlin')).toEqual([
    'booking 02:30-02:45',
  ]);
});

test('an overnight booking has a segment on both dates', () => {
  const times = {start: '2027-06-12T20:00:00Z', end: '2027-06-13T02:00:00Z'};

  expect(listRanges(times, '2027-06-12')).toEqual(['booking 20:00-24:00']);
  expect(listRanges(times, '2027-06-13')).toEqual(['booking 00:00-02:00']);
});

test('a booking that ends at midnight has no segment on the next date', () => {
  expect(
    listRanges(
      {start: '2027-06-12T21:00:00Z', end: '2027-06-13T00:00:00Z'},
      '2027-06-13',
    ),
  ).toEqual([]);
});

test('set-up and clean-up time are segments around the booking', () => {
  expect(
    listRanges({setupMinutes: 30, cleanupMinutes: 45}, '2027-06-12'),
  ).toEqual([
    'setup 13:30-14:00',
    'booking 14:00-16:00',
    'cleanup 16:00-16:45',
  ]);
});

test('set-up time of a few minutes ends where the booking starts', () => {
  expect(listRanges({setupMinutes: 5}, '2027-06-12')).toEqual([
    'setup 13:55-14:00',
    'booking 14:00-16:00',
  ]);
});

test('a cancelled booking has no set-up time', () => {
  expect(
    listRanges({setupMinutes: 30, status: 'cancelled'}, '2027-06-12'),
  ).toEqual(['booking 14:00-16:00']);
});

test.each([
  ['2027-06-08', 'From 09:00'],
  ['2027-06-09', 'All day'],
  ['2027-06-10', 'Until 17:00'],
])('on %s a three-day booking reads "%s"', (date, expectedText) => {
  const [segment] = listBookingSegments(
    {start: '2027-06-08T09:00:00Z', end: '2027-06-10T17:00:00Z'},
    date,
  );

  expect(
    formatSegmentTimes(segment, createTimeFormatter(UK_LOCALE, 'UTC', date)),
  ).toBe(expectedText);
});
