import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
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
  const buttons = (
    <View style={styles.buttons}>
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
          accessibilityLabel={isEmpty ? 'Add price' : 'Edit price and amounts'}
          isDisabled={actions.isDisabled}
          onPress={() => actions.startAction('editAmounts')}
        />
      )}
    </View>
  );
  return (
    <Card style={!isEmpty && styles.card}>
      <SectionHeader title="Payment" action={buttons} />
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
  buttons: {flexDirection: 'row', gap: SPACING.xl},
});
