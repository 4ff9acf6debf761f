import {randomUUID} from 'node:crypto';
import {
  createTestBooking,
  createTestVenue,
  type TestVenue,
} from '../../dev/apiFixtures';
import {
  createBlocks,
  deleteBlockDate,
  deleteBlockGroup,
  listBlocks,
} from '../../src/api/blocks';
import type {BlockCreate} from '../../src/api/schema';
import {buildTimes} from '../support/factories';
import {describeContract} from './support/describeContract';

const JUNE = {start: '2027-06-01T00:00:00Z', end: '2027-07-01T00:00:00Z'};
const MORNINGS = {startTime: '08:00', endTime: '10:00'};
const FRIDAY_AND_SUNDAY = [
  {start: '2027-06-11T00:00:00Z', end: '2027-06-12T00:00:00Z'},
  {start: '2027-06-13T00:00:00Z', end: '2027-06-14T00:00:00Z'},
];

describeContract(connection => {
  let venue: TestVenue;

  const blockWeekend = (overrides: Partial<BlockCreate> = {}) =>
    createBlocks(venue.client, venue.workspaceId, {
      startDate: '2027-06-11',
      endDate: '2027-06-13',
      reason: '',
      ...overrides,
    });

  beforeEach(async () => {
    venue = await createTestVenue(connection);
  });

  test('consecutive whole days are one block', async () => {
    expect(await blockWeekend()).toMatchObject([
      {
        spaceId: null,
        start: '2027-06-11T00:00:00Z',
        end: '2027-06-14T00:00:00Z',
      },
    ]);
  });

  test('times and weekdays give one block for each matching date', async () => {
    expect(await blockWeekend({...MORNINGS, weekdays: [5, 7]})).toMatchObject([
      buildTimes('08:00', '10:00', '2027-06-11'),
      buildTimes('08:00', '10:00', '2027-06-13'),
    ]);
  });

  test('a block over a booking is a schedule_conflict that carries the booking', async () => {
    const item = await createTestBooking(venue);

    await expect(blockWeekend()).rejects.toMatchObject({
      status: 409,
      conflict: {kind: 'booking', item},
    });
  });

  test('skipConflicts leaves out the date of a booking', async () => {
    await createTestBooking(venue);

    expect(await blockWeekend({skipConflicts: true})).toMatchObject(
      FRIDAY_AND_SUNDAY,
    );
  });

  test('a repeated create returns the stored blocks unchanged', async () => {
    const groupId = randomUUID();
    const blocks = await blockWeekend({groupId});

    expect(await blockWeekend({groupId, reason: 'Changed'})).toEqual(blocks);
  });

  test('the id of a deleted group can be used again', async () => {
    const [{id, groupId}] = await blockWeekend();
    await deleteBlockGroup(venue.client, venue.workspaceId, id);

    expect(await blockWeekend({groupId, reason: 'Changed'})).toMatchObject([
      {groupId, reason: 'Changed'},
    ]);
  });

  test('deleting a date returns the parts around it', async () => {
    const [{id}] = await blockWeekend();

    expect(
      await deleteBlockDate(venue.client, venue.workspaceId, id, '2027-06-12'),
    ).toMatchObject(FRIDAY_AND_SUNDAY);
  });

  test('deleting a group removes all of its dates', async () => {
    const [{id}] = await blockWeekend(MORNINGS);

    await deleteBlockGroup(venue.client, venue.workspaceId, id);

    expect(await listBlocks(venue.client, venue.workspaceId, JUNE)).toEqual([]);
  });
});
