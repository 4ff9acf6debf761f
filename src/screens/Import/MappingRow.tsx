import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import OptionSheet, {
  type SelectOption,
} from '../../components/fields/OptionSheet';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {RADIUS, SPACING, TONES} from '../../constants/theme';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useTheme} from '../../hooks/useTheme';

/** The option that maps a column or a space to nothing. */
export const UNMAPPED = 'unmapped';

type MappingRowProps<Value extends string> = {
  title: string;
  detail?: string | null;
  options: (SelectOption & {value: Value})[];
  /** Undefined while the user still has to choose. */
  value: Value | undefined;
  isDisabled: boolean;
  onChange: (value: Value) => void;
};

const getTone = (value: string | undefined): keyof typeof TONES => {
  if (value === undefined) {
    return 'warning';
  }
  return value === UNMAPPED ? 'neutral' : 'success';
};

/** Something in the file, and what Hallday takes it for. */
const MappingRow = <Value extends string>({
  title,
  detail,
  options,
  value,
  isDisabled,
  onChange,
}: MappingRowProps<Value>) => {
  const {colors} = useTheme();
  const {hasLargeText} = useLayoutSize();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const valueText = selectedOption?.label ?? 'Choose';
  const {foreground, background} = TONES[getTone(selectedOption?.value)];
  return (
    <>
      <Touchable
        aria-label={`${title}, ${valueText}`}
        accessibilityHint={detail ?? undefined}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[
          hasLargeText ? styles.column : styles.row,
          isDisabled && styles.disabled,
        ]}>
        <View style={!hasLargeText && styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          {!!detail && (
            <AppText variant="detail" color="textMuted" numberOfLines={2}>
              {detail}
            </AppText>
          )}
        </View>
        <View
          style={[
            styles.value,
            !hasLargeText && styles.trailingValue,
            {backgroundColor: colors[background]},
          ]}>
          <AppText variant="label" color={foreground} numberOfLines={2}>
            {valueText}
          </AppText>
          <Icon icon={ChevronDown} size={16} color={foreground} />
        </View>
      </Touchable>
      {isOpen && (
        <OptionSheet
          label={title}
          options={options}
          value={value ?? ''}
          onChange={chosenValue => onChange(chosenValue as Value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default MappingRow;

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  column: {
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  disabled: {opacity: 0.6},
  texts: {flex: 1},
  trailingValue: {maxWidth: '55%'},
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 10,
    paddingRight: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.tag,
  },
});
