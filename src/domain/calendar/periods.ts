/** The month, week or day that the calendar shows. */
import {format} from 'date-fns/format';
import {getISODay} from 'date-fns/getISODay';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import {getWeekStartByRegion} from 'weekstart';
import {MAX_DATE, MIN_DATE} from '../../constants/limits';
import type {DeviceLocale} from '../locale';
import {
  addLocalDays,
  addLocalMonths,
  countDaysBetween,
  getMonthStart,
  toDeviceDate,
  type LocalDate,
} from '../time/localDates';
import type {TimeFormatter} from '../time/timeFormatter';

export const DAYS_PER_WEEK = 7;

type CalendarView = 'month' | 'week' | 'day';
export type CalendarPosition = {view: CalendarView; date: LocalDate};
export type StepDirection = -1 | 1;
/** Includes `lastDate`. */
export type Period = {firstDate: LocalDate; lastDate: LocalDate};
/** 1 is Monday and 7 is Sunday. */
export type IsoWeekday = number;

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const getWeekday = (date: LocalDate): IsoWeekday =>
  getISODay(toDeviceDate(date));

export const getWeekdayName = (weekday: IsoWeekday): string =>
  WEEKDAY_NAMES[weekday - 1];

export const getShortWeekdayName = (weekday: IsoWeekday): string =>
  getWeekdayName(weekday).slice(0, 3);

export const getFirstWeekday = ({countryCode}: DeviceLocale): IsoWeekday =>
  // The library numbers Sunday 0.
  getWeekStartByRegion(countryCode) || DAYS_PER_WEEK;

export const listWeekdays = (firstWeekday: IsoWeekday): IsoWeekday[] =>
  range(DAYS_PER_WEEK).map(
    index => ((firstWeekday - 1 + index) % DAYS_PER_WEEK) + 1,
  );

const getIndexInWeek = (date: LocalDate, firstWeekday: IsoWeekday): number =>
  listWeekdays(firstWeekday).indexOf(getWeekday(date));

export const clampDate = (date: LocalDate): LocalDate => {
  if (date < MIN_DATE) {
    return MIN_DATE;
  }
  return date > MAX_DATE ? MAX_DATE : date;
};

export const listDates = ({firstDate, lastDate}: Period): LocalDate[] =>
  range(0, countDaysBetween(firstDate, lastDate) + 1, 1).map(index =>
    addLocalDays(firstDate, index),
  );

export const getPeriod = (
  {view, date}: CalendarPosition,
  firstWeekday: IsoWeekday,
): Period => {
  if (view === 'day') {
    return {firstDate: date, lastDate: date};
  }
  if (view === 'week') {
    const firstDate = addLocalDays(date, -getIndexInWeek(date, firstWeekday));
    return {firstDate, lastDate: addLocalDays(firstDate, DAYS_PER_WEEK - 1)};
  }
  const firstDate = getMonthStart(date);
  return {firstDate, lastDate: addLocalDays(addLocalMonths(firstDate, 1), -1)};
};

export const stepPosition = (
  {view, date}: CalendarPosition,
  direction: StepDirection,
): CalendarPosition => ({
  view,
  date: clampDate(
    view === 'month'
      ? addLocalMonths(date, direction)
      : addLocalDays(date, direction * (view === 'week' ? DAYS_PER_WEEK : 1)),
  ),
});

/** The rows of the month that contains `date`. A cell of an adjacent month is null. */
export const listMonthWeeks = (
  date: LocalDate,
  firstWeekday: IsoWeekday,
): (LocalDate | null)[][] => {
  const dates = listDates(getPeriod({view: 'month', date}, firstWeekday));
  const leadingCount = getIndexInWeek(dates[0], firstWeekday);
  const weekCount = Math.ceil((leadingCount + dates.length) / DAYS_PER_WEEK);
  return chunk(
    range(weekCount * DAYS_PER_WEEK).map(
      index => dates[index - leadingCount] ?? null,
    ),
    DAYS_PER_WEEK,
  );
};

export const getYearText = (date: LocalDate): string => date.slice(0, 4);

export const MONTHS_PER_YEAR = 12;

/** The first date of each month of `year`. */
export const listYearMonths = (year: number): LocalDate[] =>
  range(MONTHS_PER_YEAR).map(index => addLocalMonths(`${year}-01-01`, index));

export const getMonthName = (date: LocalDate): string =>
  format(toDeviceDate(date), 'MMMM');

/** `June 2027` */
export const formatMonth = (date: LocalDate): string =>
  `${getMonthName(date)} ${getYearText(date)}`;

export const formatPeriod = (
  view: CalendarView,
  {firstDate, lastDate}: Period,
  {formatDate}: TimeFormatter,
): string => {
  if (view === 'month') {
    return formatMonth(firstDate);
  }
  return view === 'day'
    ? formatDate(firstDate)
    : `${formatDate(firstDate, 'short', false)} – ${formatDate(lastDate, 'short')}`;
};
