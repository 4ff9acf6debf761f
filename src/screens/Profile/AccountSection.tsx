import {canAdministerWorkspace} from '../../domain/permissions';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppSelector} from '../../store/hooks';
import {selectActiveMembers} from '../../store/team/selectors';
import SettingsSection from '../Settings/SettingsSection';
import DeleteAccountRow from './DeleteAccountRow';
import LeaveWorkspaceRow from './LeaveWorkspaceRow';

const AccountSection = () => {
  const isOwner = canAdministerWorkspace(useWorkspace().member);
  const hasTeammates = useAppSelector(selectActiveMembers).length > 1;
  const disabledReason =
    isOwner && hasTeammates ? 'Transfer ownership in Team first.' : undefined;
  return (
    <SettingsSection title="Account">
      {hasTeammates && <LeaveWorkspaceRow disabledReason={disabledReason} />}
      <DeleteAccountRow disabledReason={disabledReason} />
    </SettingsSection>
  );
};

export default AccountSection;
