/** Seeded random venues for the property tests of free slots. */
import range from 'lodash/range';
import {createHash} from 'node:crypto';
import type {AlternativeQuery} from '../../src/domain/alternativeSlots';
import {MINUTE_MS, serializeInterval} from '../../src/domain/time/intervals';
import {
  buildBlock,
  buildBooking,
  buildSpace,
  buildWorkspace,
} from './factories';

export const STEP_MS = 15 * MINUTE_MS;

/** Four days that include the end of summer time in Europe. */
const FIRST_INSTANT = Date.parse('2027-10-29T00:00:00Z');
const STEP_COUNT = 4 * 96;

export const buildRandomVenue = (seed: number) => {
  let drawCount = 0;
  const drawInteger = (limit: number) =>
    createHash('sha256')
      .update(`${seed} ${drawCount++}`)
      .digest()
      .readUInt32BE() % limit;
  const drawItem = <Item>(items: Item[]) => items[drawInteger(items.length)];
  const drawTurnaround = () => ({
    setupMinutes: drawItem([0, 0, 10, 30, 120]),
    cleanupMinutes: drawItem([0, 0, 20, 45, 60]),
  });
  const drawInterval = (maxStepCount: number) => {
    const start = FIRST_INSTANT + drawInteger(STEP_COUNT) * STEP_MS;
    return {start, end: start + (1 + drawInteger(maxStepCount)) * STEP_MS};
  };

  const workspace = buildWorkspace({
    timeZone: drawItem(['UTC', 'Europe/Berlin', 'Asia/Kathmandu']),
    openingTime: drawItem(['00:00', '08:00', '10:30']),
    closingTime: drawItem(['18:00', '22:15', '24:00']),
  });
  const spaces = range(3).map(index =>
    buildSpace({
      id: String(index),
      capacity: drawItem([null, 20, 100]),
      ...drawTurnaround(),
    }),
  );
  const bookings = range(20).map(() =>
    buildBooking({
      spaceId: drawItem(spaces).id,
      status: drawItem(['pending', 'confirmed', 'cancelled'] as const),
      ...serializeInterval(drawInterval(32)),
      ...drawTurnaround(),
    }),
  );
  const blocks = range(drawInteger(3)).map(() =>
    buildBlock({
      spaceId: drawItem([null, ...spaces.map(({id}) => id)]),
      ...serializeInterval(drawInterval(120)),
    }),
  );

  const drawQuery = (querySpaces = spaces): AlternativeQuery => {
    const {id: spaceId, setupMinutes, cleanupMinutes} = drawItem(querySpaces);
    return {
      requestedSlot: {
        spaceId,
        setupMinutes,
        cleanupMinutes,
        ...drawInterval(20),
      },
      guestCount: drawItem([10, 50, 200]),
      spaces: querySpaces,
      workspace,
      now: FIRST_INSTANT,
    };
  };

  return {workspace, spaces, schedule: {bookings, blocks}, drawQuery};
};
