import {createSelector} from '@reduxjs/toolkit';
import {getDueInstant} from '../../domain/reminders/groups';
import type {LocalNotification} from '../../domain/reminders/notificationPlan';
import type {Reminder} from '../../domain/reminders/writes';
import type {NotificationPermission} from '../../platform/LocalNotifier';
import {selectWorkspace} from '../cache/selectors';
import {selectNow} from '../device/selectors';
import {selectReminderById, selectRemindersById} from '../reminders/selectors';
import type {RootState} from '../rootReducer';
import {selectUser} from '../session/selectors';

export const selectPermission = (
  state: RootState,
): NotificationPermission | null => state.notifications.permission;

export const selectPressedReminder = (
  state: RootState,
): Reminder | undefined => {
  const {pressedReminderId} = state.notifications;
  return pressedReminderId === null
    ? undefined
    : selectReminderById(state, pressedReminderId);
};

/** A workspace that was just created or joined is active before the profile lists it. */
const selectWorkspaceNames = createSelector(
  [
    selectUser,
    (state: RootState) => selectWorkspace(state)?.id,
    (state: RootState) => selectWorkspace(state)?.name,
  ],
  (user, activeId, activeName) => {
    const names = new Map(
      user?.memberships.map(({workspaceId, workspaceName}) => [
        workspaceId,
        workspaceName,
      ]),
    );
    return activeId && activeName ? names.set(activeId, activeName) : names;
  },
);

/** One for each open reminder in a workspace that the user still belongs to. */
export const selectExpectedNotifications = createSelector(
  [selectRemindersById, selectWorkspaceNames],
  (remindersById, workspaceNames): LocalNotification[] =>
    Object.values(remindersById).flatMap(reminder => {
      const {id, title, done, workspaceId} = reminder;
      const body = workspaceNames.get(workspaceId);
      return done || body === undefined
        ? []
        : {id, title, body, dueAt: getDueInstant(reminder)};
    }),
);

export const selectHasUpcomingNotification = createSelector(
  [selectExpectedNotifications, selectNow],
  (notifications, now) => notifications.some(({dueAt}) => dueAt > now),
);
