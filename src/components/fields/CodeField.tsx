import {useImperativeHandle, useRef, type Ref} from 'react';
import {View} from 'react-native';
import {OtpInput, type OtpInputRef} from 'react-native-otp-entry';
import {CODE_LENGTH} from '../../constants/limits';
import {RADIUS, SPACING, TYPOGRAPHY} from '../../constants/theme';
import {createThemedStyles, useTheme} from '../../hooks/useTheme';
import FieldError from './FieldError';

const IGNORED_CHARACTERS = {numeric: /\D/g, alphanumeric: /[^A-Z\d]/g};

export type CodeFieldRef = {clear: () => void};

type CodeFieldProps = {
  label: string;
  type: keyof typeof IGNORED_CHARACTERS;
  /** Runs once for each complete code, however often autofill repeats it. */
  onComplete: (code: string) => void;
  error?: string;
  ref?: Ref<CodeFieldRef>;
};

const CodeField = ({label, type, onComplete, error, ref}: CodeFieldProps) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const inputRef = useRef<OtpInputRef>(null);
  const lastCode = useRef('');

  const handleText = (text: string): void => {
    const code = text
      .toUpperCase()
      .replace(IGNORED_CHARACTERS[type], '')
      .slice(0, CODE_LENGTH);
    inputRef.current?.setValue(code);
    if (code.length === CODE_LENGTH && code !== lastCode.current) {
      onComplete(code);
    }
    lastCode.current = code;
  };

  useImperativeHandle(ref, () => ({clear: () => handleText('')}));

  return (
    <View style={styles.field}>
      <OtpInput
        ref={inputRef}
        type={type}
        numberOfDigits={CODE_LENGTH}
        focusColor={colors.primary}
        textProps={{maxFontSizeMultiplier: 1.4}}
        // The library's own handler and length limit would drop a code pasted with spaces.
        textInputProps={{
          'aria-label': label,
          onChangeText: handleText,
          maxLength: undefined,
          autoCapitalize: 'characters',
          autoCorrect: false,
          caretHidden: true,
          style: styles.input,
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: error
            ? {...styles.cell, borderColor: colors.danger}
            : styles.cell,
          focusedPinCodeContainerStyle: styles.focusedCell,
          pinCodeTextStyle: styles.character,
        }}
      />
      <FieldError text={error} />
    </View>
  );
};

export default CodeField;

const useStyles = createThemedStyles(colors => ({
  field: {gap: SPACING.sm},
  // The library sets `opacity` 0 on Android, which hides the input from TalkBack.
  input: {opacity: 0.02, color: 'transparent'},
  cells: {gap: SPACING.sm},
  cell: {
    flex: 1,
    width: 'auto',
    height: 60,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  focusedCell: {borderWidth: 2},
  character: {...TYPOGRAPHY.title, color: colors.text},
}));
