import type {Action} from '@reduxjs/toolkit';
import {listAllRows} from '../../src/store/cache/monthBuckets';
import {
  cacheSlice,
  changesReceived,
  rowsDeleted,
  rowsReceived,
} from '../../src/store/cache/slice';
import {EMPTY_CACHE} from '../../src/store/cache/state';
import {FakeWorkspace} from '../fakeServer/FakeWorkspace';
import {buildBooking, buildTimes, buildWorkspace} from '../support/factories';

const booking = buildBooking({revision: 5});

const listBookingsAfter = (...actions: Action[]) =>
  listAllRows(
    [rowsReceived({bookings: [booking]}), ...actions].reduce(
      cacheSlice.reducer,
      {...EMPTY_CACHE, workspace: buildWorkspace()},
    ).bookings,
  );

test('an older row does not replace a newer one', () => {
  const olderCopy = {...booking, revision: 4, guestCount: 1};

  expect(listBookingsAfter(rowsReceived({bookings: [olderCopy]}))).toEqual([
    booking,
  ]);
});

test('a booking that moves to another month leaves its old bucket', () => {
  const moved = {
    ...booking,
    revision: 6,
    ...buildTimes('14:00', '16:00', '2027-09-01'),
  };

  expect(listBookingsAfter(rowsReceived({bookings: [moved]}))).toEqual([moved]);
});

test('a late response does not bring a deleted row back', () => {
  expect(
    listBookingsAfter(
      rowsDeleted([booking.id]),
      rowsReceived({bookings: [booking]}),
    ),
  ).toEqual([]);
});

test('a late deletion does not remove an undeleted row', () => {
  const noChanges = new FakeWorkspace(buildWorkspace()).getChanges(1);

  expect(
    listBookingsAfter(
      changesReceived({...noChanges, revision: 4, deletedIds: [booking.id]}),
    ),
  ).toEqual([booking]);
});

test('a row of another workspace is ignored', () => {
  const foreignBooking = buildBooking({workspaceId: 'workspace-2'});

  expect(listBookingsAfter(rowsReceived({bookings: [foreignBooking]}))).toEqual(
    [booking],
  );
});
