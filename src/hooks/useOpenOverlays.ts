/** Counts the mounted sheets and dialogs, for changes that must wait until they have closed. */
import {useEffect, useState, useSyncExternalStore} from 'react';

const listeners = new Set<() => void>();
let overlayCount = 0;

const changeOverlayCount = (difference: number): void => {
  overlayCount += difference;
  listeners.forEach(listener => listener());
};

const subscribeToCount = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const useOverlayRegistration = (): void => {
  useEffect(() => {
    changeOverlayCount(1);
    return () => changeOverlayCount(-1);
  }, []);
};

export const useHasOpenOverlay = (): boolean =>
  useSyncExternalStore(subscribeToCount, () => overlayCount > 0);

/** Returns `value`, but delays a change while an overlay, which may hold typed text, is open. */
export const useValueAfterOverlays = <Value>(value: Value): Value => {
  const [delayedValue, setDelayedValue] = useState(value);
  const canChange = useSyncExternalStore(
    subscribeToCount,
    () => value !== delayedValue && overlayCount === 0,
  );
  if (canChange) {
    setDelayedValue(value);
  }
  return delayedValue;
};
