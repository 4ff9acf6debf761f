import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import Sheet from '../../components/overlays/Sheet';
import TextButton from '../../components/TextButton';
import {SPACING} from '../../constants/theme';
import {
  buildAssignmentList,
  findOverlappingAssignments,
  getTasksByWorkerId,
  type TasksByWorkerId,
} from '../../domain/assignments';
import {formatCount} from '../../domain/text';
import {parseInterval} from '../../domain/time/intervals';
import type {Booking} from '../../domain/types';
import {filterWorkers} from '../../domain/workers';
import {useOperation} from '../../hooks/useOperation';
import {useOverlay} from '../../hooks/useOverlay';
import {useSchedule} from '../../hooks/useSchedule';
import {replaceAssignments} from '../../store/assignments/operations';
import {selectWorkers} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {showToast} from '../../utils/toast';
import OnlineButton from '../Common/OnlineButton';
import EmptyWorkers from '../Personnel/EmptyWorkers';
import WorkerSearchField from '../Personnel/WorkerSearchField';
import WorkerSheet from '../Personnel/WorkerSheet';
import WorkerOption from './WorkerOption';

type AssignWorkersSheetProps = {
  booking: Booking;
  onClose: () => void;
};

const AssignWorkersSheet = ({booking, onClose}: AssignWorkersSheetProps) => {
  const overlay = useOverlay(onClose);
  const workers = useAppSelector(selectWorkers);
  const {schedule} = useSchedule(parseInterval(booking));
  const replacement = useOperation(replaceAssignments);
  const [query, setQuery] = useState('');
  const [isWorkerSheetOpen, setIsWorkerSheetOpen] = useState(false);
  const savedTasks = getTasksByWorkerId(booking);
  // The workers who were assigned on opening come first, and no row moves afterwards.
  const [initialTasks] = useState(savedTasks);
  // Holds only this user's edits, so that a teammate's change that syncs meanwhile is kept.
  const [editedTasks, setEditedTasks] = useState<TasksByWorkerId>({});
  const tasks = {...savedTasks, ...editedTasks};
  const assignments = buildAssignmentList(workers, tasks);
  const overlaps = findOverlappingAssignments(booking, schedule.bookings);
  const shownWorkers = sortBy(
    filterWorkers(workers, query),
    ({id}) => !(id in initialTasks),
  );
  const areAllSelected =
    buildAssignmentList(shownWorkers, tasks).length === shownWorkers.length;

  const editTask = useCallback(
    (workerId: string, task: string | null) =>
      setEditedTasks(previous => ({...previous, [workerId]: task})),
    [],
  );

  const toggleShownWorkers = (): void =>
    shownWorkers.forEach(({id}) =>
      editTask(id, areAllSelected ? null : (tasks[id] ?? '')),
    );

  const saveAssignments = async (): Promise<void> => {
    if ((await replacement.run(booking.id, assignments)).ok) {
      overlay.close(() => showToast('Workers saved'));
    }
  };

  return (
    <Sheet
      overlay={overlay}
      title="Assign workers"
      hasOwnScrolling
      hasChanges={
        !isEqual(assignments, buildAssignmentList(workers, savedTasks))
      }
      footer={
        workers.length === 0 ? (
          <OnlineButton
            label="Add a worker"
            icon={Plus}
            onPress={() => setIsWorkerSheetOpen(true)}
          />
        ) : (
          <OnlineButton
            label={
              assignments.length === 0
                ? 'Save'
                : `Save ${formatCount(assignments.length, 'worker')}`
            }
            onPress={saveAssignments}
            isLoading={replacement.isRunning}
          />
        )
      }>
      <FlatList
        data={shownWorkers}
        keyExtractor={worker => worker.id}
        keyboardShouldPersistTaps="handled"
        // Android would detach a task field, and close its keyboard, as the keyboard covers it.
        removeClippedSubviews={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <WorkerSearchField query={query} onChange={setQuery} />
            {workers.length > 0 && (
              <View style={styles.actions}>
                <TextButton
                  label="Add a worker"
                  icon={Plus}
                  onPress={() => setIsWorkerSheetOpen(true)}
                />
                {shownWorkers.length > 1 && (
                  <TextButton
                    label={areAllSelected ? 'Clear all' : 'Select all'}
                    onPress={toggleShownWorkers}
                  />
                )}
              </View>
            )}
          </>
        }
        ListEmptyComponent={<EmptyWorkers query={query} />}
        renderItem={({item: worker}) => (
          <WorkerOption
            worker={worker}
            task={tasks[worker.id] ?? null}
            overlappingBooking={overlaps.get(worker.id)}
            onChange={editTask}
          />
        )}
      />
      {isWorkerSheetOpen && (
        <WorkerSheet
          onSaved={workerId => editTask(workerId, '')}
          onClose={() => setIsWorkerSheetOpen(false)}
        />
      )}
    </Sheet>
  );
};

export default AssignWorkersSheet;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xl,
  },
});
