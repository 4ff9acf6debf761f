import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Platform, StyleSheet} from 'react-native';
import PhoneNumberInput, {
  type PhoneInputProps as LibraryProps,
} from 'react-native-phone-number-input';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../constants/theme';
import {useTheme} from '../../hooks/useTheme';
import type {PhoneInputProps} from '../types';

// React 19 ignores the country picker's `defaultProps`, so these two must be passed.
const COUNTRY_PICKER_PROPS = {withModal: true, withCloseButton: true};

/** The library reads `entry` only on mount; the caller remounts it to show another number. */
const NativePhoneInput = ({
  entry,
  onChange,
  textStyle,
  inputProps,
}: PhoneInputProps) => {
  const {isDark, colors} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  // The country list keeps clear of the system bars on iOS only.
  const modalProps =
    Platform.OS === 'android'
      ? {
          backdropColor: colors.surface,
          style: {paddingTop: top, paddingBottom: bottom},
        }
      : {};

  return (
    <PhoneNumberInput
      layout="second"
      defaultCode={entry.countryCode as LibraryProps['defaultCode']}
      defaultValue={entry.text}
      onChangeText={text => onChange({...entry, text})}
      onChangeCountry={country =>
        onChange({...entry, countryCode: country.cca2})
      }
      withDarkTheme={isDark}
      countryPickerProps={{...COUNTRY_PICKER_PROPS, modalProps}}
      renderDropdownImage={<ChevronDown size={16} color={colors.textMuted} />}
      textInputProps={{placeholder: '', ...inputProps}}
      containerStyle={styles.container}
      flagButtonStyle={styles.countryButton}
      codeTextStyle={[textStyle, styles.callingCode]}
      textContainerStyle={styles.textContainer}
      textInputStyle={textStyle}
    />
  );
};

export default NativePhoneInput;

const styles = StyleSheet.create({
  container: {width: '100%', backgroundColor: 'transparent'},
  countryButton: {width: 'auto', height: 'auto', paddingRight: SPACING.sm},
  callingCode: {marginRight: 2},
  textContainer: {
    paddingHorizontal: 0,
    paddingVertical: 0,
    backgroundColor: 'transparent',
  },
});
