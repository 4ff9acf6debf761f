import {screen} from '@testing-library/react-native';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {advanceTime, launchApp} from '../support/app';
import {launchCalendar, listShownClients} from '../support/calendar';
import {GARDEN_SPACE_ID, buildBooking, buildTimes} from '../support/factories';
import {pressButton, pressControl} from '../support/interactions';

const BOOKINGS = [
  buildBooking({clientName: 'Priya'}),
  buildBooking({
    clientName: 'Amara',
    status: 'confirmed',
    spaceId: GARDEN_SPACE_ID,
    ...buildTimes('17:00', '19:00'),
  }),
  buildBooking({
    clientName: 'Chen',
    status: 'cancelled',
    ...buildTimes('20:00', '21:00'),
  }),
];

const launchMonth = () => launchCalendar('Month', {bookings: BOOKINGS});
const toggleChip = (name: string) => pressControl('checkbox', name);

test('cancelled bookings are hidden by default, without a notice', async () => {
  await launchMonth();

  expect(listShownClients()).toEqual(['Priya', 'Amara']);
  expect(screen.queryByText(/^Filters hide/)).toBeNull();
});

test('a status filter hides bookings and says how many', async () => {
  await launchMonth();

  await toggleChip('Pending');

  expect(listShownClients()).toEqual(['Amara']);
  expect(screen.getByText('Filters hide 1 booking')).toBeOnTheScreen();
});

test('several spaces can be selected', async () => {
  await launchMonth();

  await toggleChip('Garden');
  await toggleChip('Main');

  expect(listShownClients()).toEqual(['Priya', 'Amara']);
});

test('Show all brings back what the filters hide', async () => {
  await launchMonth();
  await toggleChip('Garden');
  await toggleChip('Confirmed');

  await pressButton('Show all');

  expect(listShownClients()).toEqual(['Priya', 'Amara']);
});

test('Day unfolds the status chips', async () => {
  await launchCalendar('Day', {bookings: BOOKINGS});
  await pressButton('Show status filters');

  await toggleChip('Cancelled');

  expect(listShownClients()).toEqual(['Priya', 'Chen', 'Amara']);
});

test('filters survive a restart', async () => {
  const {device} = await launchMonth();
  await toggleChip('Garden');

  await launchApp(device);
  await pressControl('tab', 'Calendar');

  expect(listShownClients()).toEqual(['Amara']);
});

test('a selected space stops filtering when it is archived', async () => {
  const {workspace} = await launchMonth();
  await toggleChip('Garden');

  workspace.saveRow('spaces', {
    ...workspace.findRow('spaces', GARDEN_SPACE_ID)!,
    archived: true,
  });
  await advanceTime(POLL_INTERVAL_MS);

  expect(listShownClients()).toEqual(['Priya', 'Amara']);
});
