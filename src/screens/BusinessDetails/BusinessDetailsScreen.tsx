import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import FormTextField from '../../components/fields/FormTextField';
import DiscardGuard from '../../components/overlays/DiscardGuard';
import StackScreen from '../../components/StackScreen';
import {useChangedFields} from '../../hooks/useChangedFields';
import {useOperation} from '../../hooks/useOperation';
import {useWorkspace} from '../../hooks/useWorkspace';
import {updateWorkspace} from '../../store/workspaceDetails/operations';
import {markRefusedFields} from '../../utils/refusedFields';
import {showToast} from '../../utils/toast';
import OfflineBanner from '../Common/OfflineBanner';
import OnlineButton from '../Common/OnlineButton';
import {buildBusinessFormValues, businessFormSchema} from './businessForm';
import DeleteWorkspaceSection from './DeleteWorkspaceSection';
import OpeningHoursSection from './OpeningHoursSection';
import RegionSection from './RegionSection';

const BusinessDetailsScreen = () => {
  const {workspace} = useWorkspace();
  const update = useOperation(updateWorkspace);
  const pickChangedFields = useChangedFields();
  const form = useForm({
    resolver: zodResolver(businessFormSchema),
    defaultValues: buildBusinessFormValues(workspace),
  });
  const {control, handleSubmit, reset, formState} = form;

  const saveDetails = handleSubmit(async fields => {
    const changes = pickChangedFields(fields, formState.defaultValues ?? {});
    const result = await update.run(changes);
    markRefusedFields(form, result);
    if (result.ok) {
      reset(fields);
      showToast('Business details saved');
    }
  });

  return (
    <StackScreen
      title="Business details"
      footer={
        <OnlineButton
          label="Save changes"
          onPress={saveDetails}
          isDisabled={!formState.isDirty}
          isLoading={update.isRunning}
        />
      }>
      <OfflineBanner />
      <FormTextField
        control={control}
        name="name"
        label="Business name"
        autoCapitalize="words"
      />
      <RegionSection control={control} />
      <OpeningHoursSection control={control} />
      <DeleteWorkspaceSection />
      <DiscardGuard hasChanges={formState.isDirty} />
    </StackScreen>
  );
};

export default BusinessDetailsScreen;
