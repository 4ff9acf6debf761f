import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type {Instant} from '../time/intervals';

/** iOS keeps at most 64 pending notifications per app. */
const MAX_SCHEDULED_COUNT = 50;

/** `id` is the reminder's id. */
export type NotificationTrigger = {id: string; dueAt: Instant};
export type LocalNotification = NotificationTrigger & {
  title: string;
  body: string;
};

type NotificationPlan = {
  upcoming: LocalNotification[];
  obsoleteIds: string[];
};

/** `expected` has one entry per open reminder; `existing` is what the phone has scheduled or shown. */
export const planNotifications = (
  expected: LocalNotification[],
  existing: NotificationTrigger[],
  now: Instant,
): NotificationPlan => {
  const [future, due] = partition(expected, ({dueAt}) => dueAt > now);
  const upcoming = sortBy(future, 'dueAt', 'id').slice(0, MAX_SCHEDULED_COUNT);
  // A due one stays: it is either on screen, or an inexact alarm that has yet to fire.
  const keptById = keyBy([...due, ...upcoming], 'id');
  const obsoleteIds = existing
    .filter(({id, dueAt}) => keptById[id]?.dueAt !== dueAt)
    .map(({id}) => id);
  return {upcoming, obsoleteIds};
};
