/**
 * The server's rows are a cache, which any end of the session removes. The queue is the only copy
 * of what the user entered, so it has a key of its own and outlasts an expired session.
 */
import {put, select} from 'typed-redux-saga';
import {z} from 'zod';
import type {ApiErrorCode} from '../../api/errors';
import {getUserCachePrefix} from '../cache/persistence';
import {waitForChange, type Saga} from '../effects';
import {selectHasSessionExpired, selectUserId} from '../session/selectors';
import {
  readStoredValue,
  removeStoredValues,
  writeStoredValues,
} from '../storage';
import {selectRemindersState} from './selectors';
import {remindersRestored, storageWriteEnded} from './slice';

const CACHE_FORMAT_VERSION = 1;
/** The queue cannot be refetched, so a new version needs a migration from this one. */
const QUEUE_FORMAT_VERSION = 1;

const fieldsSchema = z.object({
  title: z.string(),
  dueAt: z.iso.datetime(),
  bookingId: z.string().nullable(),
  done: z.boolean(),
});

const reminderSchema = fieldsSchema.extend({
  id: z.string(),
  workspaceId: z.string(),
});

const storedCacheSchema = z.object({
  formatVersion: z.literal(CACHE_FORMAT_VERSION),
  content: z.object({
    savedById: z.record(z.string(), reminderSchema),
    isLoaded: z.boolean(),
  }),
});

const storedQueueSchema = z.object({
  formatVersion: z.literal(QUEUE_FORMAT_VERSION),
  content: z.object({
    queue: z.array(
      z.discriminatedUnion('kind', [
        z.object({kind: z.literal('create'), reminder: reminderSchema}),
        z.object({
          kind: z.literal('update'),
          reminder: reminderSchema,
          changes: fieldsSchema.partial(),
        }),
        z.object({kind: z.literal('delete'), reminder: reminderSchema}),
      ]),
    ),
    refusals: z.array(
      z.object({reminder: reminderSchema, code: z.custom<ApiErrorCode>()}),
    ),
  }),
});

const getCacheKey = (userId: string): string =>
  `${getUserCachePrefix(userId)}reminders`;

const getQueueKey = (userId: string): string => `reminderQueue/${userId}`;

export function* restoreReminders(userId: string): Saga {
  const cache = storedCacheSchema.safeParse(
    yield* readStoredValue(getCacheKey(userId)),
  );
  const queue = storedQueueSchema.safeParse(
    yield* readStoredValue(getQueueKey(userId)),
  );
  yield* put(
    remindersRestored({...cache.data?.content, ...queue.data?.content}),
  );
}

/** One transaction, so that an accepted write leaves the queue only as its row enters the cache. */
export function* persistReminders(userId: string): Saga {
  let state = yield* select(selectRemindersState);
  while (true) {
    state = yield* waitForChange(selectRemindersState, state);
    const {savedById, isLoaded, queue, refusals, isRestored} = state;
    // The end of a session resets the state, which must not replace the stored queue.
    if (!isRestored) {
      return;
    }
    const isWritten = yield* writeStoredValues({
      [getCacheKey(userId)]: {
        formatVersion: CACHE_FORMAT_VERSION,
        content: {savedById, isLoaded},
      },
      [getQueueKey(userId)]: {
        formatVersion: QUEUE_FORMAT_VERSION,
        content: {queue, refusals},
      },
    });
    yield* put(storageWriteEnded({hasFailed: !isWritten}));
  }
}

export function* removeQueueOnSignOut(): Saga {
  while (true) {
    const userId = yield* select(selectUserId);
    yield* waitForChange(selectUserId, userId);
    if (userId !== null && !(yield* select(selectHasSessionExpired))) {
      yield* removeStoredValues(key => key === getQueueKey(userId));
    }
  }
}
