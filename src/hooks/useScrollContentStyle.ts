import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../constants/theme';

/** A `contentContainerStyle`. Without a footer, the content scrolls under the home bar and ends above it. */
export const useScrollContentStyle = ({
  hasFooter = false,
} = {}): StyleProp<ViewStyle> => {
  const insets = useSafeAreaInsets();
  return [
    styles.content,
    {paddingBottom: SPACING.lg + (hasFooter ? 0 : insets.bottom)},
  ];
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
