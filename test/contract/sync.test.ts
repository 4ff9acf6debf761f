import {
  createAccount,
  createTestBooking,
  createTestVenue,
} from '../../dev/apiFixtures';
import {getChanges, getSnapshot} from '../../src/api/sync';
import {describeContract} from './support/describeContract';

describeContract(connection => {
  test('a snapshot runs from last month to 24 months ahead', async () => {
    const {client, workspaceId} = await createTestVenue(connection);

    expect(await getSnapshot(client, workspaceId)).toMatchObject({
      rangeStart: '2027-05-01T00:00:00Z',
      rangeEnd: '2029-07-01T00:00:00Z',
    });
  });

  test('changes hold only the rows written after the revision', async () => {
    const venue = await createTestVenue(connection);
    const {revision} = await getSnapshot(venue.client, venue.workspaceId);
    const booking = await createTestBooking(venue);

    expect(
      await getChanges(venue.client, venue.workspaceId, revision),
    ).toMatchObject({
      revision: booking.revision,
      bookings: [booking],
      spaces: [],
      deletedIds: [],
    });
  });

  test('a revision that the server has not reached is snapshot_required', async () => {
    const {client, workspaceId} = await createTestVenue(connection);

    await expect(getChanges(client, workspaceId, 1000)).rejects.toMatchObject({
      status: 410,
      code: 'snapshot_required',
    });
  });

  test('a non-member gets workspace_not_found', async () => {
    const {workspaceId} = await createTestVenue(connection);
    const {client} = await createAccount(connection);

    await expect(getSnapshot(client, workspaceId)).rejects.toMatchObject({
      status: 404,
      code: 'workspace_not_found',
    });
  });
});
