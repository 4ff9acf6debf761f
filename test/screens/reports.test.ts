import {screen} from '@testing-library/react-native';
import type {ReportRowResponse} from '../../src/api/schema';
import {HttpError, defineWorkspaceRoute} from '../fakeServer/routing';
import {launchSignedInApp} from '../support/app';
import {GARDEN_SPACE_ID, MAIN_SPACE_ID} from '../support/factories';
import {pressButton, pressControl} from '../support/interactions';

const JUNE_ROW: ReportRowResponse = {
  month: '2027-06',
  spaceId: MAIN_SPACE_ID,
  bookingCount: 2,
  bookedMinutes: 270,
  guestCount: 900,
  receivedAmount: '0.10',
  dueAmount: '300.00',
  cancelledCount: 0,
  cancelledReceivedAmount: '0.00',
  unrecordedPaymentCount: 0,
};
const JULY_ROW = {
  ...JUNE_ROW,
  month: '2027-07',
  spaceId: GARDEN_SPACE_ID,
  bookingCount: 3,
  receivedAmount: '0.20',
};

const openReports = async (rows = [JUNE_ROW, JULY_ROW]) => {
  const {server} = await launchSignedInApp({
    workspace: {timeZone: 'America/Chicago'},
  });
  const queries: unknown[] = [];
  server.addRoute(
    defineWorkspaceRoute('GET /reports', ({query}) => {
      queries.push(query);
      return rows;
    }),
  );
  await pressControl('tab', 'Settings');
  await pressButton('Reports');
  return {server, queries};
};

test('requests the year in the workspace zone', async () => {
  const {queries} = await openReports();

  expect(queries).toEqual([
    {from: '2027-01-01T06:00:00Z', to: '2028-01-01T06:00:00Z'},
  ]);
});

test.each([
  'Bookings, 5',
  'Hours, 9',
  'Guests, 1,800',
  'Received, £0.30',
  'Due, £600',
])('totals the year as "%s"', async name => {
  await openReports();

  expect(screen.getByRole('radio', {name})).toBeOnTheScreen();
});

test('a month’s bar narrows the totals to that month', async () => {
  await openReports();

  await pressControl('radio', 'July, 3');

  expect(screen.getByRole('radio', {name: 'Bookings, 3'})).toBeOnTheScreen();
});

test('the period sheet narrows the totals to a month', async () => {
  await openReports();

  await pressButton('Change period');
  await pressControl('radio', 'July');

  expect(screen.getByRole('radio', {name: 'Bookings, 3'})).toBeOnTheScreen();
});

test('a tile selects the metric of the space chart', async () => {
  await openReports();

  await pressControl('radio', /^Received/);

  expect(screen.getByLabelText('Garden, £0.20')).toBeOnTheScreen();
});

test('lists money on cancelled bookings apart', async () => {
  await openReports([
    {...JUNE_ROW, cancelledCount: 1, cancelledReceivedAmount: '150.00'},
  ]);

  expect(
    screen.getByText('£150 received. Not counted above.'),
  ).toBeOnTheScreen();
});

test('offers Retry when a year fails to load', async () => {
  const {server} = await openReports([]);
  server.failNextRequest(/reports/, new HttpError(500, 'internal_error'));
  await pressButton('Previous year');

  await pressButton('Retry');

  expect(screen.getByText('No bookings in 2026')).toBeOnTheScreen();
});
