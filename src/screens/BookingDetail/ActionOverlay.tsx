import AmountsSheet from './AmountsSheet';
import CancelDialog from './CancelDialog';
import CopyBookingSheet from './CopyBookingSheet';
import DepositSheet from './DepositSheet';
import FullPaymentSheet from './FullPaymentSheet';
import UndoPaymentDialog from './UndoPaymentDialog';
import type {BookingActions} from './useBookingActions';

type ActionOverlayProps = {actions: BookingActions};

/** The sheet or dialog of the action that the user has started. */
const ActionOverlay = ({
  actions: {openOverlay, closeOverlay, writes},
}: ActionOverlayProps) => {
  if (!openOverlay) {
    return null;
  }
  const {action, booking} = openOverlay;
  const overlayProps = {booking, onClose: closeOverlay};
  switch (action) {
    case 'cancel':
      return <CancelDialog {...overlayProps} writes={writes} />;
    case 'markDepositPaid':
      return <DepositSheet {...overlayProps} onUndo={writes.undoPayment} />;
    case 'markPaid':
    case 'markBalancePaid':
      return <FullPaymentSheet {...overlayProps} onUndo={writes.undoPayment} />;
    case 'undoPayment':
      return (
        <UndoPaymentDialog {...overlayProps} onUndo={writes.undoPayment} />
      );
    case 'editAmounts':
      return <AmountsSheet {...overlayProps} />;
    case 'bookAgain':
    case 'bookAnotherSpace':
      return (
        <CopyBookingSheet
          {...overlayProps}
          isSameTime={action === 'bookAnotherSpace'}
        />
      );
  }
};

export default ActionOverlay;
