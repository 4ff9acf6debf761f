import {randomUUID} from 'node:crypto';
import {
  createTestBooking,
  createTestVenue,
  type TestVenue,
} from '../../dev/apiFixtures';
import {listBookings, updateBooking} from '../../src/api/bookings';
import {buildTimes} from '../support/factories';
import {describeContract} from './support/describeContract';

describeContract(connection => {
  let venue: TestVenue;

  beforeEach(async () => {
    venue = await createTestVenue(connection);
  });

  test('a new booking is pending, unpaid and at version 1', async () => {
    expect(await createTestBooking(venue)).toMatchObject({
      ...buildTimes('14:00', '16:00'),
      status: 'pending',
      paymentStatus: 'unpaid',
      version: 1,
      assignments: [],
    });
  });

  test('an overlap is a schedule_conflict that carries the booking', async () => {
    const item = await createTestBooking(venue);

    await expect(
      createTestBooking(venue, buildTimes('15:00', '17:00')),
    ).rejects.toMatchObject({
      status: 409,
      code: 'schedule_conflict',
      conflict: {kind: 'booking', item},
    });
  });

  test('a repeated create returns the stored booking', async () => {
    const booking = await createTestBooking(venue, {id: randomUUID()});

    expect(
      await createTestBooking(venue, {id: booking.id, guestCount: 31}),
    ).toEqual(booking);
  });

  test('a range lists only the bookings that overlap it', async () => {
    const booking = await createTestBooking(venue);
    await createTestBooking(venue, buildTimes('16:00', '18:00'));

    expect(
      await listBookings(
        venue.client,
        venue.workspaceId,
        buildTimes('15:00', '16:00'),
      ),
    ).toEqual([booking]);
  });

  test('an edit with another version is a version_mismatch', async () => {
    const {id} = await createTestBooking(venue);

    await expect(
      updateBooking(venue.client, venue.workspaceId, id, {
        version: 2,
        guestCount: 5,
      }),
    ).rejects.toMatchObject({status: 409, code: 'version_mismatch'});
  });
});
