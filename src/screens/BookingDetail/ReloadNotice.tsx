import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Notice from '../../components/Notice';
import type {Booking} from '../../domain/types';
import {useOperation} from '../../hooks/useOperation';
import {loadBooking} from '../../store/bookings/operations';
import OnlineButton from '../Common/OnlineButton';

type ReloadNoticeProps = {
  bookingId: string;
  onReloaded: (booking: Booking) => void;
};

/** Replaces a footer's buttons after a version mismatch. */
const ReloadNotice = ({bookingId, onReloaded}: ReloadNoticeProps) => {
  const reload = useOperation(loadBooking);
  const reloadBooking = async (): Promise<void> => {
    const result = await reload.run(bookingId);
    if (result.ok) {
      onReloaded(result.value);
    }
  };
  return (
    <>
      <Notice tone="warning" text="This booking changed; reload" />
      <OnlineButton
        label="Reload"
        icon={RotateCw}
        onPress={reloadBooking}
        isLoading={reload.isRunning}
      />
    </>
  );
};

export default ReloadNotice;
