/** Every colour here has the form `#RRGGBB`. */
import type {Theme} from '../constants/theme';

const DARK_MARK_OPACITY = 0.65;

export const parseChannels = (color: string): number[] =>
  [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));

/** The opaque colour of `topColor` at `opacity` over `bottomColor`. */
export const blendColors = (
  topColor: string,
  bottomColor: string,
  opacity: number,
): string => {
  const bottomChannels = parseChannels(bottomColor);
  const hexChannels = parseChannels(topColor).map((channel, index) =>
    Math.round(channel * opacity + bottomChannels[index] * (1 - opacity))
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('')}`;
};

/** A space's colour for a dot or a thin line, which must be lighter to show on a dark surface. */
export const getMarkColor = (
  spaceColor: string,
  {isDark, colors}: Theme,
): string =>
  isDark
    ? blendColors(spaceColor, colors.onSpaceColor, DARK_MARK_OPACITY)
    : spaceColor;
