import {useState} from 'react';
import {
  isActionAvailable,
  type BookingAction,
} from '../../domain/bookingActions';
import {PAYMENT_LABELS} from '../../domain/bookingLabels';
import {canEditPayments} from '../../domain/permissions';
import type {Booking} from '../../domain/types';
import {useOverlay, type Overlay} from '../../hooks/useOverlay';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {Result} from '../../store/requests';

export type PaymentSheetState = {
  overlay: Overlay;
  /** The version that the form is based on. Only a reload replaces it. */
  booking: Booking;
  isOutdated: boolean;
  /** Why the form can no longer be saved, in the user's words. */
  refusalText: string | null;
  handleResult: (
    result: Result<Booking>,
    afterClose: (savedBooking: Booking) => void,
  ) => void;
  handleReloaded: (booking: Booking) => void;
};

export const usePaymentSheet = (
  action: BookingAction,
  initialBooking: Booking,
  onClose: () => void,
): PaymentSheetState => {
  const overlay = useOverlay(onClose);
  const {member} = useWorkspace();
  const [booking, setBooking] = useState(initialBooking);
  const [isOutdated, setIsOutdated] = useState(false);
  const refusalText = canEditPayments(member)
    ? `This booking is now marked “${PAYMENT_LABELS[booking.paymentStatus]}”.`
    : 'You no longer have permission to record payments.';

  return {
    overlay,
    booking,
    isOutdated,
    refusalText: isActionAvailable(action, member, booking)
      ? null
      : refusalText,
    handleResult: (result, afterClose) => {
      if (result.ok) {
        overlay.close(() => afterClose(result.value));
      } else {
        setIsOutdated(result.error.code === 'version_mismatch');
      }
    },
    handleReloaded: reloadedBooking => {
      setBooking(reloadedBooking);
      setIsOutdated(false);
    },
  };
};
