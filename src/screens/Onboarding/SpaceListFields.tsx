import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useFieldArray, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import FieldRow from '../../components/fields/FieldRow';
import FormTextField from '../../components/fields/FormTextField';
import IconButton from '../../components/IconButton';
import TextButton from '../../components/TextButton';
import {MAX_SPACE_COUNT} from '../../constants/limits';
import {SPACING} from '../../constants/theme';
import {
  EMPTY_SPACE,
  type WorkspaceFormOutput,
  type WorkspaceFormValues,
} from './workspaceForm';

type SpaceListFieldsProps = {
  control: Control<WorkspaceFormValues, unknown, WorkspaceFormOutput>;
};

const SpaceListFields = ({control}: SpaceListFieldsProps) => {
  const {fields, append, remove} = useFieldArray({control, name: 'spaces'});
  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} style={styles.row}>
          <View style={styles.fields}>
            <FieldRow>
              <FormTextField
                control={control}
                name={`spaces.${index}.name`}
                label="Space name"
                autoCapitalize="words"
                style={styles.name}
              />
              <FormTextField
                control={control}
                name={`spaces.${index}.capacity`}
                label="Capacity"
                placeholder="Optional"
                inputMode="numeric"
                style={styles.capacity}
              />
            </FieldRow>
          </View>
          {fields.length > 1 && (
            <View style={styles.removeButton}>
              <IconButton
                icon={X}
                label={`Remove space ${index + 1}`}
                variant="plain"
                onPress={() => remove(index)}
              />
            </View>
          )}
        </View>
      ))}
      {fields.length < MAX_SPACE_COUNT && (
        <TextButton
          label="Add another space"
          icon={Plus}
          onPress={() => append(EMPTY_SPACE)}
        />
      )}
    </>
  );
};

export default SpaceListFields;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  fields: {flex: 1},
  name: {flex: 2},
  capacity: {flex: 1, minWidth: 96},
  removeButton: {marginTop: 6, marginHorizontal: -SPACING.sm},
});
