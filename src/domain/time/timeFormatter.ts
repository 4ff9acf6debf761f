import {format} from 'date-fns/format';
import memoize from 'lodash/memoize';
import {isMonthBeforeDay, type DeviceLocale} from '../locale';
import {joinUnbreakably} from '../text';
import {containsInterval, type Instant, type Interval} from './intervals';
import {
  countDaysBetween,
  toDeviceDate,
  type LocalDate,
  type LocalTime,
} from './localDates';
import {getDateRangeInterval, getLastDate, toWallTime} from './zonedTime';

const DATE_PATTERNS = {
  long: {dayFirst: 'EEEE d MMMM', monthFirst: 'EEEE, MMMM d'},
  medium: {dayFirst: 'EEE d MMM', monthFirst: 'EEE, MMM d'},
  short: {dayFirst: 'd MMM', monthFirst: 'MMM d'},
};

const RELATIVE_DAY_NAMES: Record<number, string | undefined> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** Cached, since the label of every booking on a calendar names its date. */
const applyDatePattern = memoize(
  (date: LocalDate, pattern: string): string =>
    format(toDeviceDate(date), pattern),
  (...parts) => parts.join(' '),
);

type DateStyle = keyof typeof DATE_PATTERNS;

export type TimeFormatter = {
  /** Includes the year when `withYear` is set; by default, when it is not the current year. */
  formatDate: (
    date: LocalDate,
    style?: DateStyle,
    withYear?: boolean,
  ) => string;
  /** `Yesterday`, `Today`, `Tomorrow`, or the date. */
  formatRelativeDate: (date: LocalDate, style?: DateStyle) => string;
  formatLocalTime: (time: LocalTime) => string;
  formatTime: (instant: Instant) => string;
  /** `Today, 14:00` */
  formatDateTime: (instant: Instant) => string;
  /** `14:00–16:00`. Names the end date when the interval runs past midnight. */
  formatTimeRange: (interval: Interval) => string;
  /** `Sat 12 Jun, 14:00–16:00`, or `Sat 12 Jun, all day` */
  formatDateTimeRange: (interval: Interval) => string;
};

/** Text is English; the date order and the clock follow `locale`. Instants show in `timeZone`. */
export const createTimeFormatter = (
  locale: DeviceLocale,
  timeZone: string,
  today: LocalDate,
): TimeFormatter => {
  const dateOrder = isMonthBeforeDay(locale) ? 'monthFirst' : 'dayFirst';
  const yearPattern = dateOrder === 'monthFirst' ? ', yyyy' : ' yyyy';

  const formatDate: TimeFormatter['formatDate'] = (
    date,
    style = 'medium',
    withYear = date.slice(0, 4) !== today.slice(0, 4),
  ) =>
    applyDatePattern(
      date,
      DATE_PATTERNS[style][dateOrder] + (withYear ? yearPattern : ''),
    );

  const formatRelativeDate: TimeFormatter['formatRelativeDate'] = (
    date,
    style,
  ) =>
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    formatDate(date, style);

  const formatLocalTime = (time: LocalTime): string => {
    if (locale.uses24HourClock) {
      return time;
    }
    const hour = Number(time.slice(0, 2)) % 24;
    return joinUnbreakably(
      `${hour % 12 || 12}${time.slice(2)}`,
      hour < 12 ? 'AM' : 'PM',
    );
  };

  const formatTime = (instant: Instant): string =>
    formatLocalTime(toWallTime(instant, timeZone).time);

  const formatTimeRange = (interval: Interval): string => {
    const startText = formatTime(interval.start);
    const endText = formatTime(interval.end);
    const firstDate = toWallTime(interval.start, timeZone).date;
    if (getLastDate(interval, timeZone) === firstDate) {
      return `${startText}–${endText}`;
    }
    return `${startText} until ${formatDate(toWallTime(interval.end, timeZone).date)}, ${endText}`;
  };

  const formatDateTimeRange = (interval: Interval): string => {
    const firstDate = toWallTime(interval.start, timeZone).date;
    const lastDate = getLastDate(interval, timeZone);
    if (
      !containsInterval(
        interval,
        getDateRangeInterval(firstDate, lastDate, timeZone),
      )
    ) {
      return `${formatDate(firstDate)}, ${formatTimeRange(interval)}`;
    }
    return firstDate === lastDate
      ? `${formatDate(firstDate)}, all day`
      : `${formatDate(firstDate)} to ${formatDate(lastDate)}, all day`;
  };

  return {
    formatDate,
    formatRelativeDate,
    formatLocalTime,
    formatTime,
    formatTimeRange,
    formatDateTime: instant =>
      `${formatRelativeDate(toWallTime(instant, timeZone).date)}, ${formatTime(instant)}`,
    formatDateTimeRange,
  };
};

/** `6 h 30 min` */
export const formatDuration = (totalMinutes: number): string => {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return joinUnbreakably(minutes, 'min');
  }
  return minutes === 0
    ? joinUnbreakably(hours, 'h')
    : joinUnbreakably(hours, 'h', minutes, 'min');
};
