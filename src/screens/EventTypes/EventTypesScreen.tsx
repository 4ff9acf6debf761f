import TagIcon from 'lucide-react-native/icons/tag';
import {useState} from 'react';
import CakeIllustration from '../../assets/CakeIllustration';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import type {EventType} from '../../domain/types';
import {selectEventTypes} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import RowListScreen from '../Settings/RowListScreen';
import EventTypeSheet from './EventTypeSheet';

const EventTypesScreen = () => {
  const eventTypes = useAppSelector(selectEventTypes);
  const [editor, setEditor] = useState<{eventType?: EventType} | null>(null);
  return (
    <RowListScreen
      title="Event types"
      description="The kinds of event to choose from on a booking."
      rows={eventTypes}
      renderRow={eventType => (
        <ListRow
          title={eventType.name}
          leading={<IconTile icon={TagIcon} />}
          onPress={() => setEditor({eventType})}
        />
      )}
      addLabel="Add event type"
      onAdd={() => setEditor({})}
      emptyState={
        <EmptyState
          illustration={<CakeIllustration />}
          title="No event types"
          message="Add the kinds of event you host, such as Birthday or Wedding, to label your bookings."
        />
      }>
      {editor && (
        <EventTypeSheet
          eventType={editor.eventType}
          onClose={() => setEditor(null)}
        />
      )}
    </RowListScreen>
  );
};

export default EventTypesScreen;
