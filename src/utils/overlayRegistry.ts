/** The mounted sheets and dialogs, for changes that must wait until they have closed. */

const CLOSE_TIMEOUT_MS = 1000;

const listeners = new Set<() => void>();
/** In the order of mounting, so the lowest overlay's comes first. */
const closeFunctions = new Set<() => void>();

const notifyListeners = (): void => listeners.forEach(listener => listener());

export const getOverlayCount = (): number => closeFunctions.size;

export const subscribeToOverlays = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** Returns the function that removes the registration. */
export const registerOverlay = (closeOverlay: () => void): (() => void) => {
  closeFunctions.add(closeOverlay);
  notifyListeners();
  return () => {
    closeFunctions.delete(closeOverlay);
    notifyListeners();
  };
};

export const hasNestedOverlays = (): boolean => getOverlayCount() > 1;

/** Closes every overlay but the lowest. Resolves once they have unmounted, or after a timeout. */
export const closeNestedOverlays = (): Promise<void> =>
  new Promise(resolve => {
    const stopWaiting = (): void => {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve();
    };
    const timeoutId = setTimeout(stopWaiting, CLOSE_TIMEOUT_MS);
    const unsubscribe = subscribeToOverlays(() => {
      if (!hasNestedOverlays()) {
        stopWaiting();
      }
    });
    [...closeFunctions].slice(1).forEach(closeOverlay => closeOverlay());
  });
