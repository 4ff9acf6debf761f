import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {ScrollView, View} from 'react-native';
import AppText from '../../components/AppText';
import {FLOATING_BUTTON_CLEARANCE} from '../../components/FloatingButton';
import {MAX_PINNED_FONT_SCALE, RADIUS, SPACING} from '../../constants/theme';
import type {LocalDate} from '../../domain/time/localDates';
import {createThemedStyles} from '../../hooks/useTheme';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';

type GridScrollViewProps = {
  date: LocalDate;
  /** Applied when `date` or `isBlank` changes. Any other change leaves the user's scrolling alone. */
  initialOffset: number;
  /** True while the grid has nothing to scroll to. */
  isBlank?: boolean;
  /** Explains the long press, over a grid that has nothing else to show. */
  hasBookingHint: boolean;
  onHeightChange?: (height: number) => void;
  children: ReactNode;
};

const GridScrollView = ({
  date,
  initialOffset,
  isBlank = false,
  hasBookingHint,
  onHeightChange,
  children,
}: GridScrollViewProps) => {
  const styles = useStyles();
  const isOffline = useAppSelector(selectIsOffline);
  const scrollRef = useRef<ScrollView>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);

  const scrollToInitialOffset = useEffectEvent(() =>
    scrollRef.current?.scrollTo({y: initialOffset, animated: false}),
  );
  useEffect(() => {
    scrollToInitialOffset();
  }, [date, isBlank, isLaidOut]);

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollRef}
        onLayout={({nativeEvent: {layout}}) => {
          setIsLaidOut(true);
          onHeightChange?.(layout.height);
        }}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {hasBookingHint && !isOffline && (
        <View style={styles.hint}>
          <AppText
            variant="detail"
            color="textMuted"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            Nothing booked. Press and hold a time to book it.
          </AppText>
        </View>
      )}
    </View>
  );
};

export default GridScrollView;

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
  hint: {
    position: 'absolute',
    right: FLOATING_BUTTON_CLEARANCE,
    bottom: SPACING.lg,
    maxWidth: 210,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceMuted,
    pointerEvents: 'none',
  },
}));
