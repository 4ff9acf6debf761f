import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import BookingTags from '../../components/BookingTags';
import {SPACING} from '../../constants/theme';
import type {Booking} from '../../domain/types';
import {selectEventTypeById} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';

type BookingHeadingProps = {booking: Booking};

const BookingHeading = ({booking}: BookingHeadingProps) => {
  const eventType = useAppSelector(state =>
    selectEventTypeById(state, booking.eventTypeId),
  );
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={1.4}
        selectable>
        {booking.clientName}
      </AppText>
      <View style={styles.tags}>
        <BookingTags booking={booking} />
        {eventType && (
          <AppText variant="detail" color="textMuted">
            {eventType.name}
          </AppText>
        )}
      </View>
    </View>
  );
};

export default BookingHeading;

const styles = StyleSheet.create({
  heading: {gap: SPACING.sm},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
