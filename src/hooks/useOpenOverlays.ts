import {useState, useSyncExternalStore} from 'react';
import {getOverlayCount, subscribeToOverlays} from '../utils/overlayRegistry';

export const useHasOpenOverlay = (): boolean =>
  useSyncExternalStore(subscribeToOverlays, () => getOverlayCount() > 0);

/** Returns `value`, but delays a change while an overlay, which may hold typed text, is open. */
export const useValueAfterOverlays = <Value>(value: Value): Value => {
  const [delayedValue, setDelayedValue] = useState(value);
  const canChange = useSyncExternalStore(
    subscribeToOverlays,
    () => value !== delayedValue && getOverlayCount() === 0,
  );
  if (canChange) {
    setDelayedValue(value);
  }
  return delayedValue;
};
