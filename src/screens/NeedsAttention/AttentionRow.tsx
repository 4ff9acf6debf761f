import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Tag from '../../components/Tag';
import {SPACING} from '../../constants/theme';
import {describeUrgency} from '../../domain/attention';
import {getDueAmount} from '../../domain/balance';
import {joinDetails} from '../../domain/text';
import {toWallTime} from '../../domain/time/zonedTime';
import type {Booking} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {
  selectSpaceById,
  selectTimeZone,
  selectToday,
} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import BookingCardFrame from '../Common/BookingCardFrame';

type AttentionRowProps = {booking: Booking; isBalanceShown: boolean};

const AttentionRow = ({booking, isBalanceShown}: AttentionRowProps) => {
  const {formatDate, formatLocalTime, formatMoney} = useFormatter();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const space = useAppSelector(state =>
    selectSpaceById(state, booking.spaceId),
  );
  const {date, time} = toWallTime(Date.parse(booking.start), timeZone);
  const slotText = joinDetails(
    `${formatDate(date)}, ${formatLocalTime(time)}`,
    space?.name,
  );
  const urgencyText = describeUrgency(booking, today, timeZone);
  const dueAmount = isBalanceShown ? getDueAmount(booking) : null;
  const dueText = dueAmount && `${formatMoney(dueAmount)} due`;

  return (
    <BookingCardFrame
      bookingId={booking.id}
      accessibilityLabel={[booking.clientName, slotText, urgencyText, dueText]
        .filter(Boolean)
        .join(', ')}
      spaceColor={space?.color}
      style={styles.row}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {booking.clientName}
      </AppText>
      <AppText variant="detail" color="textMuted" numberOfLines={2}>
        {slotText}
      </AppText>
      <View style={styles.reasons}>
        <Tag label={urgencyText} tone={date < today ? 'danger' : 'warning'} />
        {dueText !== null && (
          <AppText variant="subheading" isTabular>
            {dueText}
          </AppText>
        )}
      </View>
    </BookingCardFrame>
  );
};

export default memo(AttentionRow);

const styles = StyleSheet.create({
  row: {marginBottom: SPACING.sm},
  reasons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginTop: 6,
  },
});
