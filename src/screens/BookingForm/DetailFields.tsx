import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import DateTimeField from '../../components/fields/DateTimeField';
import FieldRow from '../../components/fields/FieldRow';
import FormTextField from '../../components/fields/FormTextField';
import {selectEventTypes} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import AmountField from '../BookingDetail/AmountField';
import TurnaroundFields from './TurnaroundFields';
import type {BookingEditor} from './useBookingEditor';

type DetailFieldsProps = {editor: BookingEditor};

/** The fields under "More details". */
const DetailFields = ({
  editor: {form, slotCheck, canSetPrice},
}: DetailFieldsProps) => {
  const {control} = form;
  const eventTypes = useAppSelector(selectEventTypes);
  const eventTypeId = useController({control, name: 'eventTypeId'}).field;
  const times = useController({control, name: 'times'}).field;
  const {start, end} = times.value;
  return (
    <>
      {eventTypes.length > 0 && (
        <ChipGroup label="Event type">
          {eventTypes.map(({id, name}) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === eventTypeId.value}
              onPress={() =>
                eventTypeId.onChange(id === eventTypeId.value ? null : id)
              }
            />
          ))}
        </ChipGroup>
      )}
      <FormTextField
        control={control}
        name="clientEmail"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={control} name="notes" label="Notes" multiline />
      <FieldRow>
        {canSetPrice && (
          <AmountField
            control={control}
            name="totalPrice"
            label="Price"
            style={styles.field}
          />
        )}
        <DateTimeField
          mode="date"
          label="End date"
          value={end.date}
          onChange={date => times.onChange({start, end: {...end, date}})}
          isInvalid={slotCheck.timeError !== null}
          style={styles.field}
        />
      </FieldRow>
      <TurnaroundFields form={form} slotCheck={slotCheck} />
    </>
  );
};

export default DetailFields;

const styles = StyleSheet.create({
  field: {flex: 1},
});
