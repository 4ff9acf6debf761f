import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useOperation} from '../../hooks/useOperation';
import {useAppSelector} from '../../store/hooks';
import {deleteAccount} from '../../store/memberships/operations';
import {selectOwnedWorkspaceNames} from '../../store/memberships/selectors';
import {showToast} from '../../utils/toast';
import ConfirmedActionRow from '../Settings/ConfirmedActionRow';

const describeDeletion = (ownedWorkspaceNames: string[]): string =>
  [
    'Your name, email address and reminders will be erased for good.',
    ownedWorkspaceNames.length > 0
      ? `So will everything in the workspaces you own, bookings included: ${ownedWorkspaceNames.join(', ')}.`
      : 'The bookings you took stay with the business.',
  ].join(' ');

type DeleteAccountRowProps = {disabledReason: string | undefined};

const DeleteAccountRow = ({disabledReason}: DeleteAccountRowProps) => {
  const ownedWorkspaceNames = useAppSelector(selectOwnedWorkspaceNames);
  const deletion = useOperation(deleteAccount);

  const confirmDeletion = async (): Promise<void> => {
    if ((await deletion.run()).ok) {
      showToast('Your account was deleted');
    }
  };

  return (
    <ConfirmedActionRow
      title="Delete account"
      icon={UserRoundX}
      disabledReason={disabledReason}
      isRunning={deletion.isRunning}
      question="Delete your account?"
      consequence={describeDeletion(ownedWorkspaceNames)}
      onConfirm={confirmDeletion}
    />
  );
};

export default DeleteAccountRow;
