import isMatch from 'lodash/isMatch';
import {put} from 'typed-redux-saga';
import type {WorkerUpdate} from '../../api/schema';
import * as workersApi from '../../api/workers';
import {rowsDeleted, rowsReceived} from '../cache/slice';
import type {Saga} from '../effects';
import {writeToWorkspace} from '../requests';

export function* updateWorker(id: string, changes: WorkerUpdate): Saga {
  const worker = yield* writeToWorkspace(workersApi.updateWorker, id, changes);
  yield* put(rowsReceived({workers: [worker]}));
}

/** A retry returns the worker of the first attempt, so `fields` that differ follow as an edit. */
export function* createWorker(
  id: string,
  fields: Required<WorkerUpdate>,
): Saga {
  const worker = yield* writeToWorkspace(workersApi.createWorker, {
    id,
    ...fields,
  });
  yield* put(rowsReceived({workers: [worker]}));
  if (!isMatch(worker, fields)) {
    yield* updateWorker(id, fields);
  }
}

export function* deleteWorker(id: string): Saga {
  yield* writeToWorkspace(workersApi.deleteWorker, id);
  yield* put(rowsDeleted([id]));
}
