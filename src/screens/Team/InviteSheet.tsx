import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import type {InviteResponse} from '../../api/schema';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/overlays/Sheet';
import {ROLE_LABELS, type AssignableRole} from '../../domain/roles';
import {toWallTime} from '../../domain/time/zonedTime';
import {useFormatter} from '../../hooks/useFormatter';
import {useOperation} from '../../hooks/useOperation';
import {useOverlay} from '../../hooks/useOverlay';
import {useWorkspace} from '../../hooks/useWorkspace';
import {usePlatformServices} from '../../platform/PlatformContext';
import {createInvite} from '../../store/team/operations';
import OnlineButton from '../Common/OnlineButton';
import InviteCode from './InviteCode';
import RolePicker from './RolePicker';

type InviteSheetProps = {
  /** Without it, the sheet first asks for the role of a new invite. */
  initialInvite: InviteResponse | undefined;
  onClose: () => void;
};

const InviteSheet = ({initialInvite, onClose}: InviteSheetProps) => {
  const overlay = useOverlay(onClose);
  const {workspace} = useWorkspace();
  const {shareText} = usePlatformServices();
  const {formatDate, formatLocalTime} = useFormatter();
  const creation = useOperation(createInvite);
  const [role, setRole] = useState<AssignableRole>('staff');
  const [invite, setInvite] = useState(initialInvite);

  const createCode = async (): Promise<void> => {
    const result = await creation.run(role);
    if (result.ok) {
      setInvite(result.value);
    }
  };

  if (!invite) {
    return (
      <Sheet
        overlay={overlay}
        title="Invite a teammate"
        footer={
          <OnlineButton
            label="Create invite code"
            onPress={createCode}
            isLoading={creation.isRunning}
          />
        }>
        <RolePicker value={role} onChange={setRole} />
        <AppText variant="detail" color="textMuted">
          Once they’ve joined, you can change their role, or let staff take
          bookings and record payments.
        </AppText>
      </Sheet>
    );
  }

  const expiry = toWallTime(Date.parse(invite.expiresAt), workspace.timeZone);
  const validityText = `It works once, until ${formatDate(expiry.date)} at ${formatLocalTime(expiry.time)}.`;
  const shareInvite = (): Promise<void> =>
    shareText(
      `Join ${workspace.name} on Hallday. Sign in, choose “Join a workspace” and enter this code:\n\n${invite.code}\n\n${validityText}`,
    );

  return (
    <Sheet
      overlay={overlay}
      title={`${ROLE_LABELS[invite.role]} invite`}
      footer={<Button label="Share" icon={Share} onPress={shareInvite} />}>
      <AppText color="textMuted">
        Ask them to sign in to Hallday, choose “Join a workspace” and enter this
        code.
      </AppText>
      <InviteCode code={invite.code} />
      <Notice tone="neutral" text={validityText} />
    </Sheet>
  );
};

export default InviteSheet;
