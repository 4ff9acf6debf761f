import {AppState} from 'react-native';
import {all, call, delay, put} from 'typed-redux-saga';
import {MINUTE_MS} from '../../domain/time/intervals';
import type {Unsubscribe} from '../../platform/types';
import {
  getServices,
  handleEvents,
  restartOnChange,
  type Saga,
} from '../effects';
import {selectIsInForeground} from './selectors';
import {clockTicked, foregroundChanged, networkChanged} from './slice';

const subscribeToForeground = (
  listener: (isInForeground: boolean) => void,
): Unsubscribe => {
  const subscription = AppState.addEventListener('change', status =>
    listener(status !== 'background'),
  );
  return () => subscription.remove();
};

/** Starts `worker` each time the app comes to the foreground, and cancels it in the background. */
export function* runInForeground(worker: () => Saga): Saga {
  yield* restartOnChange(selectIsInForeground, function* (isInForeground) {
    if (isInForeground) {
      yield* worker();
    }
  });
}

function* tickEveryMinute(): Saga {
  while (true) {
    const now = Date.now();
    yield* put(clockTicked(now));
    yield* delay(MINUTE_MS - (now % MINUTE_MS));
  }
}

export function* watchDevice(): Saga {
  const {subscribeToNetwork} = yield* getServices();
  yield* all([
    call(() =>
      handleEvents(subscribeToNetwork, isConnected =>
        put(networkChanged(isConnected)),
      ),
    ),
    call(() =>
      handleEvents(subscribeToForeground, isInForeground =>
        put(foregroundChanged(isInForeground)),
      ),
    ),
    call(runInForeground, tickEveryMinute),
  ]);
}
