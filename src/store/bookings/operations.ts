import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import {put} from 'typed-redux-saga';
import * as bookingsApi from '../../api/bookings';
import type {BookingCreate, BookingUpdate} from '../../api/schema';
import type {Booking} from '../../domain/types';
import {rowsReceived} from '../cache/slice';
import type {Saga} from '../effects';
import {callWorkspaceApi, writeToWorkspace} from '../requests';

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
