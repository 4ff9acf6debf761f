import {View} from 'react-native';
import {
  MAX_PINNED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOW,
  SPACING,
} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

type SegmentedControlProps<Value extends string> = {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  isOnHeader?: boolean;
};

const SegmentedControl = <Value extends string>({
  options,
  value,
  onChange,
  isOnHeader = false,
}: SegmentedControlProps<Value>) => {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      style={[styles.track, isOnHeader && styles.headerTrack]}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          hitSlop={{top: SPACING.xs, bottom: SPACING.xs}}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            !isOnHeader && styles.equalWidth,
            option.value === value && styles.selected,
          ]}>
          <AppText
            variant="label"
            isCentered
            numberOfLines={isOnHeader ? 1 : 2}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

export default SegmentedControl;

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.field,
    backgroundColor: colors.border,
  },
  headerTrack: {backgroundColor: colors.headerControl},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.field - 3,
  },
  equalWidth: {flexBasis: 0},
  selected: {backgroundColor: colors.surfaceRaised, boxShadow: SHADOW.card},
}));
