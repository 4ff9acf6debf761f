import type {Interval} from '../../domain/time/intervals';
import {listMonthStarts} from '../../domain/time/zonedTime';
import {selectIsIntervalLoaded, selectTimeZone} from '../cache/selectors';
import {selectIsOffline} from '../device/selectors';
import type {RootState} from '../rootReducer';

export type LoadStatus = 'loaded' | 'loading' | 'failed';

export const selectHasSyncFailed = (state: RootState): boolean =>
  state.sync.hasFailed;

export const selectIntervalStatus = (
  state: RootState,
  interval: Interval,
): LoadStatus => {
  if (selectIsIntervalLoaded(state, interval)) {
    return 'loaded';
  }
  const hasFailedMonth = listMonthStarts(interval, selectTimeZone(state)).some(
    month => state.sync.failedMonths.includes(month),
  );
  return hasFailedMonth || selectIsOffline(state) ? 'failed' : 'loading';
};
