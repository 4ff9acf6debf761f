import type {LucideIcon} from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {RADIUS, SPACING} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {foreground: 'onPrimary', background: 'primary', border: 'primary'},
  secondary: {
    foreground: 'text',
    background: 'surface',
    border: 'borderStrong',
  },
  danger: {foreground: 'surface', background: 'danger', border: 'danger'},
} as const;

const DISABLED_VARIANT = {
  foreground: 'textMuted',
  background: 'surfaceMuted',
  border: 'surfaceMuted',
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) => {
  const {colors} = useTheme();
  const {foreground, background, border} = isDisabled
    ? DISABLED_VARIANT
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}>
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} />
      )}
      <AppText variant="subheading" color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});
