import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import {put} from 'typed-redux-saga';
import * as bookingsApi from '../../api/bookings';
import type {
  BookingCreate,
  BookingUpdate,
  DepositPayment,
  FullPayment,
  HistoryEntryResponse,
} from '../../api/schema';
import type {Booking} from '../../domain/types';
import {rowsDeleted, rowsReceived} from '../cache/slice';
import type {Saga} from '../effects';
import {callWorkspaceApi, writeToWorkspace} from '../requests';

/** A booking as the user last saw it. */
type BookingVersion = Pick<Booking, 'id' | 'version'>;

export function* cacheBooking(booking: Booking): Saga<Booking> {
  yield* put(rowsReceived({bookings: [booking]}));
  return booking;
}

export function* loadBooking(bookingId: string): Saga<Booking> {
  return yield* cacheBooking(
    yield* callWorkspaceApi(bookingsApi.getBooking, bookingId),
  );
}

export function* updateBooking(
  bookingId: string,
  changes: BookingUpdate,
): Saga<Booking> {
  return yield* cacheBooking(
    yield* writeToWorkspace(bookingsApi.updateBooking, bookingId, changes),
  );
}

/**
 * When `isRetry`, an earlier attempt with the same `fields.id` may have been saved. The server
 * then returns that booking unchanged, so what the user has changed since is sent as an edit.
 */
export function* createBooking(
  fields: BookingCreate,
  isRetry: boolean,
): Saga<Booking> {
  const booking = yield* cacheBooking(
    yield* writeToWorkspace(bookingsApi.createBooking, fields),
  );
  const changes = pickBy(
    fields,
    (value, field) => value !== booking[field as keyof BookingCreate],
  );
  if (!isRetry || isEmpty(changes)) {
    return booking;
  }
  return yield* updateBooking(booking.id, {
    ...changes,
    version: booking.version,
  } as BookingUpdate);
}

export function* applyTransition(
  {id, version}: BookingVersion,
  transition: bookingsApi.Transition,
  payment: Omit<DepositPayment & FullPayment, 'version'> = {},
): Saga<Booking> {
  return yield* cacheBooking(
    yield* writeToWorkspace(bookingsApi.applyTransition, id, transition, {
      ...payment,
      version,
    }),
  );
}

/** Cancels the booking and the later occurrences of its series. */
export function* cancelFollowing({
  id,
  version,
}: BookingVersion): Saga<Booking[]> {
  const bookings = yield* writeToWorkspace(bookingsApi.cancelFollowing, id, {
    version,
  });
  yield* put(rowsReceived({bookings}));
  return bookings;
}

/** The `undelete` transition with the same `version` reverses this. */
export function* deleteBooking({id, version}: BookingVersion): Saga {
  yield* writeToWorkspace(bookingsApi.deleteBooking, id, {version});
  yield* put(rowsDeleted([id]));
}

export function* loadHistory(bookingId: string): Saga<HistoryEntryResponse[]> {
  return yield* callWorkspaceApi(bookingsApi.listHistory, bookingId);
}
