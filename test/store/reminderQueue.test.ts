import {screen} from '@testing-library/react-native';
import {
  OFFLINE_POLL_INTERVAL_MS,
  POLL_INTERVAL_MS,
} from '../../src/store/sync/saga';
import {HttpError} from '../fakeServer/routing';
import {advanceTime, launchApp} from '../support/app';
import {USER_EMAIL, buildBooking, buildMember} from '../support/factories';
import {pressButton, pressControl, typeText} from '../support/interactions';
import {
  addReminder,
  buildReminder,
  launchOnReminders,
  listTitles,
  openRemindersTab,
  setConnected,
  signInAs,
} from '../support/reminders';

const CREATE_REQUEST = /^POST .*reminders/;
const TITLE = 'Call the florist';

const launchWithQueuedReminder = async () => {
  const app = await launchOnReminders();
  await setConnected(app.device, false);
  await addReminder(TITLE);
  return app;
};

test('a reminder added offline shows as waiting', async () => {
  await launchWithQueuedReminder();

  expect(screen.getByText('14:20 · Waiting to sync')).toBeOnTheScreen();
});

test('writes replay in order', async () => {
  const {device, server, workspace} = await launchWithQueuedReminder();
  await pressControl('checkbox', TITLE);
  await addReminder('Order linen');
  await pressButton(/^Order linen, /);
  await pressButton('Delete reminder');
  server.requestLines = [];

  await setConnected(device, true);

  expect(
    server.requestLines
      .filter(line => /workspaces.*reminders/.test(line))
      .map(line => line.split(' ')[0]),
  ).toEqual(['POST', 'PATCH', 'POST', 'DELETE']);
  expect(workspace.reminders).toMatchObject([{title: TITLE, done: true}]);
});

test('the queue survives a restart', async () => {
  const {device, workspace} = await launchWithQueuedReminder();
  await launchApp(device);

  await setConnected(device, true);

  expect(listTitles(workspace.reminders)).toEqual([TITLE]);
});

test('the queue survives an unreadable cache', async () => {
  const {device, workspace} = await launchWithQueuedReminder();
  for (const key of Object.keys(device.storage.values).filter(name =>
    name.startsWith('cache/'),
  )) {
    device.storage.values[key] = '{"trunc';
  }
  await launchApp(device);

  await setConnected(device, true);

  expect(listTitles(workspace.reminders)).toEqual([TITLE]);
});

test('a create whose response was lost makes no duplicate', async () => {
  const {server, workspace} = await launchOnReminders();
  server.failNextRequest(CREATE_REQUEST, 'lostResponse');
  await addReminder(TITLE);

  await advanceTime(OFFLINE_POLL_INTERVAL_MS);

  expect(server.countRequests(CREATE_REQUEST)).toBe(2);
  expect(listTitles(workspace.reminders)).toEqual([TITLE]);
});

test.each([
  ['a server error', new HttpError(500, 'internal_error')],
  ['a rate limit', new HttpError(429, 'rate_limited')],
  ['a proxy’s 404', new HttpError(404, 'not_found', {code: undefined})],
])('a write is retried after %s', async (_description, error) => {
  const {server, workspace} = await launchOnReminders();
  server.failNextRequest(CREATE_REQUEST, error);
  await addReminder(TITLE);

  await advanceTime(POLL_INTERVAL_MS);

  expect(listTitles(workspace.reminders)).toEqual([TITLE]);
});

test('a refused write is reported and does not block the next', async () => {
  const {device, server, workspace} = await launchWithQueuedReminder();
  await addReminder('Order linen');
  server.failNextRequest(
    CREATE_REQUEST,
    new HttpError(422, 'validation_failed'),
  );

  await setConnected(device, true);

  expect(
    screen.getByText(/^Couldn’t save “Call the florist” \(Today, 14:20\)/),
  ).toBeOnTheScreen();
  expect(listTitles(workspace.reminders)).toEqual(['Order linen']);
});

test('an edit of a reminder that another device deleted is reported', async () => {
  const {device, workspace} = await launchOnReminders([buildReminder()]);
  await setConnected(device, false);
  await pressControl('checkbox', 'Chase the deposit');
  workspace.reminders = [];

  await setConnected(device, true);

  expect(
    screen.getByText(/It was deleted on another device/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

test('a queued reminder whose booking was deleted is kept without the link', async () => {
  const booking = buildBooking();
  const {device, workspace} = await launchOnReminders([], {
    bookings: [booking],
  });
  await setConnected(device, false);
  await pressButton('Add a reminder');
  await typeText('Title', TITLE);
  await pressButton('Booking, No booking');
  await pressButton(/^Priya Nair, Today/);
  await pressButton('Save reminder');
  workspace.deleteRow('bookings', booking.id);

  await setConnected(device, true);

  await pressButton(`${TITLE}, 14:20`);
  expect(screen.getByText('No booking')).toBeOnTheScreen();
});

test('another device’s reminder arrives with the next poll', async () => {
  const {workspace} = await launchOnReminders();
  workspace.reminders = [buildReminder()];

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('Chase the deposit')).toBeOnTheScreen();
});

test('a queue that the phone cannot store is reported', async () => {
  const {device} = await launchOnReminders();
  await setConnected(device, false);
  jest
    .spyOn(device.storage, 'setMany')
    .mockRejectedValue(new Error('disk is full'));

  await addReminder(TITLE);

  expect(
    screen.getByText(/couldn’t store your latest changes/),
  ).toBeOnTheScreen();
});

describe('after the session expires', () => {
  const launchWithExpiredSession = async () => {
    const app = await launchWithQueuedReminder();
    app.server.database.accountsByToken.clear();
    await setConnected(app.device, true);
    return app;
  };

  test('the queue replays for the same user', async () => {
    const {store, workspace} = await launchWithExpiredSession();

    await signInAs(store, USER_EMAIL);

    expect(listTitles(workspace.reminders)).toEqual([TITLE]);
  });

  test('another user neither sees nor sends the queue', async () => {
    const {server, store, workspace} = await launchWithExpiredSession();
    const account = {
      id: 'user-2',
      email: 'dana@example.com',
      displayName: 'Dana Kim',
      emailReminders: false,
    };
    server.database.accounts.push(account);
    workspace.saveRow('members', buildMember({userId: account.id}));

    await signInAs(store, account.email);

    await openRemindersTab();
    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
    expect(workspace.reminders).toEqual([]);
  });
});

describe('sign-out with a queued reminder', () => {
  const requestSignOut = async () => {
    await pressControl('tab', 'Settings');
    await pressButton('Sign out');
  };

  test('warns first', async () => {
    await launchWithQueuedReminder();

    await requestSignOut();

    expect(
      screen.getByText(/changes to 1 reminder haven’t synced/),
    ).toBeOnTheScreen();
  });

  test('leaves nothing of the reminder on the phone', async () => {
    const {device} = await launchWithQueuedReminder();
    await requestSignOut();

    await pressButton('Sign out anyway');

    expect(Object.keys(device.storage.values)).toEqual(['session']);
    expect(device.notifier.notifications).toEqual([]);
  });
});
