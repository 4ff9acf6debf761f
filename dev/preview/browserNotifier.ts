import type {LocalNotification} from '../../src/domain/reminders/notificationPlan';
import type {LocalNotifier} from '../../src/platform/LocalNotifier';
import {showToast} from '../../src/utils/toast';
import {showNotificationBanner} from './notificationBanner';

const CHECK_INTERVAL_MS = 1_000;
const BANNER_DURATION_MS = 30_000;

/**
 * Fires notifications as banners while the page is open. To preview another permission, set
 * `localStorage.notificationPermission` to it and reload.
 */
export const createBrowserNotifier = (): LocalNotifier => {
  const scheduled = new Map<string, LocalNotification>();
  let pressListener: ((id: string) => void) | undefined;

  const fireNotification = (notification: LocalNotification): void => {
    scheduled.delete(notification.id);
    const banner = showNotificationBanner(notification, () => {
      banner.remove();
      pressListener?.(notification.id);
    });
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  };

  // One timer per notification would overflow for a due time more than 24 days ahead.
  setInterval(() => {
    [...scheduled.values()]
      .filter(({dueAt}) => dueAt <= Date.now())
      .forEach(fireNotification);
  }, CHECK_INTERVAL_MS);

  return {
    getPermission: async () => localStorage.notificationPermission ?? 'granted',
    requestPermission: async () =>
      localStorage.removeItem('notificationPermission'),
    openSettings: async () => showToast('A phone opens its settings here'),
    listNotifications: async () => [...scheduled.values()],
    scheduleNotification: async notification => {
      scheduled.set(notification.id, notification);
    },
    cancelNotification: async id => {
      scheduled.delete(id);
    },
    onPress: listener => {
      pressListener = listener;
      return () => {
        pressListener = undefined;
      };
    },
  };
};
