import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {PAYMENT_LABELS, STATUS_LABELS} from '../domain/bookingLabels';
import type {Booking} from '../domain/types';
import Tag from './Tag';

const STATUS_STYLES = {
  pending: {tone: 'warning', icon: Clock},
  confirmed: {tone: 'success', icon: Check},
  cancelled: {tone: 'danger', icon: X},
} as const;

const PAYMENT_TONES = {
  unpaid: 'neutral',
  deposit_paid: 'info',
  paid: 'success',
} as const;

type BookingTagsProps = {booking: Booking};

const BookingTags = ({booking: {status, paymentStatus}}: BookingTagsProps) => (
  <View style={styles.tags}>
    <Tag label={STATUS_LABELS[status]} {...STATUS_STYLES[status]} />
    {/* A cancelled booking owes nothing, so "Unpaid" would mislead. */}
    {(status !== 'cancelled' || paymentStatus !== 'unpaid') && (
      <Tag
        label={PAYMENT_LABELS[paymentStatus]}
        tone={PAYMENT_TONES[paymentStatus]}
      />
    )}
  </View>
);

export default BookingTags;

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
