import {randomUUID} from 'node:crypto';
import {
  createTestBooking,
  createTestMember,
  createTestVenue,
  type TestVenue,
} from '../../dev/apiFixtures';
import {
  addAttachment,
  deleteAttachment,
  downloadAttachment,
  listAttachments,
} from '../../src/api/attachments';
import {
  createCalendarFeed,
  getCalendarFeed,
  revokeCalendarFeed,
} from '../../src/api/calendarFeed';
import {describeContract} from './support/describeContract';

const MENU_FILE = {
  name: 'Menü.pdf',
  part: new File(['%PDF'], 'Menü.pdf', {type: 'application/pdf'}),
};

describeContract(connection => {
  let venue: TestVenue;

  beforeEach(async () => {
    venue = await createTestVenue(connection);
  });

  const attachMenu = async (client = venue.client) =>
    addAttachment(
      client,
      venue.workspaceId,
      (await createTestBooking(venue)).id,
      MENU_FILE,
    );

  test('an attachment is listed with its name, type and size', async () => {
    const {id, bookingId} = await attachMenu();

    expect(
      await listAttachments(venue.client, venue.workspaceId, bookingId),
    ).toMatchObject([
      {id, fileName: 'Menü.pdf', contentType: 'application/pdf', sizeBytes: 4},
    ]);
  });

  test('a deleted attachment is not listed', async () => {
    const attachment = await attachMenu();

    await deleteAttachment(venue.client, venue.workspaceId, attachment);

    expect(
      await listAttachments(
        venue.client,
        venue.workspaceId,
        attachment.bookingId,
      ),
    ).toEqual([]);
  });

  test('the download of an unknown attachment is not_found', async () => {
    const attachment = {...(await attachMenu()), id: randomUUID()};

    await expect(
      downloadAttachment(venue.client, venue.workspaceId, attachment),
    ).rejects.toMatchObject({code: 'not_found'});
  });

  test('read-only staff may not attach a file', async () => {
    const {client} = await createTestMember(connection, venue);

    await expect(attachMenu(client)).rejects.toMatchObject({code: 'forbidden'});
  });

  test('a calendar feed can be read again', async () => {
    const {url} = await createCalendarFeed(venue.client, venue.workspaceId);

    expect(await getCalendarFeed(venue.client, venue.workspaceId)).toEqual({
      url,
    });
  });

  test('a revoked calendar feed has no URL', async () => {
    await createCalendarFeed(venue.client, venue.workspaceId);

    await revokeCalendarFeed(venue.client, venue.workspaceId);

    expect(await getCalendarFeed(venue.client, venue.workspaceId)).toEqual({
      url: null,
    });
  });
});
