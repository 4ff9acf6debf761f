import {put} from 'typed-redux-saga';
import type {
  BookingCreate,
  BookingDetailsUpdate,
  Recurrence,
  SeriesCreate,
  SeriesResponse,
} from '../../api/schema';
import * as seriesApi from '../../api/series';
import type {Booking} from '../../domain/types';
import {createBooking} from '../bookings/operations';
import {rowsReceived} from '../cache/slice';
import type {Saga} from '../effects';
import {callWorkspaceApi, writeToWorkspace} from '../requests';

const SINGLE_OCCURRENCE: Recurrence = {frequency: 'daily', occurrenceCount: 1};

export type CreationRequest = BookingCreate & Partial<SeriesCreate>;

export function* previewSeries(fields: SeriesCreate): Saga<SeriesResponse> {
  return yield* callWorkspaceApi(seriesApi.createSeries, {
    ...fields,
    dryRun: true,
  });
}

function* createSeries(fields: SeriesCreate): Saga<Booking[]> {
  const {bookings} = yield* writeToWorkspace(seriesApi.createSeries, fields);
  yield* put(rowsReceived({bookings}));
  return bookings;
}

/** Creates a booking, or a series when `fields` has a `recurrence`. It replaces `outdatedAttempts`. */
export function* createBookings(
  id: string,
  fields: CreationRequest,
  outdatedAttempts: CreationRequest[],
): Saga<Booking[]> {
  const request = {...fields, id};
  const isChanged = outdatedAttempts.length > 0;
  if (![fields, ...outdatedAttempts].some(({recurrence}) => recurrence)) {
    return [yield* createBooking(request, isChanged)];
  }
  return yield* createSeries({
    ...request,
    recurrence: request.recurrence ?? SINGLE_OCCURRENCE,
    replaceExisting: isChanged,
  });
}

/** Edits the booking and the later occurrences of its series. */
export function* updateFollowing(
  bookingId: string,
  changes: BookingDetailsUpdate,
): Saga<Booking[]> {
  const bookings = yield* writeToWorkspace(
    seriesApi.updateFollowing,
    bookingId,
    changes,
  );
  yield* put(rowsReceived({bookings}));
  return bookings;
}
