import isMatch from 'lodash/isMatch';
import {put} from 'typed-redux-saga';
import type {SpaceUpdate, TurnaroundResponse} from '../../api/schema';
import * as spacesApi from '../../api/spaces';
import {rowsReceived} from '../cache/slice';
import type {Saga} from '../effects';
import {callWorkspaceApi, writeToWorkspace} from '../requests';

type SpaceFields = Required<Omit<SpaceUpdate, 'archived'>>;

export function* updateSpace(id: string, changes: SpaceUpdate): Saga {
  const space = yield* writeToWorkspace(spacesApi.updateSpace, id, changes);
  yield* put(rowsReceived({spaces: [space]}));
}

/** A retry returns the space of the first attempt, so `fields` that differ follow as an edit. */
export function* createSpace(id: string, fields: SpaceFields): Saga {
  const space = yield* writeToWorkspace(spacesApi.createSpace, {id, ...fields});
  yield* put(rowsReceived({spaces: [space]}));
  if (!isMatch(space, fields)) {
    yield* updateSpace(id, fields);
  }
}

export function* countFutureBookings(id: string): Saga<number> {
  return (yield* callWorkspaceApi(spacesApi.countFutureBookings, id)).count;
}

export function* previewTurnaround(id: string): Saga<TurnaroundResponse> {
  return yield* callWorkspaceApi(spacesApi.applyTurnaround, id, {dryRun: true});
}

export function* applyTurnaround(id: string): Saga<TurnaroundResponse> {
  return yield* writeToWorkspace(spacesApi.applyTurnaround, id, {
    dryRun: false,
  });
}
