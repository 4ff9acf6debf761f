import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {useState} from 'react';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import {describeArchiving} from '../../domain/spaceLabels';
import type {Space} from '../../domain/types';
import {useOperation} from '../../hooks/useOperation';
import type {Overlay} from '../../hooks/useOverlay';
import {selectActiveSpaces} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {countFutureBookings, updateSpace} from '../../store/spaces/operations';
import {showToast} from '../../utils/toast';
import ActionRow from '../Settings/ActionRow';

type ArchiveRowProps = {
  space: Space;
  /** The sheet around the row, which closes after the change. */
  overlay: Overlay;
  disabledReason: string | undefined;
};

const ArchiveRow = ({space, overlay, disabledReason}: ArchiveRowProps) => {
  const hasOtherActiveSpace = useAppSelector(selectActiveSpaces).some(
    ({id}) => id !== space.id,
  );
  const counting = useOperation(countFutureBookings);
  const update = useOperation(updateSpace);
  const [futureBookingCount, setFutureBookingCount] = useState<number | null>(
    null,
  );

  const openDialog = async (): Promise<void> => {
    const result = await counting.run(space.id);
    if (result.ok) {
      setFutureBookingCount(result.value);
    }
  };

  const setArchived = async (archived: boolean): Promise<void> => {
    if ((await update.run(space.id, {archived})).ok) {
      overlay.close(() =>
        showToast(
          `${space.name} ${archived ? 'archived' : 'can be booked again'}`,
        ),
      );
    }
  };

  if (space.archived) {
    return (
      <ActionRow
        title="Unarchive space"
        subtitle="Offer it for new bookings again."
        icon={ArchiveRestore}
        disabledReason={disabledReason}
        isRunning={update.isRunning}
        onPress={() => setArchived(false)}
      />
    );
  }
  return (
    <>
      <ActionRow
        title="Archive space"
        subtitle="Hide it from new bookings."
        icon={Archive}
        isDestructive
        disabledReason={
          hasOtherActiveSpace
            ? disabledReason
            : 'You need at least one space that can be booked.'
        }
        isRunning={counting.isRunning || update.isRunning}
        onPress={openDialog}
      />
      {futureBookingCount !== null && (
        <ConfirmDialog
          title={`Archive ${space.name}?`}
          message={describeArchiving(futureBookingCount)}
          confirmLabel="Archive space"
          onConfirm={() => setArchived(true)}
          onClose={() => setFutureBookingCount(null)}
        />
      )}
    </>
  );
};

export default ArchiveRow;
