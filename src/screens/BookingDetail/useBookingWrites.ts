import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {Transition} from '../../api/bookings';
import type {ApiError} from '../../api/errors';
import {formatCount} from '../../domain/text';
import type {Booking, Conflict} from '../../domain/types';
import {useOperation} from '../../hooks/useOperation';
import * as operations from '../../store/bookings/operations';
import {showErrorToast, showToast} from '../../utils/toast';

type Write = (booking: Booking) => Promise<void>;

type WriteFailure = {error: ApiError; booking: Booking};

export type BookingWrites = {
  confirmBooking: Write;
  cancelBooking: Write;
  cancelFollowing: Write;
  restoreBooking: Write;
  undoPayment: Write;
  deleteBooking: Write;
  isRunning: boolean;
  /** The last write was refused with a version mismatch. */
  isOutdated: boolean;
  /** The booking or block that the last write conflicted with, until the booking is edited. */
  conflict: Conflict | null;
  clearError: () => void;
};

/** The writes that need no form, with their toasts. */
export const useBookingWrites = (currentVersion: number): BookingWrites => {
  const navigation = useNavigation();
  const transition = useOperation(operations.applyTransition, [
    'version_mismatch',
    'schedule_conflict',
  ]);
  const seriesCancellation = useOperation(operations.cancelFollowing, [
    'version_mismatch',
  ]);
  const deletion = useOperation(operations.deleteBooking, ['version_mismatch']);
  const undeletion = useOperation(operations.applyTransition, [
    'schedule_conflict',
  ]);
  const [failure, setFailure] = useState<WriteFailure | null>(null);

  const runTransition = async (
    booking: Booking,
    name: Transition,
    successText: string,
  ): Promise<void> => {
    const result = await transition.run(booking, name);
    setFailure(result.ok ? null : {error: result.error, booking});
    if (result.ok) {
      showToast(successText);
    }
  };

  const cancelFollowing: Write = async booking => {
    const result = await seriesCancellation.run(booking);
    setFailure(result.ok ? null : {error: result.error, booking});
    if (result.ok) {
      showToast(`${formatCount(result.value.length, 'booking')} cancelled`);
    }
  };

  const undeleteBooking: Write = async booking => {
    const result = await undeletion.run(booking, 'undelete');
    if (result.ok) {
      showToast('Booking brought back');
    } else if (result.error.conflict) {
      showErrorToast('Couldn’t bring it back: that time is now taken.');
    }
  };

  const deleteBooking: Write = async booking => {
    const result = await deletion.run(booking);
    if (!result.ok) {
      return setFailure({error: result.error, booking});
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    showToast('Booking deleted', {
      label: 'Undo',
      onPress: () => undeleteBooking(booking),
    });
  };

  return {
    confirmBooking: booking =>
      runTransition(booking, 'confirm', `Confirmed for ${booking.clientName}`),
    cancelBooking: booking =>
      runTransition(booking, 'cancel', 'Cancelled. The time is free again.'),
    cancelFollowing,
    restoreBooking: booking =>
      runTransition(booking, 'restore', 'Booking restored'),
    undoPayment: booking =>
      runTransition(booking, 'undo-payment', 'Payment undone'),
    deleteBooking,
    isRunning:
      transition.isRunning ||
      seriesCancellation.isRunning ||
      deletion.isRunning,
    isOutdated: failure?.error.code === 'version_mismatch',
    conflict:
      failure?.booking.version === currentVersion
        ? failure.error.conflict
        : null,
    clearError: () => setFailure(null),
  };
};
