import {StackActions, useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Tag from '../../components/Tag';
import Touchable from '../../components/Touchable';
import {RADIUS, SPACING} from '../../constants/theme';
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

type AttentionRowProps = {booking: Booking; isBalanceShown: boolean};

const AttentionRow = ({booking, isBalanceShown}: AttentionRowProps) => {
  const navigation = useNavigation();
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
    <Touchable
      aria-label={[booking.clientName, slotText, urgencyText, dueText]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.dispatch(
          StackActions.push('BookingDetail', {bookingId: booking.id}),
        )
      }
      style={styles.row}>
      <Card style={styles.card}>
        <View style={[styles.spaceBar, {backgroundColor: space?.color}]} />
        <View style={styles.details}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {booking.clientName}
          </AppText>
          <AppText variant="detail" color="textMuted" numberOfLines={2}>
            {slotText}
          </AppText>
          <View style={styles.reasons}>
            <Tag
              label={urgencyText}
              tone={date < today ? 'danger' : 'warning'}
            />
            {dueText !== null && (
              <AppText variant="subheading" isTabular>
                {dueText}
              </AppText>
            )}
          </View>
        </View>
      </Card>
    </Touchable>
  );
};

export default memo(AttentionRow);

const styles = StyleSheet.create({
  row: {marginBottom: SPACING.sm},
  card: {flexDirection: 'row', gap: SPACING.md},
  spaceBar: {width: 4, borderRadius: RADIUS.pill},
  details: {flex: 1},
  reasons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginTop: 6,
  },
});
