const lightColors = {
  primary: '#FF8A3C',
  onPrimary: '#2A1405',
  primaryText: '#B84400',
  primaryTint: '#FFF3EB',
  primarySoft: '#FFE0CC',
  header: '#FF8A3C',
  headerEdge: '#FF8A3C',
  onHeader: '#2A1405',
  headerControl: '#FFAD76',
  background: '#FAF8F6',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EEEA',
  surfaceRaised: '#FFFFFF',
  border: '#EDE8E2',
  borderStrong: '#D9D2CA',
  outline: '#948C84',
  text: '#1F1B18',
  textMuted: '#6B6560',
  onSpaceColor: '#FFFFFF',
  success: '#2E7D32',
  successTint: '#E8F5E9',
  warning: '#8A5A00',
  warningTint: '#FFF4D6',
  info: '#1565C0',
  infoTint: '#E3F2FD',
  danger: '#C62828',
  dangerTint: '#FFEBEE',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...lightColors,
  primaryText: '#FFA566',
  primaryTint: '#3A2414',
  primarySoft: '#55331A',
  header: '#1F1B18',
  headerEdge: '#4A423B',
  onHeader: '#F5F1ED',
  headerControl: '#332D28',
  background: '#14110F',
  surface: '#1F1B18',
  surfaceMuted: '#2A2521',
  surfaceRaised: '#5C5249',
  border: '#332D28',
  borderStrong: '#4A423B',
  outline: '#81786F',
  text: '#F5F1ED',
  textMuted: '#ABA39B',
  success: '#8FD694',
  successTint: '#17301A',
  warning: '#F5C451',
  warningTint: '#382B0A',
  info: '#8EC5FF',
  infoTint: '#12283F',
  danger: '#FF9C94',
  dangerTint: '#3D1715',
};

export type Theme = {
  isDark: boolean;
  colors: ThemeColors;
  /** Of the space's colour over `surface`, in a pending booking. */
  pendingTintOpacity: number;
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: lightColors,
  pendingTintOpacity: 0.14,
};
export const DARK_THEME: Theme = {
  isDark: true,
  colors: darkColors,
  pendingTintOpacity: 0.32,
};

/** Foreground and background pairs, each with a contrast of at least 4.5:1. */
export const TONES = {
  primary: {foreground: 'primaryText', background: 'primaryTint'},
  neutral: {foreground: 'textMuted', background: 'surfaceMuted'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  info: {foreground: 'info', background: 'infoTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
} as const;

export type Tone = keyof typeof TONES;

/** By the name that a screen reader speaks. `onSpaceColor` has a contrast of 4.5:1 on each. */
export const SPACE_COLORS = {
  Violet: '#5B4BD6',
  Teal: '#0B7D6E',
  Pink: '#C2317A',
  Blue: '#1565C0',
  Brown: '#9A5B00',
  Green: '#4D7C0F',
  Purple: '#8E3BB8',
  Slate: '#475569',
} as const;

export const TYPOGRAPHY = {
  display: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  subheading: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  detail: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
} as const;

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const RADIUS = {
  tag: 8,
  field: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const SHADOW = {
  card: '0 1px 4px rgba(42, 20, 5, 0.06)',
  floating: '0 6px 16px rgba(42, 20, 5, 0.22)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;
/** For text that does not scroll away, so that it leaves room for the content. */
export const MAX_PINNED_FONT_SCALE = 1.3;
export const TAB_BAR_HEIGHT = 62;
export const WIDE_LAYOUT_MIN_WIDTH = 600;

/** Keeps content in a centred column on wide screens. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
} as const;
