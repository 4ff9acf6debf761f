import {screen} from '@testing-library/react-native';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {advanceTime} from '../support/app';
import {openFilledForm} from '../support/bookingForm';
import {buildBooking, buildSpace, buildTimes} from '../support/factories';
import {pressButton, pressControl, typeText} from '../support/interactions';

describe('set-up and clean-up', () => {
  const spaces = [
    buildSpace({name: 'Main', setupMinutes: 15, cleanupMinutes: 30}),
    buildSpace({name: 'Garden', setupMinutes: 60, sortIndex: 1}),
  ];

  test('follow the selected space', async () => {
    await openFilledForm({spaces});
    await pressButton('More details');

    await pressControl('radio', 'Garden');

    expect(screen.getByLabelText('Set-up (minutes)')).toHaveDisplayValue('60');
  });

  test('keep a typed value when the space changes', async () => {
    const {workspace} = await openFilledForm({spaces});
    await pressButton('More details');
    await typeText('Clean-up (minutes)', '45');

    await pressControl('radio', 'Garden');
    await pressButton('Save booking');

    expect(workspace.tables.bookings).toMatchObject([
      {setupMinutes: 60, cleanupMinutes: 45},
    ]);
  });
});

describe('price', () => {
  test('is saved as a decimal amount', async () => {
    const {workspace} = await openFilledForm();
    await pressButton('More details');
    await typeText('Price (GBP)', '1,200.5');

    await pressButton('Save booking');

    expect(workspace.tables.bookings[0].totalPrice).toBe('1200.50');
  });

  test('is hidden without the payment permission', async () => {
    await openFilledForm({member: {role: 'staff', canBook: true}});

    await pressButton('More details');

    expect(screen.queryByLabelText('Price (GBP)')).not.toBeOnTheScreen();
  });
});

describe('client suggestions', () => {
  const bookings = [
    buildBooking({
      ...buildTimes('10:00', '12:00', '2027-05-01'),
      clientName: 'José Ortiz',
      clientPhone: '+447700900123',
      clientEmail: 'jose@example.com',
    }),
    buildBooking(buildTimes('10:00', '12:00', '2027-05-02')),
  ];

  const selectClient = async (query: string) => {
    await typeText('Client name', query);
    await advanceTime(500);
    await pressButton(/^Earlier client/);
  };

  test('fill in the name, phone and email', async () => {
    const {workspace} = await openFilledForm({bookings});

    await selectClient('jose');
    await pressButton('Save booking');

    expect(workspace.tables.bookings[2]).toMatchObject({
      clientName: 'José Ortiz',
      clientPhone: '+447700900123',
      clientEmail: 'jose@example.com',
    });
  });

  test('keep a typed phone number', async () => {
    await openFilledForm({bookings});
    await typeText('Phone', '07700 900999');

    await selectClient('jose');

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('07700 900999');
  });

  test('drop the details of a client who was selected before', async () => {
    await openFilledForm({bookings});
    await selectClient('jose');

    await selectClient('priya');

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('');
  });
});

test('saves without an event type that a teammate has deleted', async () => {
  const {workspace} = await openFilledForm();
  await pressButton('More details');
  await pressControl('radio', 'Birthday');
  workspace.deleteRow('eventTypes', workspace.tables.eventTypes[0].id);
  await advanceTime(POLL_INTERVAL_MS);

  await pressButton('Save booking');

  expect(workspace.tables.bookings[0].eventTypeId).toBeNull();
});
