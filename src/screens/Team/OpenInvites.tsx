import type {InviteResponse} from '../../api/schema';
import ListRow from '../../components/ListRow';
import SkeletonList from '../../components/SkeletonList';
import TextButton from '../../components/TextButton';
import {useRemoteData} from '../../hooks/useRemoteData';
import {loadInvites} from '../../store/team/operations';
import SettingsSection from '../Settings/SettingsSection';
import InviteRow from './InviteRow';

type OpenInvitesProps = {onOpen: (invite: InviteResponse) => void};

/** Creating, using or revoking an invite raises the workspace's revision, which reloads the list. */
const OpenInvites = ({onOpen}: OpenInvitesProps) => {
  const {data: invites, error, reload} = useRemoteData(loadInvites);
  if (!invites && !error) {
    return <SkeletonList rowCount={1} />;
  }
  return (
    <SettingsSection title="Open invites">
      {invites?.map(invite => (
        <InviteRow
          key={invite.code}
          invite={invite}
          onPress={() => onOpen(invite)}
        />
      ))}
      {invites?.length === 0 && (
        <ListRow
          title="No open invites"
          subtitle="A code stays here until it’s used or expires."
        />
      )}
      {!invites && (
        <ListRow
          title="Couldn’t load invites"
          subtitle="Check your connection."
          trailing={<TextButton label="Retry" onPress={reload} />}
        />
      )}
    </SettingsSection>
  );
};

export default OpenInvites;
