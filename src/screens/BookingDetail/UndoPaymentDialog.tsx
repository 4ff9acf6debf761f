import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import {PAYMENT_LABELS} from '../../domain/bookingLabels';
import type {Booking} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';

type UndoPaymentDialogProps = {
  booking: Booking;
  onUndo: (booking: Booking) => void;
  onClose: () => void;
};

const UndoPaymentDialog = ({
  booking,
  onUndo,
  onClose,
}: UndoPaymentDialogProps) => {
  const {formatMoney} = useFormatter();
  const {paymentStatus, depositPaidAt, paidAmount} = booking;
  const paymentName = paymentStatus === 'paid' ? 'full payment' : 'deposit';
  const amountText =
    paidAmount === null ? '' : ` of ${formatMoney(paidAmount)}`;
  const previousStatus =
    paymentStatus === 'paid' && depositPaidAt !== null
      ? 'deposit_paid'
      : 'unpaid';
  return (
    <ConfirmDialog
      title={`Undo the ${paymentName}?`}
      message={`The ${paymentName}${amountText} is removed, and the booking goes back to “${PAYMENT_LABELS[previousStatus]}”.`}
      confirmLabel={`Undo ${paymentName}`}
      cancelLabel="Keep it"
      onConfirm={() => onUndo(booking)}
      onClose={onClose}
    />
  );
};

export default UndoPaymentDialog;
