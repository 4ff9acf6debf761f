import {createSelector} from '@reduxjs/toolkit';
import {put, select} from 'typed-redux-saga';
import type {PushMessage, PushRegistration} from '../../platform/PushGateway';
import {selectRevision} from '../cache/selectors';
import {selectIsInForeground, selectIsOffline} from '../device/selectors';
import {
  getServices,
  handleEvents,
  restartOnChange,
  type Saga,
} from '../effects';
import {selectToken, selectWorkspaceId} from '../session/selectors';
import {syncRequested} from '../sync/slice';

/** Null while offline too: that replaces a half-open socket as soon as the poll gets through. */
const selectRegistration = createSelector(
  [selectToken, selectWorkspaceId, selectIsInForeground, selectIsOffline],
  (token, workspaceId, isInForeground, isOffline): PushRegistration | null =>
    token && workspaceId && isInForeground && !isOffline
      ? {token, workspaceId}
      : null,
);

/** After `accessEnded`, the sync's 401 or 404 ends the session or leaves the workspace. */
function* handleMessage(message: PushMessage): Saga {
  if (
    message.type === 'accessEnded' ||
    message.revision > (yield* select(selectRevision))
  ) {
    yield* put(syncRequested());
  }
}

function* receiveMessages(registration: PushRegistration | null): Saga {
  if (!registration) {
    return;
  }
  const {pushGateway} = yield* getServices();
  const unregister = pushGateway.register(registration);
  try {
    yield* handleEvents<PushMessage>(
      listener => pushGateway.onMessage(listener),
      handleMessage,
    );
  } finally {
    unregister();
  }
}

export function* watchPushMessages(): Saga {
  yield* restartOnChange(selectRegistration, receiveMessages);
}
