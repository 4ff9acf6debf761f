import type {UnknownAction} from '@reduxjs/toolkit';
import {call, put, select} from 'typed-redux-saga';
import {
  closeNestedOverlays,
  hasNestedOverlays,
} from '../../utils/overlayRegistry';
import type {Saga} from '../effects';
import {selectSession} from './selectors';
import {sessionSlice} from './slice';

/**
 * Dispatches a session action that may leave the workspace, which unmounts every screen. When nested
 * modals unmount together, iOS leaves the lower one on screen, where it blocks every touch.
 */
export function* putSessionChange(action: UnknownAction): Saga {
  const session = yield* select(selectSession);
  const {workspaceId} = sessionSlice.reducer(session, action);
  if (workspaceId !== session.workspaceId && hasNestedOverlays()) {
    yield* call(closeNestedOverlays);
  }
  yield* put(action);
}
