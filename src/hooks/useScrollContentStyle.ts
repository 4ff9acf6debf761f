import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../constants/theme';

/** The `contentContainerStyle` of a list that scrolls under the home bar and ends above it. */
export const useScrollContentStyle = (): StyleProp<ViewStyle> => [
  styles.content,
  {paddingBottom: useSafeAreaInsets().bottom + SPACING.lg},
];

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
