import {useRef, type RefObject} from 'react';
import type {
  LayoutChangeEvent,
  ScrollView,
  ScrollViewProps,
} from 'react-native';
import {SPACING} from '../../constants/theme';

export type ScrollTarget = {
  /** For a direct child of the scroll view. */
  handleLayout: (event: LayoutChangeEvent) => void;
  setIsActive: (isActive: boolean) => void;
};

/** Keeps an active target visible when it grows, or when the keyboard shrinks the scroll view. */
export const useScrollIntoView = (
  scrollRef: RefObject<ScrollView | null>,
): {scrollProps: ScrollViewProps; target: ScrollTarget} => {
  const metrics = useRef({
    isActive: false,
    offset: 0,
    viewportHeight: Infinity,
    targetTop: 0,
    targetHeight: 0,
  });

  const updateMetrics = (changes: Partial<typeof metrics.current>): void => {
    metrics.current = {...metrics.current, ...changes};
    const {isActive, offset, viewportHeight, targetTop, targetHeight} =
      metrics.current;
    const minOffset =
      targetTop + Math.min(targetHeight + SPACING.md - viewportHeight, 0);
    if (isActive && offset < minOffset) {
      scrollRef.current?.scrollTo({y: minOffset});
    }
  };

  return {
    scrollProps: {
      scrollEventThrottle: 100,
      onScroll: ({nativeEvent}) => {
        metrics.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout: ({nativeEvent: {layout}}) =>
        updateMetrics({viewportHeight: layout.height}),
    },
    target: {
      handleLayout: ({nativeEvent: {layout}}) =>
        updateMetrics({targetTop: layout.y, targetHeight: layout.height}),
      setIsActive: isActive => updateMetrics({isActive}),
    },
  };
};
