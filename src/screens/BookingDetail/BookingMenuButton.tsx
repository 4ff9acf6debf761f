import Banknote from 'lucide-react-native/icons/banknote';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import IconButton from '../../components/IconButton';
import MenuSheet, {type MenuAction} from '../../components/overlays/MenuSheet';
import {
  NEXT_STEP_LABELS,
  type BookingAction,
} from '../../domain/bookingActions';
import type {Booking} from '../../domain/types';
import {selectActiveSpaces} from '../../store/cache/selectors';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import type {BookingActions} from './useBookingActions';

const MENU_ITEMS: (Omit<MenuAction, 'onPress'> & {action: BookingAction})[] = [
  {
    action: 'markPaid',
    label: NEXT_STEP_LABELS.markPaid,
    description: 'Record that everything is paid',
    icon: Banknote,
  },
  {
    action: 'bookAgain',
    label: 'Book again',
    description: 'Same client, another date',
    icon: CalendarPlus,
  },
  {
    action: 'bookAnotherSpace',
    label: 'Also book another space',
    description: 'Same client, same time',
    icon: DoorOpen,
  },
  {
    action: 'cancel',
    label: 'Cancel booking',
    description: 'Frees the time and keeps the record',
    icon: CalendarX,
    isDestructive: true,
  },
  {
    action: 'delete',
    label: 'Delete booking',
    description: 'Removes it from the calendar and reports',
    icon: Trash2,
    isDestructive: true,
  },
];

type BookingMenuButtonProps = {booking: Booking; actions: BookingActions};

const BookingMenuButton = ({booking, actions}: BookingMenuButtonProps) => {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOffline = useAppSelector(selectIsOffline);
  const hasOtherSpace = useAppSelector(selectActiveSpaces).some(
    space => space.id !== booking.spaceId,
  );
  const omittedActions: BookingAction[] = hasOtherSpace
    ? actions.nextSteps
    : [...actions.nextSteps, 'bookAnotherSpace'];
  const menuActions = MENU_ITEMS.filter(
    ({action}) =>
      actions.isAvailable(action) && !omittedActions.includes(action),
  ).map(({action, description, ...item}) => ({
    ...item,
    description: isOffline ? 'Needs a connection' : description,
    isDisabled: actions.isDisabled,
    onPress: () => actions.startAction(action),
  }));

  return (
    menuActions.length > 0 && (
      <>
        <IconButton
          icon={Ellipsis}
          label="More actions"
          onPress={() => setIsMenuOpen(true)}
        />
        {isMenuOpen && (
          <MenuSheet
            title={booking.clientName}
            actions={menuActions}
            onClose={() => setIsMenuOpen(false)}
          />
        )}
      </>
    )
  );
};

export default BookingMenuButton;
