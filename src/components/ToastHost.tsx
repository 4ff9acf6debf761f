import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {
  MAX_PINNED_FONT_SCALE,
  RADIUS,
  SHADOW,
  SPACING,
  TAB_BAR_HEIGHT,
} from '../constants/theme';
import {MaxFontScaleContext} from '../hooks/useMaxFontScale';
import {createThemedStyles} from '../hooks/useTheme';
import type {ToastAction} from '../utils/toast';
import AppText from './AppText';
import FadeInView from './FadeInView';
import {FLOATING_BUTTON_CLEARANCE} from './FloatingButton';
import TextButton from './TextButton';

const ToastCard = ({
  type,
  text1,
  isVisible,
  hide,
  props: {action},
}: ToastConfigParams<{action?: ToastAction}>) => {
  const styles = useStyles();
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  if (!isVisible) {
    return null;
  }
  return (
    <FadeInView style={[styles.card, type === 'error' && styles.errorCard]}>
      <View
        style={[styles.accentBar, type === 'error' && styles.errorAccentBar]}
      />
      <AppText variant="bodyStrong" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </FadeInView>
  );
};

const TOAST_RENDERERS: ToastConfig = {
  success: params => <ToastCard {...params} />,
  error: params => <ToastCard {...params} />,
};

// The library's slide crosses the tab bar and the footer, and would take a tap meant for them.
const NO_SLIDE = {type: 'timing', duration: 0} as const;

type ToastHostProps = {position: 'top' | 'bottom'; topMargin?: number};

/** A toast shows in the host that mounted last, so each modal has its own. */
const ToastHost = ({position, topMargin = SPACING.sm}: ToastHostProps) => {
  const insets = useSafeAreaInsets();
  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <Toast
        config={TOAST_RENDERERS}
        animationConfig={NO_SLIDE}
        position={position}
        topOffset={insets.top + topMargin}
        bottomOffset={
          insets.bottom + TAB_BAR_HEIGHT + FLOATING_BUTTON_CLEARANCE
        }
      />
    </MaxFontScaleContext>
  );
};

export default ToastHost;

const useStyles = createThemedStyles(colors => ({
  card: {
    width: '92%',
    maxWidth: 440,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  errorCard: {borderColor: colors.danger, backgroundColor: colors.dangerTint},
  accentBar: {
    width: 5,
    alignSelf: 'stretch',
    marginVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  errorAccentBar: {backgroundColor: colors.danger},
  message: {flex: 1, paddingVertical: SPACING.md},
}));
