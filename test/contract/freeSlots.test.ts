import range from 'lodash/range';
import {
  createTestBooking,
  createTestVenue,
  type TestVenue,
} from '../../dev/apiFixtures';
import {createBlocks} from '../../src/api/blocks';
import {deleteBooking} from '../../src/api/bookings';
import {getSnapshot} from '../../src/api/sync';
import {findAlternativeSlots} from '../../src/domain/alternativeSlots';
import type {Slot} from '../../src/domain/conflicts';
import {
  parseInterval,
  serializeInterval,
} from '../../src/domain/time/intervals';
import {buildTimes} from '../support/factories';
import {buildRandomVenue} from '../support/randomSchedules';
import {REAL_SERVER, describeContract} from './support/describeContract';

const bookSlot = (venue: TestVenue, slot: Slot) =>
  createTestBooking(venue, {...slot, ...serializeInterval(slot)});

const createRandomVenue = async (seed: number) => {
  const {workspace, spaces, schedule, drawQuery} = buildRandomVenue(seed);
  const venue = await createTestVenue(REAL_SERVER, {
    timeZone: workspace.timeZone,
    spaces: spaces.map(({id}) => ({name: id})),
  });
  await createBlocks(venue.client, venue.workspaceId, {
    spaceId: null,
    startDate: '2027-10-30',
    endDate: '2027-10-31',
    startTime: '12:00',
    endTime: '14:00',
    reason: 'Cleaning',
  });
  // The server refuses the random bookings that overlap an earlier one.
  for (const booking of schedule.bookings) {
    await Promise.allSettled([
      bookSlot(venue, {
        ...parseInterval(booking),
        spaceId: venue.spaceIds[Number(booking.spaceId)],
        setupMinutes: booking.setupMinutes,
        cleanupMinutes: booking.cleanupMinutes,
      }),
    ]);
  }
  const storedSpaces = spaces.map((space, index) => ({
    ...space,
    id: venue.spaceIds[index],
  }));
  return {venue, queries: range(8).map(() => drawQuery(storedSpaces))};
};

test.each([1, 2, 3])(
  'the server accepts every suggested slot, seed %i',
  async seed => {
    const {venue, queries} = await createRandomVenue(seed);
    const snapshot = await getSnapshot(venue.client, venue.workspaceId);

    const slots = queries.flatMap(query =>
      findAlternativeSlots(query, snapshot),
    );

    expect(snapshot.bookings).not.toEqual([]);
    expect(slots).not.toEqual([]);
    for (const slot of slots) {
      const {id, version, ...booking} = await bookSlot(venue, slot);
      expect(booking).toMatchObject(serializeInterval(slot));
      await deleteBooking(venue.client, venue.workspaceId, id, {version});
    }
  },
);

describeContract(connection => {
  let venue: TestVenue;

  beforeEach(async () => {
    venue = await createTestVenue(connection);
    await createTestBooking(venue, {cleanupMinutes: 30});
  });

  test('30 minutes of clean-up after 16:00 refuse a 16:15 start', async () => {
    await expect(
      createTestBooking(venue, buildTimes('16:15', '18:00')),
    ).rejects.toMatchObject({code: 'schedule_conflict'});
  });

  test('30 minutes of clean-up after 16:00 accept a 16:30 start', async () => {
    const times = buildTimes('16:30', '18:00');

    expect(await createTestBooking(venue, times)).toMatchObject(times);
  });
});
