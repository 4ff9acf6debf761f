import {screen} from '@testing-library/react-native';
import {MINUTE_MS} from '../../src/domain/time/intervals';
import {HttpError, defineRoute} from '../fakeServer/routing';
import {advanceTime, launchApp} from '../support/app';
import {buildBooking, buildTimes} from '../support/factories';
import {
  pickValue,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';
import {
  addReminder,
  buildReminder,
  createVenueWithReminders,
  getCheckbox,
  launchOnReminders,
  openRemindersTab,
} from '../support/reminders';

const reminder = buildReminder();

const listGroupLabels = () =>
  screen
    .getAllByRole('heading', {name: /, \d+$/})
    .map(heading => heading.props['aria-label']);

describe('the Reminders tab', () => {
  test('groups reminders into Overdue, Today, Upcoming and Done', async () => {
    await launchOnReminders([
      buildReminder({dueAt: '2027-06-11T17:00:00Z'}),
      buildReminder({dueAt: '2027-06-12T13:00:00Z'}),
      buildReminder({dueAt: '2027-06-12T23:59:00Z'}),
      buildReminder({dueAt: '2027-06-13T00:00:00Z'}),
      buildReminder({done: true}),
    ]);

    expect(listGroupLabels()).toEqual([
      'Overdue, 2',
      'Today, 1',
      'Upcoming, 1',
      'Done, 1',
    ]);
  });

  test('moves a reminder to Overdue at its due time', async () => {
    await launchOnReminders([buildReminder({dueAt: '2027-06-12T13:21:00Z'})]);

    await advanceTime(MINUTE_MS);

    expect(listGroupLabels()).toEqual(['Overdue, 1']);
  });

  test('moves a reminder to Today at the workspace’s midnight', async () => {
    jest.setSystemTime(Date.parse('2027-06-12T14:59:30Z'));
    await launchOnReminders([buildReminder({dueAt: '2027-06-13T01:00:00Z'})], {
      workspace: {timeZone: 'Asia/Tokyo'},
    });
    expect(listGroupLabels()).toEqual(['Upcoming, 1']);

    await advanceTime(30_000);

    expect(listGroupLabels()).toEqual(['Today, 1']);
  });

  test('completes a reminder', async () => {
    const {workspace} = await launchOnReminders([reminder]);

    await pressControl('checkbox', reminder.title);

    expect(listGroupLabels()).toEqual(['Done, 1']);
    expect(workspace.reminders).toEqual([{...reminder, done: true}]);
  });

  test('reopens a completed reminder through Undo', async () => {
    const {workspace} = await launchOnReminders([reminder]);
    await pressControl('checkbox', reminder.title);

    await pressButton('Undo');

    expect(workspace.reminders).toEqual([reminder]);
  });

  test('recovers from a failed first load through Retry', async () => {
    const {server, device} = createVenueWithReminders();
    const listReminders = jest.fn((): unknown => {
      throw new HttpError(500, 'internal_error');
    });
    server.addRoute(defineRoute('GET /me/reminders', listReminders));
    await launchApp(device);
    await openRemindersTab();
    listReminders.mockImplementation(() => []);

    await pressButton('Retry');

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });
});

describe('the reminder sheet', () => {
  const startReminder = async () => {
    await pressButton('Add a reminder');
    await typeText('Title', 'Call the florist');
  };

  test('saves a due time to the minute, in the workspace’s zone', async () => {
    const {workspace} = await launchOnReminders([], {
      workspace: {timeZone: 'Europe/Berlin'},
    });
    await startReminder();
    await pickValue('Date', '2027-06-15');
    await pickValue('Time', '09:07');

    await pressButton('Save reminder');

    expect(workspace.reminders).toMatchObject([
      {title: 'Call the florist', dueAt: '2027-06-15T07:07:00Z'},
    ]);
  });

  test('saves a quick due time', async () => {
    await launchOnReminders();
    await startReminder();
    await pressControl('radio', 'Tomorrow');

    await pressButton('Save reminder');

    expect(screen.getByText('Tomorrow, 09:00')).toBeOnTheScreen();
  });

  test('links a booking', async () => {
    await launchOnReminders([], {bookings: [buildBooking()]});
    await startReminder();
    await pressButton('Booking, No booking');
    await pressButton('Priya Nair, Today, 14:00 · Main');

    await pressButton('Save reminder');

    expect(screen.getByText('14:20 · Priya Nair')).toBeOnTheScreen();
  });

  test('requires a title', async () => {
    const {workspace} = await launchOnReminders();

    await addReminder('  ');

    expect(screen.getByText('Say what to remind you of')).toBeOnTheScreen();
    expect(workspace.reminders).toEqual([]);
  });

  test('refuses a time that a clock change skips', async () => {
    const {workspace} = await launchOnReminders([], {
      workspace: {timeZone: 'Europe/Berlin'},
    });
    await startReminder();
    await pickValue('Date', '2028-03-26');
    await pickValue('Time', '02:30');

    await pressButton('Save reminder');

    expect(screen.getByText(/The clocks go forward/)).toBeOnTheScreen();
    expect(workspace.reminders).toEqual([]);
  });

  test('warns about a time in the past', async () => {
    await launchOnReminders();
    await startReminder();

    await pickValue('Time', '13:00');

    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
  });

  test('keeps another device’s change to a field that was not edited', async () => {
    const {workspace} = await launchOnReminders([reminder]);
    await pressButton(/^Chase the deposit, /);
    workspace.reminders = [{...reminder, dueAt: '2027-06-20T10:00:00Z'}];
    await typeText('Title', 'Chase the balance');

    await pressButton('Save reminder');

    expect(workspace.reminders).toMatchObject([
      {title: 'Chase the balance', dueAt: '2027-06-20T10:00:00Z'},
    ]);
  });

  test('deletes a reminder', async () => {
    const {workspace} = await launchOnReminders([reminder]);
    await pressButton(/^Chase the deposit, /);

    await pressButton('Delete reminder');

    expect(workspace.reminders).toEqual([]);
  });

  test('restores a deleted reminder through Undo', async () => {
    const {workspace} = await launchOnReminders([reminder]);
    await pressButton(/^Chase the deposit, /);
    await pressButton('Delete reminder');

    await pressButton('Undo');

    expect(workspace.reminders).toEqual([reminder]);
  });
});

describe('Today', () => {
  test('lists only the reminders of the day', async () => {
    const {device} = createVenueWithReminders([
      reminder,
      buildReminder({title: 'Yesterday’s', dueAt: '2027-06-11T23:59:00Z'}),
      buildReminder({title: 'Tomorrow’s', dueAt: '2027-06-13T00:00:00Z'}),
    ]);

    await launchApp(device);

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(reminder.title);
    expect(screen.getByText('1 overdue from before today')).toBeOnTheScreen();
  });

  test('keeps a completed reminder, checked', async () => {
    await launchApp(createVenueWithReminders([reminder]).device);

    await pressControl('checkbox', reminder.title);

    expect(getCheckbox(reminder.title)).toBeChecked();
  });
});

test('Remind me links the booking and suggests the day before', async () => {
  jest.setSystemTime(Date.parse('2027-06-10T10:00:00Z'));
  const booking = buildBooking(buildTimes('14:00', '16:00'));
  const {workspace} = await launchOnReminders(
    [buildReminder({bookingId: booking.id})],
    {bookings: [booking]},
  );
  await pressButton(/^Chase the deposit, /);
  await pressButton('Open booking');
  await pressButton('Remind me');
  await typeText('Title', 'Confirm numbers');

  await pressButton('Save reminder');

  expect(workspace.reminders[1]).toMatchObject({
    bookingId: booking.id,
    dueAt: '2027-06-11T09:00:00Z',
  });
});
