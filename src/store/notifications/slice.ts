import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NotificationPermission} from '../../platform/LocalNotifier';

type NotificationsState = {
  /** Null until the phone has reported it. */
  permission: NotificationPermission | null;
  /** The reminder whose notification was pressed, until a screen has opened it. */
  pressedReminderId: string | null;
};

const initialState: NotificationsState = {
  permission: null,
  pressedReminderId: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionChecked(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
    notificationPressed(state, action: PayloadAction<string>) {
      state.pressedReminderId = action.payload;
    },
    pressHandled(state) {
      state.pressedReminderId = null;
    },
  },
});

export const permissionRequested = createAction(
  'notifications/permissionRequested',
);

export const {notificationPressed, permissionChecked, pressHandled} =
  notificationsSlice.actions;
