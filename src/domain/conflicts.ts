/** The app's conflict check. The server repeats it under a lock and has the final say. */
import {MAX_TURNAROUND_MINUTES} from '../constants/limits';
import {
  MINUTE_MS,
  areOverlapping,
  parseInterval,
  type Interval,
} from './time/intervals';
import type {Block, Booking, Conflict, Schedule} from './types';

export type Turnaround = Pick<Booking, 'setupMinutes' | 'cleanupMinutes'>;

/** A time in a space that a booking takes or would take. */
export type Slot = Interval & Turnaround & {spaceId: string};

export const isActiveBooking = (booking: Booking): boolean =>
  booking.status !== 'cancelled';

export const coversSpace = (block: Block, spaceId: string): boolean =>
  block.spaceId === null || block.spaceId === spaceId;

export const addTurnaround = (
  {start, end}: Interval,
  {setupMinutes, cleanupMinutes}: Turnaround,
): Interval => ({
  start: start - setupMinutes * MINUTE_MS,
  end: end + cleanupMinutes * MINUTE_MS,
});

export const getOccupiedInterval = (booking: Booking): Interval =>
  addTurnaround(parseInterval(booking), booking);

/** Widens `interval` to hold every booking that could conflict with a slot inside it. */
export const getConflictSearchInterval = (interval: Interval): Interval =>
  addTurnaround(interval, {
    setupMinutes: 2 * MAX_TURNAROUND_MINUTES,
    cleanupMinutes: 2 * MAX_TURNAROUND_MINUTES,
  });

/** Set-up and clean-up time count against other bookings, but not against blocks. */
export const findConflict = (
  slot: Slot,
  {bookings, blocks}: Schedule,
  ignoredBookingId?: string,
): Conflict | null => {
  const occupiedInterval = addTurnaround(slot, slot);
  const booking = bookings.find(
    candidate =>
      candidate.spaceId === slot.spaceId &&
      candidate.id !== ignoredBookingId &&
      isActiveBooking(candidate) &&
      areOverlapping(getOccupiedInterval(candidate), occupiedInterval),
  );
  if (booking) {
    return {kind: 'booking', item: booking};
  }
  const block = blocks.find(
    candidate =>
      coversSpace(candidate, slot.spaceId) &&
      areOverlapping(parseInterval(candidate), slot),
  );
  return block ? {kind: 'block', item: block} : null;
};
