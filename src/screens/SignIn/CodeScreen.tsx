import {useRef, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CodeField, {type CodeFieldRef} from '../../components/fields/CodeField';
import {useOperation} from '../../hooks/useOperation';
import {useTheme} from '../../hooks/useTheme';
import type {ScreenProps} from '../../navigation/types';
import {signIn, verifySignInCode} from '../../store/session/operations';
import ResendCodeLink from './ResendCodeLink';
import WelcomeLayout from './WelcomeLayout';

type Failure = {kind: 'wrongCode'} | {kind: 'requestFailed'; retry: () => void};

const CodeScreen = ({navigation, route}: ScreenProps<'Code'>) => {
  const {email} = route.params;
  const {colors} = useTheme();
  const verification = useOperation(verifySignInCode, ['invalid_code']);
  const sessionStart = useOperation(signIn);
  const codeFieldRef = useRef<CodeFieldRef>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  // The code works once, so a retry from here on reuses its token.
  const startSession = async (token: string): Promise<void> => {
    setFailure(null);
    if (!(await sessionStart.run(token)).ok) {
      setFailure({kind: 'requestFailed', retry: () => startSession(token)});
    }
  };

  const submitCode = async (code: string): Promise<void> => {
    setFailure(null);
    const result = await verification.run({email, code});
    if (result.ok) {
      await startSession(result.value);
    } else if (result.error.code === 'invalid_code') {
      codeFieldRef.current?.clear();
      setFailure({kind: 'wrongCode'});
    } else {
      setFailure({kind: 'requestFailed', retry: () => submitCode(code)});
    }
  };

  const resetEntry = (): void => {
    codeFieldRef.current?.clear();
    setFailure(null);
  };

  return (
    <WelcomeLayout
      title="Check your email"
      message={
        <>
          We sent a 6-digit code to{' '}
          <AppText variant="subheading">{email}</AppText>. It works for 10
          minutes.
        </>
      }
      onBack={navigation.goBack}>
      <CodeField
        ref={codeFieldRef}
        label="6-digit code"
        type="numeric"
        onComplete={submitCode}
        error={
          failure?.kind === 'wrongCode'
            ? 'That code is wrong or has expired. Enter it again, or send a new one.'
            : undefined
        }
      />
      {failure?.kind === 'requestFailed' && (
        <Button label="Try again" onPress={failure.retry} />
      )}
      <ResendCodeLink email={email} onResent={resetEntry} />
      {(verification.isRunning || sessionStart.isRunning) && (
        <ActivityIndicator
          accessible
          accessibilityLabel="Checking the code"
          color={colors.primaryText}
        />
      )}
    </WelcomeLayout>
  );
};

export default CodeScreen;
