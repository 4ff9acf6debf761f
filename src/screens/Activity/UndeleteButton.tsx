import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import type {ActivityEntryResponse} from '../../api/schema';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import type {Conflict} from '../../domain/types';
import {useOperation} from '../../hooks/useOperation';
import {applyTransition} from '../../store/bookings/operations';
import {showToast} from '../../utils/toast';
import ConflictRow from '../Common/ConflictRow';
import OnlineButton from '../Common/OnlineButton';

type UndeleteButtonProps = {entry: ActivityEntryResponse};

const UndeleteButton = ({entry: {bookingId, version}}: UndeleteButtonProps) => {
  const transition = useOperation(applyTransition, ['schedule_conflict']);
  const [conflict, setConflict] = useState<Conflict | null>(null);

  const undeleteBooking = async (): Promise<void> => {
    const result = await transition.run({id: bookingId, version}, 'undelete');
    setConflict(result.ok ? null : result.error.conflict);
    if (result.ok) {
      showToast('Booking brought back');
    }
  };

  return (
    <>
      {conflict && (
        <Notice
          tone="danger"
          text="Can’t bring it back: that time is now taken">
          <RowGroup>
            <ConflictRow conflict={conflict} />
          </RowGroup>
        </Notice>
      )}
      <OnlineButton
        label="Bring back"
        variant="secondary"
        icon={Undo2}
        onPress={undeleteBooking}
        isLoading={transition.isRunning}
      />
    </>
  );
};

export default UndeleteButton;
