import {
  createAction,
  createSlice,
  isAnyOf,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import type {ApiErrorCode} from '../../api/errors';
import {
  applyWrites,
  type Reminder,
  type ReminderWrite,
} from '../../domain/reminders/writes';
import {sessionExpired, signedOut} from '../session/slice';

/** A write that the server refused. `reminder` holds what the user entered. */
export type Refusal = {reminder: Reminder; code: ApiErrorCode};

type StoredReminders = {
  /** The server's rows from all of the user's workspaces, without the queued writes. */
  savedById: Record<string, Reminder>;
  /** Whether `savedById` has ever held the server's whole list. */
  isLoaded: boolean;
  /** Oldest first. */
  queue: ReminderWrite[];
  refusals: Refusal[];
};

type RemindersState = StoredReminders & {
  isRestored: boolean;
  hasSyncFailed: boolean;
  hasStorageFailed: boolean;
};

const initialState: RemindersState = {
  savedById: {},
  isLoaded: false,
  queue: [],
  refusals: [],
  isRestored: false,
  hasSyncFailed: false,
  hasStorageFailed: false,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersRestored: (
      state,
      {payload}: PayloadAction<Partial<StoredReminders>>,
    ) => ({
      ...state,
      ...payload,
      queue: [...(payload.queue ?? []), ...state.queue],
      isRestored: true,
    }),
    remindersReceived(state, action: PayloadAction<Reminder[]>) {
      const savedById = keyBy(action.payload, 'id');
      // An unchanged list must not cause a render or a write to storage.
      if (!isEqual(savedById, original(state.savedById))) {
        state.savedById = savedById;
      }
      state.isLoaded = true;
    },
    writeQueued(state, action: PayloadAction<ReminderWrite>) {
      state.queue.push(action.payload);
    },
    /** For the oldest write. The payload is the server's row, or null after a deletion. */
    writeAccepted(state, action: PayloadAction<Reminder | null>) {
      const [{reminder}] = state.queue.splice(0, 1);
      if (action.payload) {
        state.savedById[reminder.id] = action.payload;
      } else {
        delete state.savedById[reminder.id];
      }
    },
    /** For the oldest write. Several refusals of one reminder are reported as the first. */
    writeRefused(state, {payload: code}: PayloadAction<ApiErrorCode>) {
      const {id} = state.queue[0].reminder;
      const reminder = applyWrites(state.savedById, state.queue)[id];
      state.queue.shift();
      if (code === 'not_found') {
        delete state.savedById[id];
      }
      if (
        reminder &&
        !state.refusals.some(refusal => refusal.reminder.id === id)
      ) {
        state.refusals.push({reminder, code});
      }
    },
    refusalDismissed(state, action: PayloadAction<string>) {
      state.refusals = state.refusals.filter(
        ({reminder}) => reminder.id !== action.payload,
      );
    },
    reminderSyncEnded(state, action: PayloadAction<{hasFailed: boolean}>) {
      state.hasSyncFailed = action.payload.hasFailed;
    },
    storageWriteEnded(state, action: PayloadAction<{hasFailed: boolean}>) {
      state.hasStorageFailed = action.payload.hasFailed;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => initialState);
  },
});

export const remindersRequested = createAction('reminders/remindersRequested');

export const {
  refusalDismissed,
  reminderSyncEnded,
  remindersReceived,
  remindersRestored,
  storageWriteEnded,
  writeAccepted,
  writeQueued,
  writeRefused,
} = remindersSlice.actions;
