import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import {SPACING} from '../../constants/theme';
import {STATUS_LABELS} from '../../domain/bookingLabels';
import type {Booking} from '../../domain/types';

const COUNTED_STATUSES = [
  {status: 'confirmed', icon: Check, tone: 'success'},
  {status: 'pending', icon: Clock, tone: 'warning'},
] as const;

type StatusCountsProps = {bookings: Booking[]};

const StatusCounts = ({bookings}: StatusCountsProps) => (
  <View style={styles.row}>
    {COUNTED_STATUSES.map(({status, icon, tone}) => {
      const bookingCount = bookings.filter(
        booking => booking.status === status,
      ).length;
      return (
        <Card
          key={status}
          accessible
          aria-label={`${bookingCount} ${status}`}
          style={styles.tile}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.texts}>
            <AppText variant="heading" isTabular maxFontSizeMultiplier={1.3}>
              {bookingCount}
            </AppText>
            <AppText
              variant="detail"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {STATUS_LABELS[status]}
            </AppText>
          </View>
        </Card>
      );
    })}
  </View>
);

export default StatusCounts;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  texts: {flex: 1},
});
