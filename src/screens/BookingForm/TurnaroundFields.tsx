import {Controller} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import FieldRow from '../../components/fields/FieldRow';
import TextField from '../../components/fields/TextField';
import type {BookingForm} from './bookingFormSchema';
import type {SlotCheck} from './useSlotCheck';

const FIELDS = [
  {name: 'setupMinutes', label: 'Set-up (minutes)'},
  {name: 'cleanupMinutes', label: 'Clean-up (minutes)'},
] as const;

type TurnaroundFieldsProps = {form: BookingForm; slotCheck: SlotCheck};

/** Each field shows the selected space's value until the user types in it. */
const TurnaroundFields = ({form, slotCheck}: TurnaroundFieldsProps) => (
  <FieldRow>
    {FIELDS.map(({name, label}) => (
      <Controller
        key={name}
        control={form.control}
        name={name}
        render={({field, fieldState}) => (
          <TextField
            ref={field.ref}
            label={label}
            value={field.value ?? String(slotCheck.slot[name] || '')}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            placeholder="0"
            inputMode="numeric"
            enterKeyHint="done"
            style={styles.field}
          />
        )}
      />
    ))}
  </FieldRow>
);

export default TurnaroundFields;

const styles = StyleSheet.create({
  field: {flex: 1},
});
