import {act, fireEvent, screen} from '@testing-library/react-native';
import range from 'lodash/range';
import {MINUTE_MS, serializeInstant} from '../../src/domain/time/intervals';
import type {NotificationPermission} from '../../src/platform/LocalNotifier';
import {writeQueued} from '../../src/store/reminders/slice';
import {workspaceSelected} from '../../src/store/session/slice';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {FakeWorkspace} from '../fakeServer/FakeWorkspace';
import {advanceTime, launchApp, launchSignedInApp} from '../support/app';
import {
  NOW,
  USER_ID,
  WORKSPACE_ID,
  buildMember,
  buildWorkspace,
} from '../support/factories';
import {
  pickValue,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';
import {
  addReminder,
  buildReminder,
  createVenueWithReminders,
  launchOnReminders,
  listTitles,
  openRemindersTab,
  setConnected,
} from '../support/reminders';

const HOUR_MS = 60 * MINUTE_MS;
const reminder = buildReminder({dueAt: '2027-06-13T10:00:00Z'});
const barnReminder = buildReminder({
  title: 'Sweep the barn',
  workspaceId: 'workspace-2',
});

const launchWithSecondWorkspace = async () => {
  const venue = createVenueWithReminders();
  const {workspaceId} = barnReminder;
  const barn = new FakeWorkspace(
    buildWorkspace({id: workspaceId, name: 'Old Barn'}),
  );
  barn.saveRow('members', buildMember({userId: USER_ID}));
  barn.reminders = [barnReminder];
  venue.server.database.workspaces.push(barn);
  return {...venue, barn, store: await launchApp(venue.device)};
};

describe('scheduling', () => {
  test('moving a reminder leaves one trigger, at the new time', async () => {
    const {device} = await launchOnReminders([reminder]);
    await pressButton(/^Chase the deposit, /);
    await pickValue('Time', '11:00');

    await pressButton('Save reminder');

    expect(device.notifier.notifications).toEqual([
      {
        id: reminder.id,
        title: reminder.title,
        body: 'Sunny Hall',
        dueAt: Date.parse('2027-06-13T11:00:00Z'),
      },
    ]);
  });

  test('completing a moved reminder leaves no trigger', async () => {
    const {device} = await launchOnReminders([reminder]);
    await pressButton(/^Chase the deposit, /);
    await pickValue('Time', '11:00');
    await pressButton('Save reminder');

    await pressControl('checkbox', reminder.title);

    expect(device.notifier.notifications).toEqual([]);
  });

  test('a due notification is not cancelled while its reminder is open', async () => {
    const {device} = await launchOnReminders([
      buildReminder({dueAt: '2027-06-12T13:21:00Z'}),
    ]);

    await advanceTime(2 * MINUTE_MS);

    expect(listTitles(device.notifier.notifications)).toEqual([
      'Chase the deposit',
    ]);
  });

  test('a restart without a network cancels nothing', async () => {
    const {device, server} = await launchOnReminders([reminder]);
    server.isReachable = false;

    await launchApp(device);

    expect(device.notifier.cancelledIds).toEqual([]);
  });

  test('a failure of the native module is retried a minute later', async () => {
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
    const {device} = await launchOnReminders();
    const scheduling = jest
      .spyOn(device.notifier, 'scheduleNotification')
      .mockRejectedValue(new Error('database is locked'));
    await addReminder('Call the florist');
    scheduling.mockRestore();

    await advanceTime(MINUTE_MS);

    expect(listTitles(device.notifier.notifications)).toEqual([
      'Call the florist',
    ]);
    consoleWarn.mockRestore();
  });

  test('covers the user’s other workspaces', async () => {
    const {device} = await launchWithSecondWorkspace();

    expect(device.notifier.notifications).toMatchObject([
      {title: 'Sweep the barn', body: 'Old Barn'},
    ]);
  });

  test('ends for a workspace that the user was removed from', async () => {
    const {device, barn} = await launchWithSecondWorkspace();
    barn.tables.members = [];

    await advanceTime(POLL_INTERVAL_MS);

    expect(device.notifier.notifications).toEqual([]);
  });
});

describe('with 70 future reminders, created out of order', () => {
  /** Each title is the number of hours until the reminder is due. */
  const launchWithManyReminders = async () => {
    const app = await launchSignedInApp();
    await act(async () => {
      for (const hourCount of range(70).map(index => ((index * 37) % 70) + 1)) {
        const dueAt = serializeInstant(Date.parse(NOW) + hourCount * HOUR_MS);
        app.store.dispatch(
          writeQueued({
            kind: 'create',
            reminder: buildReminder({title: String(hourCount), dueAt}),
          }),
        );
      }
    });
    return app;
  };

  test('the 50 earliest are scheduled', async () => {
    const {device} = await launchWithManyReminders();

    expect(listTitles(device.notifier.notifications)).toEqual(
      range(1, 51).map(String),
    );
  });

  test('returning to the foreground refills the schedule', async () => {
    const {device} = await launchWithManyReminders();
    await act(async () => device.setAppState('background'));
    jest.setSystemTime(Date.now() + 10 * HOUR_MS);

    await act(async () => device.setAppState('active'));

    const pending = device.notifier.notifications.filter(
      ({dueAt}) => dueAt > Date.now(),
    );
    expect(listTitles(pending)).toEqual(range(11, 61).map(String));
  });
});

describe('the permission', () => {
  const launchWithPermission = async (
    permission: NotificationPermission,
    reminders = [reminder],
  ) => {
    const venue = createVenueWithReminders(reminders, {
      member: {role: 'staff'},
    });
    venue.device.notifier.permission = permission;
    await launchApp(venue.device);
    await openRemindersTab();
    return {...venue, notifier: venue.device.notifier};
  };

  test('is not requested at launch', async () => {
    const {notifier} = await launchWithPermission('undetermined');

    expect(notifier.promptCount).toBe(0);
  });

  test('is requested once, at the first reminder', async () => {
    const {notifier} = await launchWithPermission('undetermined', []);

    await addReminder('First');
    await addReminder('Second');

    expect(notifier.promptCount).toBe(1);
    expect(listTitles(notifier.notifications)).toEqual(['First', 'Second']);
  });

  test('is offered for reminders that came from another phone', async () => {
    const {notifier} = await launchWithPermission('undetermined');

    await pressButton('Allow notifications');

    expect(listTitles(notifier.notifications)).toEqual([reminder.title]);
  });

  test('when refused, lets the reminder save and is noted in Settings', async () => {
    const {notifier, workspace} = await launchWithPermission(
      'undetermined',
      [],
    );
    notifier.promptAnswer = 'denied';

    await addReminder('First');

    await pressControl('tab', 'Settings');
    expect(listTitles(workspace.reminders)).toEqual(['First']);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test.each(['denied', 'inexact'] as const)(
    'when %s, has a link to the phone’s settings',
    async permission => {
      const {notifier} = await launchWithPermission(permission);
      await pressControl('tab', 'Settings');

      await pressButton('Open phone settings');

      expect(notifier.openedSettingsCount).toBe(1);
    },
  );

  test('when denied, offers email', async () => {
    const {server} = await launchWithPermission('denied');
    await pressControl('tab', 'Settings');

    await act(async () =>
      fireEvent(
        screen.getByLabelText('Email my reminders'),
        'valueChange',
        true,
      ),
    );

    expect(server.database.accounts[0].emailReminders).toBe(true);
  });

  test('takes effect on return from the phone’s settings', async () => {
    const {device, notifier} = await launchWithPermission('denied');
    await act(async () => device.setAppState('background'));
    notifier.permission = 'granted';

    await act(async () => device.setAppState('active'));

    expect(listTitles(notifier.notifications)).toEqual([reminder.title]);
  });
});

describe('a press on a notification', () => {
  const getTitleInput = () => screen.getByLabelText('Title');

  test('opens its reminder', async () => {
    const {device} = await launchOnReminders([reminder]);

    await act(async () => device.notifier.pressNotification(reminder.id));

    expect(getTitleInput()).toHaveDisplayValue(reminder.title);
  });

  test('opens its reminder from a cold start without a network', async () => {
    const {device, server} = await launchOnReminders([reminder]);
    server.isReachable = false;
    device.notifier.setLaunchingNotification(reminder.id);

    await launchApp(device);

    expect(getTitleInput()).toHaveDisplayValue(reminder.title);
  });

  test('waits for an open form', async () => {
    const {device, workspace} = await launchOnReminders([reminder]);
    await pressButton('Add a reminder');
    await typeText('Title', 'Half typed');
    await act(async () => device.notifier.pressNotification(reminder.id));

    await pressButton('Save reminder');

    expect(listTitles(workspace.reminders)).toContain('Half typed');
    expect(getTitleInput()).toHaveDisplayValue(reminder.title);
  });

  test('switches to its workspace', async () => {
    const {device, store} = await launchWithSecondWorkspace();

    await act(async () => device.notifier.pressNotification(barnReminder.id));

    expect(store.getState().session.workspaceId).toBe(barnReminder.workspaceId);
    expect(getTitleInput()).toHaveDisplayValue(barnReminder.title);
  });

  test('switches offline to a workspace that has a cache', async () => {
    const {device, store} = await launchWithSecondWorkspace();
    await act(async () =>
      store.dispatch(workspaceSelected(barnReminder.workspaceId)),
    );
    await act(async () => store.dispatch(workspaceSelected(WORKSPACE_ID)));
    await setConnected(device, false);

    await act(async () => device.notifier.pressNotification(barnReminder.id));

    expect(getTitleInput()).toHaveDisplayValue(barnReminder.title);
  });

  test('stays offline in the active workspace when the other has no cache', async () => {
    const {device} = await launchWithSecondWorkspace();
    await setConnected(device, false);

    await act(async () => device.notifier.pressNotification(barnReminder.id));

    expect(screen.getByText(/Opening it needs a connection/)).toBeOnTheScreen();
    expect(screen.getByText('Sunny Hall')).toBeOnTheScreen();
  });
});
