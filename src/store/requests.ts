/** The one path from a saga to the server, with the reactions that all requests share. */
import {call, put, select} from 'typed-redux-saga';
import {createApiClient, type ApiClient} from '../api/client';
import {ApiError} from '../api/errors';
import {rowsReceived} from './cache/slice';
import {serverReachabilityChanged} from './device/slice';
import {getServices, type Saga} from './effects';
import {putSessionChange} from './session/changes';
import {selectToken, selectWorkspaceId} from './session/selectors';
import {sessionExpired, workspaceAccessLost} from './session/slice';
import {syncRequested} from './sync/slice';

export type Result<Value> =
  {ok: true; value: Value} | {ok: false; error: ApiError};

type ApiFunction<Args extends unknown[], Value> = (
  client: ApiClient,
  ...args: Args
) => Promise<Value>;

/** Turns an `ApiError` into a value. Any other error is a defect and propagates. */
export function* catchApiError<Value>(saga: Saga<Value>): Saga<Result<Value>> {
  try {
    return {ok: true, value: yield* saga};
  } catch (error) {
    if (error instanceof ApiError) {
      return {ok: false, error};
    }
    throw error;
  }
}

/** For a token that is not, or no longer, the session's. */
export function* callApiWithToken<Args extends unknown[], Value>(
  token: string | null,
  apiFunction: ApiFunction<Args, Value>,
  ...args: Args
): Saga<Value> {
  const {apiUrl, httpAdapter} = yield* getServices();
  const client = createApiClient({apiUrl, httpAdapter, token});
  return (yield* call(() => apiFunction(client, ...args))) as Value;
}

export function* callApi<Args extends unknown[], Value>(
  apiFunction: ApiFunction<Args, Value>,
  ...args: Args
): Saga<Value> {
  const token = yield* select(selectToken);
  const result = yield* catchApiError(
    callApiWithToken(token, apiFunction, ...args),
  );
  if (result.ok) {
    yield* put(serverReachabilityChanged(true));
    return result.value;
  }
  if (result.error.status === null && result.error.code !== 'aborted') {
    yield* put(serverReachabilityChanged(false));
  }
  // A late 401 for an earlier token must not end the current session.
  if (
    result.error.code === 'unauthorized' &&
    token === (yield* select(selectToken))
  ) {
    yield* putSessionChange(sessionExpired());
  }
  throw result.error;
}

function* handleWorkspaceError(
  {code, conflict}: ApiError,
  workspaceId: string,
): Saga {
  if (code === 'workspace_not_found') {
    yield* putSessionChange(workspaceAccessLost(workspaceId));
  }
  if (code === 'forbidden') {
    // The sync brings the member's current permissions, which hide the refused action.
    yield* put(syncRequested());
  }
  if (conflict) {
    // Once the item is cached, the app's own conflict check shows it.
    yield* put(
      rowsReceived(
        conflict.kind === 'booking'
          ? {bookings: [conflict.item]}
          : {blocks: [conflict.item]},
      ),
    );
  }
}

/** Calls a route of the active workspace. */
export function* callWorkspaceApi<Args extends unknown[], Value>(
  apiFunction: ApiFunction<[string, ...Args], Value>,
  ...args: Args
): Saga<Value> {
  const workspaceId = yield* select(selectWorkspaceId);
  if (workspaceId === null) {
    throw new Error(`${apiFunction.name} requires an active workspace`);
  }
  const result = yield* catchApiError(
    callApi(apiFunction, workspaceId, ...args),
  );
  if (result.ok) {
    return result.value;
  }
  yield* handleWorkspaceError(result.error, workspaceId);
  throw result.error;
}

/** Syncs after a failure too: the write may have committed although its response was lost. */
export function* writeToWorkspace<Args extends unknown[], Value>(
  apiFunction: ApiFunction<[string, ...Args], Value>,
  ...args: Args
): Saga<Value> {
  try {
    return yield* callWorkspaceApi(apiFunction, ...args);
  } finally {
    yield* put(syncRequested());
  }
}
