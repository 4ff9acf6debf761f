import {put, select, takeEvery} from 'typed-redux-saga';
import {calendarFiltersSchema} from '../../domain/calendar/filters';
import {getCachePrefix} from '../cache/persistence';
import {restartOnChange, type Saga} from '../effects';
import {selectUserId, selectWorkspaceId} from '../session/selectors';
import {readStoredValue, writeStoredValues} from '../storage';
import {filtersChanged} from './slice';

function* persistFilters(workspaceId: string | null): Saga {
  const userId = yield* select(selectUserId);
  if (userId === null || workspaceId === null) {
    return;
  }
  const key = `${getCachePrefix(userId, workspaceId)}calendarFilters`;
  const stored = calendarFiltersSchema.safeParse(yield* readStoredValue(key));
  if (stored.success) {
    yield* put(filtersChanged(stored.data));
  }
  yield* takeEvery(filtersChanged.match, function* ({payload}) {
    yield* writeStoredValues({[key]: payload});
  });
}

export function* watchCalendarFilters(): Saga {
  yield* restartOnChange(selectWorkspaceId, persistFilters);
}
