import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Tag from '../../components/Tag';
import {SPACING} from '../../constants/theme';
import type {ScheduledAssignment} from '../../domain/assignments';
import {STATUS_LABELS, describeBooking} from '../../domain/bookingLabels';
import {formatCount, joinDetails} from '../../domain/text';
import {parseInterval} from '../../domain/time/intervals';
import {getLastDate, toWallTime} from '../../domain/time/zonedTime';
import {useFormatter} from '../../hooks/useFormatter';
import {selectSpaceById, selectTimeZone} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import BookingCardFrame from '../Common/BookingCardFrame';

type AssignmentCardProps = {assignment: ScheduledAssignment};

const AssignmentCard = ({assignment: {booking, task}}: AssignmentCardProps) => {
  const formatter = useFormatter();
  const timeZone = useAppSelector(selectTimeZone);
  const space = useAppSelector(state =>
    selectSpaceById(state, booking.spaceId),
  );
  const interval = parseInterval(booking);
  const {date} = toWallTime(interval.start, timeZone);
  const lastDate = getLastDate(interval, timeZone);

  return (
    <BookingCardFrame
      bookingId={booking.id}
      accessibilityLabel={`${task ?? 'Assigned'}: ${describeBooking(booking, space, formatter)}`}
      spaceColor={space?.color}>
      <View style={styles.heading}>
        <AppText variant="subheading">
          {formatter.formatRelativeDate(date)}
        </AppText>
        <AppText variant="bodyStrong" isTabular>
          {formatter.formatTime(interval.start)}–
          {formatter.formatTime(interval.end)}
        </AppText>
      </View>
      <AppText variant="detail" color="textMuted" numberOfLines={2}>
        {joinDetails(
          booking.clientName,
          space?.name,
          formatCount(booking.guestCount, 'guest'),
        )}
      </AppText>
      {lastDate !== date && (
        <AppText variant="detail" color="textMuted">
          Ends on {formatter.formatDate(lastDate)}
        </AppText>
      )}
      <View style={styles.tags}>
        {task !== null && (
          <View style={styles.tag}>
            <Tag label={task} tone="primary" icon={ClipboardCheck} />
          </View>
        )}
        {booking.status === 'pending' && (
          <View style={styles.tag}>
            <Tag label={STATUS_LABELS.pending} tone="warning" icon={Clock} />
          </View>
        )}
      </View>
    </BookingCardFrame>
  );
};

export default memo(AssignmentCard);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  tags: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  tag: {maxWidth: '100%', marginTop: 6},
});
