import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import SectionHeader from '../../components/SectionHeader';
import {SPACING} from '../../constants/theme';
import {isUpcoming} from '../../domain/search';
import type {LocalDate} from '../../domain/time/localDates';
import {toWallTime} from '../../domain/time/zonedTime';
import type {Booking} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {selectTimeZone} from '../../store/cache/selectors';
import {selectNow} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import BookingCard from '../Common/BookingCard';

type SearchResultRowProps = {
  booking: Booking;
  previousBooking: Booking | undefined;
};

const SearchResultRow = ({booking, previousBooking}: SearchResultRowProps) => {
  const {formatRelativeDate} = useFormatter();
  const now = useAppSelector(selectNow);
  const timeZone = useAppSelector(selectTimeZone);
  const startsSection =
    !previousBooking ||
    isUpcoming(previousBooking, now) !== isUpcoming(booking, now);
  const getStartDate = ({start}: Booking): LocalDate =>
    toWallTime(Date.parse(start), timeZone).date;
  const startsDate =
    startsSection || getStartDate(previousBooking) !== getStartDate(booking);
  return (
    <View style={styles.row}>
      {startsSection && (
        <SectionHeader title={isUpcoming(booking, now) ? 'Upcoming' : 'Past'} />
      )}
      {startsDate && (
        <AppText variant="label" color="textMuted">
          {formatRelativeDate(getStartDate(booking), 'long')}
        </AppText>
      )}
      <BookingCard booking={booking} />
    </View>
  );
};

export default SearchResultRow;

const styles = StyleSheet.create({
  row: {gap: SPACING.xs},
});
