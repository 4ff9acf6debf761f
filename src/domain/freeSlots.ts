import range from 'lodash/range';
import {TIME_STEP_MINUTES} from '../constants/limits';
import {findConflict, type Slot, type Turnaround} from './conflicts';
import {MINUTE_MS, type Interval} from './time/intervals';
import type {LocalDate} from './time/localDates';
import {toInstant} from './time/zonedTime';
import type {Schedule, Workspace} from './types';

const STEP_MS = TIME_STEP_MINUTES * MINUTE_MS;

export type FreeSlotQuery = {
  spaces: (Turnaround & {id: string})[];
  /** A slot starts and ends within these bounds. */
  bounds: Interval;
  durationMinutes: number;
  ignoredBookingId?: string;
};

export const getOpeningInterval = (
  {openingTime, closingTime, timeZone}: Workspace,
  date: LocalDate,
): Interval => ({
  start: toInstant({date, time: openingTime}, timeZone),
  end: toInstant({date, time: closingTime}, timeZone),
});

/** Every conflict-free slot on a 15-minute step, by start time and then in the order of `spaces`. */
export const findFreeSlots = (
  {spaces, bounds, durationMinutes, ignoredBookingId}: FreeSlotQuery,
  schedule: Schedule,
): Slot[] => {
  const durationMs = durationMinutes * MINUTE_MS;
  const firstStart = Math.ceil(bounds.start / STEP_MS) * STEP_MS;
  return range(firstStart, bounds.end - durationMs + 1, STEP_MS)
    .flatMap(start =>
      spaces.map(({id, setupMinutes, cleanupMinutes}) => ({
        spaceId: id,
        start,
        end: start + durationMs,
        setupMinutes,
        cleanupMinutes,
      })),
    )
    .filter(slot => findConflict(slot, schedule, ignoredBookingId) === null);
};
