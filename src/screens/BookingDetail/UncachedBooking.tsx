import {useNavigation} from '@react-navigation/native';
import TornTicketIllustration from '../../assets/TornTicketIllustration';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import SkeletonList from '../../components/SkeletonList';
import StackScreen from '../../components/StackScreen';
import {useRemoteData} from '../../hooks/useRemoteData';
import {loadBooking} from '../../store/bookings/operations';
import {selectCache} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {getErrorText} from '../../utils/errorText';

type UncachedBookingProps = {bookingId: string};

/** Loads the booking into the cache, or says why it cannot be shown. */
const UncachedBooking = ({bookingId}: UncachedBookingProps) => {
  const navigation = useNavigation();
  const {error, reload} = useRemoteData(loadBooking, bookingId);
  const isDeletionCached = useAppSelector(
    state => bookingId in selectCache(state).deletedRevisions,
  );

  if (isDeletionCached || error?.code === 'not_found') {
    return (
      <StackScreen>
        <EmptyState
          illustration={<TornTicketIllustration />}
          title="This booking was deleted"
          message="For 30 days, an owner or a manager can bring it back from Activity in Settings.">
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </StackScreen>
    );
  }
  return (
    <StackScreen>
      {error ? (
        <ErrorState
          title="Couldn’t load this booking"
          message={getErrorText(error)}
          onRetry={reload}
        />
      ) : (
        <SkeletonList rowCount={4} />
      )}
    </StackScreen>
  );
};

export default UncachedBooking;
