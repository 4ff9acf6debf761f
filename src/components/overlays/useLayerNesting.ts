import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';

type Layer = {
  isClosing: boolean;
  setChildCount: Dispatch<SetStateAction<number>>;
};

export const ParentLayerContext = createContext<Layer | null>(null);

/**
 * Closes nested modals from the top down. Asked to dismiss a modal that has another above it, iOS
 * dismisses only the upper one, and the lower one then blocks every touch.
 */
export const useLayerNesting = (
  isOpen: boolean,
): {layer: Layer; isPresented: boolean} => {
  const parent = useContext(ParentLayerContext);
  const [childCount, setChildCount] = useState(0);
  // A layer that mounts in a closing parent is never presented, so the parent must not wait for it.
  const [waitingParent] = useState(parent?.isClosing ? null : parent);
  const isClosing = !isOpen || !!parent?.isClosing;

  useEffect(() => {
    waitingParent?.setChildCount(count => count + 1);
    return () => waitingParent?.setChildCount(count => count - 1);
  }, [waitingParent]);

  return {
    layer: useMemo(() => ({isClosing, setChildCount}), [isClosing]),
    isPresented: !isClosing || childCount > 0,
  };
};
