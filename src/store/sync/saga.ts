import type {Action} from '@reduxjs/toolkit';
import uniq from 'lodash/uniq';
import {buffers} from 'redux-saga';
import {
  actionChannel,
  delay,
  flush,
  fork,
  put,
  race,
  call,
  select,
  take,
} from 'typed-redux-saga';
import {getCachePrefix, persistCache, restoreCache} from '../cache/persistence';
import {runInForeground} from '../device/saga';
import {selectIsNetworkConnected, selectIsOffline} from '../device/selectors';
import {serverReachabilityChanged} from '../device/slice';
import {restartOnChange, waitForChange, type Saga} from '../effects';
import {catchApiError} from '../requests';
import {selectUserId, selectWorkspaceId} from '../session/selectors';
import {loadChangesOrSnapshot, loadMonth} from './reads';
import {
  monthFailed,
  monthsRequested,
  syncFailed,
  syncRequested,
  syncSucceeded,
} from './slice';

export const POLL_INTERVAL_MS = 30_000;
export const OFFLINE_POLL_INTERVAL_MS = 5_000;

/** Returns whether `read` succeeded. A defect is a failure too, so that the screens report it. */
function* runRead(read: Saga): Saga<boolean> {
  try {
    return (yield* catchApiError(read)).ok;
  } catch (error) {
    console.error('Failed to apply a sync response', error);
    return false;
  }
}

function* syncWorkspace(): Saga {
  if (yield* runRead(loadChangesOrSnapshot())) {
    yield* put(syncSucceeded(Date.now()));
  } else {
    yield* put(syncFailed());
    // Whatever the cause, the screens now show saved data and must say so.
    yield* put(serverReachabilityChanged(false));
  }
}

function* waitForOfflinePoll(): Saga {
  yield* waitForChange(selectIsOffline, false);
  yield* delay(OFFLINE_POLL_INTERVAL_MS);
}

function* waitForReconnect(): Saga {
  yield* waitForChange(selectIsNetworkConnected, true);
  yield* waitForChange(selectIsNetworkConnected, false);
}

function* pollForChanges(): Saga {
  while (true) {
    yield* put(syncRequested());
    yield* race([
      delay(POLL_INTERVAL_MS),
      call(waitForOfflinePoll),
      call(waitForReconnect),
    ]);
  }
}

/** Reads run one at a time, and the requests that arrive during a read are served together. */
function* runWorkspaceSync(workspaceId: string | null): Saga {
  const userId = yield* select(selectUserId);
  if (userId === null || workspaceId === null) {
    return;
  }
  const requestChannel = yield* actionChannel<Action>(
    [syncRequested.type, monthsRequested.type],
    buffers.expanding(),
  );
  const cachePrefix = getCachePrefix(userId, workspaceId);
  yield* restoreCache(cachePrefix);
  yield* fork(persistCache, cachePrefix);
  yield* fork(runInForeground, pollForChanges);

  while (true) {
    const requests = [
      yield* take(requestChannel),
      ...(yield* flush(requestChannel)),
    ];
    if (requests.some(syncRequested.match)) {
      yield* syncWorkspace();
    }
    const months = requests
      .filter(monthsRequested.match)
      .flatMap(request => request.payload);
    // The month that was requested last is the one on screen.
    for (const month of uniq(months.reverse())) {
      if (!(yield* runRead(loadMonth(month)))) {
        yield* put(monthFailed(month));
      }
    }
  }
}

export function* watchActiveWorkspace(): Saga {
  yield* restartOnChange(selectWorkspaceId, runWorkspaceSync);
}
