import {useCallback, useEffect} from 'react';
import {useDispatch} from 'react-redux';
import type {Interval} from '../domain/time/intervals';
import {listMonthStarts} from '../domain/time/zonedTime';
import type {Schedule} from '../domain/types';
import {selectSchedule, selectTimeZone} from '../store/cache/selectors';
import {selectIsOffline} from '../store/device/selectors';
import {useAppSelector} from '../store/hooks';
import {selectIntervalStatus, type LoadStatus} from '../store/sync/selectors';
import {monthsRequested} from '../store/sync/slice';

type ScheduleState = {
  schedule: Schedule;
  /** Unless this is `loaded`, `schedule` may be incomplete and no time may be shown as free. */
  status: LoadStatus;
  reload: () => void;
};

/** Reads an interval from the cache, and loads the months of it that are missing. */
export const useSchedule = ({start, end}: Interval): ScheduleState => {
  const dispatch = useDispatch();
  const timeZone = useAppSelector(selectTimeZone);
  const isOffline = useAppSelector(selectIsOffline);
  const schedule = useAppSelector(state => selectSchedule(state, {start, end}));
  const status = useAppSelector(state =>
    selectIntervalStatus(state, {start, end}),
  );
  const isLoaded = status === 'loaded';

  const reload = useCallback(() => {
    dispatch(monthsRequested(listMonthStarts({start, end}, timeZone)));
  }, [dispatch, start, end, timeZone]);

  useEffect(() => {
    if (!isLoaded && !isOffline) {
      reload();
    }
  }, [isLoaded, isOffline, reload]);

  return {schedule, status, reload};
};
