/** What a request to block time covers. Mirrors `server/hallday/blocks/expansion.py`. */
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import without from 'lodash/without';
import type {BlockCreate} from '../../api/schema';
import {MAX_BLOCK_DAYS, TIME_STEP_MINUTES} from '../../constants/limits';
import {isActiveBooking} from '../conflicts';
import {
  areOverlapping,
  parseInterval,
  type Instant,
  type Interval,
} from '../time/intervals';
import {
  addWallMinutes,
  countDaysBetween,
  type LocalDate,
  type WallTime,
} from '../time/localDates';
import {isSkippedTime, toInstant} from '../time/zonedTime';
import type {Booking} from '../types';
import {getWeekday, listDates} from './periods';

export const DAY_START_TIME = '00:00';
export const DAY_END_TIME = '24:00';

export type BlockRule = Omit<
  BlockCreate,
  'groupId' | 'reason' | 'skipConflicts'
>;

export type BlockRuleError =
  | 'endDateBeforeStart'
  | 'tooLong'
  | 'noMatchingWeekday'
  | 'endTimeNotAfterStart'
  | 'timeSkipped';

export type BlockConflicts = {
  bookings: Booking[];
  conflictingDates: LocalDate[];
  freeDates: LocalDate[];
};

const listRuleDates = ({
  startDate,
  endDate,
  weekdays,
}: BlockRule): LocalDate[] =>
  listDates({firstDate: startDate, lastDate: endDate}).filter(
    date => !weekdays || weekdays.includes(getWeekday(date)),
  );

/** A time that a clock change skips is refused only when the rule has a single date. */
const hasSkippedTime = (rule: BlockRule, timeZone: string): boolean => {
  const [date, ...otherDates] = listRuleDates(rule);
  const enteredTimes = without(
    compact([rule.startTime, rule.endTime]),
    DAY_START_TIME,
    DAY_END_TIME,
  );
  return (
    otherDates.length === 0 &&
    enteredTimes.some(time => isSkippedTime({date, time}, timeZone))
  );
};

export const validateBlockRule = (
  rule: BlockRule,
  timeZone: string,
): BlockRuleError | null => {
  const {startDate, endDate, startTime, endTime} = rule;
  if (endDate < startDate) {
    return 'endDateBeforeStart';
  }
  if (countDaysBetween(startDate, endDate) >= MAX_BLOCK_DAYS) {
    return 'tooLong';
  }
  if (listRuleDates(rule).length === 0) {
    return 'noMatchingWeekday';
  }
  if (startTime && endTime && endTime <= startTime) {
    return 'endTimeNotAfterStart';
  }
  return hasSkippedTime(rule, timeZone) ? 'timeSkipped' : null;
};

/** The first instant at which clocks show `wallTime` or later. */
const findFirstInstant = (wallTime: WallTime, timeZone: string): Instant =>
  isSkippedTime(wallTime, timeZone)
    ? findFirstInstant(addWallMinutes(wallTime, TIME_STEP_MINUTES), timeZone)
    : toInstant(wallTime, timeZone);

export const getRuleInterval = (
  {startTime, endTime}: BlockRule,
  date: LocalDate,
  timeZone: string,
): Interval => ({
  start: findFirstInstant({date, time: startTime ?? DAY_START_TIME}, timeZone),
  end: findFirstInstant({date, time: endTime ?? DAY_END_TIME}, timeZone),
});

/** Set-up and clean-up time do not count against a block. */
export const findBlockConflicts = (
  rule: BlockRule,
  bookings: Booking[],
  timeZone: string,
): BlockConflicts => {
  const candidates = bookings
    .filter(isActiveBooking)
    .filter(({spaceId}) => !rule.spaceId || spaceId === rule.spaceId)
    .map(booking => ({booking, interval: parseInterval(booking)}));
  const days = listRuleDates(rule).map(date => {
    const blockedInterval = getRuleInterval(rule, date, timeZone);
    const conflicts = candidates
      .filter(({interval}) => areOverlapping(interval, blockedInterval))
      .map(({booking}) => booking);
    return {date, conflicts};
  });
  return {
    bookings: uniq(days.flatMap(day => day.conflicts)),
    conflictingDates: days
      .filter(day => day.conflicts.length > 0)
      .map(day => day.date),
    freeDates: days
      .filter(day => day.conflicts.length === 0)
      .map(day => day.date),
  };
};
