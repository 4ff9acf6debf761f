import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FormTextField from '../../components/fields/FormTextField';
import Notice from '../../components/Notice';
import {emailSchema} from '../../domain/fieldSchemas';
import {useOperation} from '../../hooks/useOperation';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {requestSignInCode} from '../../store/session/operations';
import {selectHasSessionExpired} from '../../store/session/selectors';
import {markRefusedFields} from '../../utils/refusedFields';
import WelcomeLayout from './WelcomeLayout';

const formSchema = z.object({email: emailSchema});

const EmailScreen = ({navigation}: ScreenProps<'Email'>) => {
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const codeRequest = useOperation(requestSignInCode);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {email: ''},
  });

  const submitEmail = form.handleSubmit(async ({email}) => {
    const result = await codeRequest.run(email);
    markRefusedFields(form, result);
    if (result.ok) {
      navigation.navigate('Code', {email});
    }
  });

  return (
    <WelcomeLayout
      title="Welcome to Hallday"
      message="Every space, every booking and your whole team on one calendar.">
      {hasSessionExpired && (
        <Notice
          tone="info"
          text="You were signed out. Sign in again to carry on."
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <Button
        label="Email me a code"
        onPress={submitEmail}
        isLoading={codeRequest.isRunning}
      />
      <AppText variant="detail" color="textMuted" isCentered>
        New here? The same code creates your account.
      </AppText>
    </WelcomeLayout>
  );
};

export default EmailScreen;
