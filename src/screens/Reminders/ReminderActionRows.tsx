import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import type {Reminder} from '../../domain/reminders/writes';
import {useOpenBooking} from '../../hooks/useOpenBooking';
import type {Overlay} from '../../hooks/useOverlay';
import {useReminderActions} from './useReminderActions';

type ReminderActionRowsProps = {
  reminder: Reminder;
  /** The form's current link, which may differ from that of `reminder`. */
  bookingId: string | null;
  overlay: Overlay;
  /** Saves the form, closes the sheet and then runs `afterClose`. */
  saveAndClose: (afterClose: () => void) => void;
};

const ReminderActionRows = ({
  reminder,
  bookingId,
  overlay,
  saveAndClose,
}: ReminderActionRowsProps) => {
  const openBooking = useOpenBooking();
  const {toggleDone, deleteReminder} = useReminderActions();
  const {done} = reminder;
  return (
    <RowGroup>
      <ListRow
        title={done ? 'Mark as not done' : 'Mark as done'}
        leading={
          <IconTile
            icon={done ? RotateCcw : Check}
            tone={done ? 'primary' : 'success'}
          />
        }
        trailing={null}
        onPress={() => saveAndClose(() => toggleDone(reminder))}
      />
      {bookingId !== null && (
        <ListRow
          title="Open booking"
          leading={<IconTile icon={CalendarDays} />}
          onPress={() => saveAndClose(() => openBooking(bookingId))}
        />
      )}
      <ListRow
        title="Delete reminder"
        titleColor="danger"
        leading={<IconTile icon={Trash} tone="danger" />}
        trailing={null}
        onPress={() => overlay.close(() => deleteReminder(reminder))}
      />
    </RowGroup>
  );
};

export default ReminderActionRows;
