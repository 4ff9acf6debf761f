/**
 * Saves the cache per user and workspace: one index value with the small tables, and one value
 * per month bucket. The index names its buckets and is written in the same transaction as they are.
 */
import isPlainObject from 'lodash/isPlainObject';
import pickBy from 'lodash/pickBy';
import zipObject from 'lodash/zipObject';
import {put, select} from 'typed-redux-saga';
import type {Block, Booking} from '../../domain/types';
import {waitForChange, type Saga} from '../effects';
import type {StoredSession} from '../session/slice';
import {
  readStoredValue,
  readStoredValues,
  removeStoredValues,
  writeStoredValues,
} from '../storage';
import type {Bucket, MonthBuckets} from './monthBuckets';
import {selectCache} from './selectors';
import {cacheRestored} from './slice';
import {MONTH_TABLES, SMALL_TABLES, type CacheState} from './state';

/** Raise this when a cached row changes shape. A cache of another version is refetched. */
const FORMAT_VERSION = 1;
const ROOT_PREFIX = 'cache/';

type MonthTable = (typeof MONTH_TABLES)[number];

type CacheIndex = Omit<CacheState, MonthTable> & Record<MonthTable, string[]>;

type StoredIndex = {formatVersion: number; index: CacheIndex};

/** Every stored value under this prefix is removed when the user loses the workspace or signs out. */
export const getCachePrefix = (userId: string, workspaceId: string): string =>
  `${ROOT_PREFIX}${userId}/${workspaceId}/`;

/** For values that span the user's workspaces. They are removed when the session ends. */
export const getUserCachePrefix = (userId: string): string =>
  getCachePrefix(userId, 'account');

const isReadableIndex = (stored: StoredIndex | null): stored is StoredIndex =>
  stored?.formatVersion === FORMAT_VERSION &&
  SMALL_TABLES.every(table => isPlainObject(stored.index?.[table])) &&
  MONTH_TABLES.every(table => Array.isArray(stored.index[table])) &&
  Array.isArray(stored.index.loadedIntervals) &&
  isPlainObject(stored.index.workspace) &&
  Number.isInteger(stored.index.revision);

function* readBuckets<Row>(
  prefix: string,
  table: MonthTable,
  monthKeys: string[],
): Saga<MonthBuckets<Row> | null> {
  const buckets = yield* readStoredValues<Bucket<Row>>(
    monthKeys.map(monthKey => `${prefix}${table}/${monthKey}`),
  );
  return buckets?.every(isPlainObject) ? zipObject(monthKeys, buckets) : null;
}

/** Returns null unless every stored part is readable. */
export function* readCache(prefix: string): Saga<CacheState | null> {
  const stored = yield* readStoredValue<StoredIndex>(`${prefix}index`);
  if (!isReadableIndex(stored)) {
    return null;
  }
  const {index} = stored;
  const bookings = yield* readBuckets<Booking>(
    prefix,
    'bookings',
    index.bookings,
  );
  const blocks = yield* readBuckets<Block>(prefix, 'blocks', index.blocks);
  return bookings && blocks && {...index, bookings, blocks};
}

/** An unreadable cache is removed. The store then stays empty, and so due for a snapshot. */
export function* restoreCache(prefix: string): Saga {
  const cache = yield* readCache(prefix);
  if (cache) {
    yield* put(cacheRestored(cache));
  } else {
    yield* removeStoredValues(key =>
      ['index', ...MONTH_TABLES].some(name => key.startsWith(prefix + name)),
    );
  }
}

const getBucketsByKey = (
  prefix: string,
  cache: CacheState,
): Record<string, unknown> =>
  Object.fromEntries(
    MONTH_TABLES.flatMap(table =>
      Object.entries(cache[table]).map(([monthKey, bucket]) => [
        `${prefix}${table}/${monthKey}`,
        bucket,
      ]),
    ),
  );

const buildStoredIndex = (cache: CacheState): StoredIndex => ({
  formatVersion: FORMAT_VERSION,
  index: {
    ...cache,
    bookings: Object.keys(cache.bookings),
    blocks: Object.keys(cache.blocks),
    // These guard against responses in flight, and none survives a restart.
    deletedRevisions: {},
  },
});

/** Writes only the buckets that changed since the last successful write. */
export function* persistCache(prefix: string): Saga {
  let cache = yield* select(selectCache);
  let savedBuckets = getBucketsByKey(prefix, cache);
  while (true) {
    cache = yield* waitForChange(selectCache, cache);
    const buckets = getBucketsByKey(prefix, cache);
    const changedBuckets = pickBy(
      buckets,
      (bucket, key) => bucket !== savedBuckets[key],
    );
    const obsoleteKeys = Object.keys(savedBuckets).filter(
      key => !(key in buckets),
    );
    if (
      yield* writeStoredValues({
        ...changedBuckets,
        [`${prefix}index`]: buildStoredIndex(cache),
      })
    ) {
      savedBuckets = buckets;
      if (obsoleteKeys.length > 0) {
        yield* removeStoredValues(key => obsoleteKeys.includes(key));
      }
    }
  }
}

/** Removes the caches of other users, and of workspaces that the user no longer belongs to. */
export function* removeInaccessibleCaches({
  user,
  workspaceId,
}: StoredSession): Saga {
  // A workspace that was just created or joined is active before the profile lists it.
  const keptPrefixes =
    user && workspaceId
      ? [
          getUserCachePrefix(user.id),
          getCachePrefix(user.id, workspaceId),
          ...user.memberships.map(membership =>
            getCachePrefix(user.id, membership.workspaceId),
          ),
        ]
      : [];
  yield* removeStoredValues(
    key =>
      key.startsWith(ROOT_PREFIX) &&
      !keptPrefixes.some(prefix => key.startsWith(prefix)),
  );
}
