import {put} from 'typed-redux-saga';
import * as assignmentsApi from '../../api/assignments';
import type {AssignmentCreate} from '../../api/schema';
import {cacheBooking} from '../bookings/operations';
import {rowsReceived} from '../cache/slice';
import type {Saga} from '../effects';
import {callWorkspaceApi, writeToWorkspace} from '../requests';

export function* replaceAssignments(
  bookingId: string,
  assignments: AssignmentCreate[],
): Saga {
  yield* cacheBooking(
    yield* writeToWorkspace(assignmentsApi.replaceAssignments, bookingId, {
      assignments,
    }),
  );
}

/** Caches the member's assigned bookings, including those beyond the loaded months. */
export function* loadUpcomingAssignments(): Saga {
  const assignments = yield* callWorkspaceApi(
    assignmentsApi.listUpcomingAssignments,
  );
  yield* put(rowsReceived({bookings: assignments.map(({booking}) => booking)}));
}
