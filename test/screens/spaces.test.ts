import {act, screen} from '@testing-library/react-native';
import type {TurnaroundRequest, TurnaroundResponse} from '../../src/api/schema';
import {SPACE_COLORS} from '../../src/constants/theme';
import {HttpError, defineWorkspaceRoute} from '../fakeServer/routing';
import {
  MAIN_SPACE_ID,
  buildBooking,
  buildSpace,
  buildTimes,
} from '../support/factories';
import {pressButton, pressControl, typeText} from '../support/interactions';
import {confirmAction, openSettingsPage} from '../support/settings';

const SPACES_ROW = /^Spaces/;

const fillNewSpace = async (name: string) => {
  const venue = await openSettingsPage(SPACES_ROW);
  await pressButton('Add space');
  await typeText('Space name', name);
  return venue;
};

/** Returns the bodies of the apply-turnaround requests, which all get `response`. */
const saveCleanupMinutes = async (response: TurnaroundResponse) => {
  const {server} = await openSettingsPage(SPACES_ROW);
  const requestBodies: TurnaroundRequest[] = [];
  server.addRoute(
    defineWorkspaceRoute<TurnaroundRequest>(
      'POST /spaces/:spaceId/apply-turnaround',
      ({body}) => {
        requestBodies.push(body);
        return response;
      },
    ),
  );
  await pressButton(/^Main/);
  await typeText('Clean-up (minutes)', '30');
  await pressButton('Save space');
  return requestBodies;
};

test('a new space is saved with its capacity, colour and minutes', async () => {
  const {workspace} = await fillNewSpace('Loft');
  await typeText('Capacity', '40');
  await pressControl('radio', 'Blue');
  await typeText('Set-up (minutes)', '20');

  await pressButton('Save space');

  expect(workspace.tables.spaces.at(-1)).toMatchObject({
    name: 'Loft',
    capacity: 40,
    color: SPACE_COLORS.Blue,
    setupMinutes: 20,
    cleanupMinutes: 0,
  });
  expect(screen.getByText('Loft')).toBeOnTheScreen();
});

test('saving again after a lost response makes one space, with the latest name', async () => {
  const {server, workspace} = await fillNewSpace('Lfot');
  server.failNextRequest(/POST .*spaces/, 'lostResponse');
  await pressButton('Save space');
  await typeText('Space name', 'Loft');

  await pressButton('Save space');

  expect(workspace.tables.spaces.map(({name}) => name)).toEqual([
    'Main',
    'Garden',
    'Loft',
  ]);
});

test.each([
  ['Space name', 'garden', 'You already have one with this name'],
  ['Set-up (minutes)', '1441', 'Enter 0 to 1,440'],
  ['Clean-up (minutes)', '1.5', 'Enter 0 to 1,440'],
])('%s refuses %s', async (label, text, expectedError) => {
  await fillNewSpace('Loft');
  await typeText(label, text);

  await pressButton('Save space');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('a server error keeps the form', async () => {
  const {server} = await fillNewSpace('Loft');
  server.failNextRequest(/POST .*spaces/, new HttpError(500, 'internal_error'));

  await pressButton('Save space');

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Loft')).toBeOnTheScreen();
});

test('new minutes list the bookings where they do not fit, and change none yet', async () => {
  const requestBodies = await saveCleanupMinutes({
    updatedCount: 2,
    conflictingBookings: [buildBooking()],
  });

  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  expect(requestBodies).toEqual([{dryRun: true}]);
});

test('accepting the offer applies the minutes', async () => {
  const requestBodies = await saveCleanupMinutes({
    updatedCount: 2,
    conflictingBookings: [],
  });

  await pressButton('Apply to 2 bookings');

  expect(requestBodies).toEqual([{dryRun: true}, {dryRun: false}]);
});

test('new minutes make no offer without future bookings', async () => {
  await saveCleanupMinutes({updatedCount: 0, conflictingBookings: []});

  expect(screen.getByText('Main saved')).toBeOnTheScreen();
  expect(screen.queryByText('Apply to future bookings?')).toBeNull();
});

test('the archive dialog counts future bookings, also beyond the cached months', async () => {
  await openSettingsPage(SPACES_ROW, {
    bookings: ['2027-06-01', '2027-06-20', '2031-06-20'].map(date =>
      buildBooking(buildTimes('14:00', '16:00', date)),
    ),
  });
  await pressButton(/^Main/);

  await pressButton(/^Archive space/);

  expect(screen.getByText(/^It has 2 future bookings/)).toBeOnTheScreen();
});

test('an archived space moves under Archived', async () => {
  const {workspace} = await openSettingsPage(SPACES_ROW);
  await pressButton(/^Main/);

  await confirmAction('Archive space');

  expect(workspace.findRow('spaces', MAIN_SPACE_ID)?.archived).toBe(true);
  expect(screen.getByText('Archived')).toBeOnTheScreen();
});

test('an archived space can be unarchived', async () => {
  const loft = buildSpace({name: 'Loft', archived: true});
  const {workspace} = await openSettingsPage(SPACES_ROW, {
    spaces: [buildSpace(), loft],
  });
  await pressButton(/^Loft/);

  await pressButton(/^Unarchive space/);

  expect(workspace.findRow('spaces', loft.id)?.archived).toBe(false);
});

test('the last active space cannot be archived', async () => {
  await openSettingsPage(SPACES_ROW, {spaces: [buildSpace()]});

  await pressButton(/^Main/);

  expect(screen.getByRole('button', {name: /^Archive space/})).toBeDisabled();
});

test('a manager reads the spaces but cannot change them', async () => {
  await openSettingsPage(SPACES_ROW, {member: {role: 'manager'}});

  expect(screen.getByText('Garden')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

test('Add space is disabled offline', async () => {
  const {device} = await openSettingsPage(SPACES_ROW);

  await act(async () => device.setNetworkConnected(false));

  expect(screen.getByRole('button', {name: 'Add space'})).toBeDisabled();
});
