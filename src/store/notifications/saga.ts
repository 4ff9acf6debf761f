import {
  createSelector,
  type Action,
  type PayloadAction,
} from '@reduxjs/toolkit';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import {
  call,
  fork,
  put,
  select,
  takeLatest,
  takeLeading,
} from 'typed-redux-saga';
import {
  planNotifications,
  type LocalNotification,
} from '../../domain/reminders/notificationPlan';
import type {NotificationPermission} from '../../platform/LocalNotifier';
import {selectNow} from '../device/selectors';
import {foregroundChanged} from '../device/slice';
import {getServices, handleEvents, waitForChange, type Saga} from '../effects';
import {writeQueued} from '../reminders/slice';
import type {RootState} from '../rootReducer';
import {selectExpectedNotifications, selectPermission} from './selectors';
import {
  notificationPressed,
  permissionChecked,
  permissionRequested,
} from './slice';

/** Before this, an empty store does not mean that the user has no reminders. */
const selectIsStoreRestored = ({session, reminders}: RootState): boolean =>
  session.isRestored && (session.user === null || reminders.isRestored);

/** Changes each minute too, which refills the schedule and retries after a failure. */
const selectReconcilerInput = createSelector(
  [selectIsStoreRestored, selectExpectedNotifications, selectNow],
  (isRestored, expected, now) => ({isRestored, expected, now}),
);

/** Returns undefined when the native module fails, which must not end the root saga. */
function* catchNotifierError<Value>(
  saga: Saga<Value>,
): Saga<Value | undefined> {
  try {
    return yield* saga;
  } catch (error) {
    console.warn('A LocalNotifier call failed', error);
    return undefined;
  }
}

/** Takes and returns the notifications that are known to be scheduled. */
function* reconcileNotifications(
  expected: LocalNotification[],
  scheduled: LocalNotification[],
  canSchedule: boolean,
): Saga<LocalNotification[]> {
  const {notifier} = yield* getServices();
  const existing = yield* call(() => notifier.listNotifications());
  const {upcoming, obsoleteIds} = planNotifications(
    expected,
    existing,
    Date.now(),
  );
  for (const id of obsoleteIds) {
    yield* call(() => notifier.cancelNotification(id));
  }
  if (!canSchedule) {
    return [];
  }
  for (const notification of differenceWith(upcoming, scheduled, isEqual)) {
    yield* call(() => notifier.scheduleNotification(notification));
  }
  return upcoming;
}

/**
 * Each start schedules every notification anew. The phone still lists a trigger whose alarm a
 * force stop removed, or that a change of time zone moved.
 */
function* runReconciler({
  payload: permission,
}: PayloadAction<NotificationPermission>): Saga {
  const canSchedule = permission === 'granted' || permission === 'inexact';
  let scheduled: LocalNotification[] = [];
  while (true) {
    const input = yield* select(selectReconcilerInput);
    if (input.isRestored) {
      scheduled =
        (yield* catchNotifierError(
          reconcileNotifications(input.expected, scheduled, canSchedule),
        )) ?? [];
    }
    yield* waitForChange(selectReconcilerInput, input);
  }
}

function* checkPermission(): Saga {
  const {notifier} = yield* getServices();
  const permission = yield* catchNotifierError(
    call(() => notifier.getPermission()),
  );
  if (permission) {
    yield* put(permissionChecked(permission));
  }
}

function* requestPermission(): Saga {
  if ((yield* select(selectPermission)) === 'undetermined') {
    const {notifier} = yield* getServices();
    yield* catchNotifierError(call(() => notifier.requestPermission()));
    yield* checkPermission();
  }
}

const isForegroundEntry = (action: Action): boolean =>
  foregroundChanged.match(action) && action.payload;

const needsPermission = (action: Action): boolean =>
  permissionRequested.match(action) ||
  (writeQueued.match(action) && action.payload.kind === 'create');

export function* watchNotifications(): Saga {
  const {notifier} = yield* getServices();
  yield* takeLatest(permissionChecked.match, runReconciler);
  yield* takeLatest(isForegroundEntry, checkPermission);
  yield* takeLeading(needsPermission, requestPermission);
  yield* fork(checkPermission);
  yield* handleEvents<string>(
    listener => notifier.onPress(listener),
    id => put(notificationPressed(id)),
  );
}
