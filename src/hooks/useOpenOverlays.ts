/** Counts the mounted sheets and dialogs, for an overlay that no press of the user opens. */
import {useEffect, useSyncExternalStore} from 'react';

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
