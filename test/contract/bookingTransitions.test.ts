import {
  createTestBooking,
  createTestVenue,
  type TestVenue,
} from '../../dev/apiFixtures';
import {
  applyTransition,
  cancelFollowing,
  deleteBooking,
  getBooking,
  listDueBalances,
  listHistory,
  type Transition,
} from '../../src/api/bookings';
import type {Booking} from '../../src/domain/types';
import {buildTimes} from '../support/factories';
import {describeContract} from './support/describeContract';

describeContract(connection => {
  let venue: TestVenue;
  let booking: Booking;

  const runTransition = async (transition: Transition, fields = {}) => {
    booking = await applyTransition(
      venue.client,
      venue.workspaceId,
      booking.id,
      transition,
      {version: booking.version, ...fields},
    );
  };

  beforeEach(async () => {
    venue = await createTestVenue(connection);
    booking = await createTestBooking(venue, {totalPrice: '900.00'});
  });

  test('a deposit with alsoConfirm advances the version once', async () => {
    await runTransition('mark-deposit-paid', {
      depositAmount: '200.00',
      alsoConfirm: true,
    });

    expect(booking).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'deposit_paid',
      paidAmount: '200.00',
      version: 2,
    });
  });

  test('undo-payment returns from the full payment to the deposit', async () => {
    await runTransition('mark-deposit-paid', {depositAmount: '200.00'});
    await runTransition('mark-paid', {paidAmount: '900.00'});

    await runTransition('undo-payment');

    expect(booking).toMatchObject({
      paymentStatus: 'deposit_paid',
      paidAmount: '200.00',
    });
  });

  test('a restore into a booked time is a schedule_conflict', async () => {
    await runTransition('cancel');
    const item = await createTestBooking(venue);

    await expect(runTransition('restore')).rejects.toMatchObject({
      status: 409,
      conflict: {kind: 'booking', item},
    });
  });

  test('cancelling the following occurrences returns the cancelled bookings', async () => {
    expect(
      await cancelFollowing(venue.client, venue.workspaceId, booking.id, {
        version: 1,
      }),
    ).toMatchObject([{id: booking.id, status: 'cancelled'}]);
  });

  test('a deleted booking is not_found', async () => {
    await deleteBooking(venue.client, venue.workspaceId, booking.id, {
      version: 1,
    });

    await expect(
      getBooking(venue.client, venue.workspaceId, booking.id),
    ).rejects.toMatchObject({code: 'not_found'});
  });

  test('the version that deleted a booking undeletes it', async () => {
    await deleteBooking(venue.client, venue.workspaceId, booking.id, {
      version: 1,
    });

    await runTransition('undelete');

    expect(booking.version).toBe(2);
  });

  test('the history lists changes, newest first', async () => {
    await runTransition('confirm');

    expect(
      await listHistory(venue.client, venue.workspaceId, booking.id),
    ).toMatchObject([
      {
        action: 'confirmed',
        changes: [
          {field: 'status', oldValue: 'pending', newValue: 'confirmed'},
        ],
      },
      {action: 'created', memberId: booking.createdBy, changes: []},
    ]);
  });

  test('due balances omit a payment without an amount', async () => {
    await runTransition('mark-deposit-paid');
    const unpaidBooking = await createTestBooking(venue, {
      ...buildTimes('09:00', '10:00'),
      totalPrice: '50.00',
    });

    expect(
      await listDueBalances(venue.client, venue.workspaceId, {
        before: '2027-07-01T00:00:00Z',
        limit: 10,
      }),
    ).toEqual([unpaidBooking]);
  });
});
