import {put, take} from 'typed-redux-saga';
import type {Saga} from '../effects';
import {syncFailed, syncRequested, syncSucceeded} from './slice';

/** Requests a sync and returns when one has ended. */
export function* refreshWorkspace(): Saga {
  yield* put(syncRequested());
  yield* take([syncSucceeded.type, syncFailed.type]);
}
