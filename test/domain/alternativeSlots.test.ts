import {findAlternativeSlots} from '../../src/domain/alternativeSlots';
import {parseInterval, serializeInstant} from '../../src/domain/time/intervals';
import type {Schedule} from '../../src/domain/types';
import {
  GARDEN_SPACE_ID,
  MAIN_SPACE_ID,
  buildBlock,
  buildBooking,
  buildSpace,
  buildTimes,
  buildWorkspace,
} from '../support/factories';

/** Returns `space-main 06-12T16:00` for each alternative to `times` in Main. */
const listAlternatives = (
  schedule: Partial<Schedule>,
  {
    times = buildTimes('15:00', '17:00'),
    guestCount = 51,
    now = '2027-06-01T00:00:00Z',
  } = {},
) =>
  findAlternativeSlots(
    {
      requestedSlot: {
        ...parseInterval(times),
        spaceId: MAIN_SPACE_ID,
        setupMinutes: 0,
        cleanupMinutes: 0,
      },
      guestCount,
      spaces: [
        buildSpace({id: MAIN_SPACE_ID}),
        buildSpace({id: GARDEN_SPACE_ID, capacity: 50}),
      ],
      workspace: buildWorkspace(),
      now: Date.parse(now),
    },
    {bookings: [], blocks: [], ...schedule},
  ).map(slot => `${slot.spaceId} ${serializeInstant(slot.start).slice(5, 16)}`);

test('offers the nearest times before and after, clear of clean-up', () => {
  expect(
    listAlternatives({bookings: [buildBooking({cleanupMinutes: 20})]}),
  ).toEqual(['space-main 06-12T12:00', 'space-main 06-12T16:30']);
});

test('offers another space that is large enough', () => {
  expect(
    listAlternatives({bookings: [buildBooking()]}, {guestCount: 50}),
  ).toContain('space-garden 06-12T15:00');
});

test('offers no time that has passed', () => {
  expect(
    listAlternatives(
      {bookings: [buildBooking()]},
      {now: '2027-06-12T13:20:00Z'},
    ),
  ).toEqual(['space-main 06-12T16:00']);
});

test('offers no time outside the opening hours', () => {
  const times = buildTimes('09:00', '11:00');

  expect(listAlternatives({bookings: [buildBooking(times)]}, {times})).toEqual([
    'space-main 06-12T11:00',
  ]);
});

test('offers the nearest dates when the whole date is taken', () => {
  expect(
    listAlternatives({blocks: [buildBlock(buildTimes('00:00', '23:45'))]}),
  ).toEqual(['space-main 06-11T15:00', 'space-main 06-13T15:00']);
});
