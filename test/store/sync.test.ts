import {act, screen} from '@testing-library/react-native';
import {selectBookingById} from '../../src/store/cache/selectors';
import {signOut} from '../../src/store/session/operations';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {advanceTime, launchApp, launchSignedInApp} from '../support/app';
import {buildBooking, buildTimes} from '../support/factories';

const CACHE_PREFIX = 'cache/user-1/workspace-1/';
const booking = buildBooking({status: 'confirmed'});

test('a teammate’s booking arrives with the next poll', async () => {
  const {workspace} = await launchSignedInApp();
  workspace.saveRow('bookings', booking);

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
});

test('polling stops in the background', async () => {
  const {server, device} = await launchSignedInApp();
  await act(async () => device.setAppState('background'));
  server.requestLines = [];

  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(server.requestLines).toEqual([]);
});

test('returning to the foreground syncs at once', async () => {
  const {workspace, device} = await launchSignedInApp();
  await act(async () => device.setAppState('background'));
  workspace.saveRow('bookings', booking);

  await act(async () => device.setAppState('active'));

  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
});

test('a 410 replaces the cache with a snapshot', async () => {
  const {workspace, store} = await launchSignedInApp({bookings: [booking]});
  workspace.tables.bookings = [];
  workspace.purgedRevision = workspace.updateDetails().revision;

  await advanceTime(POLL_INTERVAL_MS);

  expect(selectBookingById(store.getState(), booking.id)).toBeUndefined();
});

test('a 401 returns to sign-in', async () => {
  const {server} = await launchSignedInApp();
  server.database.accountsByToken.clear();

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});

test('a restart without a network opens on the saved cache', async () => {
  const {server, device} = await launchSignedInApp({bookings: [booking]});
  server.isReachable = false;

  await launchApp(device);

  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
});

test('a change rewrites only the month that it touches', async () => {
  const julyBooking = buildBooking(buildTimes('14:00', '16:00', '2027-07-10'));
  const {workspace, device} = await launchSignedInApp({
    bookings: [booking, julyBooking],
  });
  workspace.saveRow('bookings', {...julyBooking, guestCount: 40});
  device.storage.writtenKeys = [];

  await advanceTime(POLL_INTERVAL_MS);

  expect(
    device.storage.writtenKeys.filter(key => key.includes('bookings/')),
  ).toEqual([`${CACHE_PREFIX}bookings/2027-07`]);
});

test.each([
  ['a truncated month', 'bookings/2027-06', '{"id'],
  ['another format version', 'index', '{"formatVersion":0}'],
])('a cache with %s is refetched', async (_description, key, storedText) => {
  const {server, device} = await launchSignedInApp({bookings: [booking]});
  device.storage.values[CACHE_PREFIX + key] = storedText;

  await launchApp(device);

  expect(server.countRequests(/snapshot/)).toBe(2);
  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
});

test('sign-out removes the saved cache', async () => {
  const {device, store} = await launchSignedInApp({bookings: [booking]});

  await act(() => store.runSaga(signOut));

  expect(
    Object.keys(device.storage.values).filter(key => key.startsWith('cache/')),
  ).toEqual([]);
});
