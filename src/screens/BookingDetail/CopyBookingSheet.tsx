import {getConflictSearchInterval} from '../../domain/conflicts';
import {getNextWeekSlot, getOtherSpaceSlot} from '../../domain/copiedSlots';
import {parseInterval} from '../../domain/time/intervals';
import type {Booking} from '../../domain/types';
import {
  selectActiveSpaces,
  selectSchedule,
  selectTimeZone,
  selectToday,
} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import QuickBookingSheet from '../BookingForm/QuickBookingSheet';

type CopyBookingSheetProps = {
  booking: Booking;
  isSameTime: boolean;
  onClose: () => void;
};

/** Quick Booking for the same client and kind of event. Money and notes are not copied. */
const CopyBookingSheet = ({
  booking,
  isSameTime,
  onClose,
}: CopyBookingSheetProps) => {
  const spaces = useAppSelector(selectActiveSpaces);
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const schedule = useAppSelector(state =>
    selectSchedule(state, getConflictSearchInterval(parseInterval(booking))),
  );
  const slot = isSameTime
    ? getOtherSpaceSlot(booking, spaces, schedule)
    : getNextWeekSlot(booking, spaces, today, timeZone);
  const values = {
    clientName: booking.clientName,
    clientPhone: booking.clientPhone ?? '',
    clientEmail: booking.clientEmail ?? '',
    guestCount: String(booking.guestCount),
    eventTypeId: booking.eventTypeId,
  };
  return <QuickBookingSheet prefill={{slot, values}} onClose={onClose} />;
};

export default CopyBookingSheet;
