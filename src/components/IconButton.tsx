import type {LucideIcon} from 'lucide-react-native';
import {MIN_TOUCH_SIZE, RADIUS} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  outlined: 'text',
  header: 'onHeader',
  plain: 'textMuted',
} as const;

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
};

const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled = false,
}: IconButtonProps) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}>
      <Icon icon={icon} color={isDisabled ? 'outline' : ICON_COLORS[variant]} />
    </Touchable>
  );
};

export default IconButton;

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {backgroundColor: colors.headerControl},
  plain: {},
}));
