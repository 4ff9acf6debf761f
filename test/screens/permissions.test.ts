import {screen} from '@testing-library/react-native';
import type {Member} from '../../src/domain/types';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import type {FakeWorkspace} from '../fakeServer/FakeWorkspace';
import {advanceTime, launchSignedInApp} from '../support/app';
import {MEMBER_ID, buildBooking} from '../support/factories';
import {pressButton, pressControl, typeText} from '../support/interactions';
import {listCacheKeys, openSettingsPage} from '../support/settings';

const changeOwnMembership = (
  workspace: FakeWorkspace,
  changes: Partial<Member>,
) =>
  workspace.saveRow('members', {
    ...workspace.findRow('members', MEMBER_ID)!,
    ...changes,
  });

const launchAndRemoveMember = async () => {
  const venue = await launchSignedInApp({
    member: {role: 'staff'},
    bookings: [buildBooking()],
  });
  changeOwnMembership(venue.workspace, {status: 'removed'});
  await advanceTime(POLL_INTERVAL_MS);
  return venue;
};

test('staff can press only Profile and Sign out in Settings', async () => {
  await launchSignedInApp({member: {role: 'staff'}});

  await pressControl('tab', 'Settings');

  const [profile, signOut, ...otherButtons] = screen.getAllByRole('button');
  expect(profile).toHaveAccessibleName('Jo Osei, Staff · Sunny Hall, Profile');
  expect(signOut).toHaveAccessibleName('Sign out');
  expect(otherButtons).toHaveLength(0);
});

test('Profile lists the permissions of a staff member', async () => {
  await launchSignedInApp({member: {role: 'staff', canBook: true}});

  await pressControl('tab', 'Settings');
  await pressButton(/Jo Osei/);

  expect(screen.root).toHaveTextContent(
    /Take bookingsAllowedRecord paymentsOff\./,
  );
});

test('a manager has no Business details', async () => {
  await launchSignedInApp({member: {role: 'manager'}});

  await pressControl('tab', 'Settings');

  expect(screen.getByText('Personnel')).toBeOnTheScreen();
  expect(screen.queryByText('Business details')).toBeNull();
});

test('a manager reads Team without invites', async () => {
  const {server} = await openSettingsPage(/^Team/, {member: {role: 'manager'}});

  expect(screen.getByText('Jo Osei (you)')).toBeOnTheScreen();
  expect(screen.queryByText('Invite a teammate')).toBeNull();
  expect(server.countRequests(/invites/)).toBe(0);
});

test('a granted permission shows Quick Booking after the next sync', async () => {
  const {workspace} = await launchSignedInApp({member: {role: 'staff'}});
  expect(screen.queryByText('Quick Booking')).toBeNull();
  changeOwnMembership(workspace, {canBook: true});

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('Quick Booking')).toBeOnTheScreen();
});

test('a 403 refreshes the permissions and hides the action', async () => {
  const {workspace} = await openSettingsPage(/^Personnel/, {
    member: {role: 'manager'},
  });
  await pressButton('Add worker');
  await typeText('Name', 'Tom Ferris');
  changeOwnMembership(workspace, {role: 'staff'});

  await pressButton('Save worker');
  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByText('You no longer have access')).toBeOnTheScreen();
  expect(screen.queryByText('Add worker')).toBeNull();
});

test('a removed member is told so', async () => {
  await launchAndRemoveMember();

  expect(screen.getByText('You’re no longer in Sunny Hall')).toBeOnTheScreen();
});

test('a removed member’s cache is cleared', async () => {
  const {device, store} = await launchAndRemoveMember();

  expect(listCacheKeys(device)).toEqual([]);
  expect(store.getState().cache.bookings).toEqual({});
});

test('a removed member continues to Get Started', async () => {
  await launchAndRemoveMember();

  await pressButton('Continue');

  expect(screen.getByText('Join a workspace')).toBeOnTheScreen();
});
