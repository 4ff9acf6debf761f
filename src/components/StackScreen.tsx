import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useState, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN, SPACING} from '../constants/theme';
import {useScrollContentStyle} from '../hooks/useScrollContentStyle';
import {createThemedStyles} from '../hooks/useTheme';
import AppText from './AppText';
import IconButton from './IconButton';
import PinnedFooter from './PinnedFooter';

const HEADING_SCROLL_OFFSET = 24;

type StackScreenProps = {
  title?: string;
  /** Replaces `title` once a heading at the top of `children` has scrolled away. */
  scrolledTitle?: string;
  actions?: ReactNode;
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Set when `children` holds its own scrolling list. Without a `footer`, the list needs `useScrollContentStyle`. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
};

/** The frame of a pushed screen. */
const StackScreen = ({
  title,
  scrolledTitle,
  actions,
  footer,
  hasOwnScrolling = false,
  children,
}: StackScreenProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const contentStyle = useScrollContentStyle({hasFooter: !!footer});
  const [isScrolled, setIsScrolled] = useState(false);
  const shownTitle = isScrolled ? scrolledTitle : title;

  const handleScroll: ScrollViewProps['onScroll'] = ({nativeEvent}) =>
    setIsScrolled(nativeEvent.contentOffset.y > HEADING_SCROLL_OFFSET);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingTop: insets.top}]}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          onPress={navigation.goBack}
        />
        <View style={styles.title}>
          {shownTitle !== undefined && (
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}>
              {shownTitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {hasOwnScrolling ? (
        <View style={styles.fixedContent}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onScroll={scrolledTitle === undefined ? undefined : handleScroll}
          scrollEventThrottle={50}
          contentContainerStyle={[CONTENT_COLUMN, contentStyle]}>
          {children}
        </ScrollView>
      )}
      {footer && <PinnedFooter>{footer}</PinnedFooter>}
    </KeyboardAvoidingView>
  );
};

export default StackScreen;

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: {flex: 1, paddingLeft: SPACING.xs},
  fixedContent: {...CONTENT_COLUMN, flex: 1},
}));
