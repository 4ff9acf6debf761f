import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import type {ScheduledAssignment} from '../../domain/assignments';
import {isActiveBooking} from '../../domain/conflicts';
import {listAllRows} from '../cache/monthBuckets';
import {
  selectBookingBuckets,
  selectCurrentMember,
  selectWorkers,
} from '../cache/selectors';
import {selectNow} from '../device/selectors';

/** The workers that are linked to the signed-in member. */
export const selectLinkedWorkerIds = createSelector(
  [selectWorkers, selectCurrentMember],
  (workers, member) =>
    workers.filter(({memberId}) => memberId === member?.id).map(({id}) => id),
);

const selectOwnAssignments = createSelector(
  [selectBookingBuckets, selectLinkedWorkerIds],
  (buckets, workerIds): ScheduledAssignment[] =>
    workerIds.length === 0
      ? []
      : listAllRows(buckets).flatMap(booking =>
          booking.assignments
            .filter(({workerId}) => workerIds.includes(workerId))
            .map(assignment => ({...assignment, booking})),
        ),
);

/** The signed-in member's assignments on active bookings that have not ended, by start time. */
export const selectUpcomingAssignments = createSelector(
  [selectOwnAssignments, selectNow],
  (assignments, now) =>
    sortBy(
      assignments.filter(
        ({booking}) =>
          isActiveBooking(booking) && Date.parse(booking.end) > now,
      ),
      ({booking}) => booking.start,
    ),
);
