import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACE_COLORS,
  SPACING,
} from '../../constants/theme';

type ColorPickerProps = {
  value: string;
  onChange: (color: string) => void;
};

const ColorPicker = ({value, onChange}: ColorPickerProps) => (
  <View>
    <AppText variant="label" color="textMuted">
      Colour on the calendar
    </AppText>
    <View role="radiogroup" style={styles.swatches}>
      {Object.entries(SPACE_COLORS).map(([name, color]) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.touchArea}>
          <View style={[styles.swatch, {backgroundColor: color}]}>
            {color === value && <Icon icon={Check} color="onSpaceColor" />}
          </View>
        </Touchable>
      ))}
    </View>
  </View>
);

export default ColorPicker;

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: SPACING.xs,
    marginHorizontal: -SPACING.xs,
  },
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
