import {useState, type ReactNode} from 'react';
import type {Reminder} from '../../domain/reminders/writes';
import type {Booking} from '../../domain/types';
import ReminderSheet from './ReminderSheet';

type ReminderSheetControls = {
  /** The caller renders it. */
  sheet: ReactNode;
  openNewReminder: () => void;
  /** Keeps its identity, for memoised rows. */
  openReminder: (reminder: Reminder) => void;
};

export const useReminderSheet = (
  initialBooking?: Booking,
): ReminderSheetControls => {
  const [target, setTarget] = useState<Reminder | 'new' | null>(null);
  return {
    sheet: target && (
      <ReminderSheet
        reminder={target === 'new' ? undefined : target}
        initialBooking={initialBooking}
        onClose={() => setTarget(null)}
      />
    ),
    openNewReminder: () => setTarget('new'),
    openReminder: setTarget,
  };
};
