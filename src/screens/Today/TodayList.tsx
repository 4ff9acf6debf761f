import partition from 'lodash/partition';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import SectionHeader from '../../components/SectionHeader';
import TextButton from '../../components/TextButton';
import {CONTENT_COLUMN, RADIUS, SPACING} from '../../constants/theme';
import {formatCount} from '../../domain/text';
import {MINUTE_MS, type Instant} from '../../domain/time/intervals';
import {formatDuration} from '../../domain/time/timeFormatter';
import type {Booking} from '../../domain/types';
import {createThemedStyles} from '../../hooks/useTheme';
import {selectNow} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import BookingCard from '../Common/BookingCard';
import SyncRefreshControl from '../Common/SyncRefreshControl';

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

type TodayListProps = {
  bookings: Booking[];
  header: ReactElement;
  footer: ReactElement;
};

/** The day's events, which scroll together with the other sections of Today. */
const TodayList = ({bookings, header, footer}: TodayListProps) => {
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

  const eventsHeader = (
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
    </>
  );

  return (
    <FlatList
      data={shownBookings}
      keyExtractor={booking => booking.id}
      renderItem={({item}) => (
        <View style={styles.row}>
          <BookingCard booking={item} />
        </View>
      )}
      windowSize={5}
      // A block's sheet opens inside `footer`, and would close if the footer were detached.
      removeClippedSubviews={false}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          {bookings.length > 0 && eventsHeader}
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
};

export default TodayList;

const useStyles = createThemedStyles(colors => ({
  content: {...CONTENT_COLUMN, flexGrow: 1, padding: SPACING.lg},
  header: {gap: SPACING.md},
  row: {paddingTop: SPACING.md},
  footer: {flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md},
  finishedToggle: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
