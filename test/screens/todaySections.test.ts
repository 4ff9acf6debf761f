import {screen} from '@testing-library/react-native';
import {launchSignedInApp} from '../support/app';
import {buildBlock, buildBooking} from '../support/factories';
import {pressButton} from '../support/interactions';

test.each([
  ['2027-06-12T17:00:00Z', '2027-06-12T19:00:00Z', '17:00–19:00'],
  ['2027-06-12T00:00:00Z', '2027-06-13T00:00:00Z', 'All day'],
  ['2027-06-10T00:00:00Z', '2027-06-13T00:00:00Z', 'All day'],
])('lists a block from %s to %s as %s', async (start, end, expectedText) => {
  await launchSignedInApp({
    bookings: [buildBooking()],
    blocks: [buildBlock({start, end})],
  });

  expect(
    screen.getByLabelText(`All spaces, ${expectedText} · Floor polishing`),
  ).toBeOnTheScreen();
});

test('removes a block from a day without events', async () => {
  await launchSignedInApp({blocks: [buildBlock()]});
  await pressButton(/Floor polishing$/);

  await pressButton('Remove block');
  await pressButton('Remove');

  expect(screen.queryByText('Blocked today')).not.toBeOnTheScreen();
});

test('hides Needs attention from staff who can change no booking', async () => {
  await launchSignedInApp({
    member: {role: 'staff', canBook: false, canEditPayments: false},
    bookings: [buildBooking()],
  });

  expect(screen.queryByText('Needs attention')).not.toBeOnTheScreen();
});

test.each(['canBook', 'canEditPayments'])(
  'shows Needs attention to staff with %s',
  async permission => {
    await launchSignedInApp({
      member: {role: 'staff', [permission]: true},
      bookings: [buildBooking()],
    });

    expect(screen.getByText('Needs attention')).toBeOnTheScreen();
  },
);
