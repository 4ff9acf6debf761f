import Button from '../../components/Button';
import Dialog from '../../components/overlays/Dialog';
import {parseInterval} from '../../domain/time/intervals';
import type {Booking} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {useOverlay} from '../../hooks/useOverlay';
import type {BookingWrites} from './useBookingWrites';

type CancelDialogProps = {
  booking: Booking;
  writes: BookingWrites;
  onClose: () => void;
};

const CancelDialog = ({booking, writes, onClose}: CancelDialogProps) => {
  const overlay = useOverlay(onClose);
  const {formatDateTimeRange} = useFormatter();
  const isInSeries = booking.seriesId !== null;
  const sentences = [
    `${formatDateTimeRange(parseInterval(booking))} becomes free for others.`,
    isInSeries && 'Cancelling the following frees every later date too.',
    booking.paymentStatus !== 'unpaid' && 'The payment stays on record.',
    'You can restore the booking while the time is still free.',
  ];
  return (
    <Dialog
      overlay={overlay}
      title={
        isInSeries ? 'Cancel this repeat booking?' : 'Cancel this booking?'
      }
      message={sentences.filter(Boolean).join(' ')}>
      <Button
        label={isInSeries ? 'Cancel only this one' : 'Cancel booking'}
        variant="danger"
        onPress={() => overlay.close(() => writes.cancelBooking(booking))}
      />
      {isInSeries && (
        <Button
          label="Cancel this and the following"
          variant="danger"
          onPress={() => overlay.close(() => writes.cancelFollowing(booking))}
        />
      )}
      <Button
        label="Keep booking"
        variant="secondary"
        onPress={overlay.close}
      />
    </Dialog>
  );
};

export default CancelDialog;
