import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {SPACING} from '../../constants/theme';
import {getDueAmount, getOverpaidAmount} from '../../domain/balance';
import {toWallTime} from '../../domain/time/zonedTime';
import type {Booking} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {selectTimeZone} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';

type FigureProps = {
  label: string;
  amount: string | null;
  isEmphasised?: boolean;
};

const Figure = ({label, amount, isEmphasised = false}: FigureProps) => {
  const {formatMoney} = useFormatter();
  const amountText =
    amount === null ? 'Amount not recorded' : formatMoney(amount);
  return (
    <View
      accessible
      aria-label={`${label}: ${amountText}`}
      style={styles.figure}>
      <AppText
        variant={isEmphasised ? 'subheading' : 'detail'}
        color={isEmphasised ? 'text' : 'textMuted'}>
        {label}
      </AppText>
      <AppText
        variant={isEmphasised ? 'subheading' : 'label'}
        color={amount === null ? 'textMuted' : 'text'}
        isTabular
        style={styles.amount}>
        {amountText}
      </AppText>
    </View>
  );
};

type PaymentFiguresProps = {booking: Booking};

/** The total, what was received and the balance. Renders nothing without a price or a payment. */
const PaymentFigures = ({booking}: PaymentFiguresProps) => {
  const {formatDate} = useFormatter();
  const timeZone = useAppSelector(selectTimeZone);
  const {totalPrice, paymentStatus, depositAmount, depositPaidAt, paidAmount} =
    booking;
  const depositDate =
    depositPaidAt && toWallTime(Date.parse(depositPaidAt), timeZone).date;
  const dueAmount = getDueAmount(booking);
  const overpaidAmount = getOverpaidAmount(booking);
  if (totalPrice === null && paymentStatus === 'unpaid') {
    return null;
  }
  return (
    <View style={styles.figures}>
      {totalPrice !== null && <Figure label="Total" amount={totalPrice} />}
      {depositDate !== null && (
        <Figure
          label={`Deposit on ${formatDate(depositDate, 'short')}`}
          amount={depositAmount}
        />
      )}
      {(paymentStatus === 'paid' || paidAmount !== depositAmount) && (
        <Figure
          label={depositDate === null ? 'Received' : 'Received, with deposit'}
          amount={paidAmount}
        />
      )}
      {dueAmount !== null && (
        <Figure label="Due" amount={dueAmount} isEmphasised />
      )}
      {overpaidAmount !== null && (
        <Figure label="Overpaid" amount={overpaidAmount} isEmphasised />
      )}
    </View>
  );
};

export default PaymentFigures;

const styles = StyleSheet.create({
  figures: {gap: SPACING.xs},
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
  },
  amount: {marginLeft: 'auto'},
});
