import {all, call, delay} from 'typed-redux-saga';
import {watchOlderBalances} from './bookings/olderBalances';
import {watchCalendarFilters} from './calendar/saga';
import {watchDevice} from './device/saga';
import type {Saga} from './effects';
import {watchNotifications} from './notifications/saga';
import {watchPushMessages} from './push/saga';
import {watchReminders} from './reminders/saga';
import {watchSession} from './session/saga';
import {watchActiveWorkspace} from './sync/saga';

export const RESTART_DELAY_MS = 5_000;

const WATCHERS = [
  watchDevice,
  watchSession,
  watchActiveWorkspace,
  watchOlderBalances,
  watchCalendarFilters,
  watchReminders,
  watchNotifications,
  watchPushMessages,
];

/** An uncaught error in one watcher would otherwise cancel all of them until the next launch. */
function* restartOnError(watcher: () => Saga): Saga {
  while (true) {
    try {
      return yield* call(watcher);
    } catch (error) {
      console.error(`Restarting ${watcher.name} after an error`, error);
      yield* delay(RESTART_DELAY_MS);
    }
  }
}

export function* runRootSaga(): Saga {
  yield* all(WATCHERS.map(watcher => call(restartOnError, watcher)));
}
