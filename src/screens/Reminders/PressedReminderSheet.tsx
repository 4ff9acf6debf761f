import {useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';
import type {Reminder} from '../../domain/reminders/writes';
import {useHasOpenOverlay} from '../../hooks/useOpenOverlays';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {enterReminderWorkspace} from '../../store/notifications/operations';
import {selectPressedReminder} from '../../store/notifications/selectors';
import {pressHandled} from '../../store/notifications/slice';
import {showErrorToast} from '../../utils/toast';
import {useReminderSheet} from './useReminderSheet';

/**
 * Opens the reminder of a pressed notification above the current screen. It waits for an open
 * sheet to close, which may hold typed text, and since iOS shows one modal at a time.
 */
const PressedReminderSheet = () => {
  const store = useAppStore();
  const dispatch = useDispatch();
  const {workspace} = useWorkspace();
  const pressedReminder = useAppSelector(selectPressedReminder);
  const hasOpenOverlay = useHasOpenOverlay();
  const {sheet, openReminder} = useReminderSheet();

  // After a change of workspace, that workspace's instance of this component handles the press.
  const handlePress = useEffectEvent(async (reminder: Reminder) => {
    if (reminder.workspaceId === workspace.id) {
      openReminder(reminder);
      dispatch(pressHandled());
    } else if (!(await store.runSaga(() => enterReminderWorkspace(reminder)))) {
      showErrorToast(
        `“${reminder.title}” is in another workspace. Opening it needs a connection.`,
      );
      dispatch(pressHandled());
    }
  });

  useEffect(() => {
    if (pressedReminder && !hasOpenOverlay) {
      handlePress(pressedReminder);
    }
  }, [pressedReminder, hasOpenOverlay]);

  return sheet;
};

export default PressedReminderSheet;
