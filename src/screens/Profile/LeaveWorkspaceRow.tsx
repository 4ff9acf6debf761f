import LogOut from 'lucide-react-native/icons/log-out';
import {useOperation} from '../../hooks/useOperation';
import {useWorkspace} from '../../hooks/useWorkspace';
import {leaveWorkspace} from '../../store/memberships/operations';
import {showToast} from '../../utils/toast';
import ConfirmedActionRow from '../Settings/ConfirmedActionRow';

type LeaveWorkspaceRowProps = {disabledReason: string | undefined};

const LeaveWorkspaceRow = ({disabledReason}: LeaveWorkspaceRowProps) => {
  const {workspace, member} = useWorkspace();
  const departure = useOperation(leaveWorkspace);

  const confirmDeparture = async (): Promise<void> => {
    if ((await departure.run(member)).ok) {
      showToast(`You left ${workspace.name}`);
    }
  };

  return (
    <ConfirmedActionRow
      title="Leave workspace"
      icon={LogOut}
      disabledReason={disabledReason}
      isRunning={departure.isRunning}
      question={`Leave ${workspace.name}?`}
      consequence="You’ll lose access to its calendar and your reminders there, and need a new invite to come back. The bookings you took stay."
      onConfirm={confirmDeparture}
    />
  );
};

export default LeaveWorkspaceRow;
