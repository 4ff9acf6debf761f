import {screen} from '@testing-library/react-native';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {defineWorkspaceRoute} from '../fakeServer/routing';
import {advanceTime} from '../support/app';
import {USER_ID, buildBooking, buildMember} from '../support/factories';
import {pressButton, typeText} from '../support/interactions';
import {
  addOtherWorkspace,
  confirmAction,
  createTeamVenue,
  launchOnSettingsPage,
  listCacheKeys,
  openSettingsPage,
} from '../support/settings';

const PROFILE_ROW = /Profile$/;
const owner = buildMember({role: 'owner'});

const openProfileAsStaff = () =>
  openSettingsPage(PROFILE_ROW, {member: {role: 'staff'}, teammates: [owner]});

test('Sign out returns to sign-in', async () => {
  await openSettingsPage(/^Sign out/);

  expect(screen.getByText('Email me a code')).toBeOnTheScreen();
});

test('a new name is saved and shown', async () => {
  await openSettingsPage(PROFILE_ROW);
  await pressButton('Edit your name');
  await typeText('Name', ' Jo Mensah ');

  await pressButton('Save');

  expect(screen.getByText('Jo Mensah')).toBeOnTheScreen();
});

test('switching workspace opens its Today, without the other’s bookings', async () => {
  const {server, device} = createTeamVenue({bookings: [buildBooking()]});
  const loft = addOtherWorkspace(server);
  loft.saveRow('members', buildMember({userId: USER_ID}));
  loft.saveRow(
    'bookings',
    buildBooking({clientName: 'Sofia Marín', status: 'confirmed'}),
  );
  await launchOnSettingsPage(device, PROFILE_ROW);

  await pressButton('Moon Loft, Staff, Switch');

  expect(screen.getByText('Sofia Marín')).toBeOnTheScreen();
  expect(screen.queryByText('Priya Nair')).toBeNull();
});

test('leaving clears the cache and shows no removal notice', async () => {
  const {device} = await openProfileAsStaff();

  await confirmAction('Leave workspace');

  expect(screen.getByText('Let’s get you set up')).toBeOnTheScreen();
  expect(listCacheKeys(device)).toEqual([]);
});

test('a sync that overtakes the response to leaving shows no removal notice', async () => {
  const {server} = await openProfileAsStaff();
  server.addRoute(
    defineWorkspaceRoute('DELETE /members/:id', ({workspace, member}) => {
      workspace.saveRow('members', {...member, status: 'removed'});
      return new Promise(() => {});
    }),
  );
  await confirmAction('Leave workspace');

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('Let’s get you set up')).toBeOnTheScreen();
});

test.each(['Leave workspace', 'Delete account'])(
  '%s asks an owner with teammates to transfer ownership',
  async title => {
    await openSettingsPage(PROFILE_ROW, {teammates: [buildMember()]});

    expect(
      screen.getByRole('button', {
        name: `${title}, Transfer ownership in Team first.`,
      }),
    ).toBeDisabled();
  },
);

test('deleting an account names the workspaces that go with it', async () => {
  await openSettingsPage(PROFILE_ROW);

  await pressButton('Delete account');

  expect(
    screen.getByText(/bookings included: Sunny Hall\.$/),
  ).toBeOnTheScreen();
});

test('a deleted account is signed out', async () => {
  const {server} = await openProfileAsStaff();

  await confirmAction('Delete account');

  expect(server.database.accounts).toEqual([]);
  expect(screen.getByText('Email me a code')).toBeOnTheScreen();
});

test('an account that owns another team is not deleted, and the toast says why', async () => {
  const {server} = await openSettingsPage(PROFILE_ROW);
  const loft = addOtherWorkspace(server);
  loft.saveRow('members', buildMember({userId: USER_ID, role: 'owner'}));
  loft.saveRow('members', buildMember());

  await confirmAction('Delete account');

  expect(screen.getByText(/Transfer its ownership first/)).toBeOnTheScreen();
});
