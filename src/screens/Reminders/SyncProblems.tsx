import {useDispatch} from 'react-redux';
import type {ApiErrorCode} from '../../api/errors';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {getDueInstant} from '../../domain/reminders/groups';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../store/hooks';
import {
  selectIsQueueOnlyInMemory,
  selectRefusals,
} from '../../store/reminders/selectors';
import {refusalDismissed} from '../../store/reminders/slice';

const REASON_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  not_found: 'It was deleted on another device.',
  workspace_not_found: 'You’re no longer in its workspace.',
  forbidden: 'You no longer have permission.',
};
const DEFAULT_REASON =
  'You may have reached the limit of 1,000 open reminders.';

/** Reports reminder writes that the server refused, or that the phone could not store. */
const SyncProblems = () => {
  const dispatch = useDispatch();
  const {formatDateTime} = useFormatter();
  const refusals = useAppSelector(selectRefusals);
  const isQueueOnlyInMemory = useAppSelector(selectIsQueueOnlyInMemory);
  return (
    <>
      {isQueueOnlyInMemory && (
        <Notice
          tone="danger"
          text="This phone couldn’t store your latest changes. Free up some space, or keep Hallday open until they sync."
        />
      )}
      {refusals.map(({reminder, code}) => (
        <Notice
          key={reminder.id}
          tone="danger"
          text={`Couldn’t save “${reminder.title}” (${formatDateTime(getDueInstant(reminder))}). ${REASON_BY_CODE[code] ?? DEFAULT_REASON}`}>
          <Button
            variant="secondary"
            label="Dismiss"
            onPress={() => dispatch(refusalDismissed(reminder.id))}
          />
        </Notice>
      ))}
    </>
  );
};

export default SyncProblems;
