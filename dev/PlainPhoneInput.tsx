import {TextInput} from 'react-native';
import type {PhoneInputProps} from '../src/platform/types';

/** A phone input without the native country picker, for the preview and the tests. */
const PlainPhoneInput = ({
  entry,
  onChange,
  textStyle,
  inputProps,
}: PhoneInputProps) => (
  <TextInput
    value={entry.text}
    onChangeText={text => onChange({...entry, text})}
    style={textStyle}
    {...inputProps}
  />
);

export default PlainPhoneInput;
