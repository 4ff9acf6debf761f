import {useMemo} from 'react';
import {MAX_BLOCK_DAYS} from '../../constants/limits';
import {
  findBlockConflicts,
  validateBlockRule,
  type BlockConflicts,
  type BlockRule,
  type BlockRuleError,
} from '../../domain/calendar/blockRules';
import {getDateRangeInterval} from '../../domain/time/zonedTime';
import {useSchedule} from '../../hooks/useSchedule';
import {selectTimeZone} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {toBlockRule, type BlockDraft} from './blockForm';

export type DraftErrors = {dates?: string; weekdays?: string; times?: string};

const ERRORS: Record<BlockRuleError, DraftErrors> = {
  endDateBeforeStart: {dates: 'The last date can’t be before the first'},
  tooLong: {dates: `You can block up to ${MAX_BLOCK_DAYS} days at once`},
  noMatchingWeekday: {weekdays: 'Choose a day that falls within these dates'},
  endTimeNotAfterStart: {times: 'End time must be after the start time'},
  timeSkipped: {times: 'The clocks go forward that day and skip this time'},
};

type BlockCheck = {
  rule: BlockRule;
  errors: DraftErrors;
  /** Null while the rule is invalid. */
  conflicts: BlockConflicts | null;
};

/** Checks the draft against the cache as the user edits. */
export const useBlockCheck = (draft: BlockDraft): BlockCheck => {
  const timeZone = useAppSelector(selectTimeZone);
  const rule = useMemo(() => toBlockRule(draft), [draft]);
  const error = useMemo(
    () => validateBlockRule(rule, timeZone),
    [rule, timeZone],
  );
  const {bookings} = useSchedule(
    getDateRangeInterval(
      rule.startDate,
      error ? rule.startDate : rule.endDate,
      timeZone,
    ),
  ).schedule;
  const conflicts = useMemo(
    () => (error ? null : findBlockConflicts(rule, bookings, timeZone)),
    [error, rule, bookings, timeZone],
  );
  return {rule, errors: error ? ERRORS[error] : {}, conflicts};
};
