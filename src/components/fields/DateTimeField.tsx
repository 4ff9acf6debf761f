import {useState} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import type {DateTimeWheelProps} from '../../platform/types';
import DateTimeSheet from './DateTimeSheet';
import PickerField from './PickerField';

type DateTimeFieldProps = DateTimeWheelProps & {
  isInvalid?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const DateTimeField = ({
  isInvalid,
  isDisabled,
  style,
  ...wheelProps
}: DateTimeFieldProps) => {
  const {formatDate, formatLocalTime} = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const {mode, label, value} = wheelProps;
  return (
    <View style={style}>
      <PickerField
        label={label}
        valueText={mode === 'date' ? formatDate(value) : formatLocalTime(value)}
        onPress={() => setIsOpen(true)}
        isInvalid={isInvalid}
        isDisabled={isDisabled}
      />
      {isOpen && (
        <DateTimeSheet {...wheelProps} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
};

export default DateTimeField;
