import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import OptionSheet, {type OptionListProps} from './OptionSheet';
import PickerField from './PickerField';

type SelectFieldProps = OptionListProps & {
  /** Shown for a `value` that is not among `options`. Defaults to `value`. */
  unlistedText?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const SelectField = ({
  unlistedText,
  isDisabled,
  style,
  ...listProps
}: SelectFieldProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const {label, options, value} = listProps;
  return (
    <View style={style}>
      <PickerField
        label={label}
        valueText={
          options.find(option => option.value === value)?.label ??
          unlistedText ??
          value
        }
        icon={ChevronDown}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet {...listProps} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
};

export default SelectField;
