import {
  DARK_THEME,
  LIGHT_THEME,
  SPACE_COLORS,
  TONES,
  type ColorName,
} from '../../src/constants/theme';

const MIN_CONTRAST_RATIO = 4.5;

const NEUTRAL_BACKGROUNDS: ColorName[] = ['background', 'surface'];
const TINTED_BACKGROUNDS = Object.values(TONES).map(tone => tone.background);

/** Each text colour, with the backgrounds on which it is drawn. */
const TEXT_BACKGROUNDS: [ColorName, ColorName[]][] = [
  ['text', [...NEUTRAL_BACKGROUNDS, ...TINTED_BACKGROUNDS]],
  ['text', ['border', 'borderStrong', 'headerControl', 'primarySoft']],
  ['textMuted', TINTED_BACKGROUNDS],
  ['onPrimary', ['primary']],
  ['onHeader', ['header', 'headerControl']],
  ['surface', ['danger', 'text']],
  ['background', ['text']],
  ...Object.values(TONES).map((tone): [ColorName, ColorName[]] => [
    tone.foreground,
    [...NEUTRAL_BACKGROUNDS, tone.background],
  ]),
];

const TEXT_PAIRS = TEXT_BACKGROUNDS.flatMap(([foreground, backgrounds]) =>
  backgrounds.map(background => ({foreground, background})),
);

const parseChannels = (hexColor: string) =>
  [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255);

const blendChannels = (top: string, bottom: string, opacity: number) =>
  parseChannels(top).map(
    (channel, index) =>
      channel * opacity + parseChannels(bottom)[index] * (1 - opacity),
  );

/** Relative luminance, as WCAG 2 defines it. */
const getLuminance = (channels: number[]) => {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (textColor: string, backgroundChannels: number[]) => {
  const luminances = [parseChannels(textColor), backgroundChannels].map(
    getLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test('getContrastRatio returns 4.54 for #767676 on white', () => {
  expect(getContrastRatio('#767676', [1, 1, 1])).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('contrast in the %s theme', (_themeName, {colors, pendingTintOpacity}) => {
  test.each(TEXT_PAIRS)(
    '$foreground on $background',
    ({foreground, background}) => {
      expect(
        getContrastRatio(colors[foreground], parseChannels(colors[background])),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );

  test.each(Object.entries(SPACE_COLORS))(
    'a confirmed booking in %s',
    (_colorName, spaceColor) => {
      expect(
        getContrastRatio(colors.onSpaceColor, parseChannels(spaceColor)),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );

  test.each(Object.entries(SPACE_COLORS))(
    'a pending booking in %s',
    (_colorName, spaceColor) => {
      const tint = blendChannels(
        spaceColor,
        colors.surface,
        pendingTintOpacity,
      );

      expect(getContrastRatio(colors.text, tint)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    },
  );
});
