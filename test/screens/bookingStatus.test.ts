import {act, screen} from '@testing-library/react-native';
import {HttpError} from '../fakeServer/routing';
import {launchOnBookingDetail, pressMenuAction} from '../support/bookingDetail';
import {buildBooking, buildTimes} from '../support/factories';
import {pressButton} from '../support/interactions';

const ACTION_LABELS = [
  'Confirm',
  'Mark Deposit Paid',
  'Add price',
  'More actions',
];

const cancelBooking = async () => {
  await pressMenuAction('Cancel booking');
  await pressButton('Cancel booking');
};

test('Confirm confirms a pending booking', async () => {
  await launchOnBookingDetail();

  await pressButton('Confirm');

  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Confirm'})).toBeNull();
});

test('a cancelled booking is restored as pending', async () => {
  await launchOnBookingDetail({status: 'confirmed'});
  await cancelBooking();

  await pressButton('Restore');

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a restore into a time that was booked since shows that booking', async () => {
  const {workspace, getStoredBooking} = await launchOnBookingDetail();
  await cancelBooking();
  workspace.saveRow('bookings', buildBooking({clientName: 'Leo Chen'}));

  await pressButton('Restore');

  expect(
    screen.getByRole('button', {name: 'Leo Chen, Sat 12 Jun, 14:00–16:00'}),
  ).toBeOnTheScreen();
  expect(getStoredBooking()?.status).toBe('cancelled');
});

test.each([
  ['Cancel only this one', ['2027-06-12']],
  ['Cancel this and the following', ['2027-06-12', '2027-06-19']],
])('in a series, "%s" cancels %j', async (label, expectedDates) => {
  const seriesId = 'series-1';
  const {store} = await launchOnBookingDetail(
    {seriesId},
    {
      bookings: ['2027-06-05', '2027-06-19'].map(date =>
        buildBooking({seriesId, ...buildTimes('14:00', '16:00', date)}),
      ),
    },
  );
  await pressMenuAction('Cancel booking');

  await pressButton(label);

  expect(
    Object.values(store.getState().cache.bookings['2027-06'])
      .filter(({status}) => status === 'cancelled')
      .map(({start}) => start.slice(0, 10)),
  ).toEqual(expectedDates);
});

test('Delete returns to Today without the booking', async () => {
  await launchOnBookingDetail();

  await pressMenuAction('Delete booking');

  expect(screen.getByText('No events today')).toBeOnTheScreen();
});

test('the toast undoes a deletion', async () => {
  await launchOnBookingDetail();
  await pressMenuAction('Delete booking');

  await pressButton('Undo');

  expect(screen.getByRole('button', {name: /^Priya Nair, /})).toBeOnTheScreen();
});

test('undoing a deletion says so when the time was booked since', async () => {
  const {workspace} = await launchOnBookingDetail();
  await pressMenuAction('Delete booking');
  workspace.saveRow('bookings', buildBooking({clientName: 'Leo Chen'}));

  await pressButton('Undo');

  expect(
    screen.getByText('Couldn’t bring it back: that time is now taken.'),
  ).toBeOnTheScreen();
});

test('a version mismatch asks for a reload and changes nothing', async () => {
  const {changeAsTeammate, getStoredBooking} = await launchOnBookingDetail();
  changeAsTeammate({guestCount: 45});

  await pressButton('Confirm');

  expect(screen.getByText('This booking changed; reload')).toBeOnTheScreen();
  expect(getStoredBooking()?.status).toBe('pending');
});

test('the action succeeds after the reload', async () => {
  const {changeAsTeammate, getStoredBooking} = await launchOnBookingDetail();
  changeAsTeammate({guestCount: 45});
  await pressButton('Confirm');
  await pressButton('Reload');

  await pressButton('Confirm');

  expect(getStoredBooking()).toMatchObject({
    status: 'confirmed',
    guestCount: 45,
  });
});

test('a server error shows a toast', async () => {
  const {server} = await launchOnBookingDetail();
  server.failNextRequest(/confirm$/, new HttpError(500, 'internal_error'));

  await pressButton('Confirm');

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});

test('offline, the next step is disabled with the reason', async () => {
  const {device} = await launchOnBookingDetail();

  await act(async () => device.setNetworkConnected(false));

  expect(screen.getByRole('button', {name: 'Confirm'})).toBeDisabled();
  expect(screen.getByText('Changes need a connection.')).toBeOnTheScreen();
});

test.each([
  ['no permission', {}, {}, []],
  [
    'canBook, on their own booking',
    {canBook: true},
    {},
    ['Confirm', 'More actions'],
  ],
  [
    'canBook, on a teammate’s booking',
    {canBook: true},
    {createdBy: 'member-2'},
    ['More actions'],
  ],
  [
    'canEditPayments',
    {canEditPayments: true},
    {},
    ['Mark Deposit Paid', 'Add price'],
  ],
])(
  'staff with %s see only their actions',
  async (_name, permissions, overrides, expectedLabels) => {
    await launchOnBookingDetail(overrides, {
      member: {role: 'staff', ...permissions},
    });

    expect(
      ACTION_LABELS.filter(name => screen.queryByRole('button', {name})),
    ).toEqual(expectedLabels);
  },
);

test('staff cannot delete their own booking', async () => {
  await launchOnBookingDetail({}, {member: {role: 'staff', canBook: true}});

  await pressButton('More actions');

  expect(screen.getByText('Cancel booking')).toBeOnTheScreen();
  expect(screen.queryByText('Delete booking')).toBeNull();
});
