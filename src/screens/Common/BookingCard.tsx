import Users from 'lucide-react-native/icons/users';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import BookingTags from '../../components/BookingTags';
import Icon from '../../components/Icon';
import {SPACING} from '../../constants/theme';
import {describeBooking} from '../../domain/bookingLabels';
import {joinDetails} from '../../domain/text';
import {parseInterval} from '../../domain/time/intervals';
import {getLastDate, toWallTime} from '../../domain/time/zonedTime';
import type {Booking} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {usePlatformServices} from '../../platform/PlatformContext';
import {
  selectEventTypeById,
  selectSpaceById,
  selectTimeZone,
} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import BookingCardFrame from './BookingCardFrame';

type BookingCardProps = {
  booking: Booking;
};

const BookingCard = ({booking}: BookingCardProps) => {
  const formatter = useFormatter();
  const {locale} = usePlatformServices();
  const {isCompact, fontScale} = useLayoutSize();
  const timeZone = useAppSelector(selectTimeZone);
  const space = useAppSelector(state =>
    selectSpaceById(state, booking.spaceId),
  );
  const eventType = useAppSelector(state =>
    selectEventTypeById(state, booking.eventTypeId),
  );
  const interval = parseInterval(booking);
  const firstDate = toWallTime(interval.start, timeZone).date;
  const lastDate = getLastDate(interval, timeZone);
  const [firstNotesLine] = booking.notes.trim().split('\n');
  const startText = formatter.formatTime(interval.start);
  const endText = formatter.formatTime(interval.end);

  const timeColumn = (
    <View style={!locale.uses24HourClock && styles.twelveHourTimes}>
      <AppText variant="subheading" isTabular>
        {startText}
      </AppText>
      <AppText variant="detail" color="textMuted" isTabular>
        {endText}
      </AppText>
    </View>
  );
  const timeLine = (
    <AppText variant="subheading" isTabular>
      {startText}–{endText}
    </AppText>
  );
  const clientName = (
    <AppText variant="bodyStrong" numberOfLines={2}>
      {booking.clientName}
    </AppText>
  );

  return (
    <BookingCardFrame
      bookingId={booking.id}
      accessibilityLabel={describeBooking(booking, space, formatter)}
      spaceColor={space?.color}
      leading={!isCompact && timeColumn}>
      <View style={styles.titleRow}>
        <View style={styles.title}>{isCompact ? timeLine : clientName}</View>
        <View style={styles.guests}>
          <Icon icon={Users} size={15 * fontScale} color="textMuted" />
          <AppText variant="detail" color="textMuted" isTabular>
            {booking.guestCount}
          </AppText>
        </View>
      </View>
      {isCompact && clientName}
      <AppText variant="detail" color="textMuted" numberOfLines={2}>
        {joinDetails(space?.name, eventType?.name)}
      </AppText>
      {lastDate !== firstDate && (
        <AppText variant="detail" color="textMuted">
          {`${formatter.formatDate(firstDate, 'short')} to ${formatter.formatDate(lastDate, 'short')}`}
        </AppText>
      )}
      {firstNotesLine !== '' && (
        <AppText variant="detail" numberOfLines={1}>
          {firstNotesLine}
        </AppText>
      )}
      <View style={styles.tags}>
        <BookingTags booking={booking} />
      </View>
    </BookingCardFrame>
  );
};

export default memo(BookingCard);

const styles = StyleSheet.create({
  twelveHourTimes: {minWidth: 70},
  titleRow: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm},
  title: {flex: 1},
  guests: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  tags: {marginTop: 6},
});
