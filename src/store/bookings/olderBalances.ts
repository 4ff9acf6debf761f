/** A snapshot starts last month. Earlier bookings with a balance due are added to the cache here. */
import {put, select, take} from 'typed-redux-saga';
import {listDueBalances} from '../../api/bookings';
import {serializeInstant} from '../../domain/time/intervals';
import {addLocalMonths, getMonthStart} from '../../domain/time/localDates';
import {getDayStart} from '../../domain/time/zonedTime';
import {selectTimeZone, selectToday} from '../cache/selectors';
import {rowsReceived, snapshotReceived} from '../cache/slice';
import {restartOnChange, type Saga} from '../effects';
import {callWorkspaceApi, catchApiError} from '../requests';
import {selectWorkspaceId} from '../session/selectors';
import {syncSucceeded} from '../sync/slice';

export const MAX_OLDER_BALANCE_COUNT = 200;

export function* loadOlderBalances(): Saga<{isComplete: boolean}> {
  const lastMonth = addLocalMonths(
    getMonthStart(yield* select(selectToday)),
    -1,
  );
  const before = serializeInstant(
    getDayStart(lastMonth, yield* select(selectTimeZone)),
  );
  const bookings = yield* callWorkspaceApi(listDueBalances, {
    before,
    limit: MAX_OLDER_BALANCE_COUNT,
  });
  yield* put(rowsReceived({bookings}));
  return {isComplete: bookings.length < MAX_OLDER_BALANCE_COUNT};
}

/** Sync keeps the loaded rows current until a snapshot discards them. A failure retries after the next sync. */
function* cacheOlderBalances(): Saga {
  while (true) {
    yield* take(syncSucceeded.type);
    if ((yield* catchApiError(loadOlderBalances())).ok) {
      yield* take(snapshotReceived.type);
    }
  }
}

export function* watchOlderBalances(): Saga {
  yield* restartOnChange(selectWorkspaceId, cacheOlderBalances);
}
