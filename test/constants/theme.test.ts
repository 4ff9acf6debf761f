import {
  DARK_THEME,
  LIGHT_THEME,
  SPACE_COLORS,
  TONES,
  type ColorName,
} from '../../src/constants/theme';
import {blendColors, getMarkColor, parseChannels} from '../../src/utils/colors';

const MIN_CONTRAST_RATIO = 4.5;
const MIN_GRAPHIC_CONTRAST_RATIO = 3;

const NEUTRAL_BACKGROUNDS: ColorName[] = ['background', 'surface'];
const TINTED_BACKGROUNDS = Object.values(TONES).map(tone => tone.background);

/** Each text colour, with the backgrounds on which it is drawn. */
const TEXT_BACKGROUNDS: [ColorName, ColorName[]][] = [
  ['text', [...NEUTRAL_BACKGROUNDS, ...TINTED_BACKGROUNDS]],
  [
    'text',
    ['border', 'borderStrong', 'headerControl', 'primarySoft', 'surfaceRaised'],
  ],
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

/** Relative luminance, as WCAG 2 defines it. */
const getLuminance = (color: string) => {
  const [red, green, blue] = parseChannels(color)
    .map(channel => channel / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (foreground: string, background: string) => {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test('getContrastRatio returns 4.54 for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test('blendColors weights each channel by opacity', () => {
  expect(blendColors('#FF0010', '#00FF00', 0.2)).toBe('#33cc03');
});

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('contrast in the %s theme', (_themeName, theme) => {
  const {colors, pendingTintOpacity} = theme;

  test.each(Object.entries(SPACE_COLORS))(
    'a dot in %s',
    (_colorName, spaceColor) => {
      expect(
        getContrastRatio(getMarkColor(spaceColor, theme), colors.surface),
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST_RATIO);
    },
  );

  test.each(TEXT_PAIRS)(
    '$foreground on $background',
    ({foreground, background}) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );

  test.each(Object.entries(SPACE_COLORS))(
    'a confirmed booking in %s',
    (_colorName, spaceColor) => {
      expect(
        getContrastRatio(colors.onSpaceColor, spaceColor),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );

  test.each(Object.entries(SPACE_COLORS))(
    'a pending booking in %s',
    (_colorName, spaceColor) => {
      const tint = blendColors(spaceColor, colors.surface, pendingTintOpacity);

      expect(getContrastRatio(colors.text, tint)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    },
  );
});
