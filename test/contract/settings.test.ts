import {randomUUID} from 'node:crypto';
import {
  createTestBooking,
  createTestMember,
  createTestVenue,
} from '../../dev/apiFixtures';
import {
  listUpcomingAssignments,
  replaceAssignments,
} from '../../src/api/assignments';
import {getBooking} from '../../src/api/bookings';
import {
  createEventType,
  deleteEventType,
  updateEventType,
} from '../../src/api/eventTypes';
import {
  countFutureBookings,
  createSpace,
  updateSpace,
} from '../../src/api/spaces';
import {getProfile} from '../../src/api/users';
import {createWorker, deleteWorker, updateWorker} from '../../src/api/workers';
import {deleteWorkspace, updateWorkspace} from '../../src/api/workspaces';
import {describeContract} from './support/describeContract';

describeContract(connection => {
  describe.each([
    ['a space', createSpace, updateSpace],
    ['a worker', createWorker, updateWorker],
    ['an event type', createEventType, updateEventType],
  ])('%s', (_description, createRow, updateRow) => {
    test('is returned unchanged by a repeated create', async () => {
      const {client, workspaceId} = await createTestVenue(connection);
      const id = randomUUID();
      await createRow(client, workspaceId, {id, name: 'First'});

      const row = await createRow(client, workspaceId, {id, name: 'Second'});

      expect(row).toMatchObject({id, name: 'First'});
    });

    test('gets the next revision from an edit', async () => {
      const {client, workspaceId} = await createTestVenue(connection);
      const {id, revision} = await createRow(client, workspaceId, {
        name: 'First',
      });

      const row = await updateRow(client, workspaceId, id, {name: 'Second'});

      expect(row).toMatchObject({name: 'Second', revision: revision + 1});
    });
  });

  test('archiving the only space is last_active_space', async () => {
    const {client, workspaceId, spaceIds} = await createTestVenue(connection, {
      spaces: [{name: 'Main'}],
    });

    await expect(
      updateSpace(client, workspaceId, spaceIds[0], {archived: true}),
    ).rejects.toMatchObject({
      status: 409,
      code: 'last_active_space',
    });
  });

  test('the count of future bookings leaves out those that have ended', async () => {
    const venue = await createTestVenue(connection);
    await createTestBooking(venue);
    await createTestBooking(venue, {
      start: '2027-06-01T14:00:00Z',
      end: '2027-06-01T16:00:00Z',
    });

    const {count} = await countFutureBookings(
      venue.client,
      venue.workspaceId,
      venue.spaceIds[0],
    );

    expect(count).toBe(1);
  });

  test('a deleted event type leaves its booking without a type', async () => {
    const venue = await createTestVenue(connection);
    const {client, workspaceId} = venue;
    const eventType = await createEventType(client, workspaceId, {
      name: 'Quiz',
    });
    const {id} = await createTestBooking(venue, {eventTypeId: eventType.id});

    await deleteEventType(client, workspaceId, eventType.id);

    expect((await getBooking(client, workspaceId, id)).eventTypeId).toBeNull();
  });

  test('opening hours may span the whole day', async () => {
    const {client, workspaceId} = await createTestVenue(connection);
    const hours = {openingTime: '00:00', closingTime: '24:00'};

    expect(await updateWorkspace(client, workspaceId, hours)).toMatchObject(
      hours,
    );
  });

  test('a deleted workspace leaves the profile', async () => {
    const {client, workspaceId} = await createTestVenue(connection);

    await deleteWorkspace(client, workspaceId);

    expect((await getProfile(client)).memberships).toEqual([]);
  });

  describe('assignments', () => {
    const assignLinkedWorker = async () => {
      const venue = await createTestVenue(connection);
      const {client, workspaceId} = venue;
      const staff = await createTestMember(connection, venue);
      const {id: workerId} = await createWorker(client, workspaceId, {
        name: 'Dana Kim',
        memberId: staff.memberId,
      });
      const {id: bookingId} = await createTestBooking(venue);
      await replaceAssignments(client, workspaceId, bookingId, {
        assignments: [{workerId, task: 'Bar'}],
      });
      return {client, workspaceId, staff, workerId, bookingId};
    };

    test('reach the linked member and leave the booking’s version alone', async () => {
      const {workspaceId, staff, bookingId} = await assignLinkedWorker();

      const assignments = await listUpcomingAssignments(
        staff.client,
        workspaceId,
      );

      expect(assignments).toMatchObject([
        {task: 'Bar', booking: {id: bookingId, version: 1}},
      ]);
    });

    test('are deleted with their worker', async () => {
      const {client, workspaceId, workerId, bookingId} =
        await assignLinkedWorker();

      await deleteWorker(client, workspaceId, workerId);

      expect(
        (await getBooking(client, workspaceId, bookingId)).assignments,
      ).toEqual([]);
    });
  });
});
