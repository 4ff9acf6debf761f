import BookingTags from '../../components/BookingTags';
import Button from '../../components/Button';
import Sheet from '../../components/overlays/Sheet';
import type {Booking} from '../../domain/types';
import {useOverlay} from '../../hooks/useOverlay';
import ContactButtons from '../BookingDetail/ContactButtons';
import EventFacts from '../BookingDetail/EventFacts';
import NotesCard from '../BookingDetail/NotesCard';

type BookingPreviewSheetProps = {booking: Booking; onClose: () => void};

/** Shows another booking above the form, which stays as it is. */
const BookingPreviewSheet = ({booking, onClose}: BookingPreviewSheetProps) => {
  const overlay = useOverlay(onClose);
  return (
    <Sheet
      overlay={overlay}
      title={booking.clientName}
      footer={
        <Button
          label="Back to your booking"
          variant="secondary"
          onPress={overlay.close}
        />
      }>
      <BookingTags booking={booking} />
      <EventFacts booking={booking} />
      <NotesCard booking={booking} />
      <ContactButtons booking={booking} />
    </Sheet>
  );
};

export default BookingPreviewSheet;
