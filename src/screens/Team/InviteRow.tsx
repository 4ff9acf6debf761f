import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {InviteResponse} from '../../api/schema';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import TextButton from '../../components/TextButton';
import {SPACING} from '../../constants/theme';
import {ROLE_LABELS} from '../../domain/roles';
import {joinDetails} from '../../domain/text';
import {useFormatter} from '../../hooks/useFormatter';
import {useOperation} from '../../hooks/useOperation';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {revokeInvite} from '../../store/team/operations';
import {showToast} from '../../utils/toast';

type InviteRowProps = {
  invite: InviteResponse;
  onPress: () => void;
};

const InviteRow = ({
  invite: {code, role, expiresAt},
  onPress,
}: InviteRowProps) => {
  const {formatDateTime} = useFormatter();
  const isOffline = useAppSelector(selectIsOffline);
  const revocation = useOperation(revokeInvite);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const confirmRevocation = async (): Promise<void> => {
    if ((await revocation.run(code)).ok) {
      showToast('Invite revoked');
    }
  };

  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <ListRow
          title={joinDetails(code, ROLE_LABELS[role])}
          subtitle={`Expires ${formatDateTime(Date.parse(expiresAt))}`}
          leading={<IconTile icon={KeyRound} />}
          trailing={null}
          onPress={onPress}
        />
      </View>
      <TextButton
        label="Revoke"
        accessibilityLabel={`Revoke ${code}`}
        color="danger"
        isDisabled={isOffline || revocation.isRunning}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={`Revoke ${code}?`}
          message="No one will be able to join with this code."
          confirmLabel="Revoke invite"
          onConfirm={confirmRevocation}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
};

export default InviteRow;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  details: {flex: 1},
});
