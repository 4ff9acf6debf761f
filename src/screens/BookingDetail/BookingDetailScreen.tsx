import StackScreen from '../../components/StackScreen';
import type {Booking} from '../../domain/types';
import type {ScreenProps} from '../../navigation/types';
import {selectBookingById} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import WorkersCard from '../Assignments/WorkersCard';
import OfflineBanner from '../Common/OfflineBanner';
import BookingHeading from './BookingHeading';
import ClientCard from './ClientCard';
import ContactButtons from './ContactButtons';
import EventFacts from './EventFacts';
import HistoryCard from './HistoryCard';
import NotesCard from './NotesCard';
import UncachedBooking from './UncachedBooking';

type BookingDetailProps = {booking: Booking};

const BookingDetail = ({booking}: BookingDetailProps) => {
  return (
    <StackScreen>
      <OfflineBanner />
      <BookingHeading booking={booking} />
      <ContactButtons booking={booking} />
      <EventFacts booking={booking} />
      <NotesCard booking={booking} />
      <WorkersCard booking={booking} />
      <ClientCard booking={booking} />
      <HistoryCard booking={booking} />
    </StackScreen>
  );
};

const BookingDetailScreen = ({route}: ScreenProps<'BookingDetail'>) => {
  const {bookingId} = route.params;
  const booking = useAppSelector(state => selectBookingById(state, bookingId));
  return booking ? (
    <BookingDetail key={bookingId} booking={booking} />
  ) : (
    <UncachedBooking bookingId={bookingId} />
  );
};

export default BookingDetailScreen;
