import StackScreen from '../../components/StackScreen';
import type {Booking} from '../../domain/types';
import {useValueAfterOverlays} from '../../hooks/useOpenOverlays';
import type {ScreenProps} from '../../navigation/types';
import {selectBookingById} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import WorkersCard from '../Assignments/WorkersCard';
import AttachmentsCard from '../Attachments/AttachmentsCard';
import EditBookingButton from '../BookingForm/EditBookingButton';
import OfflineBanner from '../Common/OfflineBanner';
import BookingRemindersCard from '../Reminders/BookingRemindersCard';
import ActionOverlay from './ActionOverlay';
import BookingFooter from './BookingFooter';
import BookingHeading from './BookingHeading';
import BookingMenuButton from './BookingMenuButton';
import ClientCard from './ClientCard';
import ContactButtons from './ContactButtons';
import EventFacts from './EventFacts';
import HistoryCard from './HistoryCard';
import NotesCard from './NotesCard';
import PaymentCard from './PaymentCard';
import UncachedBooking from './UncachedBooking';
import {useBookingActions} from './useBookingActions';

type BookingDetailProps = {booking: Booking};

const BookingDetail = ({booking}: BookingDetailProps) => {
  const actions = useBookingActions(booking);
  return (
    <StackScreen
      scrolledTitle={booking.clientName}
      actions={
        <>
          <EditBookingButton booking={booking} />
          <BookingMenuButton booking={booking} actions={actions} />
        </>
      }
      footer={
        actions.hasFooter && (
          <BookingFooter booking={booking} actions={actions} />
        )
      }>
      <OfflineBanner />
      <BookingHeading booking={booking} />
      <ContactButtons booking={booking} />
      <EventFacts booking={booking} />
      <PaymentCard booking={booking} actions={actions} />
      <NotesCard booking={booking} />
      <WorkersCard booking={booking} />
      <BookingRemindersCard booking={booking} />
      <AttachmentsCard booking={booking} />
      <ClientCard booking={booking} />
      <HistoryCard booking={booking} />
      <ActionOverlay actions={actions} />
    </StackScreen>
  );
};

const BookingDetailScreen = ({route}: ScreenProps<'BookingDetail'>) => {
  const {bookingId} = route.params;
  const cachedBooking = useAppSelector(state =>
    selectBookingById(state, bookingId),
  );
  // A teammate's deletion or a new snapshot can remove the booking under an open sheet.
  const retainedBooking = useValueAfterOverlays(cachedBooking);
  const booking = cachedBooking ?? retainedBooking;
  return booking ? (
    <BookingDetail key={bookingId} booking={booking} />
  ) : (
    <UncachedBooking bookingId={bookingId} />
  );
};

export default BookingDetailScreen;
