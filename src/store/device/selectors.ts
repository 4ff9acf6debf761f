import type {Instant} from '../../domain/time/intervals';
import type {RootState} from '../rootReducer';

export const selectNow = (state: RootState): Instant => state.device.now;

export const selectIsInForeground = (state: RootState): boolean =>
  state.device.isInForeground;

export const selectIsNetworkConnected = (state: RootState): boolean =>
  state.device.isNetworkConnected;

export const selectIsOffline = ({device}: RootState): boolean =>
  !device.isNetworkConnected || !device.isServerReachable;
