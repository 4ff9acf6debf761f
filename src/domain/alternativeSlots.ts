/** The free slots that the booking form offers in place of one with a conflict. */
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {getConflictSearchInterval, type Slot} from './conflicts';
import {
  canHoldGuests,
  findFreeSlots,
  getOpeningInterval,
  sliceSlot,
} from './freeSlots';
import {
  containsInterval,
  getDurationMinutes,
  mergeIntervals,
  type Instant,
  type Interval,
} from './time/intervals';
import {addLocalDays, type LocalDate} from './time/localDates';
import {getDateRangeInterval, toInstant, toWallTime} from './time/zonedTime';
import type {Schedule, Space, Workspace} from './types';

const SEARCH_RADIUS_DAYS = 7;
const MAX_TIME_COUNT = 2;
const MAX_OTHER_SPACE_COUNT = 3;

/** 0, 1, -1, 2, -2 and so on. */
const DAY_OFFSETS = sortBy(
  range(SEARCH_RADIUS_DAYS, -SEARCH_RADIUS_DAYS - 1),
  Math.abs,
);

export type AlternativeQuery = {
  requestedSlot: Slot;
  guestCount: number;
  /** Each with the set-up and clean-up time that the booking would have there. */
  spaces: Space[];
  workspace: Workspace;
  now: Instant;
};

/** The `schedule` of `findAlternativeSlots` must be complete within this interval. */
export const getAlternativeSearchInterval = (
  {start}: Interval,
  timeZone: string,
): Interval => {
  const {date} = toWallTime(start, timeZone);
  return getConflictSearchInterval(
    getDateRangeInterval(
      addLocalDays(date, -SEARCH_RADIUS_DAYS),
      addLocalDays(date, SEARCH_RADIUS_DAYS),
      timeZone,
    ),
  );
};

/**
 * Slots of the requested length within the opening hours. First the nearest times in the same
 * space: on the same date, or else on the nearest dates. Then the same time in other spaces.
 */
export const findAlternativeSlots = (
  {requestedSlot, guestCount, spaces, workspace, now}: AlternativeQuery,
  schedule: Schedule,
): Slot[] => {
  const {timeZone} = workspace;
  const {spaceId, start, end} = requestedSlot;
  const wallStart = toWallTime(start, timeZone);
  const durationMinutes = getDurationMinutes(requestedSlot);
  const dates = DAY_OFFSETS.map(offset => addLocalDays(wallStart.date, offset));
  const isPastDate = wallStart.date < toWallTime(now, timeZone).date;
  const freeSlots = findFreeSlots(
    {
      spaces: spaces.filter(
        space => space.id === spaceId || canHoldGuests(space, guestCount),
      ),
      bounds: mergeIntervals(
        dates.map(date => getOpeningInterval(workspace, date)),
      ),
      earliestStart: isPastDate ? -Infinity : Math.min(now, start),
      durationMinutes,
    },
    schedule,
  );

  const listNearestTimes = (date: LocalDate): Slot[] => {
    const target = toInstant({...wallStart, date}, timeZone);
    const slots = freeSlots
      .filter(slot => slot.spaceId === spaceId)
      .map(slot =>
        sliceSlot(
          slot,
          durationMinutes,
          clamp(target, slot.start, slot.end - (end - start)),
        ),
      )
      .filter(slot => toWallTime(slot.start, timeZone).date === date);
    return sortBy(slots, slot => Math.abs(slot.start - target));
  };

  const sameDateTimes = listNearestTimes(wallStart.date);
  const otherTimes =
    sameDateTimes.length > 0
      ? sameDateTimes
      : dates.flatMap(date => listNearestTimes(date).slice(0, 1));
  const otherSpaces = freeSlots
    .filter(
      slot => slot.spaceId !== spaceId && containsInterval(slot, requestedSlot),
    )
    .map(slot => sliceSlot(slot, durationMinutes, start));
  return [
    ...sortBy(otherTimes.slice(0, MAX_TIME_COUNT), 'start'),
    ...otherSpaces.slice(0, MAX_OTHER_SPACE_COUNT),
  ];
};
