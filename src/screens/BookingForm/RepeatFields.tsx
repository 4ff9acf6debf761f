import {useRef} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import DateTimeField from '../../components/fields/DateTimeField';
import FieldError from '../../components/fields/FieldError';
import FieldRow from '../../components/fields/FieldRow';
import FormTextField from '../../components/fields/FormTextField';
import SegmentedControl from '../../components/SegmentedControl';
import {FREQUENCY_UNITS, getDefaultUntilDate} from '../../domain/recurrence';
import {SPACING} from '../../constants/theme';
import type {BookingEditor} from './useBookingEditor';

const FREQUENCY_OPTIONS = [
  {value: null, label: 'Never'},
  {value: 'daily', label: 'Daily'},
  {value: 'weekly', label: 'Weekly'},
  {value: 'monthly', label: 'Monthly'},
] as const;

const END_OPTIONS = [
  {value: 'count', label: 'A number of times'},
  {value: 'date', label: 'Until a date'},
] as const;

type RepeatFieldsProps = {editor: BookingEditor};

/** The last fields of the form. */
const RepeatFields = ({editor: {form, scrollRef}}: RepeatFieldsProps) => {
  const {control, getValues} = form;
  const {value: frequency, onChange: setFrequency} = useController({
    control,
    name: 'repeat.frequency',
  }).field;
  const untilDate = useController({control, name: 'repeat.untilDate'});
  const untilDateError = untilDate.fieldState.error?.message;
  const ruleHeight = useRef(0);

  /** Shows the rule when it appears or gains an error, but not when a field above moves it. */
  const scrollOnResize = ({nativeEvent: {layout}}: LayoutChangeEvent): void => {
    if (layout.height > ruleHeight.current + 1) {
      scrollRef.current?.scrollToEnd();
    }
    ruleHeight.current = layout.height;
  };

  return (
    <>
      <ChipGroup label="Repeat">
        {FREQUENCY_OPTIONS.map(({value, label}) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={value === frequency}
            onPress={() => setFrequency(value)}
          />
        ))}
      </ChipGroup>
      {frequency && (
        <View onLayout={scrollOnResize} style={styles.rule}>
          <SegmentedControl
            options={END_OPTIONS}
            value={untilDate.field.value === null ? 'count' : 'date'}
            onChange={endKind =>
              untilDate.field.onChange(
                endKind === 'count'
                  ? null
                  : (untilDate.field.value ??
                      getDefaultUntilDate(
                        getValues('times').start.date,
                        frequency,
                      )),
              )
            }
          />
          <FieldRow>
            <FormTextField
              control={control}
              name="repeat.interval"
              label={`Every (${FREQUENCY_UNITS[frequency]}s)`}
              inputMode="numeric"
              enterKeyHint="done"
              selectTextOnFocus
              style={styles.field}
            />
            {untilDate.field.value === null ? (
              <FormTextField
                control={control}
                name="repeat.occurrenceCount"
                label="Times"
                inputMode="numeric"
                enterKeyHint="done"
                selectTextOnFocus
                style={styles.field}
              />
            ) : (
              <DateTimeField
                mode="date"
                label="Until"
                value={untilDate.field.value}
                onChange={untilDate.field.onChange}
                isInvalid={!!untilDateError}
                style={styles.field}
              />
            )}
          </FieldRow>
          <FieldError text={untilDateError} />
        </View>
      )}
    </>
  );
};

export default RepeatFields;

const styles = StyleSheet.create({
  rule: {gap: SPACING.md},
  field: {flex: 1},
});
