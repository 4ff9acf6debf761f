import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ban from 'lucide-react-native/icons/ban';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import Sheet from '../../components/overlays/Sheet';
import RowGroup from '../../components/RowGroup';
import {SPACING} from '../../constants/theme';
import {
  ALL_SPACES_LABEL,
  getBlockTitle,
} from '../../domain/calendar/segmentLabels';
import {canManageWorkspace} from '../../domain/permissions';
import {containsInterval, parseInterval} from '../../domain/time/intervals';
import type {LocalDate} from '../../domain/time/localDates';
import {getDayInterval} from '../../domain/time/zonedTime';
import type {Block} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {useOperation} from '../../hooks/useOperation';
import {useOverlay} from '../../hooks/useOverlay';
import {useWorkspace} from '../../hooks/useWorkspace';
import {deleteBlockDate, deleteBlockGroup} from '../../store/blocks/operations';
import {selectGroupBlocks} from '../../store/blocks/selectors';
import {selectMembersById, selectSpaces} from '../../store/cache/selectors';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {showToast} from '../../utils/toast';
import OnlineButton from '../Common/OnlineButton';

type RemovalScope = 'date' | 'group';

type BlockDetailSheetProps = {
  block: Block;
  /** The date on which the block was tapped. */
  date: LocalDate;
  onClose: () => void;
};

const BlockDetailSheet = ({block, date, onClose}: BlockDetailSheetProps) => {
  const overlay = useOverlay(onClose);
  const {formatDate, formatDateTimeRange} = useFormatter();
  const {workspace, member} = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const space = useAppSelector(selectSpaces).find(
    ({id}) => id === block.spaceId,
  );
  const creatorName =
    useAppSelector(selectMembersById)[block.createdBy]?.displayName;
  const groupBlocks = useAppSelector(state =>
    selectGroupBlocks(state, block.groupId),
  );
  // Fixed at opening, so that the sheet stays still while it closes after a removal.
  const [isRepeated] = useState(groupBlocks.length > 1);
  const [pendingScope, setPendingScope] = useState<RemovalScope | null>(null);
  const dateDeletion = useOperation(deleteBlockDate);
  const groupDeletion = useOperation(deleteBlockGroup);
  const interval = parseInterval(block);
  const hasOtherDates =
    isRepeated ||
    !containsInterval(getDayInterval(date, workspace.timeZone), interval);

  const removeBlock = async (scope: RemovalScope): Promise<void> => {
    const result = await (scope === 'group'
      ? groupDeletion.run(block)
      : dateDeletion.run(block, date));
    if (result.ok) {
      overlay.close(() =>
        showToast(
          scope === 'group'
            ? 'Block removed'
            : `Block removed from ${formatDate(date)}`,
        ),
      );
    }
  };

  const buttons = (
    <View style={styles.buttons}>
      {hasOtherDates && (
        <Button
          label="Remove all dates"
          variant="secondary"
          onPress={() => setPendingScope('group')}
          isDisabled={isOffline || dateDeletion.isRunning}
          isLoading={groupDeletion.isRunning}
        />
      )}
      <OnlineButton
        label={
          hasOtherDates ? `Remove ${formatDate(date)} only` : 'Remove block'
        }
        offlineReason="Removing a block needs a connection."
        variant="secondary"
        onPress={() => setPendingScope('date')}
        isDisabled={groupDeletion.isRunning}
        isLoading={dateDeletion.isRunning}
      />
    </View>
  );

  return (
    <Sheet
      overlay={overlay}
      title="Blocked time"
      footer={canManageWorkspace(member) && buttons}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Ban} />}
          title={getBlockTitle(block)}
          subtitle={creatorName && `Added by ${creatorName}`}
        />
        <ListRow
          leading={<IconTile icon={Clock} />}
          title={formatDateTimeRange(interval)}
          subtitle={isRepeated ? 'Also on other dates' : undefined}
        />
        <ListRow
          leading={<IconTile icon={DoorOpen} />}
          title={space?.name ?? ALL_SPACES_LABEL}
        />
      </RowGroup>
      {pendingScope && (
        <ConfirmDialog
          title={
            pendingScope === 'group'
              ? 'Remove all dates?'
              : 'Remove this block?'
          }
          message={`“${getBlockTitle(block)}” will no longer stop bookings in ${space?.name ?? 'any space'} on ${pendingScope === 'group' ? 'any of its dates' : formatDate(date)}.`}
          confirmLabel="Remove"
          cancelLabel="Keep it"
          onConfirm={() => removeBlock(pendingScope)}
          onClose={() => setPendingScope(null)}
        />
      )}
    </Sheet>
  );
};

export default BlockDetailSheet;

const styles = StyleSheet.create({
  buttons: {gap: SPACING.sm},
});
