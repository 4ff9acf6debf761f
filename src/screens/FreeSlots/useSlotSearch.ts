import {useMemo} from 'react';
import {getConflictSearchInterval} from '../../domain/conflicts';
import {canHoldGuests} from '../../domain/freeSlots';
import {
  getDayPartHours,
  searchFreeDays,
  type SlotSearchResult,
} from '../../domain/freeSlotSearch';
import {addLocalDays} from '../../domain/time/localDates';
import {getDateRangeInterval} from '../../domain/time/zonedTime';
import {useSchedule} from '../../hooks/useSchedule';
import {useWorkspace} from '../../hooks/useWorkspace';
import {
  selectActiveSpaces,
  selectCache,
  selectToday,
} from '../../store/cache/selectors';
import {selectNow} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import type {LoadStatus} from '../../store/sync/selectors';
import {validateDraft, type CriteriaDraft} from './criteriaDraft';

const EMPTY_RESULT: SlotSearchResult = {days: [], unloadedDateCount: 0};

export type SlotSearch = SlotSearchResult & {
  isValid: boolean;
  hasLargeEnoughSpace: boolean;
  status: LoadStatus;
  reload: () => void;
};

/** Searches the cache, and loads the months of the date range that it lacks. */
export const useSlotSearch = (draft: CriteriaDraft): SlotSearch => {
  const {workspace} = useWorkspace();
  const {timeZone} = workspace;
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const spaces = useAppSelector(selectActiveSpaces);
  const loadedIntervals = useAppSelector(
    state => selectCache(state).loadedIntervals,
  );
  const isValid = !Object.values(validateDraft(draft, today)).some(Boolean);
  const guestCount = Number(draft.guestCount);
  const {schedule, status, reload} = useSchedule(
    getConflictSearchInterval(
      getDateRangeInterval(
        isValid && draft.firstDate > today ? draft.firstDate : today,
        // The hours of the last date may run past midnight.
        isValid ? addLocalDays(draft.lastDate, 1) : today,
        timeZone,
      ),
    ),
  );

  const result = useMemo(() => {
    const hours =
      draft.dayPart === 'custom'
        ? draft.customHours
        : getDayPartHours(draft.dayPart, workspace);
    return isValid && hours
      ? searchFreeDays(
          {...draft, guestCount, hours},
          {
            spaces,
            schedule,
            loadedIntervals,
            timeZone: workspace.timeZone,
            now,
          },
        )
      : EMPTY_RESULT;
  }, [
    draft,
    guestCount,
    isValid,
    workspace,
    spaces,
    schedule,
    loadedIntervals,
    now,
  ]);

  return {
    ...result,
    isValid,
    hasLargeEnoughSpace: spaces.some(space => canHoldGuests(space, guestCount)),
    status,
    reload,
  };
};
