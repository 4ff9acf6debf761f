import {useState} from 'react';
import MagnifierIllustration from '../../assets/MagnifierIllustration';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import StackScreen from '../../components/StackScreen';
import type {ScreenProps} from '../../navigation/types';
import {selectBookingById} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import SearchResults from './SearchResults';

const ClientBookingsScreen = ({
  navigation,
  route,
}: ScreenProps<'ClientBookings'>) => {
  const {bookingId} = route.params;
  const booking = useAppSelector(state => selectBookingById(state, bookingId));
  // Held in state, so that the list stays if a teammate deletes the booking.
  const [clientName] = useState(booking?.clientName ?? '');
  return (
    <StackScreen title={clientName} hasOwnScrolling>
      <SearchResults
        query={{kind: 'client', text: clientName}}
        excludedBookingId={bookingId}
        emptyState={
          <EmptyState
            illustration={<MagnifierIllustration />}
            title="No other bookings"
            message="Other bookings under this name will show here.">
            <Button
              label="Go back"
              variant="secondary"
              onPress={navigation.goBack}
            />
          </EmptyState>
        }
      />
    </StackScreen>
  );
};

export default ClientBookingsScreen;
