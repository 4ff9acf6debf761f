import {useState} from 'react';
import {
  isActionAvailable,
  listNextSteps,
  type BookingAction,
  type NextStep,
} from '../../domain/bookingActions';
import type {Booking} from '../../domain/types';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {useBookingWrites, type BookingWrites} from './useBookingWrites';

type OpenOverlay = {
  action: Exclude<BookingAction, 'confirm' | 'restore' | 'delete'>;
  /** As it was when the overlay opened, so that a teammate's later change is a version mismatch. */
  booking: Booking;
};

export type BookingActions = {
  nextSteps: NextStep[];
  hasFooter: boolean;
  isAvailable: (action: BookingAction) => boolean;
  /** True while offline and while a write runs. */
  isDisabled: boolean;
  startAction: (action: BookingAction) => void;
  openOverlay: OpenOverlay | null;
  closeOverlay: () => void;
  writes: BookingWrites;
};

/** The state that the footer, the menu and the payment card share. `ActionOverlay` draws its sheets. */
export const useBookingActions = (booking: Booking): BookingActions => {
  const {member} = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const writes = useBookingWrites(booking.version);
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay | null>(null);
  const nextSteps = listNextSteps(member, booking);

  const startAction = (action: BookingAction): void => {
    if (action === 'confirm') {
      writes.confirmBooking(booking);
    } else if (action === 'restore') {
      writes.restoreBooking(booking);
    } else if (action === 'delete') {
      writes.deleteBooking(booking);
    } else {
      setOpenOverlay({action, booking});
    }
  };

  return {
    nextSteps,
    hasFooter: nextSteps.length > 0 || writes.isOutdated,
    isAvailable: action => isActionAvailable(action, member, booking),
    isDisabled: isOffline || writes.isRunning,
    startAction,
    openOverlay,
    closeOverlay: () => setOpenOverlay(null),
    writes,
  };
};
