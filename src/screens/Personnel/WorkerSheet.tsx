import {zodResolver} from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';
import Sheet from '../../components/overlays/Sheet';
import RowGroup from '../../components/RowGroup';
import type {Worker} from '../../domain/types';
import {useChangedFields} from '../../hooks/useChangedFields';
import {useOperation} from '../../hooks/useOperation';
import {useOverlay} from '../../hooks/useOverlay';
import {
  createWorker,
  deleteWorker,
  updateWorker,
} from '../../store/workers/operations';
import {markRefusedFields} from '../../utils/refusedFields';
import {showToast} from '../../utils/toast';
import OnlineButton from '../Common/OnlineButton';
import ConfirmedActionRow from '../Settings/ConfirmedActionRow';
import WorkerFields from './WorkerFields';
import {buildWorkerFormValues, workerFormSchema} from './workerForm';

type WorkerSheetProps = {
  /** Omitted for a new worker. */
  worker?: Worker;
  onSaved?: (workerId: string) => void;
  onClose: () => void;
};

const WorkerSheet = ({worker, onSaved, onClose}: WorkerSheetProps) => {
  const overlay = useOverlay(onClose);
  const [workerId] = useState(() => worker?.id ?? generateUuid());
  const creation = useOperation(createWorker);
  const update = useOperation(updateWorker);
  const deletion = useOperation(deleteWorker);
  const pickChangedFields = useChangedFields();
  const form = useForm({
    resolver: zodResolver(workerFormSchema),
    defaultValues: buildWorkerFormValues(worker),
  });

  const saveWorker = form.handleSubmit(async fields => {
    const result = await (worker
      ? update.run(workerId, pickChangedFields(fields, worker))
      : creation.run(workerId, fields));
    markRefusedFields(form, result);
    if (result.ok) {
      onSaved?.(workerId);
      overlay.close(() => showToast(`${fields.name} saved`));
    }
  });

  const confirmDeletion = async (): Promise<void> => {
    if ((await deletion.run(workerId)).ok) {
      overlay.close(() => showToast('Worker deleted'));
    }
  };

  return (
    <Sheet
      overlay={overlay}
      title={worker ? 'Edit worker' : 'New worker'}
      hasChanges={form.formState.isDirty}
      footer={
        <OnlineButton
          label="Save worker"
          onPress={saveWorker}
          isLoading={form.formState.isSubmitting}
        />
      }>
      <WorkerFields form={form} isNew={!worker} />
      {worker && (
        <RowGroup>
          <ConfirmedActionRow
            title="Delete worker"
            icon={Trash}
            isRunning={deletion.isRunning}
            question={`Delete ${worker.name}?`}
            consequence="They’ll be taken off every booking they’re assigned to. This can’t be undone."
            onConfirm={confirmDeletion}
          />
        </RowGroup>
      )}
    </Sheet>
  );
};

export default WorkerSheet;
