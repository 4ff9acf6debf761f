import type {ComponentProps} from 'react';
import AppText from '../../components/AppText';
import {MAX_GRID_FONT_SCALE} from './gridMetrics';

/** One line that labels a row or a column of a grid. */
const GridText = (props: ComponentProps<typeof AppText>) => (
  <AppText
    variant="caption"
    color="textMuted"
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
    isTabular
    {...props}
  />
);

export default GridText;
