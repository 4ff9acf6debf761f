import {act, screen} from '@testing-library/react-native';
import {launchSignedInApp} from '../support/app';
import {buildBooking} from '../support/factories';
import {pickValue, pressButton, typeText} from '../support/interactions';
import type {VenueOptions} from '../support/venue';

const openFreeSlots = async (options?: VenueOptions) => {
  const app = await launchSignedInApp(options);
  await pressButton('Search');
  await pressButton(/^Find a free slot/);
  return app;
};

const listSlotLabels = () =>
  screen
    .queryAllByRole('button', {name: /^Book .*, free/})
    .map(button => button.props.accessibilityLabel);

test('shows each free period once', async () => {
  await openFreeSlots({bookings: [buildBooking()]});

  await pickValue('Last date', '2027-06-12');

  expect(listSlotLabels()).toEqual([
    'Book Garden, free Sat 12 Jun, 13:30–00:00',
    'Book Main, free Sat 12 Jun, 16:00–00:00',
  ]);
});

test('leaves out a space that is too small', async () => {
  await openFreeSlots();
  await pickValue('Last date', '2027-06-12');

  await typeText('Guests', '120');

  expect(listSlotLabels()).toEqual([
    'Book Garden, free Sat 12 Jun, 13:30–00:00',
  ]);
});

test('refuses a range of more than a year', async () => {
  await openFreeSlots();

  await pickValue('Last date', '2099-01-01');

  expect(screen.getByText('Search up to a year at a time')).toBeOnTheScreen();
});

test('staff who cannot book see the times without buttons', async () => {
  await openFreeSlots({member: {role: 'staff'}});

  expect(screen.getAllByText('13:30–00:00')).toHaveLength(2);
  expect(listSlotLabels()).toEqual([]);
});

describe('offline', () => {
  beforeEach(async () => {
    const {device} = await openFreeSlots();
    await act(async () => device.setNetworkConnected(false));
  });

  test('searches the cached months', async () => {
    await pickValue('First date', '2028-04-01');

    expect(screen.getByText('30 free dates')).toBeOnTheScreen();
  });

  test('shows no free time in a month that is not cached', async () => {
    await pickValue('First date', '2031-04-01');

    expect(screen.getByText('Couldn’t check these dates')).toBeOnTheScreen();
  });
});
