import {useCallback, useEffect} from 'react';
import {useDispatch} from 'react-redux';
import type {Interval} from '../domain/time/intervals';
import {listMonthStarts} from '../domain/time/zonedTime';
import {selectTimeZone} from '../store/cache/selectors';
import {selectIsOffline} from '../store/device/selectors';
import {useAppSelector} from '../store/hooks';
import {selectIntervalStatus, type LoadStatus} from '../store/sync/selectors';
import {monthsRequested} from '../store/sync/slice';

export type IntervalLoader = {
  /** Unless this is `loaded`, the cached schedule may be incomplete and no time may be shown as free. */
  status: LoadStatus;
  reload: () => void;
};

/** Loads the months of an interval that the cache lacks. */
export const useIntervalLoader = ({start, end}: Interval): IntervalLoader => {
  const dispatch = useDispatch();
  const timeZone = useAppSelector(selectTimeZone);
  const isOffline = useAppSelector(selectIsOffline);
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

  return {status, reload};
};
