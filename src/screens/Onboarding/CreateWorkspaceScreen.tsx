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
import {useCreation} from '../../hooks/useCreation';
import {usePlatformServices} from '../../platform/PlatformContext';
import {createWorkspace} from '../../store/memberships/operations';
import {markRefusedFields} from '../../utils/refusedFields';
import RegionFields from './RegionFields';
import SpaceListFields from './SpaceListFields';
import {buildDefaultValues, workspaceFormSchema} from './workspaceForm';

const CreateWorkspaceScreen = () => {
  const {locale} = usePlatformServices();
  const creation = useCreation(createWorkspace);
  const form = useForm({
    resolver: zodResolver(workspaceFormSchema),
    defaultValues: buildDefaultValues(locale),
  });
  const {control, formState} = form;
  const timeZone = useController({control, name: 'timeZone'});
  const currency = useController({control, name: 'currency'});

  const saveWorkspace = form.handleSubmit(async fields =>
    markRefusedFields(form, await creation.save(fields)),
  );

  return (
    <StackScreen
      title="Create Workspace"
      footer={
        <Button
          label="Create workspace"
          onPress={saveWorkspace}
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
