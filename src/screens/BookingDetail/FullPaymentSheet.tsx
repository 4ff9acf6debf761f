import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import AppText from '../../components/AppText';
import {getOverpaidAmount} from '../../domain/balance';
import {NEXT_STEP_LABELS} from '../../domain/bookingActions';
import {toAmountText} from '../../domain/money';
import type {Booking} from '../../domain/types';
import {useOperation} from '../../hooks/useOperation';
import {usePlatformServices} from '../../platform/PlatformContext';
import {applyTransition, updateBooking} from '../../store/bookings/operations';
import {showToast} from '../../utils/toast';
import AmountField from './AmountField';
import PaymentFigures from './PaymentFigures';
import {buildFullPaymentSchema} from './paymentFormSchemas';
import PaymentSheet from './PaymentSheet';
import {usePaymentSheet} from './usePaymentSheet';

const getSuggestedAmount = (booking: Booking): string | null =>
  getOverpaidAmount(booking) === null ? booking.totalPrice : booking.paidAmount;

type FullPaymentSheetProps = {
  booking: Booking;
  onUndo: (booking: Booking) => void;
  onClose: () => void;
};

/** On a booking that is already marked as paid, it raises the paid amount to cover later extras. */
const FullPaymentSheet = ({
  booking,
  onUndo,
  onClose,
}: FullPaymentSheetProps) => {
  const action =
    booking.paymentStatus === 'paid' ? 'markBalancePaid' : 'markPaid';
  const sheet = usePaymentSheet(action, booking, onClose);
  const {id, version, depositAmount} = sheet.booking;
  const {locale} = usePlatformServices();
  const transition = useOperation(applyTransition, ['version_mismatch']);
  const update = useOperation(updateBooking, ['version_mismatch']);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(buildFullPaymentSchema(locale, depositAmount)),
    values: {
      paidAmount: toAmountText(getSuggestedAmount(sheet.booking), locale),
    },
    resetOptions: {keepDirtyValues: true},
  });

  const savePayment = handleSubmit(async ({paidAmount}) => {
    if (action === 'markPaid') {
      sheet.handleResult(
        await transition.run(sheet.booking, 'mark-paid', {paidAmount}),
        savedBooking =>
          showToast('Payment recorded', {
            label: 'Undo',
            onPress: () => onUndo(savedBooking),
          }),
      );
    } else {
      sheet.handleResult(await update.run(id, {version, paidAmount}), () =>
        showToast('Payment recorded'),
      );
    }
  });

  return (
    <PaymentSheet
      state={sheet}
      title={NEXT_STEP_LABELS[action]}
      saveLabel="Save payment"
      hasChanges={!!formState.dirtyFields.paidAmount}
      isSaving={transition.isRunning || update.isRunning}
      onSave={savePayment}>
      <PaymentFigures booking={sheet.booking} />
      <AmountField control={control} name="paidAmount" label="Total received" />
      <AppText variant="detail" color="textMuted">
        Everything the client has paid for this booking, including any deposit.
      </AppText>
    </PaymentSheet>
  );
};

export default FullPaymentSheet;
