import type {LucideIcon} from 'lucide-react-native';
import {
  Keyboard,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';

type PickerFieldProps = {
  label: string;
  valueText: string;
  onPress: () => void;
  icon?: LucideIcon;
  isInvalid?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A field that opens a picker. */
const PickerField = ({
  label,
  valueText,
  onPress,
  icon,
  isInvalid,
  isDisabled = false,
  style,
}: PickerFieldProps) => (
  <Touchable
    aria-label={`${label}, ${valueText}`}
    disabled={isDisabled}
    onPress={() => {
      Keyboard.dismiss();
      onPress();
    }}
    style={style}>
    <FieldFrame label={label} isInvalid={isInvalid}>
      <View style={styles.value}>
        <AppText
          variant="bodyStrong"
          color={isDisabled ? 'textMuted' : 'text'}
          isTabular>
          {valueText}
        </AppText>
        {icon && <Icon icon={icon} size={18} color="textMuted" />}
      </View>
    </FieldFrame>
  </Touchable>
);

export default PickerField;

const styles = StyleSheet.create({
  value: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
