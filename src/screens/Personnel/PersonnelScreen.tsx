import {useState} from 'react';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import type {Worker} from '../../domain/types';
import {describeWorker, filterWorkers} from '../../domain/workers';
import {selectWorkers} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import RowListScreen from '../Settings/RowListScreen';
import EmptyWorkers from './EmptyWorkers';
import WorkerSearchField from './WorkerSearchField';
import WorkerSheet from './WorkerSheet';

const PersonnelScreen = () => {
  const workers = useAppSelector(selectWorkers);
  const [query, setQuery] = useState('');
  const [editor, setEditor] = useState<{worker?: Worker} | null>(null);
  return (
    <RowListScreen
      title="Personnel"
      description="The people you assign to events. Those linked to a team member see their assignments in the app."
      header={<WorkerSearchField query={query} onChange={setQuery} />}
      rows={filterWorkers(workers, query)}
      renderRow={worker => (
        <ListRow
          title={worker.name}
          subtitle={describeWorker(worker)}
          value={worker.memberId ? 'Linked' : undefined}
          leading={
            <Avatar
              name={worker.name}
              tone={worker.memberId ? 'primary' : 'neutral'}
            />
          }
          onPress={() => setEditor({worker})}
        />
      )}
      addLabel="Add worker"
      onAdd={() => setEditor({})}
      emptyState={<EmptyWorkers query={query} />}>
      {editor && (
        <WorkerSheet worker={editor.worker} onClose={() => setEditor(null)} />
      )}
    </RowListScreen>
  );
};

export default PersonnelScreen;
