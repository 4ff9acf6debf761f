import {formatCount} from '../text';
import type {LocalDate} from '../time/localDates';
import type {TimeFormatter} from '../time/timeFormatter';
import {DAY_END_TIME, type BlockConflicts, type BlockRule} from './blockRules';
import {getWeekdayName} from './periods';

const MAX_NAMED_DATES = 4;

/** `a, b and c` */
const joinWords = (words: string[]): string =>
  words.length > 1
    ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`
    : words.join('');

const describeTimes = (
  {startTime, endTime}: BlockRule,
  {formatLocalTime}: TimeFormatter,
): string => {
  if (!startTime || !endTime) {
    return 'all day';
  }
  const endText =
    endTime === DAY_END_TIME ? 'midnight' : formatLocalTime(endTime);
  return `from ${formatLocalTime(startTime)} to ${endText}`;
};

const describeDates = (
  {startDate, endDate, weekdays}: BlockRule,
  {formatDate}: TimeFormatter,
): string => {
  if (startDate === endDate) {
    return ` on ${formatDate(startDate)}`;
  }
  const dayNames = weekdays ? joinWords(weekdays.map(getWeekdayName)) : 'day';
  return `, every ${dayNames} from ${formatDate(startDate)} to ${formatDate(endDate)}`;
};

const describeSkippedDates = (
  dates: LocalDate[],
  {formatDate}: TimeFormatter,
): string => {
  if (dates.length === 0) {
    return '';
  }
  return dates.length > MAX_NAMED_DATES
    ? `, except the ${formatCount(dates.length, 'date')} with a booking`
    : `, except ${joinWords(dates.map(date => formatDate(date)))}`;
};

/** `Main will be blocked all day on Sat 12 Jun.` */
export const describeBlockRule = (
  rule: BlockRule,
  spaceLabel: string,
  {conflictingDates, freeDates}: BlockConflicts,
  formatter: TimeFormatter,
): string => {
  const hasFewFreeDates =
    freeDates.length <= Math.min(conflictingDates.length, MAX_NAMED_DATES);
  const datesText = hasFewFreeDates
    ? ` on ${joinWords(freeDates.map(date => formatter.formatDate(date)))}`
    : describeDates(rule, formatter) +
      describeSkippedDates(conflictingDates, formatter);
  return `${spaceLabel} will be blocked ${describeTimes(rule, formatter)}${datesText}.`;
};
