import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING, type ColorName} from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  /** For a `label` that is unclear on its own, such as "Add". */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const TextButton = ({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  color = 'primaryText',
  isDisabled = false,
  style,
}: TextButtonProps) => {
  const foreground = isDisabled ? 'textMuted' : color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={{left: SPACING.md, right: SPACING.md}}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      {icon && <Icon icon={icon} size={18} color={foreground} />}
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
      {trailingIcon && (
        <Icon icon={trailingIcon} size={18} color={foreground} />
      )}
    </Touchable>
  );
};

export default TextButton;

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
