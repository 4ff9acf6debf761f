/** Arithmetic on calendar dates and wall-clock times, which belong to no time zone. */
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';

/** `2027-06-12`. Sorts and compares as text. */
export type LocalDate = string;
/** `14:30`. `24:00` is the end of the day. */
export type LocalTime = string;
export type WallTime = {date: LocalDate; time: LocalTime};

export const MINUTES_PER_DAY = 24 * 60;

/** Noon in the device's zone, which no clock change skips. */
export const toDeviceDate = (date: LocalDate): Date => {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
};

export const fromDeviceDate = (date: Date): LocalDate =>
  formatISO(date, {representation: 'date'});

export const addLocalDays = (date: LocalDate, dayCount: number): LocalDate =>
  fromDeviceDate(addDays(toDeviceDate(date), dayCount));

export const addLocalMonths = (
  date: LocalDate,
  monthCount: number,
): LocalDate => fromDeviceDate(addMonths(toDeviceDate(date), monthCount));

export const countDaysBetween = (from: LocalDate, to: LocalDate): number =>
  differenceInCalendarDays(toDeviceDate(to), toDeviceDate(from));

export const getMonthStart = (date: LocalDate): LocalDate =>
  `${date.slice(0, 7)}-01`;

export const toMinuteOfDay = (time: LocalTime): number => {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
};

export const fromMinuteOfDay = (minuteOfDay: number): LocalTime =>
  [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

export const addWallMinutes = (
  {date, time}: WallTime,
  minuteCount: number,
): WallTime => {
  const totalMinutes = toMinuteOfDay(time) + minuteCount;
  const dayCount = Math.floor(totalMinutes / MINUTES_PER_DAY);
  return {
    date: addLocalDays(date, dayCount),
    time: fromMinuteOfDay(totalMinutes - dayCount * MINUTES_PER_DAY),
  };
};

export const countWallMinutesBetween = (from: WallTime, to: WallTime): number =>
  countDaysBetween(from.date, to.date) * MINUTES_PER_DAY +
  toMinuteOfDay(to.time) -
  toMinuteOfDay(from.time);
