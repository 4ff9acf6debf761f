/** The repeat rule of a new booking. The server expands it into dates. */
import sortBy from 'lodash/sortBy';
import type {Recurrence, SeriesResponse} from '../api/schema';
import {clampDate} from './calendar/periods';
import {parseInterval, type Interval} from './time/intervals';
import {addLocalDays, addLocalMonths, type LocalDate} from './time/localDates';
import type {TimeFormatter} from './time/timeFormatter';
import {toWallTime} from './time/zonedTime';

export const MAX_OCCURRENCE_COUNT = 366;
export const MAX_REPEAT_INTERVAL = 99;
export const DEFAULT_OCCURRENCE_COUNT = 10;

export type Frequency = Recurrence['frequency'];
type OccurrenceConflict = SeriesResponse['conflicts'][number];

export type Occurrence = Interval & {
  date: LocalDate;
  conflict: OccurrenceConflict | null;
};

export const FREQUENCY_UNITS: Record<Frequency, string> = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
};

const addUnits = (
  date: LocalDate,
  frequency: Frequency,
  unitCount: number,
): LocalDate =>
  frequency === 'monthly'
    ? addLocalMonths(date, unitCount)
    : addLocalDays(date, unitCount * (frequency === 'weekly' ? 7 : 1));

export const getDefaultUntilDate = (
  firstDate: LocalDate,
  frequency: Frequency,
): LocalDate =>
  clampDate(addUnits(firstDate, frequency, DEFAULT_OCCURRENCE_COUNT - 1));

export const getUntilDateError = (
  firstDate: LocalDate,
  {frequency, interval = 1, untilDate}: Recurrence,
): string | null => {
  if (!untilDate) {
    return null;
  }
  if (untilDate < addUnits(firstDate, frequency, interval)) {
    return 'Choose a later date, so that it repeats at least once';
  }
  return untilDate <
    addUnits(firstDate, frequency, interval * MAX_OCCURRENCE_COUNT)
    ? null
    : `A booking can repeat up to ${MAX_OCCURRENCE_COUNT} times`;
};

/** `Every week`, `Every 2 weeks` */
export const describeRecurrence = ({
  frequency,
  interval = 1,
}: Recurrence): string =>
  interval === 1
    ? `Every ${FREQUENCY_UNITS[frequency]}`
    : `Every ${interval} ${FREQUENCY_UNITS[frequency]}s`;

export const listOccurrences = (
  {bookings, conflicts}: SeriesResponse,
  timeZone: string,
): Occurrence[] =>
  sortBy(
    [
      ...bookings.map(parseInterval).map(interval => ({
        ...interval,
        date: toWallTime(interval.start, timeZone).date,
        conflict: null,
      })),
      ...conflicts.map(conflict => ({
        ...parseInterval(conflict),
        date: conflict.date,
        conflict,
      })),
    ],
    'date',
  );

export const describeOccurrenceConflict = (
  conflict: OccurrenceConflict,
  {formatTimeRange}: TimeFormatter,
): string => {
  switch (conflict.kind) {
    case 'booking':
      return `Taken by ${conflict.item.clientName}, ${formatTimeRange(parseInterval(conflict.item))}`;
    case 'block':
      return ['Blocked', conflict.item.reason].filter(Boolean).join(': ');
    case 'skipped_time':
      return 'The clocks go forward and skip this time';
    case 'occurrence':
      return 'Overlaps the date before it';
  }
};
