import memoize from 'lodash/memoize';
import {StyleSheet, useColorScheme} from 'react-native';
import {
  DARK_THEME,
  LIGHT_THEME,
  type Theme,
  type ThemeColors,
} from '../constants/theme';

export const useTheme = (): Theme =>
  useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

/** Returns a hook for a style sheet that is built once per theme. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (colors: ThemeColors) => Styles,
): (() => Styles) => {
  const getStyles = memoize((colors: ThemeColors) =>
    StyleSheet.create(buildStyles(colors)),
  );
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
};
