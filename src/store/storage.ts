/** JSON values in the device's storage. */
import mapValues from 'lodash/mapValues';
import {call} from 'typed-redux-saga';
import {getServices, type Saga} from './effects';

/** Returns the values in the order of `keys`, or null if any is missing or unreadable. */
export function* readStoredValues<Value>(keys: string[]): Saga<Value[] | null> {
  const {storage} = yield* getServices();
  try {
    const texts = yield* call(() => storage.getMany(keys));
    const values = keys.map(key => JSON.parse(texts[key] ?? 'null'));
    return values.includes(null) ? null : values;
  } catch {
    return null;
  }
}

export function* readStoredValue<Value>(key: string): Saga<Value | null> {
  const values = yield* readStoredValues<Value>([key]);
  return values && values[0];
}

/** Writes all of `values` or none. Returns false when the storage refuses, such as on a full disk. */
export function* writeStoredValues(
  values: Record<string, unknown>,
): Saga<boolean> {
  const {storage} = yield* getServices();
  try {
    yield* call(() =>
      storage.setMany(mapValues(values, value => JSON.stringify(value))),
    );
    return true;
  } catch {
    return false;
  }
}

/** Returns false when the storage refuses. */
export function* removeStoredValues(
  shouldRemove: (key: string) => boolean,
): Saga<boolean> {
  const {storage} = yield* getServices();
  try {
    const keys = yield* call(() => storage.getAllKeys());
    yield* call(() => storage.removeMany(keys.filter(shouldRemove)));
    return true;
  } catch {
    return false;
  }
}
