import {randomUUID} from 'node:crypto';
import {createTestMember, createTestVenue} from '../../dev/apiFixtures';
import {
  createReminder,
  deleteReminder,
  listReminders,
  updateReminder,
} from '../../src/api/reminders';
import {describeContract} from './support/describeContract';

const FIELDS = {title: 'Chase the deposit', dueAt: '2027-06-12T15:07:00Z'};

describeContract(connection => {
  const createVenueWithReminder = async () => {
    const venue = await createTestVenue(connection);
    const reminder = await createReminder(venue.client, venue.workspaceId, {
      ...FIELDS,
      id: randomUUID(),
    });
    return {...venue, reminder};
  };

  test('a repeated create stores one reminder', async () => {
    const {client, workspaceId, reminder} = await createVenueWithReminder();

    await createReminder(client, workspaceId, {
      ...FIELDS,
      id: reminder.id,
      title: 'Changed',
    });

    expect(await listReminders(client)).toEqual([
      {
        ...FIELDS,
        id: reminder.id,
        userId: expect.any(String),
        workspaceId,
        bookingId: null,
        done: false,
      },
    ]);
  });

  test('an update changes only the fields that it names', async () => {
    const {client, workspaceId, reminder} = await createVenueWithReminder();

    expect(
      await updateReminder(client, workspaceId, reminder.id, {done: true}),
    ).toEqual({...reminder, done: true});
  });

  test('a repeated delete succeeds', async () => {
    const {client, workspaceId, reminder} = await createVenueWithReminder();
    await deleteReminder(client, workspaceId, reminder.id);

    await deleteReminder(client, workspaceId, reminder.id);

    expect(await listReminders(client)).toEqual([]);
  });

  test('a deleted reminder can be created again with its id', async () => {
    const {client, workspaceId, reminder} = await createVenueWithReminder();
    await deleteReminder(client, workspaceId, reminder.id);

    expect(
      await createReminder(client, workspaceId, {...FIELDS, id: reminder.id}),
    ).toEqual(reminder);
  });

  test('an update of an unknown reminder is not_found', async () => {
    const {client, workspaceId} = await createTestVenue(connection);

    await expect(
      updateReminder(client, workspaceId, randomUUID(), {done: true}),
    ).rejects.toMatchObject({
      status: 404,
      code: 'not_found',
    });
  });

  test('a link to a booking that no longer exists is dropped', async () => {
    const {client, workspaceId} = await createTestVenue(connection);

    expect(
      await createReminder(client, workspaceId, {
        ...FIELDS,
        bookingId: randomUUID(),
      }),
    ).toMatchObject({bookingId: null});
  });

  test('a teammate’s reminders are not listed', async () => {
    const {client} = await createTestMember(
      connection,
      await createVenueWithReminder(),
    );

    expect(await listReminders(client)).toEqual([]);
  });
});
