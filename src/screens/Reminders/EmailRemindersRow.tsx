import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import IconTile from '../../components/IconTile';
import SwitchRow from '../../components/SwitchRow';
import {useOperation} from '../../hooks/useOperation';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {updateProfile} from '../../store/session/operations';
import {selectUser} from '../../store/session/selectors';

const EmailRemindersRow = () => {
  const isEnabled = useAppSelector(
    state => !!selectUser(state)?.emailReminders,
  );
  const isOffline = useAppSelector(selectIsOffline);
  const update = useOperation(updateProfile);
  // Shown during the request, so that the switch does not jump back under the finger.
  const [requestedValue, setRequestedValue] = useState(isEnabled);

  const changeSetting = (emailReminders: boolean): void => {
    setRequestedValue(emailReminders);
    update.run({emailReminders});
  };

  return (
    <SwitchRow
      title="Email my reminders"
      subtitle={
        isOffline ? 'This needs a connection.' : 'Get an email when one is due.'
      }
      leading={<IconTile icon={Mail} />}
      value={update.isRunning ? requestedValue : isEnabled}
      onChange={changeSetting}
      isDisabled={isOffline || update.isRunning}
    />
  );
};

export default EmailRemindersRow;
