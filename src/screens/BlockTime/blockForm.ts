import {z} from 'zod';
import {
  DAY_END_TIME,
  DAY_START_TIME,
  type BlockRule,
} from '../../domain/calendar/blockRules';
import {DAYS_PER_WEEK, type IsoWeekday} from '../../domain/calendar/periods';
import {buildTextSchema} from '../../domain/fieldSchemas';
import type {LocalDate, LocalTime} from '../../domain/time/localDates';

/** Keeps the times and weekdays while their controls are hidden. */
export type BlockDraft = {
  spaceId: string | null;
  startDate: LocalDate;
  endDate: LocalDate;
  isAllDay: boolean;
  startTime: LocalTime;
  endTime: LocalTime;
  /** Empty means every day. */
  weekdays: IsoWeekday[];
};

export const blockFormSchema = z.object({
  // `useBlockCheck` validates the draft on every change.
  draft: z.custom<BlockDraft>(),
  skipConflicts: z.boolean(),
  reason: buildTextSchema(),
});

export const buildInitialValues = (
  date: LocalDate,
): z.input<typeof blockFormSchema> => ({
  draft: {
    spaceId: null,
    startDate: date,
    endDate: date,
    isAllDay: true,
    startTime: '09:00',
    endTime: '17:00',
    weekdays: [],
  },
  skipConflicts: false,
  reason: '',
});

export const toBlockRule = ({isAllDay, ...draft}: BlockDraft): BlockRule => {
  const endTime =
    draft.endTime === DAY_START_TIME ? DAY_END_TIME : draft.endTime;
  const isEveryDay =
    draft.startDate === draft.endDate ||
    [0, DAYS_PER_WEEK].includes(draft.weekdays.length);
  return {
    ...draft,
    startTime: isAllDay ? null : draft.startTime,
    endTime: isAllDay ? null : endTime,
    weekdays: isEveryDay ? null : draft.weekdays,
  };
};
