import escape from 'lodash/escape';
import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import {LIGHT_THEME} from '../../constants/theme';
import type {LocalNotifier} from '../LocalNotifier';

const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** The library rejects a past timestamp, and iOS truncates it to whole seconds. */
const MIN_LEAD_TIME_MS = 2_000;

/** On Android the library parses a notification's title and body as HTML. */
const escapeText = (text: string): string =>
  Platform.OS === 'android' ? escape(text) : text;

const getPermission: LocalNotifier['getPermission'] = async () => {
  const {authorizationStatus, android} =
    await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL.id))
  ) {
    return 'denied';
  }
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? 'inexact'
    : 'granted';
};

const openSettings: LocalNotifier['openSettings'] = async () => {
  if (Platform.OS === 'ios') {
    await Linking.openSettings();
  } else if ((await getPermission()) === 'inexact') {
    await notifee.openAlarmPermissionSettings();
  } else {
    await notifee.openNotificationSettings();
  }
};

const listNotifications: LocalNotifier['listNotifications'] = async () => {
  const entries = [
    ...(await notifee.getTriggerNotifications()),
    ...(await notifee.getDisplayedNotifications()),
  ];
  // Android adds a summary notification of its own to a group, without our data.
  return entries.flatMap(({notification: {id, data}}) =>
    id && data?.dueAt ? {id, dueAt: Number(data.dueAt)} : [],
  );
};

const scheduleNotification: LocalNotifier['scheduleNotification'] = async ({
  id,
  title,
  body,
  dueAt,
}) => {
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: {dueAt: String(dueAt)},
      android: {
        channelId: CHANNEL.id,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        color: LIGHT_THEME.colors.primaryText,
        // Android 7 has no channels and reads these two from the notification.
        importance: CHANNEL.importance,
        sound: CHANNEL.sound,
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(dueAt, Date.now() + MIN_LEAD_TIME_MS),
      // Without the exact alarm permission, the library falls back to an inexact alarm.
      alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
    },
  );
};

const onPress: LocalNotifier['onPress'] = listener => {
  let isSubscribed = true;
  const reportPress = (notification: Notification | undefined): void => {
    if (isSubscribed && notification?.id) {
      listener(notification.id);
    }
  };
  const handleEvent = async ({type, detail}: Event): Promise<void> => {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  };

  // A press that brings the app forward arrives before the app is active, as a background event.
  notifee.onBackgroundEvent(handleEvent);
  const removeForegroundListener = notifee.onForegroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initial => reportPress(initial?.notification));
  return () => {
    isSubscribed = false;
    removeForegroundListener();
  };
};

export const phoneNotifier: LocalNotifier = {
  getPermission,
  requestPermission: async () => {
    await notifee.requestPermission();
  },
  openSettings,
  listNotifications,
  scheduleNotification,
  cancelNotification: id => notifee.cancelNotification(id),
  onPress,
};
