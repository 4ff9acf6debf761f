import type {ReminderResponse, ReminderUpdate} from '../../api/schema';

export type Reminder = Omit<ReminderResponse, 'userId'>;

/** `reminder` is the row as the user saw it when they made the write. */
export type ReminderWrite =
  | {kind: 'create'; reminder: Reminder}
  | {kind: 'update'; reminder: Reminder; changes: ReminderUpdate}
  | {kind: 'delete'; reminder: Reminder};

/** The reminders as they will be once the server has accepted `writes`. */
export const applyWrites = (
  savedById: Record<string, Reminder>,
  writes: ReminderWrite[],
): Record<string, Reminder> => {
  const remindersById = {...savedById};
  for (const write of writes) {
    const {id} = write.reminder;
    if (write.kind === 'delete') {
      delete remindersById[id];
    } else if (write.kind === 'create') {
      remindersById[id] ??= write.reminder;
    } else {
      remindersById[id] = {
        ...(remindersById[id] ?? write.reminder),
        ...write.changes,
      };
    }
  }
  return remindersById;
};
