import {listSegments} from '../../../src/domain/calendar/segments';
import {
  fromAxisOffset,
  getTimeAxis,
  getTopMinute,
  toAxisOffset,
} from '../../../src/domain/calendar/timeAxis';
import type {Booking} from '../../../src/domain/types';
import {
  buildBlock,
  buildBooking,
  buildTimes,
  buildWorkspace,
} from '../../support/factories';

const WORKSPACE = buildWorkspace({openingTime: '08:00', closingTime: '18:00'});
const OVERNIGHT = {
  start: '2027-06-11T20:00:00Z',
  end: '2027-06-12T02:00:00Z',
  cleanupMinutes: 30,
};

const buildSegments = (...bookings: Partial<Booking>[]) =>
  listSegments(
    {bookings: bookings.map(buildBooking), blocks: []},
    '2027-06-12',
    'UTC',
  );

test('the axis widens to whole hours around a booking outside the opening hours', () => {
  expect(
    getTimeAxis(buildSegments(buildTimes('06:30', '21:15')), WORKSPACE),
  ).toEqual({startMinute: 6 * 60, endMinute: 22 * 60, nightLength: 0});
});

test('an all-day block leaves the axis at the opening hours', () => {
  const block = buildBlock({
    start: '2027-06-12T00:00:00Z',
    end: '2027-06-13T00:00:00Z',
  });
  const segments = listSegments(
    {bookings: [], blocks: [block]},
    '2027-06-12',
    'UTC',
  );

  expect(getTimeAxis(segments, WORKSPACE)).toEqual({
    startMinute: 8 * 60,
    endMinute: 18 * 60,
    nightLength: 0,
  });
});

test('the end of an overnight booking gets a compressed night', () => {
  expect(getTimeAxis(buildSegments(OVERNIGHT), WORKSPACE)).toEqual({
    startMinute: 8 * 60,
    endMinute: 18 * 60,
    nightLength: 90,
  });
});

test.each([0, 240, 480, 900])(
  'minute %d survives a round trip through the axis',
  minute => {
    const axis = getTimeAxis(buildSegments(OVERNIGHT), WORKSPACE);

    expect(fromAxisOffset(toAxisOffset(minute, axis), axis)).toBe(minute);
  },
);

test.each([
  ['an empty day', [], null, 7],
  [
    'a day with an evening booking',
    [OVERNIGHT, buildTimes('19:30', '22:00')],
    null,
    18,
  ],
  ['a day with only the end of an overnight booking', [OVERNIGHT], null, 0],
  ['today at 13:20', [], 800, 12],
  [
    'today at 13:20 during a booking from 11:00',
    [buildTimes('11:00', '15:00')],
    800,
    11,
  ],
])('the top hour of %s', (_name, bookings, currentMinute, expectedHour) => {
  expect(
    getTopMinute(buildSegments(...bookings), WORKSPACE, currentMinute),
  ).toBe(expectedHour * 60);
});
