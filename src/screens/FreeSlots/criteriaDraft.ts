import type {
  DailyHours,
  DayPart,
  SlotCriteria,
} from '../../domain/freeSlotSearch';
import {DEFAULT_DURATION_MINUTES} from '../../domain/defaultSlot';
import {optionalCapacitySchema} from '../../domain/fieldSchemas';
import {
  addLocalMonths,
  countDaysBetween,
  type LocalDate,
} from '../../domain/time/localDates';

const DEFAULT_MONTH_COUNT = 3;
const MAX_SEARCH_DAYS = 366;

export type CriteriaDraft = Omit<SlotCriteria, 'guestCount' | 'hours'> & {
  guestCount: string;
  dayPart: DayPart | 'custom';
  customHours: DailyHours;
};

type CriteriaErrors = {guestCount?: string; dates?: string};

export const buildDefaultDraft = (today: LocalDate): CriteriaDraft => ({
  guestCount: '',
  durationMinutes: DEFAULT_DURATION_MINUTES,
  firstDate: today,
  lastDate: addLocalMonths(today, DEFAULT_MONTH_COUNT),
  weekdays: [],
  dayPart: 'any',
  customHours: {startTime: '10:00', endTime: '22:00'},
});

const getDatesError = (
  {firstDate, lastDate}: CriteriaDraft,
  today: LocalDate,
): string | undefined => {
  if (lastDate < firstDate) {
    return 'The last date can’t be before the first date';
  }
  if (lastDate < today) {
    return 'These dates have passed';
  }
  return countDaysBetween(firstDate, lastDate) > MAX_SEARCH_DAYS
    ? 'Search up to a year at a time'
    : undefined;
};

export const validateDraft = (
  draft: CriteriaDraft,
  today: LocalDate,
): CriteriaErrors => ({
  guestCount: optionalCapacitySchema.safeParse(draft.guestCount).error
    ?.issues[0].message,
  dates: getDatesError(draft, today),
});
