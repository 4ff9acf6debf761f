import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import RowGroup from '../../components/RowGroup';
import type {EventType} from '../../domain/types';
import {buildUniqueNameSchema} from '../../domain/uniqueNameSchema';
import {useOperation} from '../../hooks/useOperation';
import {useOverlay} from '../../hooks/useOverlay';
import {selectEventTypes} from '../../store/cache/selectors';
import {
  createEventType,
  deleteEventType,
  updateEventType,
} from '../../store/eventTypes/operations';
import {useAppSelector} from '../../store/hooks';
import {showToast} from '../../utils/toast';
import ConfirmedActionRow from '../Settings/ConfirmedActionRow';
import NameSheet from '../Settings/NameSheet';

type EventTypeSheetProps = {
  /** Undefined for a new event type. */
  eventType: EventType | undefined;
  onClose: () => void;
};

const EventTypeSheet = ({eventType, onClose}: EventTypeSheetProps) => {
  const overlay = useOverlay(onClose);
  const [eventTypeId] = useState(() => eventType?.id ?? generateUuid());
  const eventTypes = useAppSelector(selectEventTypes);
  const saving = useOperation(eventType ? updateEventType : createEventType);
  const deletion = useOperation(deleteEventType);

  const saveName = async (name: string): Promise<void> => {
    if ((await saving.run(eventTypeId, {name})).ok) {
      overlay.close(() => showToast(`${name} saved`));
    }
  };

  const confirmDeletion = async (): Promise<void> => {
    if ((await deletion.run(eventTypeId)).ok) {
      overlay.close(() => showToast('Event type deleted'));
    }
  };

  return (
    <NameSheet
      overlay={overlay}
      title={eventType ? 'Edit event type' : 'New event type'}
      initialName={eventType?.name ?? ''}
      nameSchema={buildUniqueNameSchema({
        rows: eventTypes.filter(({id}) => id !== eventTypeId),
        currentName: eventType?.name,
        missingMessage: 'Name this event type',
      })}
      onSave={saveName}>
      {eventType && (
        <RowGroup>
          <ConfirmedActionRow
            title="Delete event type"
            icon={Trash}
            isRunning={deletion.isRunning}
            question={`Delete ${eventType.name}?`}
            consequence="Its bookings stay, but will have no event type. This can’t be undone."
            onConfirm={confirmDeletion}
          />
        </RowGroup>
      )}
    </NameSheet>
  );
};

export default EventTypeSheet;
