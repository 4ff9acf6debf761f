import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {ClientResponse} from '../../api/schema';
import TextField from '../../components/fields/TextField';
import {SPACING} from '../../constants/theme';
import type {BookingForm} from './bookingFormSchema';
import ClientSuggestions from './ClientSuggestions';
import type {ScrollTarget} from './useScrollIntoView';

const CONTACT_FIELDS = ['clientPhone', 'clientEmail'] as const;

type ClientNameFieldProps = {form: BookingForm; scrollTarget: ScrollTarget};

const ClientNameField = ({form, scrollTarget}: ClientNameFieldProps) => {
  const {control, getValues, setValue, setFocus} = form;
  const {field, fieldState, formState} = useController({
    control,
    name: 'clientName',
  });
  const [isSuggesting, setIsSuggesting] = useState(false);
  const previousClient = useRef<ClientResponse>(undefined);

  /** Keeps a phone number or email address that the user has typed. */
  const fillClient = (client: ClientResponse): void => {
    field.onChange(client.clientName);
    for (const name of CONTACT_FIELDS) {
      const untypedValues = [
        '',
        formState.defaultValues?.[name],
        previousClient.current?.[name],
      ];
      if (untypedValues.includes(getValues(name))) {
        setValue(name, client[name] ?? '', {shouldDirty: true});
      }
    }
    previousClient.current = client;
    setIsSuggesting(false);
    setFocus('guestCount');
  };

  return (
    <View onLayout={scrollTarget.handleLayout} style={styles.container}>
      <TextField
        ref={field.ref}
        label="Client name"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={text => {
          field.onChange(text);
          setIsSuggesting(true);
        }}
        onFocus={() => scrollTarget.setIsActive(true)}
        onBlur={() => scrollTarget.setIsActive(false)}
        onSubmitEditing={() => {
          setIsSuggesting(false);
          setFocus('guestCount');
        }}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
      />
      {isSuggesting && (
        <ClientSuggestions query={field.value.trim()} onSelect={fillClient} />
      )}
    </View>
  );
};

export default ClientNameField;

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
});
