import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import TextButton from '../../components/TextButton';
import {SPACING} from '../../constants/theme';
import type {Booking} from '../../domain/types';
import PaymentFigures from './PaymentFigures';
import PaymentProgress from './PaymentProgress';
import type {BookingActions} from './useBookingActions';

type PaymentCardProps = {booking: Booking; actions: BookingActions};

const PaymentCard = ({booking, actions}: PaymentCardProps) => {
  const {status, paymentStatus, totalPrice} = booking;
  const isEmpty = totalPrice === null && paymentStatus === 'unpaid';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          Payment
        </AppText>
        {actions.isAvailable('undoPayment') && (
          <TextButton
            label={paymentStatus === 'paid' ? 'Undo payment' : 'Undo deposit'}
            isDisabled={actions.isDisabled}
            onPress={() => actions.startAction('undoPayment')}
          />
        )}
        {actions.isAvailable('editAmounts') && (
          <TextButton
            label={isEmpty ? 'Add price' : 'Edit'}
            accessibilityLabel={
              isEmpty ? 'Add price' : 'Edit price and amounts'
            }
            isDisabled={actions.isDisabled}
            onPress={() => actions.startAction('editAmounts')}
          />
        )}
      </View>
      <PaymentProgress booking={booking} />
      <PaymentFigures booking={booking} />
      {isEmpty && (
        <AppText variant="detail" color="textMuted">
          No price or payment recorded.
        </AppText>
      )}
      {!isEmpty && status === 'cancelled' && (
        <AppText variant="detail" color="textMuted">
          Nothing is due on a cancelled booking.
        </AppText>
      )}
    </Card>
  );
};

export default PaymentCard;

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  // Unlike `SectionHeader`, it wraps: two actions do not fit beside the title in large text.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xl,
    marginVertical: -SPACING.sm,
  },
  title: {flexGrow: 1, paddingVertical: 11},
});
