import {fork, put, select, takeLatest} from 'typed-redux-saga';
import * as usersApi from '../../api/users';
import {removeInaccessibleCaches} from '../cache/persistence';
import {selectIsInForeground} from '../device/selectors';
import {foregroundChanged, networkChanged} from '../device/slice';
import {waitForChange, type Saga} from '../effects';
import {callApi, catchApiError} from '../requests';
import {readStoredValue, writeStoredValues} from '../storage';
import {putSessionChange} from './changes';
import {selectSession, selectToken} from './selectors';
import {
  profileReceived,
  sessionRestored,
  workspaceSelected,
  type StoredSession,
} from './slice';

const SESSION_KEY = 'session';

function* refreshProfile(): Saga {
  if ((yield* select(selectToken)) && (yield* select(selectIsInForeground))) {
    const result = yield* catchApiError(callApi(usersApi.getProfile));
    if (result.ok) {
      yield* putSessionChange(profileReceived(result.value));
    }
  }
}

function* persistSession(): Saga {
  while (true) {
    const session = yield* select(selectSession);
    const {token, user, workspaceId} = session;
    yield* writeStoredValues({[SESSION_KEY]: {token, user, workspaceId}});
    yield* removeInaccessibleCaches(session);
    yield* waitForChange(selectSession, session);
  }
}

export function* watchSession(): Saga {
  yield* takeLatest(
    [
      sessionRestored.type,
      workspaceSelected.type,
      foregroundChanged.type,
      networkChanged.type,
    ],
    refreshProfile,
  );
  yield* put(
    sessionRestored(yield* readStoredValue<StoredSession>(SESSION_KEY)),
  );
  yield* fork(persistSession);
}
