import partition from 'lodash/partition';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import SectionHeader from '../../components/SectionHeader';
import TextButton from '../../components/TextButton';
import {RADIUS, SPACING} from '../../constants/theme';
import {formatCount} from '../../domain/text';
import {MINUTE_MS, type Instant} from '../../domain/time/intervals';
import {formatDuration} from '../../domain/time/timeFormatter';
import type {Booking} from '../../domain/types';
import {createThemedStyles} from '../../hooks/useTheme';
import {selectNow} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import BookingCard from '../Common/BookingCard';

const describeProgress = (
  unfinishedBookings: Booking[],
  now: Instant,
): string => {
  const nextStart = unfinishedBookings
    .map(booking => Date.parse(booking.start))
    .find(start => start > now);
  if (nextStart !== undefined) {
    return `Next starts in ${formatDuration(Math.ceil((nextStart - now) / MINUTE_MS))}`;
  }
  return unfinishedBookings.length > 0
    ? `${unfinishedBookings.length} on now`
    : 'All done for today';
};

type TodayEventsProps = {bookings: Booking[]};

const TodayEvents = ({bookings}: TodayEventsProps) => {
  const styles = useStyles();
  const now = useAppSelector(selectNow);
  const [areFinishedShown, setAreFinishedShown] = useState(false);
  const [finishedBookings, unfinishedBookings] = partition(
    bookings,
    booking => Date.parse(booking.end) <= now,
  );
  // Folding makes room for the events that remain; with none left there is nothing to make room for.
  const canFold = finishedBookings.length > 0 && unfinishedBookings.length > 0;
  const shownBookings =
    canFold && !areFinishedShown ? unfinishedBookings : bookings;

  return (
    <>
      <SectionHeader
        title="Events"
        detail={describeProgress(unfinishedBookings, now)}
      />
      {canFold && (
        <TextButton
          label={formatCount(finishedBookings.length, 'finished event')}
          color="textMuted"
          trailingIcon={areFinishedShown ? ChevronUp : ChevronDown}
          onPress={() => setAreFinishedShown(!areFinishedShown)}
          style={styles.finishedToggle}
        />
      )}
      {shownBookings.map(booking => (
        <BookingCard key={booking.id} booking={booking} />
      ))}
    </>
  );
};

export default TodayEvents;

const useStyles = createThemedStyles(colors => ({
  finishedToggle: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
