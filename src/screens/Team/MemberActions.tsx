import Crown from 'lucide-react-native/icons/crown';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import RowGroup from '../../components/RowGroup';
import type {Member} from '../../domain/types';
import {useOperation} from '../../hooks/useOperation';
import type {Overlay} from '../../hooks/useOverlay';
import {removeMember, transferOwnership} from '../../store/team/operations';
import {showToast} from '../../utils/toast';
import ConfirmedActionRow from '../Settings/ConfirmedActionRow';

type MemberActionsProps = {
  member: Member;
  /** The sheet around the rows, which closes after either action. */
  overlay: Overlay;
};

const MemberActions = ({
  member: {id, displayName},
  overlay,
}: MemberActionsProps) => {
  const transfer = useOperation(transferOwnership);
  const removal = useOperation(removeMember);

  const confirmTransfer = async (): Promise<void> => {
    if ((await transfer.run(id)).ok) {
      overlay.close(() => showToast(`${displayName} is now the owner`));
    }
  };

  const confirmRemoval = async (): Promise<void> => {
    if ((await removal.run(id)).ok) {
      overlay.close(() => showToast(`${displayName} was removed`));
    }
  };

  return (
    <RowGroup>
      <ConfirmedActionRow
        title="Transfer ownership"
        icon={Crown}
        isDestructive={false}
        isRunning={transfer.isRunning}
        question={`Make ${displayName} the owner?`}
        consequence="You’ll become a manager, and can no longer change spaces, the team or business details. Only they can hand ownership back."
        onConfirm={confirmTransfer}
      />
      <ConfirmedActionRow
        title="Remove from team"
        icon={UserRoundMinus}
        isRunning={removal.isRunning}
        question={`Remove ${displayName}?`}
        consequence="They lose access at once. The bookings they took stay, and you can invite them again."
        onConfirm={confirmRemoval}
      />
    </RowGroup>
  );
};

export default MemberActions;
