import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE, WIDE_LAYOUT_MIN_WIDTH} from '../constants/theme';

const COMPACT_MAX_WIDTH = 340;

type LayoutSize = {
  /** A small phone, or large text: rows of controls stack. */
  isCompact: boolean;
  isWide: boolean;
  fontScale: number;
};

export const useLayoutSize = (): LayoutSize => {
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  return {
    isCompact: dimensions.width / fontScale < COMPACT_MAX_WIDTH,
    isWide: dimensions.width >= WIDE_LAYOUT_MIN_WIDTH,
    fontScale,
  };
};
