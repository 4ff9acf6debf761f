import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Logo from '../../assets/Logo';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import {RADIUS, SPACING} from '../../constants/theme';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {createThemedStyles} from '../../hooks/useTheme';

type WelcomeLayoutProps = {
  title: string;
  message: ReactNode;
  /** Shows a back button in place of the logo. */
  onBack?: () => void;
  children: ReactNode;
};

/** The frame of the screens that come before the workspace. */
const WelcomeLayout = ({
  title,
  message,
  onBack,
  children,
}: WelcomeLayoutProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {hasLargeText} = useLayoutSize();
  return (
    <View style={styles.screen}>
      <View style={[styles.shape, styles.topRightShape]} />
      <View style={[styles.shape, styles.topShape]} />
      {/* With large text these shapes would lie behind the form. */}
      {!hasLargeText && (
        <>
          <View style={[styles.shape, styles.bottomLeftShape]} />
          <View style={[styles.shape, styles.bottomShape]} />
        </>
      )}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, {paddingTop: insets.top}]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom + SPACING.lg},
          ]}>
          {onBack && (
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
          )}
          <View style={styles.topSpacer} />
          {!onBack && <Logo size={72} />}
          <AppText role="heading" variant="display" style={styles.title}>
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
          <View style={styles.form}>{children}</View>
          <View style={styles.bottomSpacer} />
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
};

export default WelcomeLayout;

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.surface},
  fill: {flex: 1},
  shape: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  topRightShape: {
    top: -110,
    right: -110,
    width: 260,
    height: 260,
    backgroundColor: colors.primarySoft,
  },
  topShape: {top: -70, right: 100, width: 120, height: 120},
  bottomLeftShape: {
    bottom: -96,
    left: -30,
    width: 140,
    height: 240,
    backgroundColor: colors.primarySoft,
  },
  bottomShape: {bottom: -76, left: 122, width: 100, height: 160},
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
  },
  topSpacer: {flexGrow: 1},
  bottomSpacer: {flexGrow: 3},
  title: {marginTop: SPACING.lg, marginBottom: SPACING.sm},
  form: {gap: SPACING.lg, marginTop: SPACING.xl},
}));
