import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {MAX_OLDER_BALANCE_COUNT} from '../../src/store/bookings/olderBalances';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {HttpError} from '../fakeServer/routing';
import {advanceTime, launchApp, launchSignedInApp} from '../support/app';
import {buildBooking, buildTimes} from '../support/factories';
import {pressButton} from '../support/interactions';
import {createVenue} from '../support/venue';

const buildOldUnpaidBooking = () =>
  buildBooking({
    ...buildTimes('14:00', '16:00', '2026-06-12'),
    status: 'confirmed',
    totalPrice: '900.00',
  });

test('Today has no card when nothing needs attention', async () => {
  await launchSignedInApp({bookings: [buildBooking({status: 'confirmed'})]});

  expect(screen.queryByText('Needs attention')).toBeNull();
});

test('Today counts the bookings to confirm and the balances', async () => {
  await launchSignedInApp({
    bookings: [buildBooking({totalPrice: '100.00'}), buildOldUnpaidBooking()],
  });

  expect(screen.getByText('1 to confirm · 2 balances due')).toBeOnTheScreen();
});

test('a balance from before the cached months is listed', async () => {
  await launchSignedInApp({bookings: [buildOldUnpaidBooking()]});

  await pressButton(/^Needs attention/);

  expect(
    screen.getByRole('button', {
      name: 'Priya Nair, Fri 12 Jun 2026, 14:00 · Main, Event 365 days ago, £900 due',
    }),
  ).toBeOnTheScreen();
});

test('an older balance is loaded again after a new snapshot', async () => {
  const {server, workspace} = await launchSignedInApp({
    bookings: [buildOldUnpaidBooking()],
  });

  workspace.purgedRevision = workspace.updateDetails().revision;
  await advanceTime(POLL_INTERVAL_MS);

  expect(server.countRequests(/snapshot/)).toBe(2);
  expect(screen.getByText('1 balance due')).toBeOnTheScreen();
});

test('a failed load of older balances is retried until it succeeds', async () => {
  const {server, device} = createVenue({bookings: [buildOldUnpaidBooking()]});
  server.failNextRequest(/due-balances/, new HttpError(500, 'internal_error'));
  await launchApp(device);

  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(server.countRequests(/due-balances/)).toBe(2);
  expect(screen.getByText('1 balance due')).toBeOnTheScreen();
});

test('the list says when it does not hold every older balance', async () => {
  await launchSignedInApp({
    bookings: times(MAX_OLDER_BALANCE_COUNT + 1, buildOldUnpaidBooking),
  });

  await pressButton('Needs attention, 200+ balances due');

  expect(screen.getByText(/has the latest 200 balances/)).toBeOnTheScreen();
});

test('a booking leaves the list once it is confirmed', async () => {
  await launchSignedInApp({bookings: [buildBooking()]});
  await pressButton(/^Needs attention/);
  await pressButton(/Event today$/);
  await pressButton('Confirm');

  await pressButton('Back');

  expect(screen.getByText('Nothing to confirm')).toBeOnTheScreen();
});
