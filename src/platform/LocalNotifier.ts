import type {
  LocalNotification,
  NotificationTrigger,
} from '../domain/reminders/notificationPlan';
import type {Unsubscribe} from './types';

/** With `inexact`, notifications are allowed but Android may deliver them late. */
export type NotificationPermission =
  'undetermined' | 'denied' | 'inexact' | 'granted';

export type LocalNotifier = {
  getPermission: () => Promise<NotificationPermission>;
  /** Resolves when the user has answered the system's prompt. */
  requestPermission: () => Promise<void>;
  /** Opens the page of the phone's settings that grants the missing permission. */
  openSettings: () => Promise<void>;
  /** Scheduled notifications, and delivered ones that are still shown. */
  listNotifications: () => Promise<NotificationTrigger[]>;
  /** Replaces a scheduled notification with the same `id`. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  /** Removes a scheduled or delivered notification. */
  cancelNotification: (id: string) => Promise<void>;
  /** Also reports the press that launched the app. Supports one listener. */
  onPress: (listener: (id: string) => void) => Unsubscribe;
};
