import {put} from 'typed-redux-saga';
import type {WorkspaceUpdate} from '../../api/schema';
import * as workspacesApi from '../../api/workspaces';
import {rowsReceived} from '../cache/slice';
import type {Saga} from '../effects';
import {writeToWorkspace} from '../requests';

export function* updateWorkspace(changes: WorkspaceUpdate): Saga {
  const workspace = yield* writeToWorkspace(
    workspacesApi.updateWorkspace,
    changes,
  );
  yield* put(rowsReceived({workspace}));
}
