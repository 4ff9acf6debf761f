import {useImperativeHandle, useRef, useState, type Ref} from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {MAX_FONT_SCALE, SPACING} from '../../constants/theme';
import {useTheme} from '../../hooks/useTheme';
import FieldError from './FieldError';
import FieldFrame from './FieldFrame';
import {useInputStyles} from './inputStyles';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<{focus: () => void}>;
};

const TextField = ({
  label,
  error,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const {colors} = useTheme();
  const inputStyles = useInputStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(
    ref,
    () => ({focus: () => inputRef.current?.focus()}),
    [],
  );

  return (
    <View style={[styles.field, style]}>
      {/* Makes the whole frame the input's touch target. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}>
        <FieldFrame label={label} isFocused={isFocused} isInvalid={!!error}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.primary}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              inputStyles.text,
              !inputProps.value && inputStyles.empty,
              inputProps.multiline && inputStyles.multiline,
            ]}
            {...inputProps}
          />
        </FieldFrame>
      </Pressable>
      <FieldError text={error} />
    </View>
  );
};

export default TextField;

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
});
