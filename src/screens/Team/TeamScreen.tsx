import {useState} from 'react';
import type {InviteResponse} from '../../api/schema';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import {canAdministerWorkspace} from '../../domain/permissions';
import {describeAccess} from '../../domain/roles';
import type {Member} from '../../domain/types';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppSelector} from '../../store/hooks';
import {selectActiveMembers} from '../../store/team/selectors';
import RowListScreen from '../Settings/RowListScreen';
import InviteSheet from './InviteSheet';
import MemberSheet from './MemberSheet';
import OpenInvites from './OpenInvites';

const ROLE_TONES = {
  owner: 'primary',
  manager: 'info',
  staff: 'neutral',
} as const;

const TeamScreen = () => {
  const currentMember = useWorkspace().member;
  const canEdit = canAdministerWorkspace(currentMember);
  const members = useAppSelector(selectActiveMembers);
  const [editedMember, setEditedMember] = useState<Member | null>(null);
  const [inviteSheet, setInviteSheet] = useState<{
    invite?: InviteResponse;
  } | null>(null);

  const renderMember = (member: Member) => {
    const isCurrent = member.id === currentMember.id;
    return (
      <ListRow
        title={isCurrent ? `${member.displayName} (you)` : member.displayName}
        subtitle={`${describeAccess(member)}\n${member.email}`}
        leading={
          <Avatar name={member.displayName} tone={ROLE_TONES[member.role]} />
        }
        onPress={
          canEdit && !isCurrent ? () => setEditedMember(member) : undefined
        }
      />
    );
  };

  return (
    <RowListScreen
      title="Team"
      description={
        canEdit
          ? 'Everyone here shares one calendar. Choose a teammate to change what they can do.'
          : 'Only the owner can invite people or change roles.'
      }
      rows={members}
      renderRow={renderMember}
      addLabel="Invite a teammate"
      onAdd={canEdit ? () => setInviteSheet({}) : undefined}
      footer={
        canEdit ? (
          <OpenInvites onOpen={invite => setInviteSheet({invite})} />
        ) : undefined
      }>
      {editedMember && (
        <MemberSheet
          member={editedMember}
          onClose={() => setEditedMember(null)}
        />
      )}
      {inviteSheet && (
        <InviteSheet
          initialInvite={inviteSheet.invite}
          onClose={() => setInviteSheet(null)}
        />
      )}
    </RowListScreen>
  );
};

export default TeamScreen;
