import {screen} from '@testing-library/react-native';
import * as fieldFrameModule from '../../src/components/fields/FieldFrame';
import {OFFLINE_POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {HttpError} from '../fakeServer/routing';
import {advanceTime} from '../support/app';
import {openFilledForm} from '../support/bookingForm';
import {
  MAIN_SPACE_ID,
  buildBlock,
  buildBooking,
  buildTimes,
} from '../support/factories';
import {
  pickValue,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';

const CREATE_REQUEST = /^POST .*\/bookings$/;

describe('entry', () => {
  test('saves the preselected slot with only a name and a guest count', async () => {
    const {workspace} = await openFilledForm();

    await pressButton('Save booking');

    expect(workspace.tables.bookings).toMatchObject([
      {
        spaceId: MAIN_SPACE_ID,
        ...buildTimes('14:00', '16:00'),
        clientName: 'Sofia Marín',
        guestCount: 20,
      },
    ]);
    expect(
      screen.getByText('Booked for Sat 12 Jun, 14:00–16:00'),
    ).toBeOnTheScreen();
  });

  test('opens the saved booking from the toast', async () => {
    await openFilledForm();
    await pickValue('Date', '2028-12-16');
    await pressButton('Save booking');

    await pressButton('Open');

    expect(
      screen.getByRole('heading', {name: 'Sofia Marín'}),
    ).toBeOnTheScreen();
  });

  test('preselects another space when the first is taken', async () => {
    await openFilledForm({bookings: [buildBooking()]});

    expect(screen.getByRole('radio', {name: 'Garden'})).toBeChecked();
  });

  test('keeps the length when the start changes', async () => {
    await openFilledForm();

    await pickValue('Start', '18:30');

    expect(screen.getByRole('button', {name: 'End, 20:30'})).toBeOnTheScreen();
  });

  test('turns an earlier end time into an overnight booking in one tap', async () => {
    const {workspace} = await openFilledForm();
    await pickValue('End', '02:00');

    await pressButton('Ends next day');
    await pressButton('Save booking');

    expect(workspace.tables.bookings[0].end).toBe('2027-06-13T02:00:00Z');
  });

  test('refuses a time that a clock change skips', async () => {
    await openFilledForm({workspace: {timeZone: 'Europe/Berlin'}});
    await pickValue('Date', '2027-03-28');

    await pickValue('Start', '02:30');

    expect(
      screen.getByText(
        'The clocks go forward on Sun 28 Mar, so there is no 02:30',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save booking'})).toBeDisabled();
  });

  test('warns above capacity and still allows the save', async () => {
    await openFilledForm();

    await typeText('Guests', '101');

    expect(
      screen.getByText('Main holds up to 100. You can still save.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save booking'})).toBeEnabled();
  });

  test.each(['', '0', '10001', '2.5'])(
    'refuses the guest count "%s"',
    async text => {
      await openFilledForm();
      await typeText('Guests', text);

      await pressButton('Save booking');

      expect(screen.getByText('Enter 1 to 10,000')).toBeOnTheScreen();
    },
  );

  test('stores a national phone number in international form', async () => {
    const {workspace} = await openFilledForm();
    await typeText('Phone', '07700 900123');

    await pressButton('Save booking');

    expect(workspace.tables.bookings[0].clientPhone).toBe('+447700900123');
  });

  test.each([
    'Client name',
    'Phone',
    'Guests',
    'Email',
    'Notes',
    'Price (GBP)',
  ])('typing in %s renders no other field', async label => {
    const renderFrame = jest.spyOn(fieldFrameModule, 'default');
    await openFilledForm();
    await pressButton('More details');
    renderFrame.mockClear();

    await typeText(label, '12');

    const renderedLabels = renderFrame.mock.calls.map(([props]) => props.label);
    expect(new Set(renderedLabels)).toEqual(new Set([label]));
  });

  test('keeps the form when the user declines to discard it', async () => {
    await openFilledForm();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Client name')).toHaveDisplayValue(
      'Sofia Marín',
    );
  });
});

describe('conflicts', () => {
  test('shows a cached booking and disables the save', async () => {
    await openFilledForm({bookings: [buildBooking()]});

    await pressControl('radio', 'Main');

    expect(screen.getByText('Main is taken then')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save booking'})).toBeDisabled();
  });

  test('shows a block in a month that was not cached', async () => {
    await openFilledForm({
      blocks: [buildBlock(buildTimes('08:00', '20:00', '2031-05-10'))],
    });

    await pickValue('Date', '2031-05-10');

    expect(screen.getByText('Floor polishing')).toBeOnTheScreen();
  });

  test('a suggested time resolves the conflict in one tap', async () => {
    const {workspace} = await openFilledForm({bookings: [buildBooking()]});
    await pressControl('radio', 'Main');

    await pressButton('16:00–18:00');
    await pressButton('Save booking');

    expect(workspace.tables.bookings[1]).toMatchObject({
      spaceId: MAIN_SPACE_ID,
      ...buildTimes('16:00', '18:00'),
    });
  });

  test('suggests nothing while a neighbouring month is not loaded', async () => {
    const {server} = await openFilledForm({
      blocks: [buildBlock(buildTimes('00:00', '23:45', '2031-05-27'))],
    });
    await pickValue('Date', '2031-05-15');
    server.failNextRequest(
      /^GET .*\/bookings$/,
      new HttpError(500, 'internal_error'),
    );

    await pickValue('Date', '2031-05-27');

    expect(screen.getByText('Main is blocked then')).toBeOnTheScreen();
    expect(screen.queryByText('Free instead')).not.toBeOnTheScreen();
  });

  test('keeps the form while the conflicting booking is shown', async () => {
    await openFilledForm({bookings: [buildBooking()]});
    await pressControl('radio', 'Main');

    await pressButton(/^Priya Nair, Sat 12 Jun/);
    expect(screen.getByText('30 guests of 100')).toBeOnTheScreen();
    await pressButton('Back to your booking');

    expect(screen.getByLabelText('Client name')).toHaveDisplayValue(
      'Sofia Marín',
    );
  });

  test('the day strip names the bookings of the selected space', async () => {
    await openFilledForm({bookings: [buildBooking()]});

    await pressControl('radio', 'Main');

    expect(
      screen.getByLabelText('Sat 12 Jun: booked 14:00–16:00'),
    ).toBeOnTheScreen();
  });

  test('shows a booking that only the server knew of', async () => {
    const {workspace} = await openFilledForm();
    workspace.saveRow('bookings', buildBooking());

    await pressButton('Save booking');

    expect(screen.getByText('Main is taken then')).toBeOnTheScreen();
    expect(screen.getByText('Sat 12 Jun, 14:00–16:00')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('shows a toast and keeps the form on a server error', async () => {
    const {server} = await openFilledForm();
    server.failNextRequest(
      CREATE_REQUEST,
      new HttpError(500, 'internal_error'),
    );

    await pressButton('Save booking');

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Client name')).toHaveDisplayValue(
      'Sofia Marín',
    );
  });

  test('times out after 15 seconds', async () => {
    const {server} = await openFilledForm();
    server.failNextRequest(CREATE_REQUEST, 'noResponse');
    await pressButton('Save booking');
    await advanceTime(14_000);
    expect(screen.getByRole('button', {name: 'Save booking'})).toBeBusy();

    await advanceTime(1000);

    expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
  });

  test('makes no duplicate when a save is repeated after a lost response', async () => {
    const {server, workspace} = await openFilledForm();
    server.failNextRequest(CREATE_REQUEST, 'lostResponse');
    await pressButton('Save booking');
    await advanceTime(OFFLINE_POLL_INTERVAL_MS);

    await pressButton('Save booking');

    expect(workspace.tables.bookings).toMatchObject([{version: 1}]);
    expect(screen.getByText(/^Booked for/)).toBeOnTheScreen();
  });

  test('sends a change made after a lost response as an edit', async () => {
    const {server, workspace} = await openFilledForm();
    server.failNextRequest(CREATE_REQUEST, 'lostResponse');
    await pressButton('Save booking');
    await typeText('Guests', '25');

    await pressButton('Save booking');

    expect(workspace.tables.bookings).toMatchObject([
      {guestCount: 25, version: 2},
    ]);
  });
});
