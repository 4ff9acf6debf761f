import isMatch from 'lodash/isMatch';
import {useState} from 'react';
import type {MemberUpdate} from '../../api/schema';
import Sheet from '../../components/overlays/Sheet';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import {canAdministerWorkspace} from '../../domain/permissions';
import type {AssignableRole} from '../../domain/roles';
import type {Member} from '../../domain/types';
import {useOperation} from '../../hooks/useOperation';
import {useOverlay} from '../../hooks/useOverlay';
import {useWorkspace} from '../../hooks/useWorkspace';
import {updateMember} from '../../store/team/operations';
import {showToast} from '../../utils/toast';
import OnlineButton from '../Common/OnlineButton';
import MemberActions from './MemberActions';
import RolePicker from './RolePicker';

type MemberSheetProps = {
  /** Never the owner. */
  member: Member;
  onClose: () => void;
};

const MemberSheet = ({member, onClose}: MemberSheetProps) => {
  const overlay = useOverlay(onClose);
  const canEdit = canAdministerWorkspace(useWorkspace().member);
  const update = useOperation(updateMember);
  const wasStaff = member.role === 'staff';
  const [role, setRole] = useState<AssignableRole>(
    wasStaff ? 'staff' : 'manager',
  );
  // A manager who becomes staff starts with both permissions off.
  const [canBook, setCanBook] = useState(wasStaff && member.canBook);
  const [canEditPayments, setCanEditPayments] = useState(
    wasStaff && member.canEditPayments,
  );
  const access: MemberUpdate =
    role === 'staff' ? {role, canBook, canEditPayments} : {role};

  const saveAccess = async (): Promise<void> => {
    if ((await update.run(member.id, access)).ok) {
      overlay.close(() => showToast(`${member.displayName}’s access saved`));
    }
  };

  return (
    <Sheet
      overlay={overlay}
      title={member.displayName}
      hasChanges={!isMatch(member, access)}
      footer={
        canEdit && (
          <OnlineButton
            label="Save access"
            onPress={saveAccess}
            isLoading={update.isRunning}
          />
        )
      }>
      <RolePicker value={role} onChange={setRole} />
      {role === 'staff' && (
        <RowGroup>
          <SwitchRow
            title="Take bookings"
            subtitle="Creates bookings and edits their own."
            value={canBook}
            onChange={setCanBook}
          />
          <SwitchRow
            title="Record payments"
            subtitle="Sets prices and marks what’s paid."
            value={canEditPayments}
            onChange={setCanEditPayments}
          />
        </RowGroup>
      )}
      {canEdit && <MemberActions member={member} overlay={overlay} />}
    </Sheet>
  );
};

export default MemberSheet;
