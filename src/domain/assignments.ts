import type {AssignmentCreate} from '../api/schema';
import {isActiveBooking} from './conflicts';
import {areOverlapping, parseInterval} from './time/intervals';
import type {Assignment, Booking, Worker} from './types';

export type ScheduledAssignment = Assignment & {booking: Booking};

/** By worker id: the task of an assigned worker, possibly empty, or null for one who is not. */
export type TasksByWorkerId = Record<string, string | null | undefined>;

export const getTasksByWorkerId = ({assignments}: Booking): TasksByWorkerId =>
  Object.fromEntries(
    assignments.map(({workerId, task}) => [workerId, task ?? '']),
  );

/** Leaves out a worker who has been deleted since they were picked. */
export const buildAssignmentList = (
  workers: Worker[],
  tasks: TasksByWorkerId,
): AssignmentCreate[] =>
  workers.flatMap(({id: workerId}) => {
    const task = tasks[workerId];
    return typeof task === 'string'
      ? {workerId, task: task.trim() || null}
      : [];
  });

/** By worker id: another active booking of theirs that overlaps `booking`. */
export const findOverlappingAssignments = (
  booking: Booking,
  candidates: Booking[],
): Map<string, Booking> =>
  new Map(
    candidates
      .filter(
        candidate =>
          candidate.id !== booking.id &&
          isActiveBooking(candidate) &&
          areOverlapping(parseInterval(candidate), parseInterval(booking)),
      )
      .flatMap(candidate =>
        candidate.assignments.map(
          ({workerId}) => [workerId, candidate] as const,
        ),
      ),
  );
