import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN, SPACING} from '../constants/theme';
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
      <View style={styles.content}>{children}</View>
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
