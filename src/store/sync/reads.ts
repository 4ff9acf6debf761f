/** The reads that fill the cache. `saga.ts` runs them one at a time. */
import {put, select} from 'typed-redux-saga';
import * as blocksApi from '../../api/blocks';
import * as bookingsApi from '../../api/bookings';
import * as syncApi from '../../api/sync';
import {serializeInterval} from '../../domain/time/intervals';
import type {LocalDate} from '../../domain/time/localDates';
import {getMonthInterval} from '../../domain/time/zonedTime';
import {
  selectIsIntervalLoaded,
  selectRevision,
  selectTimeZone,
  selectWorkspace,
} from '../cache/selectors';
import {
  changesReceived,
  intervalReceived,
  snapshotReceived,
} from '../cache/slice';
import type {Saga} from '../effects';
import {callWorkspaceApi, catchApiError} from '../requests';

function* loadSnapshot(): Saga {
  yield* put(snapshotReceived(yield* callWorkspaceApi(syncApi.getSnapshot)));
}

export function* loadChangesOrSnapshot(): Saga {
  if (!(yield* select(selectWorkspace))) {
    return yield* loadSnapshot();
  }
  const revision = yield* select(selectRevision);
  const result = yield* catchApiError(
    callWorkspaceApi(syncApi.getChanges, revision),
  );
  if (result.ok) {
    yield* put(changesReceived(result.value));
  } else if (result.error.code === 'snapshot_required') {
    yield* loadSnapshot();
  } else {
    throw result.error;
  }
}

export function* loadMonth(monthStart: LocalDate): Saga {
  const interval = getMonthInterval(monthStart, yield* select(selectTimeZone));
  if (!(yield* select(selectIsIntervalLoaded, interval))) {
    const bookings = yield* callWorkspaceApi(
      bookingsApi.listBookings,
      serializeInterval(interval),
    );
    const blocks = yield* callWorkspaceApi(
      blocksApi.listBlocks,
      serializeInterval(interval),
    );
    yield* put(intervalReceived({interval, bookings, blocks}));
  }
}
