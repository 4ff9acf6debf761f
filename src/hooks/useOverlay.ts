import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {registerOverlay} from '../utils/overlayRegistry';

export type Overlay = {
  isVisible: boolean;
  /** Navigate, open another overlay or show a toast in `afterClose`: iOS shows one modal at a time. */
  close: (afterClose?: () => void) => void;
  handleHidden: () => void;
};

/**
 * Drives a sheet or dialog that its parent mounts to open it. `onClose` runs after the exit
 * animation, and the parent then unmounts it.
 */
export const useOverlay = (onClose: () => void): Overlay => {
  const [isVisible, setIsVisible] = useState(true);
  const afterCloseRef = useRef<() => void>(undefined);
  useEffect(() => registerOverlay(() => setIsVisible(false)), []);
  return {
    isVisible,
    close: afterClose => {
      afterCloseRef.current ??= afterClose;
      Keyboard.dismiss();
      setIsVisible(false);
    },
    handleHidden: () => {
      onClose();
      afterCloseRef.current?.();
    },
  };
};
