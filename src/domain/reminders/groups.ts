import sortBy from 'lodash/sortBy';
import type {Instant, Interval} from '../time/intervals';
import type {Reminder} from './writes';

export const GROUP_NAMES = ['overdue', 'today', 'upcoming', 'done'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];

export const getDueInstant = ({dueAt}: Reminder): Instant => Date.parse(dueAt);

export const isOverdue = (reminder: Reminder, now: Instant): boolean =>
  !reminder.done && getDueInstant(reminder) <= now;

export const sortByDueTime = (reminders: Reminder[]): Reminder[] =>
  sortBy(reminders, getDueInstant, 'title', 'id');

const getGroupName = (
  reminder: Reminder,
  now: Instant,
  today: Interval,
): GroupName => {
  if (reminder.done) {
    return 'done';
  }
  if (isOverdue(reminder, now)) {
    return 'overdue';
  }
  return getDueInstant(reminder) < today.end ? 'today' : 'upcoming';
};

/** Each group keeps the order of `reminders`, except `done`, which is reversed. */
export const groupReminders = (
  reminders: Reminder[],
  now: Instant,
  today: Interval,
): Record<GroupName, Reminder[]> => {
  const groups: Record<GroupName, Reminder[]> = {
    overdue: [],
    today: [],
    upcoming: [],
    done: [],
  };
  for (const reminder of reminders) {
    groups[getGroupName(reminder, now, today)].push(reminder);
  }
  groups.done.reverse();
  return groups;
};
