import isEmpty from 'lodash/isEmpty';
import {useDispatch} from 'react-redux';
import type {ReminderUpdate} from '../../api/schema';
import type {Reminder} from '../../domain/reminders/writes';
import {writeQueued} from '../../store/reminders/slice';
import {showToast} from '../../utils/toast';

type ReminderActions = {
  createReminder: (reminder: Reminder) => void;
  updateReminder: (reminder: Reminder, changes: ReminderUpdate) => void;
  toggleDone: (reminder: Reminder) => void;
  deleteReminder: (reminder: Reminder) => void;
};

/** Each action applies at once and reaches the server through the queue. */
export const useReminderActions = (): ReminderActions => {
  const dispatch = useDispatch();

  const createReminder = (reminder: Reminder): void => {
    dispatch(writeQueued({kind: 'create', reminder}));
  };

  const updateReminder = (
    reminder: Reminder,
    changes: ReminderUpdate,
  ): void => {
    if (!isEmpty(changes)) {
      dispatch(writeQueued({kind: 'update', reminder, changes}));
    }
  };

  const toggleDone = (reminder: Reminder): void => {
    updateReminder(reminder, {done: !reminder.done});
    showToast(reminder.done ? 'Reminder reopened' : 'Reminder done', {
      label: 'Undo',
      onPress: () => updateReminder(reminder, {done: reminder.done}),
    });
  };

  const deleteReminder = (reminder: Reminder): void => {
    dispatch(writeQueued({kind: 'delete', reminder}));
    showToast('Reminder deleted', {
      label: 'Undo',
      onPress: () => createReminder(reminder),
    });
  };

  return {createReminder, updateReminder, toggleDone, deleteReminder};
};
