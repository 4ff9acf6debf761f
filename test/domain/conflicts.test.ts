import {findConflict} from '../../src/domain/conflicts';
import {parseInterval} from '../../src/domain/time/intervals';
import {
  GARDEN_SPACE_ID,
  MAIN_SPACE_ID,
  buildBlock,
  buildBooking,
  buildTimes,
} from '../support/factories';

const buildSlot = (startTime: string, endTime: string, cleanupMinutes = 0) => ({
  ...parseInterval(buildTimes(startTime, endTime)),
  spaceId: MAIN_SPACE_ID,
  setupMinutes: 0,
  cleanupMinutes,
});

test.each([
  ['12:00', '14:00', false],
  ['13:00', '14:15', true],
  ['14:30', '14:45', true],
  ['13:00', '17:00', true],
  ['15:00', '17:00', true],
  ['16:00', '18:00', false],
])('%s–%s conflicts with 14:00–16:00: %s', (startTime, endTime, expected) => {
  expect(
    findConflict(buildSlot(startTime, endTime), {
      bookings: [buildBooking()],
      blocks: [],
    }) !== null,
  ).toBe(expected);
});

test.each([{status: 'cancelled' as const}, {spaceId: GARDEN_SPACE_ID}])(
  'a booking with %j is no conflict',
  overrides => {
    expect(
      findConflict(buildSlot('14:00', '16:00'), {
        bookings: [buildBooking(overrides)],
        blocks: [],
      }),
    ).toBeNull();
  },
);

test('a block without a space covers every space', () => {
  const block = buildBlock({spaceId: null});

  expect(
    findConflict(buildSlot('15:00', '17:00'), {bookings: [], blocks: [block]}),
  ).toEqual({kind: 'block', item: block});
});

test('clean-up time conflicts with a booking', () => {
  expect(
    findConflict(buildSlot('12:00', '14:00', 30), {
      bookings: [buildBooking()],
      blocks: [],
    })?.kind,
  ).toBe('booking');
});

test('clean-up time may run into a block', () => {
  expect(
    findConflict(buildSlot('12:00', '14:00', 30), {
      bookings: [],
      blocks: [buildBlock()],
    }),
  ).toBeNull();
});
