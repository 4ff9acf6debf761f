/** Answers a request such as "a Saturday evening in June for 120". */
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import {
  getWeekday,
  listDates,
  type IsoWeekday,
  type Period,
} from './calendar/periods';
import {getConflictSearchInterval, type Slot} from './conflicts';
import {canHoldGuests, findFreeSlots} from './freeSlots';
import {containsInterval, type Instant, type Interval} from './time/intervals';
import {addLocalDays, type LocalDate, type LocalTime} from './time/localDates';
import {toInstant, toWallTime} from './time/zonedTime';
import type {Schedule, Space, Workspace} from './types';

/** An `endTime` that is not after `startTime` is on the next day. */
export type DailyHours = {startTime: LocalTime; endTime: LocalTime};

const HOURS_BY_DAY_PART = {
  any: {startTime: '00:00', endTime: '24:00'},
  morning: {startTime: '00:00', endTime: '12:00'},
  afternoon: {startTime: '12:00', endTime: '18:00'},
  evening: {startTime: '17:00', endTime: '24:00'},
} satisfies Record<string, DailyHours>;

export type DayPart = keyof typeof HOURS_BY_DAY_PART;

export type SlotCriteria = Period & {
  guestCount: number;
  durationMinutes: number;
  /** Empty means every weekday. */
  weekdays: IsoWeekday[];
  hours: DailyHours;
};

type SearchContext = {
  spaces: Space[];
  schedule: Schedule;
  /** `schedule` is complete only within these. */
  loadedIntervals: Interval[];
  timeZone: string;
  now: Instant;
};

export type FreeDay = {date: LocalDate; slots: Slot[]};

export type SlotSearchResult = {
  days: FreeDay[];
  /** Matching dates that were not searched, since their month is not loaded. */
  unloadedDateCount: number;
};

/** The opening hours within `dayPart`, or null when the venue is closed then. */
export const getDayPartHours = (
  dayPart: DayPart,
  {openingTime, closingTime}: Workspace,
): DailyHours | null => {
  const hours = HOURS_BY_DAY_PART[dayPart];
  const startTime =
    openingTime > hours.startTime ? openingTime : hours.startTime;
  const endTime = closingTime < hours.endTime ? closingTime : hours.endTime;
  return startTime < endTime ? {startTime, endTime} : null;
};

const getHoursInterval = (
  date: LocalDate,
  {startTime, endTime}: DailyHours,
  timeZone: string,
): Interval => ({
  start: toInstant({date, time: startTime}, timeZone),
  end: toInstant(
    {date: endTime > startTime ? date : addLocalDays(date, 1), time: endTime},
    timeZone,
  ),
});

export const searchFreeDays = (
  {guestCount, durationMinutes, weekdays, hours, ...period}: SlotCriteria,
  {spaces, schedule, loadedIntervals, timeZone, now}: SearchContext,
): SlotSearchResult => {
  const intervals = listDates(period)
    .filter(
      date => weekdays.length === 0 || weekdays.includes(getWeekday(date)),
    )
    .map(date => getHoursInterval(date, hours, timeZone))
    .filter(interval => interval.end > now);
  const [bounds, unloadedBounds] = partition(intervals, interval =>
    loadedIntervals.some(loaded =>
      containsInterval(loaded, getConflictSearchInterval(interval)),
    ),
  );
  const freeSlots = findFreeSlots(
    {
      spaces: spaces.filter(space => canHoldGuests(space, guestCount)),
      bounds,
      earliestStart: now,
      durationMinutes,
    },
    schedule,
  );
  // Many slots share a start, such as the opening time.
  const getDate = memoize((start: Instant) => toWallTime(start, timeZone).date);
  const slotsByDate = groupBy(freeSlots, slot => getDate(slot.start));
  return {
    days: Object.entries(slotsByDate).map(([date, slots]) => ({date, slots})),
    unloadedDateCount: unloadedBounds.length,
  };
};
