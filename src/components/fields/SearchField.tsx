import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {TextInput, View} from 'react-native';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {MAX_FONT_SCALE, RADIUS, SPACING} from '../../constants/theme';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {createThemedStyles, useTheme} from '../../hooks/useTheme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import {useInputStyles} from './inputStyles';

type SearchFieldProps = {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
};

const SearchField = ({
  placeholder,
  value,
  onChange,
  autoFocus,
}: SearchFieldProps) => {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const {colors} = useTheme();
  const {hasLargeText} = useLayoutSize();
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={hasLargeText ? 'Search' : placeholder}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          inputStyles.text,
          styles.input,
          value === '' && styles.emptyInput,
        ]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

export default SearchField;

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  input: {flex: 1, minWidth: 0, minHeight: 46, fontWeight: '400'},
  emptyInput: {marginRight: SPACING.md},
}));
