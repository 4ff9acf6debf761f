import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import Button from '../../components/Button';
import FormTextField from '../../components/fields/FormTextField';
import {buildNameSchema} from '../../domain/fieldSchemas';
import {useOperation} from '../../hooks/useOperation';
import {updateProfile} from '../../store/session/operations';
import SignOutLink from '../Common/SignOutLink';
import WelcomeLayout from './WelcomeLayout';

const formSchema = z.object({displayName: buildNameSchema('Enter your name')});

const NameScreen = () => {
  const profileUpdate = useOperation(updateProfile);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {displayName: ''},
  });
  const submitName = handleSubmit(values => profileUpdate.run(values));

  return (
    <WelcomeLayout
      title="What’s your name?"
      message="Your team sees it beside the bookings you take and change.">
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      <Button
        label="Continue"
        onPress={submitName}
        isLoading={profileUpdate.isRunning}
      />
      <SignOutLink />
    </WelcomeLayout>
  );
};

export default NameScreen;
