import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  CONTENT_COLUMN,
  MAX_PINNED_FONT_SCALE,
  RADIUS,
  SPACING,
} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import AppText from './AppText';

type TabHeaderProps = {
  /** Text, or a custom title control. */
  title: ReactNode;
  overline?: string;
  actions?: ReactNode;
  /** Spans a wide screen in place of the centred column. */
  isFullWidth?: boolean;
  children?: ReactNode;
};

const TabHeader = ({
  title,
  overline,
  actions,
  isFullWidth = false,
  children,
}: TabHeaderProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <View style={[styles.content, !isFullWidth && CONTENT_COLUMN]}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            {overline !== undefined && (
              <AppText
                variant="label"
                color="onHeader"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                {overline}
              </AppText>
            )}
            {typeof title === 'string' ? (
              <AppText
                role="heading"
                variant="display"
                color="onHeader"
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                {title}
              </AppText>
            ) : (
              title
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
};

export default TabHeader;

const useStyles = createThemedStyles(colors => ({
  header: {
    borderBottomWidth: 1,
    borderColor: colors.headerEdge,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.header,
  },
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  titles: {flex: 1, paddingLeft: SPACING.xs},
}));
