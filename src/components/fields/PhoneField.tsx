import {useState} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {MAX_PHONE_LENGTH} from '../../constants/limits';
import {MAX_FONT_SCALE, SPACING} from '../../constants/theme';
import {
  normalizePhoneNumber,
  splitPhoneNumber,
  type PhoneEntry,
} from '../../domain/phoneNumbers';
import {useTheme} from '../../hooks/useTheme';
import {usePlatformServices} from '../../platform/PlatformContext';
import FieldError from './FieldError';
import FieldFrame from './FieldFrame';
import {useInputStyles} from './inputStyles';

type PhoneFieldProps = {
  /** The number in its stored form, or an empty string. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

const PhoneField = ({value, onChange, error, style}: PhoneFieldProps) => {
  const {PhoneInput, locale} = usePlatformServices();
  const {colors} = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [input, setInput] = useState(() => ({
    key: 0,
    value,
    entry: splitPhoneNumber(value, locale.countryCode),
  }));

  // The native input ignores later values, so a `value` that was not typed here remounts it.
  if (value !== input.value) {
    setInput({
      key: input.key + 1,
      value,
      entry: splitPhoneNumber(value, locale.countryCode),
    });
  }

  const handleChange = (entry: PhoneEntry): void => {
    const typedValue = normalizePhoneNumber(entry.text, entry.countryCode);
    setInput({key: input.key, value: typedValue, entry});
    onChange(typedValue);
  };

  return (
    <View style={[styles.field, style]}>
      <FieldFrame label="Phone" isFocused={isFocused} isInvalid={!!error}>
        <PhoneInput
          key={input.key}
          entry={input.entry}
          onChange={handleChange}
          textStyle={inputStyles.text}
          inputProps={{
            'aria-label': 'Phone',
            inputMode: 'tel',
            hitSlop: {top: SPACING.xl, bottom: SPACING.sm},
            maxLength: MAX_PHONE_LENGTH,
            maxFontSizeMultiplier: MAX_FONT_SCALE,
            selectionColor: colors.primary,
            onFocus: () => setIsFocused(true),
            onBlur: () => setIsFocused(false),
          }}
        />
      </FieldFrame>
      <FieldError text={error} />
    </View>
  );
};

export default PhoneField;

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
});
