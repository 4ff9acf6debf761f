/** Building blocks of the sagas. */
import {buffers, eventChannel} from 'redux-saga';
import {
  call,
  cancel,
  fork,
  getContext,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import type {PlatformServices, Unsubscribe} from '../platform/types';
import type {RootState} from './rootReducer';

export type Saga<Value = void> = SagaGenerator<Value>;

type Selector<Value> = (state: RootState) => Value;

export function* getServices(): Saga<PlatformServices> {
  return yield* getContext<PlatformServices>('services');
}

/** Returns the selector's value as soon as it differs from `previous`. */
export function* waitForChange<Value>(
  selector: Selector<Value>,
  previous: Value,
): Saga<Value> {
  while (true) {
    const current = yield* select(selector);
    if (current !== previous) {
      return current;
    }
    yield* take('*');
  }
}

/** Runs `worker` with the selector's value, and restarts it whenever the value changes. */
export function* restartOnChange<Value>(
  selector: Selector<Value>,
  worker: (value: Value) => Saga,
): Saga {
  while (true) {
    const value = yield* select(selector);
    const task = yield* fork(worker, value);
    yield* waitForChange(selector, value);
    yield* cancel(task);
  }
}

/** Runs `handler` for each event of a subscription, in order, until the saga is cancelled. */
export function* handleEvents<Event extends NonNullable<unknown>>(
  subscribe: (listener: (event: Event) => void) => Unsubscribe,
  handler: (event: Event) => Saga<unknown>,
): Saga {
  const channel = eventChannel<Event>(subscribe, buffers.expanding());
  try {
    while (true) {
      yield* call(handler, yield* take(channel));
    }
  } finally {
    channel.close();
  }
}
