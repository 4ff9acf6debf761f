import {act, screen} from '@testing-library/react-native';
import type {Booking} from '../../src/domain/types';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {advanceTime, launchApp} from '../support/app';
import {
  GARDEN_SPACE_ID,
  MEMBER_ID,
  buildBooking,
  buildTimes,
} from '../support/factories';
import {pressButton, pressControl, typeText} from '../support/interactions';
import {createTeamVenue, type TeamOptions} from '../support/settings';
import {buildAssignedBooking, buildWorker} from '../support/teamFactories';

const tom = buildWorker({name: 'Tom Ferris'});
const linkedWorker = buildWorker({name: 'Jo Osei', memberId: MEMBER_ID});

const launchWithWorkers = async (options: TeamOptions) => {
  const venue = createTeamVenue({workers: [tom, linkedWorker], ...options});
  await launchApp(venue.device);
  return venue;
};

describe('Assign workers', () => {
  const openPicker = async (booking: Booking, options: TeamOptions = {}) => {
    const {workspace} = await launchWithWorkers({
      ...options,
      bookings: [booking, ...(options.bookings ?? [])],
    });
    await pressButton(/^Priya Nair, Main/);
    await pressButton('Assign workers');
    return {
      workspace,
      getAssignments: () =>
        workspace.findRow('bookings', booking.id)?.assignments,
    };
  };

  const buildGardenBooking = (overrides: Partial<Booking>) =>
    buildAssignedBooking(tom, {
      clientName: 'Sofia Marín',
      spaceId: GARDEN_SPACE_ID,
      ...overrides,
    });

  test('several workers are saved at once, each with an optional task', async () => {
    const {getAssignments} = await openPicker(buildBooking());
    await pressControl('checkbox', 'Jo Osei');
    await pressControl('checkbox', 'Tom Ferris');
    await typeText('Task for Tom Ferris', ' Evening bar ');

    await pressButton('Save 2 workers');

    expect(getAssignments()).toMatchObject([
      {workerId: linkedWorker.id, task: null},
      {workerId: tom.id, task: 'Evening bar'},
    ]);
    expect(screen.getByText('Evening bar')).toBeOnTheScreen();
  });

  test('Select all assigns every worker and keeps their tasks', async () => {
    const {getAssignments} = await openPicker(buildBooking());
    await pressControl('checkbox', 'Tom Ferris');
    await typeText('Task for Tom Ferris', 'Evening bar');

    await pressButton('Select all');
    await pressButton('Save 2 workers');

    expect(getAssignments()).toMatchObject([
      {workerId: linkedWorker.id, task: null},
      {workerId: tom.id, task: 'Evening bar'},
    ]);
  });

  test('Clear all unticks every worker', async () => {
    await openPicker(buildBooking());
    await pressButton('Select all');

    await pressButton('Clear all');

    expect(screen.getAllByRole('checkbox', {checked: false})).toHaveLength(2);
  });

  test('an unticked worker is taken off the booking', async () => {
    await openPicker(buildAssignedBooking(tom));
    await pressControl('checkbox', 'Tom Ferris');

    await pressButton('Save');

    expect(screen.getByText('No one is assigned yet.')).toBeOnTheScreen();
  });

  test('a worker on an overlapping event is marked and can still be assigned', async () => {
    const {getAssignments} = await openPicker(buildBooking(), {
      bookings: [buildGardenBooking(buildTimes('15:00', '17:00'))],
    });
    await pressControl(
      'checkbox',
      'Tom Ferris, Also on Sofia Marín, 15:00–17:00',
    );

    await pressButton('Save 1 worker');

    expect(getAssignments()).toMatchObject([{workerId: tom.id}]);
  });

  test.each([
    ['an adjacent', buildTimes('16:00', '18:00')],
    ['a cancelled', {status: 'cancelled' as const}],
  ])('%s event does not mark a worker', async (_description, overrides) => {
    await openPicker(buildBooking(), {
      bookings: [buildGardenBooking(overrides)],
    });

    expect(screen.getByLabelText('Tom Ferris')).toBeOnTheScreen();
  });

  test('a teammate’s assignment that syncs while the picker is open is kept', async () => {
    const booking = buildBooking();
    const {workspace, getAssignments} = await openPicker(booking);
    await pressControl('checkbox', 'Jo Osei');
    workspace.saveRow('bookings', buildAssignedBooking(tom, booking));
    await advanceTime(POLL_INTERVAL_MS);

    await pressButton(/^Save/);

    expect(getAssignments()).toMatchObject([
      {workerId: linkedWorker.id},
      {workerId: tom.id},
    ]);
  });

  test('a worker added from the picker is ticked', async () => {
    await openPicker(buildBooking(), {workers: []});
    await pressButton('Add a worker');
    await typeText('Name', 'Nia Campbell');

    await pressButton('Save worker');

    expect(screen.getByRole('checkbox', {name: 'Nia Campbell'})).toBeChecked();
  });

  test('staff see the workers but cannot assign them', async () => {
    await launchWithWorkers({
      member: {role: 'staff', canBook: true},
      bookings: [buildAssignedBooking(tom)],
    });

    await pressButton(/^Priya Nair, Main/);

    expect(screen.getByText('Tom Ferris')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Assign workers')).toBeNull();
  });
});

describe('My assignments', () => {
  const buildOwnBooking = (date: string) =>
    buildAssignedBooking(linkedWorker, buildTimes('14:00', '16:00', date));

  test('an unlinked member has no section on Today', async () => {
    await launchWithWorkers({workers: [tom]});

    expect(screen.queryByText('My assignments')).toBeNull();
  });

  test('staff see their assignments above the day’s events', async () => {
    await launchWithWorkers({
      member: {role: 'staff'},
      bookings: [buildOwnBooking('2027-06-12')],
    });

    const [firstHeading] = screen.getAllByText(/^(Events|My assignments)$/);
    expect(firstHeading).toHaveTextContent('My assignments');
  });

  test.each([
    ['an ended booking', buildOwnBooking('2027-06-11')],
    [
      'a cancelled booking',
      buildAssignedBooking(linkedWorker, {status: 'cancelled'}),
    ],
    ['another worker’s booking', buildAssignedBooking(tom)],
  ])('%s is left out', async (_description, booking) => {
    await launchWithWorkers({bookings: [booking]});

    expect(screen.getByText('Nothing coming up for you.')).toBeOnTheScreen();
  });

  test('the full list is in date order and reaches beyond the cached months', async () => {
    await launchWithWorkers({
      bookings: ['2031-06-20', '2027-06-20', '2027-06-13'].map(buildOwnBooking),
    });

    await pressButton('See all assignments');

    const [first, second, third] = screen.getAllByLabelText(/^Assigned: /);
    expect(first).toHaveTextContent(/^Tomorrow/);
    expect(second).toHaveTextContent(/^Sun 20 Jun/);
    expect(third).toHaveTextContent(/^Fri 20 Jun 2031/);
  });

  test('the full list is readable offline', async () => {
    const {device} = await launchWithWorkers({
      bookings: [buildOwnBooking('2027-06-13')],
    });
    await act(async () => device.setNetworkConnected(false));

    await pressButton('See all assignments');

    expect(screen.getByLabelText(/^Assigned: /)).toHaveTextContent(/^Tomorrow/);
  });
});
