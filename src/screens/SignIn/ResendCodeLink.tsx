import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import TextButton from '../../components/TextButton';
import {useOperation} from '../../hooks/useOperation';
import {requestSignInCode} from '../../store/session/operations';
import {showToast} from '../../utils/toast';

const RESEND_DELAY_SECONDS = 30;

type ResendCodeLinkProps = {
  email: string;
  onResent: () => void;
};

const ResendCodeLink = ({email, onResent}: ResendCodeLinkProps) => {
  const codeRequest = useOperation(requestSignInCode);
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  // Derived from the clock, since timers pause while the user is in their mail app.
  const remainingSeconds =
    RESEND_DELAY_SECONDS - Math.max(0, Math.floor((now - sentAt) / 1000));

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const resendCode = async (): Promise<void> => {
    if ((await codeRequest.run(email)).ok) {
      setSentAt(Date.now());
      showToast('New code sent');
      onResent();
    }
  };

  return (
    <TextButton
      label={
        remainingSeconds > 0
          ? `Send a new code in 0:${String(remainingSeconds).padStart(2, '0')}`
          : 'Send a new code'
      }
      onPress={resendCode}
      isDisabled={remainingSeconds > 0 || codeRequest.isRunning}
      style={styles.link}
    />
  );
};

export default ResendCodeLink;

const styles = StyleSheet.create({
  link: {alignSelf: 'center'},
});
