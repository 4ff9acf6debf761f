import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import {MAX_BOOKING_DAYS} from '../../constants/limits';
import type {ScheduledAssignment} from '../../domain/assignments';
import {isActiveBooking} from '../../domain/conflicts';
import {getDayStart} from '../../domain/time/zonedTime';
import type {Booking} from '../../domain/types';
import {listBucketsFrom, type Bucket} from '../cache/monthBuckets';
import {
  selectBookingBuckets,
  selectCurrentMember,
  selectTimeZone,
  selectToday,
  selectWorkers,
} from '../cache/selectors';
import {selectNow} from '../device/selectors';

/** The workers that are linked to the signed-in member. */
export const selectLinkedWorkerIds = createSelector(
  [selectWorkers, selectCurrentMember],
  (workers, member) =>
    workers.filter(({memberId}) => memberId === member?.id).map(({id}) => id),
);

/** Memoised by month, so that a change reads the bookings of its month only. */
const listMonthAssignments = weakMapMemoize(
  (bucket: Bucket<Booking>, workerIds: string[]): ScheduledAssignment[] =>
    Object.values(bucket)
      .filter(booking => booking.assignments.length > 0)
      .flatMap(booking =>
        booking.assignments
          .filter(({workerId}) => workerIds.includes(workerId))
          .map(assignment => ({...assignment, booking})),
      ),
);

const selectOwnAssignments = createSelector(
  [selectBookingBuckets, selectLinkedWorkerIds, selectToday, selectTimeZone],
  (buckets, workerIds, today, timeZone) =>
    workerIds.length === 0
      ? []
      : listBucketsFrom(
          buckets,
          getDayStart(today, timeZone),
          MAX_BOOKING_DAYS,
        ).flatMap(bucket => listMonthAssignments(bucket, workerIds)),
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
