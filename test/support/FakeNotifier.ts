import sortBy from 'lodash/sortBy';
import type {LocalNotification} from '../../src/domain/reminders/notificationPlan';
import type {
  LocalNotifier,
  NotificationPermission,
} from '../../src/platform/LocalNotifier';

/** Like a phone's, its notifications outlast a restart of the app. */
export class FakeNotifier implements LocalNotifier {
  permission: NotificationPermission = 'granted';
  /** What the user answers to the permission prompt. */
  promptAnswer: NotificationPermission = 'granted';
  promptCount = 0;
  openedSettingsCount = 0;
  cancelledIds: string[] = [];
  /** Scheduled and delivered ones, by due time. */
  notifications: LocalNotification[] = [];
  private pressListener: ((id: string) => void) | undefined;
  private launchingId: string | undefined;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.promptCount += 1;
    this.permission = this.promptAnswer;
  }

  async openSettings() {
    this.openedSettingsCount += 1;
  }

  async listNotifications() {
    return this.notifications;
  }

  async scheduleNotification(notification: LocalNotification) {
    this.notifications = sortBy(
      [...this.listOthers(notification.id), notification],
      'dueAt',
    );
  }

  async cancelNotification(id: string) {
    this.cancelledIds.push(id);
    this.notifications = this.listOthers(id);
  }

  onPress(listener: (id: string) => void) {
    this.pressListener = listener;
    if (this.launchingId) {
      listener(this.launchingId);
      this.launchingId = undefined;
    }
    return () => {
      this.pressListener = undefined;
    };
  }

  pressNotification(id: string) {
    this.pressListener?.(id);
  }

  /** Makes the next launch one that a press on the notification caused. */
  setLaunchingNotification(id: string) {
    this.launchingId = id;
  }

  private listOthers(id: string) {
    return this.notifications.filter(notification => notification.id !== id);
  }
}
