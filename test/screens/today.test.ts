import {screen} from '@testing-library/react-native';
import {advanceTime, launchApp, launchSignedInApp} from '../support/app';
import {buildBooking, buildTimes} from '../support/factories';
import {pressButton} from '../support/interactions';
import {createVenue} from '../support/venue';

const listCardLabels = () =>
  screen
    .queryAllByLabelText(/guests?, /)
    .map(card => card.props.accessibilityLabel);

test('lists the active bookings of the day by start time', async () => {
  await launchSignedInApp({
    bookings: [
      buildBooking({
        clientName: 'Amara',
        ...buildTimes('17:00', '19:00'),
        status: 'confirmed',
        paymentStatus: 'deposit_paid',
      }),
      buildBooking({clientName: 'Priya'}),
      buildBooking({clientName: 'Cancelled', status: 'cancelled'}),
      buildBooking({
        clientName: 'Tomorrow',
        ...buildTimes('14:00', '16:00', '2027-06-13'),
      }),
    ],
  });

  expect(listCardLabels()).toEqual([
    'Priya, Main, Sat 12 Jun, 14:00–16:00, 30 guests, Pending, Unpaid',
    'Amara, Main, Sat 12 Jun, 17:00–19:00, 30 guests, Confirmed, Deposit paid',
  ]);
});

test('lists the workspace’s date when the device is on another date', async () => {
  // 13 June 00:30 in the device's zone, America/New_York.
  jest.setSystemTime(Date.parse('2027-06-13T04:30:00Z'));

  await launchSignedInApp({
    workspace: {timeZone: 'America/Chicago'},
    bookings: [buildBooking(buildTimes('01:00', '03:00', '2027-06-13'))],
  });

  expect(listCardLabels()).toEqual([
    'Priya Nair, Main, Sat 12 Jun, 20:00–22:00, 30 guests, Pending, Unpaid',
  ]);
});

test('counts confirmed and pending bookings', async () => {
  await launchSignedInApp({
    bookings: [buildBooking(), buildBooking(buildTimes('17:00', '19:00'))],
  });

  expect(screen.getByLabelText('0 confirmed')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 pending')).toBeOnTheScreen();
});

test('folds finished events into one line', async () => {
  await launchSignedInApp({
    bookings: [buildBooking(buildTimes('09:00', '11:00')), buildBooking()],
  });
  expect(listCardLabels()).toHaveLength(1);

  await pressButton('1 finished event');

  expect(listCardLabels()).toHaveLength(2);
});

test('names the next booking on an empty day', async () => {
  await launchSignedInApp({
    bookings: [buildBooking(buildTimes('11:00', '13:00', '2027-06-13'))],
  });

  expect(
    screen.getByText('Next up: Priya Nair, tomorrow at 11:00 in Main.'),
  ).toBeOnTheScreen();
});

test('rolls over at midnight without a restart', async () => {
  jest.setSystemTime(Date.parse('2027-06-12T23:59:30Z'));
  await launchSignedInApp();

  await advanceTime(30_000);

  expect(screen.getByText('Sunday 13 June')).toBeOnTheScreen();
});

test('hides Quick Booking from staff without canBook', async () => {
  await launchSignedInApp({member: {role: 'staff'}});

  expect(screen.getByText('No events today')).toBeOnTheScreen();
  expect(screen.queryByText('Quick Booking')).not.toBeOnTheScreen();
});

test('recovers from a failed first load through Retry', async () => {
  const {server, device} = createVenue();
  server.isReachable = false;
  await launchApp(device);
  server.isReachable = true;

  await pressButton('Retry');

  expect(screen.getByText('No events today')).toBeOnTheScreen();
});

test('recovers from a render error through the error boundary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const {workspace} = await launchSignedInApp({
    bookings: [buildBooking({notes: undefined})],
  });
  workspace.tables.bookings = [];

  await pressButton('Start again');

  expect(screen.getByText('No events today')).toBeOnTheScreen();
  consoleError.mockRestore();
});
