import range from 'lodash/range';
import {findAlternativeSlots} from '../../src/domain/alternativeSlots';
import type {Slot} from '../../src/domain/conflicts';
import {findFreeSlots} from '../../src/domain/freeSlots';
import type {Schedule} from '../../src/domain/types';
import {STEP_MS, buildRandomVenue} from '../support/randomSchedules';

const SEEDS = range(40);
const TICK_MINUTES = 5;

const listTicks = (
  {start, end}: {start: string | number; end: string | number},
  {setupMinutes = 0, cleanupMinutes = 0} = {},
) =>
  range(
    new Date(start).getTime() / 60_000 - setupMinutes,
    new Date(end).getTime() / 60_000 + cleanupMinutes,
    TICK_MINUTES,
  );

/** Compares sets of 5-minute ticks, and so shares no interval arithmetic with the app. */
const isSlotFree = (slot: Slot, {bookings, blocks}: Schedule) => {
  const eventTicks = new Set(listTicks(slot));
  const occupiedTicks = new Set(listTicks(slot, slot));
  const bookedTicks = bookings
    .filter(
      item => item.spaceId === slot.spaceId && item.status !== 'cancelled',
    )
    .flatMap(item => listTicks(item, item));
  const blockedTicks = blocks
    .filter(item => [null, slot.spaceId].includes(item.spaceId))
    .flatMap(item => listTicks(item));
  return (
    !bookedTicks.some(tick => occupiedTicks.has(tick)) &&
    !blockedTicks.some(tick => eventTicks.has(tick))
  );
};

test.each(SEEDS)('every suggested slot is conflict-free, seed %i', seed => {
  const {schedule, drawQuery} = buildRandomVenue(seed);

  const slots = range(10).flatMap(() =>
    findAlternativeSlots(drawQuery(), schedule),
  );

  expect(slots).not.toEqual([]);
  expect(slots.filter(slot => !isSlotFree(slot, schedule))).toEqual([]);
});

test.each(SEEDS)('free slots cover exactly the free starts, seed %i', seed => {
  const {spaces, schedule} = buildRandomVenue(seed);
  const [space] = spaces;
  const start = Date.parse('2027-10-30T06:00:00Z');
  const bounds = {start, end: start + 96 * STEP_MS};
  const durationMs = 4 * STEP_MS;
  const listStarts = (interval: typeof bounds) =>
    range(interval.start, interval.end - durationMs + 1, STEP_MS);

  const slots = findFreeSlots(
    {spaces: [space], bounds: [bounds], earliestStart: 0, durationMinutes: 60},
    schedule,
  );

  expect(slots.flatMap(listStarts)).toEqual(
    listStarts(bounds).filter(instant =>
      isSlotFree(
        {
          ...space,
          spaceId: space.id,
          start: instant,
          end: instant + durationMs,
        },
        schedule,
      ),
    ),
  );
});
