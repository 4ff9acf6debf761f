import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {cacheRestored} from '../../src/store/cache/slice';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {HttpError} from '../fakeServer/routing';
import {advanceTime, launchSignedInApp} from '../support/app';
import {launchOnBookingDetail, pressMenuAction} from '../support/bookingDetail';
import {GARDEN_SPACE_ID, MAIN_SPACE_ID, buildTimes} from '../support/factories';
import {pressButton} from '../support/interactions';

const SERVER_ERROR = new HttpError(500, 'internal_error');

const evictBookings = async ({
  store,
}: Awaited<ReturnType<typeof launchSignedInApp>>) => {
  act(() => {
    store.dispatch(cacheRestored({...store.getState().cache, bookings: {}}));
  });
  await advanceTime(0);
};

test('shows the fields of the booking', async () => {
  await launchOnBookingDetail({
    cleanupMinutes: 30,
    notes: 'Nut-free cake',
    clientPhone: '+447700900123',
  });

  expect(
    screen.getByText('14:00–16:00 · 2 h Clean-up until 16:30'),
  ).toBeOnTheScreen();
  expect(screen.getByText('30 guests of 100')).toBeOnTheScreen();
  expect(screen.getByText('Nut-free cake')).toBeOnTheScreen();
  expect(screen.getByText('+44 7700 900123')).toBeOnTheScreen();
});

test('loads a booking that is not cached', async () => {
  const app = await launchOnBookingDetail();

  await evictBookings(app);

  expect(app.server.countRequests(new RegExp(`/${app.booking.id}$`))).toBe(1);
  expect(screen.getByRole('heading', {name: 'Priya Nair'})).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const app = await launchOnBookingDetail();
  app.server.failNextRequest(new RegExp(`/${app.booking.id}$`), SERVER_ERROR);
  await evictBookings(app);

  await pressButton('Retry');

  expect(screen.getByRole('heading', {name: 'Priya Nair'})).toBeOnTheScreen();
});

test('says so when a teammate deletes the open booking', async () => {
  const {workspace, booking} = await launchOnBookingDetail();

  workspace.deleteRow('bookings', booking.id);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('This booking was deleted')).toBeOnTheScreen();
});

test.each([
  ['Call', 'tel:+447700900123'],
  ['Text', 'sms:+447700900123'],
  [
    'Email',
    'mailto:priya@example.com?subject=Your%20booking%20at%20Sunny%20Hall',
  ],
])('%s opens %s', async (label, expectedUrl) => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
  await launchOnBookingDetail({
    clientPhone: '+447700900123',
    clientEmail: 'priya@example.com',
  });

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('says so when the device cannot make calls', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));
  await launchOnBookingDetail({clientPhone: '+447700900123'});

  await pressButton('Call');

  expect(screen.getByText('This device can’t make calls.')).toBeOnTheScreen();
});

test('Call is disabled without a phone number', async () => {
  await launchOnBookingDetail();

  expect(screen.getByRole('button', {name: 'Call'})).toBeDisabled();
});

test('the shared confirmation has the year and omits the notes', async () => {
  const {device} = await launchOnBookingDetail({
    status: 'confirmed',
    end: '2027-06-13T02:00:00Z',
    totalPrice: '900.00',
    notes: 'Slow payer',
  });

  await pressButton('Share');

  expect(device.sharedTexts[0].split('\n')).toEqual([
    'Your booking at Sunny Hall is confirmed.',
    '',
    'Name: Priya Nair',
    'When: Saturday 12 June 2027, 14:00 to Sunday 13 June 2027, 02:00',
    'Where: Main',
    'Guests: 30',
    'Total: £900',
    'Still to pay: £900',
  ]);
});

test.each([
  ['Book again', MAIN_SPACE_ID, '2027-06-19'],
  ['Also book another space', GARDEN_SPACE_ID, '2027-06-12'],
])('%s copies the client and no money', async (label, spaceId, date) => {
  const {workspace} = await launchOnBookingDetail({
    clientPhone: '+447700900123',
    totalPrice: '900.00',
    paymentStatus: 'paid',
    paidAmount: '900.00',
  });
  await pressMenuAction(label);

  await pressButton('Save booking');

  expect(workspace.tables.bookings[1]).toMatchObject({
    ...buildTimes('14:00', '16:00', date),
    spaceId,
    clientName: 'Priya Nair',
    clientPhone: '+447700900123',
    totalPrice: null,
    paidAmount: null,
    paymentStatus: 'unpaid',
  });
});
