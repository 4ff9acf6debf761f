import {act, screen} from '@testing-library/react-native';
import {
  launchCalendar,
  longPressPoint,
  longPressTime,
} from '../support/calendar';
import {GARDEN_SPACE_ID, buildBooking} from '../support/factories';
import {pickValue, pressButton, typeText} from '../support/interactions';

test('a long press on 10:00 in Kathmandu prefills 10:00 and stores 04:15 UTC', async () => {
  const {workspace} = await launchCalendar('Day', {
    workspace: {timeZone: 'Asia/Kathmandu'},
  });

  await longPressTime('2027-06-12', '10:00', 1);
  expect(screen.getByLabelText('Start, 10:00')).toBeOnTheScreen();
  await typeText('Client name', 'Sofia Marín');
  await typeText('Guests', '30');
  await pressButton('Save booking');

  expect(workspace.tables.bookings).toMatchObject([
    {spaceId: GARDEN_SPACE_ID, start: '2027-06-12T04:15:00Z'},
  ]);
});

test('a long press in Week prefills the date, the lane and the hour', async () => {
  await launchCalendar('Week');

  await longPressPoint('2027-06-13', {x: 50, y: 40});

  expect(screen.getByLabelText('Date, Sun 13 Jun')).toBeOnTheScreen();
  expect(screen.getByLabelText('Start, 10:00')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Garden'})).toBeChecked();
});

test('the floating button books the shown day, where an overnight booking conflicts', async () => {
  await launchCalendar('Day', {
    bookings: [
      buildBooking({
        start: '2027-06-12T20:00:00Z',
        end: '2027-06-13T02:00:00Z',
      }),
    ],
  });
  await pressButton('Next day');
  await pressButton('Quick Booking');

  await pickValue('Start', '01:00');

  expect(screen.getByText('Main is taken then')).toBeOnTheScreen();
});

test('offline, a long press says that booking needs a connection', async () => {
  const {device} = await launchCalendar('Day');
  act(() => device.setNetworkConnected(false));

  await longPressTime('2027-06-12', '18:00');

  expect(screen.getByText('Booking needs a connection.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Save booking')).toBeNull();
});

test('staff without canBook can neither book nor block', async () => {
  await launchCalendar('Day', {member: {role: 'staff'}});

  await longPressTime('2027-06-12', '18:00');

  expect(
    screen.queryAllByRole('button', {
      name: /^(Save booking|Quick Booking|Block)$/,
    }),
  ).toEqual([]);
});
