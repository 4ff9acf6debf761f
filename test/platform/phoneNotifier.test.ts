/** Runs the library's own JavaScript, validators included, above a mock of its native module. */
import {
  AppRegistry,
  DeviceEventEmitter,
  Linking,
  Platform,
  TurboModuleRegistry,
} from 'react-native';
import type {LocalNotifier} from '../../src/platform/LocalNotifier';

const nativeModule = {
  getConstants: () => ({ANDROID_API_LEVEL: 35}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelNotification: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getDisplayedNotifications: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  getTriggerNotifications: jest.fn(),
  isChannelBlocked: jest.fn(),
  openAlarmPermissionSettings: jest.fn(),
  openNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
};

const {getEnforcing} = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name =>
    name === 'NotifeeApiModule' ? nativeModule : getEnforcing(name),
  );
// The library registers its headless task on import, so the spy must exist first.
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const notifier: LocalNotifier =
  require('../../src/platform/phone/phoneNotifier').phoneNotifier;
const {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} = require('react-native-notify-kit');
const runHeadlessTask = Object.fromEntries(registerHeadlessTask.mock.calls)[
  'app.notifee.notification-event'
]?.();

const isAndroid = Platform.OS === 'android';
const notification = {
  id: 'reminder-1',
  title: 'Chase the deposit',
  body: 'Sunny Hall',
  dueAt: Date.parse('2027-06-12T15:00:00Z'),
};
const pressEvent = {
  type: EventType.PRESS,
  detail: {notification: {id: notification.id}},
};

const setSettings = (
  authorizationStatus: number,
  canScheduleExactAlarms = true,
) =>
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: {alarm: Number(canScheduleExactAlarms)},
  });

const emitForegroundEvent = (event: object) =>
  DeviceEventEmitter.emit('app.notifee.notification-event', event);

const emitBackgroundEvent = (event: object) =>
  isAndroid
    ? runHeadlessTask(event)
    : DeviceEventEmitter.emit(
        'app.notifee.notification-event-background',
        event,
      );

/** Returns the native module's arguments. */
const scheduleNotification = async (overrides = {}) => {
  await notifier.scheduleNotification({...notification, ...overrides});
  const [content, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return {content, trigger};
};

const collectPressedIds = async (emitEvents: () => unknown) => {
  const pressedIds: string[] = [];
  const unsubscribe = notifier.onPress(id => pressedIds.push(id));
  await emitEvents();
  unsubscribe();
  return pressedIds;
};

beforeEach(() => {
  Object.values(nativeModule)
    .filter(jest.isMockFunction)
    .forEach(method =>
      jest
        .mocked(method)
        .mockReset()
        .mockResolvedValue(null as never),
    );
});

test('schedules a trigger at the due time, under the reminder’s id', async () => {
  const {content, trigger} = await scheduleNotification();

  expect(content).toMatchObject({
    id: 'reminder-1',
    title: 'Chase the deposit',
    body: 'Sunny Hall',
  });
  expect(trigger.timestamp).toBe(notification.dueAt);
});

test('plays the default sound', async () => {
  const {content} = await scheduleNotification();

  expect(content[Platform.OS].sound).toBe('default');
});

test('still schedules a notification whose time passed a moment ago', async () => {
  const {trigger} = await scheduleNotification({dueAt: Date.now() - 1});

  expect(trigger.timestamp).toBe(Date.now() + 2000);
});

test('shows markup in a title as text', async () => {
  const {content} = await scheduleNotification({title: 'Bar <b> & grill'});

  expect(content.title).toBe(
    isAndroid ? 'Bar &lt;b&gt; &amp; grill' : 'Bar <b> & grill',
  );
});

test('lists its scheduled and displayed notifications', async () => {
  const scheduled = await scheduleNotification();
  const displayed = await scheduleNotification({id: 'reminder-2'});
  nativeModule.getTriggerNotifications.mockResolvedValue([
    {notification: scheduled.content},
  ]);
  nativeModule.getDisplayedNotifications.mockResolvedValue([
    {notification: displayed.content},
    {notification: {id: 'summary'}},
  ]);

  expect(await notifier.listNotifications()).toEqual([
    {id: 'reminder-1', dueAt: notification.dueAt},
    {id: 'reminder-2', dueAt: notification.dueAt},
  ]);
});

test('cancels by id', async () => {
  await notifier.cancelNotification('reminder-1');

  const cancel = isAndroid
    ? nativeModule.cancelAllNotificationsWithIds
    : nativeModule.cancelNotification;
  expect(cancel.mock.lastCall[0]).toEqual(
    isAndroid ? ['reminder-1'] : 'reminder-1',
  );
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports the status %s as %s', async (status, expected) => {
  setSettings(AuthorizationStatus[status]);

  expect(await notifier.getPermission()).toBe(expected);
});

test('shows the system’s permission prompt', async () => {
  nativeModule.requestPermission.mockResolvedValue({});

  await notifier.requestPermission();

  expect(nativeModule.requestPermission).toHaveBeenCalledTimes(1);
});

test('opens the app’s settings when notifications are denied', async () => {
  setSettings(AuthorizationStatus.DENIED);

  await notifier.openSettings();

  expect(
    isAndroid ? nativeModule.openNotificationSettings : Linking.openSettings,
  ).toHaveBeenCalledTimes(1);
});

test.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])('reports a press in the %s', async (_state, emitEvent) => {
  expect(await collectPressedIds(() => emitEvent(pressEvent))).toEqual([
    'reminder-1',
  ]);
});

test('reports the press that launched the app', async () => {
  nativeModule.getInitialNotification.mockResolvedValue(pressEvent.detail);

  expect(await collectPressedIds(() => {})).toEqual(['reminder-1']);
});

test('does not report a delivery as a press', async () => {
  expect(
    await collectPressedIds(() =>
      emitForegroundEvent({...pressEvent, type: EventType.DELIVERED}),
    ),
  ).toEqual([]);
});

if (isAndroid) {
  test('posts to a high-importance channel, and a press opens the app', async () => {
    const {content} = await scheduleNotification();

    expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'reminders',
      importance: AndroidImportance.HIGH,
    });
    expect(content.android).toMatchObject({
      channelId: 'reminders',
      smallIcon: 'ic_notification',
      pressAction: {launchActivity: 'default'},
    });
  });

  test('needs neither permission that the manifest removes', async () => {
    const {content} = await scheduleNotification();

    expect(content.android.asForegroundService).toBe(false);
    expect(nativeModule.createChannel.mock.lastCall[0].bypassDnd).toBe(false);
  });

  test('uses an exact alarm that fires in Doze', async () => {
    const {trigger} = await scheduleNotification();

    expect(trigger.alarmManager).toEqual({
      type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    });
  });

  test('reports a blocked channel as denied', async () => {
    setSettings(AuthorizationStatus.AUTHORIZED);
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await notifier.getPermission()).toBe('denied');
  });

  test('opens the alarm settings when only exact alarms are denied', async () => {
    setSettings(AuthorizationStatus.AUTHORIZED, false);

    await notifier.openSettings();

    expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });
}
