import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {REQUEST_TIMEOUT_MS} from '../../src/api/client';
import {
  OFFLINE_POLL_INTERVAL_MS,
  POLL_INTERVAL_MS,
} from '../../src/store/sync/saga';
import {HttpError} from '../fakeServer/routing';
import {advanceTime, launchApp, launchSignedInApp} from '../support/app';
import {buildBooking, buildMember} from '../support/factories';
import {pressButton, pressControl, typeText} from '../support/interactions';
import {
  buildReminder,
  getCheckbox,
  launchOnReminders,
  setConnected,
  signInAs,
} from '../support/reminders';

const BANNER_TEXT = 'Offline, showing saved data';
const INDEX_KEY = 'cache/user-1/workspace-1/index';
const bookings = [buildBooking({status: 'confirmed'})];

test('a cold start shows the banner with the time of the last sync', async () => {
  const {server, device} = await launchSignedInApp();
  server.isReachable = false;
  jest.setSystemTime(Date.parse('2027-06-13T08:00:00Z'));

  await launchApp(device);

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('from Yesterday, 13:20')).toBeOnTheScreen();
});

test('a cold start shows the saved reminders', async () => {
  const {server, device} = await launchOnReminders([buildReminder()]);
  server.isReachable = false;

  await launchApp(device);

  expect(getCheckbox('Chase the deposit')).toBeOnTheScreen();
});

test('a server that never answers counts as offline', async () => {
  const {server, device} = await launchSignedInApp();
  server.failNextRequest(/changes/, 'noResponse');
  server.failNextRequest(/changes/, 'noResponse');
  await launchApp(device);

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('a proxy’s 502 counts as offline', async () => {
  const {server} = await launchSignedInApp();
  server.failNextRequest(/changes/, new HttpError(502, 'service_unavailable'));

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('the app recovers by itself when the server returns', async () => {
  const {server} = await launchSignedInApp();
  server.isReachable = false;
  await advanceTime(POLL_INTERVAL_MS);
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  server.isReachable = true;

  await advanceTime(OFFLINE_POLL_INTERVAL_MS);

  expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
});

test('booking is disabled, with the reason', async () => {
  const {device} = await launchSignedInApp();

  await setConnected(device, false);

  expect(screen.getByRole('button', {name: 'Quick Booking'})).toBeDisabled();
  expect(screen.getByText('Booking needs a connection.')).toBeOnTheScreen();
});

test('a setting is disabled, with the reason', async () => {
  const {device} = await launchSignedInApp();
  await pressControl('tab', 'Settings');
  await pressButton(/Jo Osei/);

  await setConnected(device, false);

  expect(screen.getByLabelText('Email my reminders').props).toMatchObject(
    Platform.select({ios: {disabled: true}, default: {enabled: false}}),
  );
  expect(
    screen.getByRole('button', {
      name: 'Create a workspace, This needs a connection.',
    }),
  ).toBeDisabled();
});

test('an open form keeps its contents through a lost connection', async () => {
  const {device} = await launchSignedInApp();
  await pressButton('Quick Booking');
  await typeText('Client name', 'Sofia Marín');

  await setConnected(device, false);
  expect(screen.getByRole('button', {name: 'Save booking'})).toBeDisabled();
  await setConnected(device, true);

  expect(screen.getByLabelText('Client name')).toHaveDisplayValue(
    'Sofia Marín',
  );
});

test.each(['workspace', 'revision', 'loadedIntervals'])(
  'a cache without its %s is refetched',
  async field => {
    const {server, device} = await launchSignedInApp({bookings});
    const stored = JSON.parse(device.storage.values[INDEX_KEY]);
    delete stored.index[field];
    device.storage.values[INDEX_KEY] = JSON.stringify(stored);

    await launchApp(device);

    expect(server.countRequests(/snapshot/)).toBe(2);
    expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  },
);

test('an unreadable cache leaves no month behind', async () => {
  const {workspace, device} = await launchSignedInApp({bookings});
  workspace.tables.bookings = [];
  device.storage.values[INDEX_KEY] = '{"trunc';

  await launchApp(device);

  expect(JSON.stringify(device.storage.values)).not.toContain('Priya Nair');
});

test('the next user of the phone does not see the previous user’s cache', async () => {
  const {server, store, workspace} = await launchSignedInApp({bookings});
  const account = {
    id: 'user-2',
    email: 'dana@example.com',
    displayName: 'Dana Kim',
    emailReminders: false,
  };
  server.database.accounts.push(account);
  workspace.saveRow('members', buildMember({userId: account.id}));
  server.database.accountsByToken.clear();
  await advanceTime(POLL_INTERVAL_MS);
  server.failNextRequest(/snapshot/, 'noResponse');

  await signInAs(store, account.email);

  expect(store.getState().session.workspaceId).toBe(workspace.details.id);
  expect(screen.queryByText('Priya Nair')).not.toBeOnTheScreen();
});
