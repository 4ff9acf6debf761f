import {useMemo} from 'react';
import {
  filterSchedule,
  type FilteredSchedule,
} from '../../domain/calendar/filters';
import {clampDate, type Period} from '../../domain/calendar/periods';
import {getConflictSearchInterval} from '../../domain/conflicts';
import {getDateRangeInterval} from '../../domain/time/zonedTime';
import type {Schedule} from '../../domain/types';
import {useCachedSchedule} from '../../hooks/useCachedSchedule';
import {useIntervalLoader} from '../../hooks/useIntervalLoader';
import {selectSpaces, selectTimeZone} from '../../store/cache/selectors';
import {selectCalendarFilters} from '../../store/calendar/selectors';
import {useAppSelector} from '../../store/hooks';
import type {LoadStatus} from '../../store/sync/selectors';

type CalendarSchedule = {
  schedule: FilteredSchedule;
  unfilteredSchedule: Schedule;
  status: LoadStatus;
  reload: () => void;
};

export const useCalendarSchedule = ({
  firstDate,
  lastDate,
}: Period): CalendarSchedule => {
  const timeZone = useAppSelector(selectTimeZone);
  const spaces = useAppSelector(selectSpaces);
  const filters = useAppSelector(selectCalendarFilters);
  const interval = useMemo(
    () =>
      getDateRangeInterval(clampDate(firstDate), clampDate(lastDate), timeZone),
    [firstDate, lastDate, timeZone],
  );
  const {status, reload} = useIntervalLoader(interval);
  // A booking just outside the period can have set-up or clean-up time inside it.
  const unfilteredSchedule = useCachedSchedule(
    getConflictSearchInterval(interval),
  );
  const schedule = useMemo(
    () => filterSchedule(unfilteredSchedule, spaces, filters, interval),
    [unfilteredSchedule, spaces, filters, interval],
  );
  return {schedule, unfilteredSchedule, status, reload};
};
