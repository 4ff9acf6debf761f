import {findFreeSlots, getOpeningInterval} from './freeSlots';
import {MINUTE_MS, type Instant, type Interval} from './time/intervals';
import {addLocalDays, type LocalDate} from './time/localDates';
import {toWallTime} from './time/zonedTime';
import type {Schedule, Space, Workspace} from './types';

export const DEFAULT_DURATION_MINUTES = 120;

type DefaultSlotQuery = {
  workspace: Workspace;
  spaces: Space[];
  firstDate: LocalDate;
  dayCount: number;
  now: Instant;
};

/**
 * The slot that a new booking form opens with: the earliest free one that has not begun,
 * on a full hour if there is one. When nothing is free, the opening time of `firstDate`.
 */
export const findDefaultSlot = (
  {workspace, spaces, firstDate, dayCount, now}: DefaultSlotQuery,
  schedule: Schedule,
): Interval & {spaceId: string} => {
  const startsOnFullHour = (slot: Interval): boolean =>
    toWallTime(slot.start, workspace.timeZone).time.endsWith(':00');

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const opening = getOpeningInterval(
      workspace,
      addLocalDays(firstDate, dayIndex),
    );
    const bounds = {start: Math.max(opening.start, now), end: opening.end};
    const slots = findFreeSlots(
      {spaces, bounds, durationMinutes: DEFAULT_DURATION_MINUTES},
      schedule,
    );
    if (slots.length > 0) {
      return slots.find(startsOnFullHour) ?? slots[0];
    }
  }
  const {start} = getOpeningInterval(workspace, firstDate);
  return {
    spaceId: spaces[0].id,
    start,
    end: start + DEFAULT_DURATION_MINUTES * MINUTE_MS,
  };
};
