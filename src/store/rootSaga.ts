import {all, call} from 'typed-redux-saga';
import {watchOlderBalances} from './bookings/olderBalances';
import {watchCalendarFilters} from './calendar/saga';
import {watchDevice} from './device/saga';
import type {Saga} from './effects';
import {watchNotifications} from './notifications/saga';
import {watchPushMessages} from './push/saga';
import {watchReminders} from './reminders/saga';
import {watchSession} from './session/saga';
import {watchActiveWorkspace} from './sync/saga';

export function* runRootSaga(): Saga {
  yield* all([
    call(watchDevice),
    call(watchSession),
    call(watchActiveWorkspace),
    call(watchOlderBalances),
    call(watchCalendarFilters),
    call(watchReminders),
    call(watchNotifications),
    call(watchPushMessages),
  ]);
}
