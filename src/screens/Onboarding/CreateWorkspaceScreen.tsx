import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FormTextField from '../../components/fields/FormTextField';
import DiscardGuard from '../../components/overlays/DiscardGuard';
import SectionHeader from '../../components/SectionHeader';
import StackScreen from '../../components/StackScreen';
import {SPACING} from '../../constants/theme';
import {useOperation} from '../../hooks/useOperation';
import {usePlatformServices} from '../../platform/PlatformContext';
import {createWorkspace} from '../../store/session/operations';
import RegionFields from './RegionFields';
import SpaceListFields from './SpaceListFields';
import {buildDefaultValues, workspaceFormSchema} from './workspaceForm';

const CreateWorkspaceScreen = () => {
  const {locale} = usePlatformServices();
  const creation = useOperation(createWorkspace);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(workspaceFormSchema),
    defaultValues: buildDefaultValues(locale),
  });
  const timeZone = useController({control, name: 'timeZone'}).field;
  const currency = useController({control, name: 'currency'}).field;

  return (
    <StackScreen
      title="Create Workspace"
      footer={
        <Button
          label="Create workspace"
          onPress={handleSubmit(values => creation.run(values))}
          isLoading={creation.isRunning}
        />
      }>
      <SectionHeader title="Your business" />
      <FormTextField
        control={control}
        name="name"
        label="Business name"
        autoFocus
        autoCapitalize="words"
      />
      <RegionFields timeZone={timeZone} currency={currency} />
      <View style={styles.spacesHeader}>
        <SectionHeader title="Your spaces" />
        <AppText variant="detail" color="textMuted">
          Each hall, room or garden that can be booked on its own. You can add
          more later.
        </AppText>
      </View>
      <SpaceListFields control={control} />
      <DiscardGuard hasChanges={formState.isDirty} />
    </StackScreen>
  );
};

export default CreateWorkspaceScreen;

const styles = StyleSheet.create({
  spacesHeader: {marginTop: SPACING.md},
});
