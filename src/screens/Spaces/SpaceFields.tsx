import {useController, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import FieldRow from '../../components/fields/FieldRow';
import FormTextField from '../../components/fields/FormTextField';
import SectionHeader from '../../components/SectionHeader';
import ColorPicker from './ColorPicker';
import type {SpaceFormOutput, SpaceFormValues} from './spaceForm';

type SpaceFieldsProps = {
  control: Control<SpaceFormValues, unknown, SpaceFormOutput>;
  isNew: boolean;
};

const SpaceFields = ({control, isNew}: SpaceFieldsProps) => {
  const color = useController({control, name: 'color'}).field;
  return (
    <>
      <FieldRow>
        <FormTextField
          control={control}
          name="name"
          label="Space name"
          autoFocus={isNew}
          autoCapitalize="words"
          style={styles.name}
        />
        <FormTextField
          control={control}
          name="capacity"
          label="Capacity"
          placeholder="Optional"
          inputMode="numeric"
          style={styles.capacity}
        />
      </FieldRow>
      <ColorPicker value={color.value} onChange={color.onChange} />
      <View>
        <SectionHeader title="Time between bookings" />
        <AppText variant="detail" color="textMuted">
          Kept free before and after each new booking.
        </AppText>
      </View>
      <FieldRow>
        <FormTextField
          control={control}
          name="setupMinutes"
          label="Set-up (minutes)"
          placeholder="0"
          inputMode="numeric"
          style={styles.minutes}
        />
        <FormTextField
          control={control}
          name="cleanupMinutes"
          label="Clean-up (minutes)"
          placeholder="0"
          inputMode="numeric"
          style={styles.minutes}
        />
      </FieldRow>
    </>
  );
};

export default SpaceFields;

const styles = StyleSheet.create({
  name: {flexGrow: 3, flexBasis: 170},
  capacity: {flexGrow: 1, flexBasis: 100},
  minutes: {flexGrow: 1, flexBasis: 130},
});
