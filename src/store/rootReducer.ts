import {combineSlices, type Action} from '@reduxjs/toolkit';
import omit from 'lodash/omit';
import {cacheSlice} from './cache/slice';
import {calendarSlice} from './calendar/slice';
import {deviceSlice} from './device/slice';
import {notificationsSlice} from './notifications/slice';
import {remindersSlice} from './reminders/slice';
import {sessionSlice} from './session/slice';
import {syncSlice} from './sync/slice';

const combinedReducer = combineSlices(
  cacheSlice,
  calendarSlice,
  deviceSlice,
  notificationsSlice,
  remindersSlice,
  sessionSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

const WORKSPACE_SLICE_NAMES: (keyof RootState)[] = [
  'cache',
  'calendar',
  'sync',
];

/** Resets the workspace's slices in the same action that changes the active workspace. */
export const rootReducer = (
  state: RootState | undefined,
  action: Action,
): RootState => {
  const nextState = combinedReducer(state, action);
  return nextState.session.workspaceId === state?.session.workspaceId
    ? nextState
    : combinedReducer(omit(nextState, WORKSPACE_SLICE_NAMES), action);
};
