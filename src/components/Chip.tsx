import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../constants/theme';
import {useLayoutSize} from '../hooks/useLayoutSize';
import {createThemedStyles} from '../hooks/useTheme';
import AppText from './AppText';
import ColorDot from './ColorDot';
import Icon from './Icon';
import Touchable from './Touchable';

const MAX_LABEL_WIDTH = 220;

type ChipProps = {
  label: string;
  onPress: () => void;
  /** For a `label` that is unclear on its own. */
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  dotColor?: string;
  icon?: LucideIcon;
};

const Chip = ({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  dotColor,
  icon,
}: ChipProps) => {
  const styles = useStyles();
  const {fontScale} = useLayoutSize();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotColor !== undefined && <ColorDot color={dotColor} />}
        {icon && <Icon icon={icon} size={16} />}
        <AppText
          variant="label"
          numberOfLines={1}
          style={{maxWidth: MAX_LABEL_WIDTH * fontScale}}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

export default Chip;

const useStyles = createThemedStyles(colors => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
