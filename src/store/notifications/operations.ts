import {put, select} from 'typed-redux-saga';
import type {Reminder} from '../../domain/reminders/writes';
import {getCachePrefix, readCache} from '../cache/persistence';
import {selectIsOffline} from '../device/selectors';
import type {Saga} from '../effects';
import {selectUserId} from '../session/selectors';
import {workspaceSelected} from '../session/slice';

/** Returns false offline when the workspace has no cache, since it could not load. */
export function* enterReminderWorkspace({
  workspaceId,
}: Reminder): Saga<boolean> {
  const userId = yield* select(selectUserId);
  const canLoad =
    !(yield* select(selectIsOffline)) ||
    (userId !== null &&
      (yield* readCache(getCachePrefix(userId, workspaceId))) !== null);
  if (canLoad) {
    yield* put(workspaceSelected(workspaceId));
  }
  return canLoad;
}
