import {useController} from 'react-hook-form';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import DateTimeField from '../../components/fields/DateTimeField';
import FormTextField from '../../components/fields/FormTextField';
import {selectEventTypes} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import type {BookingForm} from './bookingFormSchema';

type DetailFieldsProps = {form: BookingForm};

/** The fields under "More details". */
const DetailFields = ({form: {control}}: DetailFieldsProps) => {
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
      <DateTimeField
        mode="date"
        label="End date"
        value={end.date}
        onChange={date => times.onChange({start, end: {...end, date}})}
      />
    </>
  );
};

export default DetailFields;
