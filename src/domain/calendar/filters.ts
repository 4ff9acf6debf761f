import union from 'lodash/union';
import {z} from 'zod';
import {isActiveBooking} from '../conflicts';
import {areOverlapping, parseInterval, type Interval} from '../time/intervals';
import type {Booking, Schedule, Space} from '../types';

export const calendarFiltersSchema = z.object({
  /** Empty means every space, including those added later. */
  spaceIds: z.array(z.string()),
  statuses: z.array(z.enum(['confirmed', 'pending', 'cancelled'])),
});

export type CalendarFilters = z.output<typeof calendarFiltersSchema>;

export const DEFAULT_FILTERS: CalendarFilters = {
  spaceIds: [],
  statuses: ['confirmed', 'pending'],
};

export type FilteredSchedule = Schedule & {
  /** One lane each. An archived space is included while it has a booking to show. */
  spaces: Space[];
  /** Active bookings only, since a cancelled one takes no time. */
  hiddenBookingCount: number;
};

/** Drops the spaces that have been archived since they were selected. */
export const listSelectedSpaceIds = (
  {spaceIds}: CalendarFilters,
  spaces: Space[],
): string[] =>
  spaces
    .filter(space => !space.archived && spaceIds.includes(space.id))
    .map(space => space.id);

export const includeActiveBookings = ({
  statuses,
}: CalendarFilters): CalendarFilters => ({
  spaceIds: [],
  statuses: union(statuses, DEFAULT_FILTERS.statuses),
});

/** `schedule` may reach past `interval`. The lanes and the count describe `interval` alone. */
export const filterSchedule = (
  schedule: Schedule,
  spaces: Space[],
  filters: CalendarFilters,
  interval: Interval,
): FilteredSchedule => {
  const selectedIds = listSelectedSpaceIds(filters, spaces);
  const isSpaceShown = (spaceId: string): boolean =>
    selectedIds.length === 0 || selectedIds.includes(spaceId);
  const isBookingShown = ({spaceId, status}: Booking): boolean =>
    isSpaceShown(spaceId) && filters.statuses.includes(status);

  const intervalBookings = schedule.bookings.filter(booking =>
    areOverlapping(parseInterval(booking), interval),
  );
  const bookedSpaceIds = new Set(
    intervalBookings.filter(isBookingShown).map(booking => booking.spaceId),
  );
  return {
    bookings: schedule.bookings.filter(isBookingShown),
    blocks: schedule.blocks.filter(
      ({spaceId}) => spaceId === null || isSpaceShown(spaceId),
    ),
    spaces: spaces.filter(({id, archived}) =>
      archived ? bookedSpaceIds.has(id) : isSpaceShown(id),
    ),
    hiddenBookingCount: intervalBookings.filter(
      booking => isActiveBooking(booking) && !isBookingShown(booking),
    ).length,
  };
};
