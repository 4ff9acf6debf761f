import {Controller, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import FieldRow from '../../components/fields/FieldRow';
import FormTextField from '../../components/fields/FormTextField';
import PhoneField from '../../components/fields/PhoneField';
import Notice from '../../components/Notice';
import {canHoldGuests} from '../../domain/freeSlots';
import type {Space} from '../../domain/types';
import type {BookingForm} from './bookingFormSchema';

type ClientFieldsProps = {
  form: BookingForm;
  space: Space | undefined;
};

const CapacityNotice = ({form: {control}, space}: ClientFieldsProps) => {
  const guestCount = Number(useWatch({control, name: 'guestCount'})) || 0;
  return (
    space &&
    !canHoldGuests(space, guestCount) && (
      <Notice
        tone="warning"
        text={`${space.name} holds up to ${space.capacity}. You can still save.`}
      />
    )
  );
};

const ClientFields = ({form, space}: ClientFieldsProps) => (
  <>
    <FieldRow>
      <Controller
        control={form.control}
        name="clientPhone"
        render={({field, fieldState}) => (
          <PhoneField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            style={styles.phone}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="guestCount"
        label="Guests"
        inputMode="numeric"
        enterKeyHint="done"
        style={styles.guests}
      />
    </FieldRow>
    <CapacityNotice form={form} space={space} />
  </>
);

export default ClientFields;

const styles = StyleSheet.create({
  phone: {flexGrow: 2, flexBasis: 196},
  guests: {flexGrow: 1, flexBasis: 80},
});
