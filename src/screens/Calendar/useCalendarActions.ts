import {stepPosition} from '../../domain/calendar/periods';
import {
  findPressedSlot,
  type SlotPress,
} from '../../domain/calendar/pressedSlot';
import {canCreateBooking} from '../../domain/permissions';
import type {Schedule} from '../../domain/types';
import {useOpenBooking} from '../../hooks/useOpenBooking';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {showErrorToast} from '../../utils/toast';
import type {CalendarActions, CalendarControlProps} from './types';

export const useCalendarActions = (
  {position, onPositionChange, onOpenSheet}: CalendarControlProps,
  unfilteredSchedule: Schedule,
): CalendarActions => {
  const openBooking = useOpenBooking();
  const {workspace, member} = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);

  const bookSlot = (press: SlotPress): void => {
    if (isOffline) {
      showErrorToast('Booking needs a connection.');
    } else if (press.space.archived) {
      showErrorToast(
        `${press.space.name} is archived and takes no new bookings.`,
      );
    } else {
      const slot = findPressedSlot(
        press,
        unfilteredSchedule,
        workspace.timeZone,
      );
      onOpenSheet({name: 'quickBooking', prefill: {slot}});
    }
  };

  return {
    stepPeriod: direction =>
      onPositionChange(stepPosition(position, direction)),
    openDay: date => onPositionChange({view: 'day', date}),
    openBooking,
    openBlock: (block, date) => onOpenSheet({name: 'blockDetail', block, date}),
    bookSlot: canCreateBooking(member) ? bookSlot : undefined,
  };
};
