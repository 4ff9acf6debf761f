import minBy from 'lodash/minBy';
import {findFreeSlots, getOpeningInterval, sliceSlot} from './freeSlots';
import {
  MINUTE_MS,
  getDurationMinutes,
  type Instant,
  type Interval,
} from './time/intervals';
import {addLocalDays, toMinuteOfDay, type LocalDate} from './time/localDates';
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
  const roundUpToHour = (instant: Instant): Instant => {
    const minute = toMinuteOfDay(toWallTime(instant, workspace.timeZone).time);
    return instant + ((60 - (minute % 60)) % 60) * MINUTE_MS;
  };

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const date = addLocalDays(firstDate, dayIndex);
    const slots = findFreeSlots(
      {
        spaces,
        bounds: [getOpeningInterval(workspace, date)],
        earliestStart: now,
        durationMinutes: DEFAULT_DURATION_MINUTES,
      },
      schedule,
    );
    const fullHourSlots = slots
      .map(slot => ({...slot, start: roundUpToHour(slot.start)}))
      .filter(slot => getDurationMinutes(slot) >= DEFAULT_DURATION_MINUTES);
    if (slots.length > 0) {
      return sliceSlot(
        minBy(fullHourSlots, 'start') ?? slots[0],
        DEFAULT_DURATION_MINUTES,
      );
    }
  }
  const {start} = getOpeningInterval(workspace, firstDate);
  return {
    spaceId: spaces[0].id,
    start,
    end: start + DEFAULT_DURATION_MINUTES * MINUTE_MS,
  };
};
