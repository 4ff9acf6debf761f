import {put, take} from 'typed-redux-saga';
import type {Saga} from '../effects';
import {reminderSyncEnded, remindersRequested} from './slice';

/** Sends the queued writes, refetches the list, and returns when a sync has ended. */
export function* refreshReminders(): Saga {
  yield* put(remindersRequested());
  yield* take(reminderSyncEnded.type);
}
