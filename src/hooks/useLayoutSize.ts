import {useWindowDimensions} from 'react-native';
import {WIDE_LAYOUT_MIN_WIDTH} from '../constants/theme';
import {useMaxFontScale} from './useMaxFontScale';

const COMPACT_MAX_WIDTH = 340;
const SINGLE_COLUMN_MAX_WIDTH = 270;

type LayoutSize = {
  /** A small phone, or large text: rows of controls stack. */
  isCompact: boolean;
  /** Text so large that two texts do not fit side by side. */
  hasLargeText: boolean;
  isWide: boolean;
  fontScale: number;
};

export const useLayoutSize = (): LayoutSize => {
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, useMaxFontScale());
  return {
    isCompact: dimensions.width / fontScale < COMPACT_MAX_WIDTH,
    hasLargeText: dimensions.width / fontScale < SINGLE_COLUMN_MAX_WIDTH,
    isWide: dimensions.width >= WIDE_LAYOUT_MIN_WIDTH,
    fontScale,
  };
};
