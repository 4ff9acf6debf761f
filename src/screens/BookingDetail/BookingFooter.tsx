import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import type {Booking} from '../../domain/types';
import {useOpenBooking} from '../../hooks/useOpenBooking';
import ConflictRow from '../Common/ConflictRow';
import NextStepButtons from './NextStepButtons';
import ReloadNotice from './ReloadNotice';
import type {BookingActions} from './useBookingActions';

type BookingFooterProps = {booking: Booking; actions: BookingActions};

/** The next steps, and the reason why the server refused the last write. */
const BookingFooter = ({booking, actions}: BookingFooterProps) => {
  const openBooking = useOpenBooking();
  const {isOutdated, conflict, clearError} = actions.writes;
  if (isOutdated) {
    return <ReloadNotice bookingId={booking.id} onReloaded={clearError} />;
  }
  const openConflict = (bookingId: string): void => {
    clearError();
    openBooking(bookingId);
  };
  return (
    <>
      {conflict && (
        <Notice
          tone="danger"
          text={`Can’t restore: that time is now ${conflict.kind === 'block' ? 'blocked' : 'taken'}`}>
          <RowGroup>
            <ConflictRow
              conflict={conflict}
              onPress={
                conflict.kind === 'booking'
                  ? () => openConflict(conflict.item.id)
                  : undefined
              }
            />
          </RowGroup>
        </Notice>
      )}
      <NextStepButtons actions={actions} />
    </>
  );
};

export default BookingFooter;
