import Plus from 'lucide-react-native/icons/plus';
import {SHADOW, SPACING} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

type FloatingButtonProps = {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
};

const FloatingButton = ({
  label,
  onPress,
  isDisabled = false,
}: FloatingButtonProps) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}>
      <Icon
        icon={Plus}
        size={26}
        color={isDisabled ? 'outline' : 'onPrimary'}
      />
    </Touchable>
  );
};

export default FloatingButton;

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.primary,
    boxShadow: SHADOW.floating,
  },
  disabled: {backgroundColor: colors.surfaceMuted, boxShadow: SHADOW.card},
}));
