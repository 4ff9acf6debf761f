import type {Action} from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import {buffers} from 'redux-saga';
import {actionChannel, flush, fork, put, select, take} from 'typed-redux-saga';
import type {ApiError} from '../../api/errors';
import * as remindersApi from '../../api/reminders';
import type {Reminder, ReminderWrite} from '../../domain/reminders/writes';
import {restartOnChange, type Saga} from '../effects';
import {callApi, catchApiError} from '../requests';
import {selectUserId} from '../session/selectors';
import {POLL_INTERVAL_MS} from '../sync/saga';
import {syncSucceeded} from '../sync/slice';
import {
  persistReminders,
  removeQueueOnSignOut,
  restoreReminders,
} from './persistence';
import {selectQueue} from './selectors';
import {
  reminderSyncEnded,
  remindersReceived,
  remindersRequested,
  writeAccepted,
  writeQueued,
  writeRefused,
} from './slice';

/** The list is refetched with each poll, but not with each of a teammate's writes. */
const MAX_LIST_AGE_MS = POLL_INTERVAL_MS / 2;
const REFUSAL_STATUSES: (number | null)[] = [403, 404, 422];

/** A proxy's 403 or 404 carries none of the server's codes, and says nothing about the write. */
const isRefusal = ({status, code}: ApiError): boolean =>
  REFUSAL_STATUSES.includes(status) && code !== 'internal_error';

function* sendWrite(write: ReminderWrite): Saga<Reminder | null> {
  const {id, workspaceId} = write.reminder;
  switch (write.kind) {
    case 'create':
      return yield* callApi(
        remindersApi.createReminder,
        workspaceId,
        pick(write.reminder, 'id', 'title', 'dueAt', 'bookingId', 'done'),
      );
    case 'update':
      return yield* callApi(
        remindersApi.updateReminder,
        workspaceId,
        id,
        write.changes,
      );
    case 'delete':
      yield* callApi(remindersApi.deleteReminder, workspaceId, id);
      return null;
  }
}

/** Any failure but a refusal keeps the write at the head of the queue. Repeating one is harmless. */
function* drainQueue(): Saga {
  while (true) {
    const write = (yield* select(selectQueue)).at(0);
    if (!write) {
      return;
    }
    const result = yield* catchApiError(sendWrite(write));
    if (result.ok) {
      yield* put(writeAccepted(result.value));
    } else if (isRefusal(result.error)) {
      yield* put(writeRefused(result.error.code));
    } else {
      throw result.error;
    }
  }
}

function* syncReminders(shouldRefetch: boolean): Saga {
  yield* drainQueue();
  if (shouldRefetch) {
    yield* put(remindersReceived(yield* callApi(remindersApi.listReminders)));
  }
}

/** Follows the workspace's sync, which already polls and detects a restored connection. */
function* runReminderSync(userId: string | null): Saga {
  if (userId === null) {
    return;
  }
  const triggerChannel = yield* actionChannel<Action>(
    [writeQueued.type, remindersRequested.type, syncSucceeded.type],
    buffers.expanding(),
  );
  yield* restoreReminders(userId);
  yield* fork(persistReminders, userId);

  let fetchedAt = 0;
  while (true) {
    const triggers = [
      yield* take(triggerChannel),
      ...(yield* flush(triggerChannel)),
    ];
    const shouldRefetch =
      triggers.some(remindersRequested.match) ||
      Math.abs(Date.now() - fetchedAt) > MAX_LIST_AGE_MS;
    const {ok} = yield* catchApiError(syncReminders(shouldRefetch));
    if (ok && shouldRefetch) {
      fetchedAt = Date.now();
    }
    yield* put(reminderSyncEnded({hasFailed: !ok}));
  }
}

export function* watchReminders(): Saga {
  yield* fork(removeQueueOnSignOut);
  yield* restartOnChange(selectUserId, runReminderSync);
}
