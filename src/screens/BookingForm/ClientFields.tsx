import {useController, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import FieldRow from '../../components/fields/FieldRow';
import FormTextField from '../../components/fields/FormTextField';
import PhoneField from '../../components/fields/PhoneField';
import Notice from '../../components/Notice';
import type {Space} from '../../domain/types';
import type {BookingForm} from './bookingFormSchema';

type ClientFieldsProps = {
  form: BookingForm;
  space: Space | undefined;
};

const ClientFields = ({
  form: {control, setFocus},
  space,
}: ClientFieldsProps) => {
  const phone = useController({control, name: 'clientPhone'});
  const guestCount = Number(useWatch({control, name: 'guestCount'}));
  return (
    <>
      <FormTextField
        control={control}
        name="clientName"
        label="Client name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('guestCount')}
      />
      <FieldRow>
        <PhoneField
          value={phone.field.value}
          onChange={phone.field.onChange}
          error={phone.fieldState.error?.message}
          style={styles.phone}
        />
        <FormTextField
          control={control}
          name="guestCount"
          label="Guests"
          inputMode="numeric"
          enterKeyHint="done"
          style={styles.guests}
        />
      </FieldRow>
      {space && space.capacity !== null && guestCount > space.capacity && (
        <Notice
          tone="warning"
          text={`${space.name} holds up to ${space.capacity}. You can still save.`}
        />
      )}
    </>
  );
};

export default ClientFields;

const styles = StyleSheet.create({
  phone: {flexGrow: 2, flexBasis: 196},
  guests: {flexGrow: 1, flexBasis: 80},
});
