import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';
import {TIME_STEP_MINUTES} from '../constants/limits';
import {
  addTurnaround,
  coversSpace,
  getOccupiedInterval,
  isActiveBooking,
  type Slot,
  type Turnaround,
} from './conflicts';
import {
  MINUTE_MS,
  getDurationMinutes,
  mergeIntervals,
  parseInterval,
  type Instant,
  type Interval,
} from './time/intervals';
import type {LocalDate} from './time/localDates';
import {toInstant} from './time/zonedTime';
import type {Booking, Schedule, Space, Workspace} from './types';

const STEP_MS = TIME_STEP_MINUTES * MINUTE_MS;

type SpaceTurnaround = Turnaround & {id: string};

type FreeSlotQuery = {
  /** Each with the set-up and clean-up time that the new booking would have there. */
  spaces: SpaceTurnaround[];
  /** A slot lies within one of these intervals. */
  bounds: Interval[];
  earliestStart: Instant;
  durationMinutes: number;
};

export const getOpeningInterval = (
  {openingTime, closingTime, timeZone}: Workspace,
  date: LocalDate,
): Interval => ({
  start: toInstant({date, time: openingTime}, timeZone),
  end: toInstant({date, time: closingTime}, timeZone),
});

/** A space without a capacity holds any `guestCount`. */
export const canHoldGuests = ({capacity}: Space, guestCount: number): boolean =>
  capacity === null || guestCount <= capacity;

export const sliceSlot = (
  slot: Slot,
  durationMinutes: number,
  start: Instant = slot.start,
): Slot => ({...slot, start, end: start + durationMinutes * MINUTE_MS});

const intervalCache = new WeakMap<Booking[], Record<string, Interval[]>>();

/** Cached, since a search repeats on the same `bookings` as the user changes its criteria. */
const listOccupiedIntervals = (
  bookings: Booking[],
  spaceId: string,
): Interval[] => {
  const intervalsBySpaceId =
    intervalCache.get(bookings) ??
    mapValues(groupBy(bookings.filter(isActiveBooking), 'spaceId'), group =>
      group.map(getOccupiedInterval),
    );
  intervalCache.set(bookings, intervalsBySpaceId);
  return intervalsBySpaceId[spaceId] ?? [];
};

/** The sorted intervals in which an event in `space` has no conflict. */
const listGaps = (
  space: SpaceTurnaround,
  {bookings, blocks}: Schedule,
): Interval[] => {
  // The new event's clean-up comes before an existing booking, and its set-up after one.
  const margins: Turnaround = {
    setupMinutes: space.cleanupMinutes,
    cleanupMinutes: space.setupMinutes,
  };
  const busyIntervals = mergeIntervals([
    ...listOccupiedIntervals(bookings, space.id).map(interval =>
      addTurnaround(interval, margins),
    ),
    ...blocks.filter(block => coversSpace(block, space.id)).map(parseInterval),
  ]);
  return [-Infinity, ...busyIntervals.map(({end}) => end)].map(
    (start, index) => ({
      start,
      end: busyIntervals.at(index)?.start ?? Infinity,
    }),
  );
};

/**
 * The maximal conflict-free slots that last at least `durationMinutes`, on 15-minute steps.
 * Any part of one is free too. Sorted by start time, then in the order of `spaces`.
 */
export const findFreeSlots = (
  {spaces, bounds, earliestStart, durationMinutes}: FreeSlotQuery,
  schedule: Schedule,
): Slot[] => {
  const slots = spaces.flatMap(space => {
    const {id: spaceId, setupMinutes, cleanupMinutes} = space;
    const gaps = listGaps(space, schedule);
    const gapEnds = gaps.map(gap => gap.end);
    return bounds.flatMap(({start, end}) =>
      gaps
        .slice(sortedIndex(gapEnds, start), sortedIndex(gapEnds, end) + 1)
        .map(gap => ({
          spaceId,
          setupMinutes,
          cleanupMinutes,
          start:
            Math.ceil(Math.max(gap.start, start, earliestStart) / STEP_MS) *
            STEP_MS,
          end: Math.floor(Math.min(gap.end, end) / STEP_MS) * STEP_MS,
        }))
        .filter(slot => getDurationMinutes(slot) >= durationMinutes),
    );
  });
  return sortBy(slots, 'start');
};
