import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  CONTENT_COLUMN,
  MAX_PINNED_FONT_SCALE,
  SPACING,
} from '../constants/theme';
import {MaxFontScaleContext} from '../hooks/useMaxFontScale';
import {createThemedStyles} from '../hooks/useTheme';

type PinnedFooterProps = {children: ReactNode};

const PinnedFooter = ({children}: PinnedFooterProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.lg)},
      ]}>
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        <View style={styles.content}>{children}</View>
      </MaxFontScaleContext>
    </View>
  );
};

export default PinnedFooter;

const useStyles = createThemedStyles(colors => ({
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {...CONTENT_COLUMN, gap: SPACING.sm, paddingHorizontal: SPACING.lg},
}));
