import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import {
  getDueInstant,
  groupReminders,
  sortByDueTime,
} from '../../domain/reminders/groups';
import {
  applyWrites,
  type Reminder,
  type ReminderWrite,
} from '../../domain/reminders/writes';
import {getDayInterval} from '../../domain/time/zonedTime';
import {selectTimeZone, selectToday} from '../cache/selectors';
import {selectIsOffline, selectNow} from '../device/selectors';
import type {RootState} from '../rootReducer';
import {selectWorkspaceId} from '../session/selectors';
import type {LoadStatus} from '../sync/selectors';
import type {Refusal} from './slice';

export const selectRemindersState = (
  state: RootState,
): RootState['reminders'] => state.reminders;

export const selectQueue = (state: RootState): ReminderWrite[] =>
  state.reminders.queue;

export const selectRefusals = (state: RootState): Refusal[] =>
  state.reminders.refusals;

const selectIsSyncBlocked = (state: RootState): boolean =>
  state.reminders.hasSyncFailed || selectIsOffline(state);

export const selectRemindersStatus = (state: RootState): LoadStatus => {
  if (state.reminders.isLoaded) {
    return 'loaded';
  }
  return selectIsSyncBlocked(state) ? 'failed' : 'loading';
};

export const selectUnsyncedIds = createSelector(
  [selectQueue],
  queue => new Set(queue.map(write => write.reminder.id)),
);

export const selectIsQueueOnlyInMemory = (state: RootState): boolean =>
  state.reminders.hasStorageFailed &&
  selectQueue(state).length > 0 &&
  selectIsSyncBlocked(state);

/** False during an ordinary request, so that no label flashes up after each write. */
export const selectIsWaitingToSync = (state: RootState, id: string): boolean =>
  selectIsSyncBlocked(state) && selectUnsyncedIds(state).has(id);

/** From all of the user's workspaces, with the queued writes applied. */
export const selectRemindersById = createSelector(
  [(state: RootState) => state.reminders.savedById, selectQueue],
  applyWrites,
);

export const selectReminderById = (
  state: RootState,
  id: string,
): Reminder | undefined => selectRemindersById(state)[id];

/** The server lists this many completed reminders, across the user's workspaces. */
export const LISTED_DONE_COUNT = 200;

export const selectIsDoneListFull = createSelector(
  [selectRemindersById],
  remindersById =>
    Object.values(remindersById).filter(({done}) => done).length >=
    LISTED_DONE_COUNT,
);

/** The active workspace's reminders, by due time. */
export const selectReminders = createSelector(
  [selectRemindersById, selectWorkspaceId],
  (remindersById, workspaceId) =>
    sortByDueTime(
      Object.values(remindersById).filter(
        reminder => reminder.workspaceId === workspaceId,
      ),
    ),
);

const selectTodayInterval = createSelector(
  [selectToday, selectTimeZone],
  getDayInterval,
);

export const selectReminderGroups = createSelector(
  [selectReminders, selectNow, selectTodayInterval],
  groupReminders,
);

/** Open reminders come before completed ones. */
export const selectRemindersDueToday = createSelector(
  [selectReminders, selectTodayInterval],
  (reminders, {start, end}) =>
    sortBy(
      reminders.filter(
        reminder =>
          start <= getDueInstant(reminder) && getDueInstant(reminder) < end,
      ),
      'done',
    ),
);

/** The number of open reminders that were due before today. */
export const selectEarlierOpenCount = createSelector(
  [selectReminders, selectTodayInterval],
  (reminders, {start}) =>
    reminders.filter(
      reminder => !reminder.done && getDueInstant(reminder) < start,
    ).length,
);
