import {screen} from '@testing-library/react-native';
import type {InviteResponse} from '../../src/api/schema';
import {addInvite} from '../fakeServer/routes/invites';
import {NOW} from '../support/factories';
import {pressButton, typeText} from '../support/interactions';
import {addOtherWorkspace, openSettingsPage} from '../support/settings';

const CODE = 'K7M2QX';

const openJoinWorkspace = async (
  inviteFields: Partial<InviteResponse> = {},
) => {
  const venue = await openSettingsPage(/Profile$/);
  addInvite(addOtherWorkspace(venue.server), {code: CODE, ...inviteFields});
  await pressButton('Join a workspace');
  return venue;
};

test('a code pasted in lower case with spaces opens Today with the invite’s role', async () => {
  await openJoinWorkspace({role: 'manager'});

  await typeText('Invite code', ' k7m 2qx ');

  expect(screen.getByText('Moon Loft')).toBeOnTheScreen();
  expect(screen.getByText('You joined as manager')).toBeOnTheScreen();
});

test.each([
  ['an unknown', {code: 'AAAAAA'}, /^K7M2QX doesn’t match any invite/],
  ['an expired', {expiresAt: NOW}, /^K7M2QX has expired/],
  ['a used', {usedBy: 'member-9'}, /^K7M2QX has already been used/],
])(
  '%s code has its own message',
  async (_description, inviteFields, expectedText) => {
    await openJoinWorkspace(inviteFields);

    await typeText('Invite code', CODE);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('Try again joins after a lost response', async () => {
  const {server} = await openJoinWorkspace();
  server.failNextRequest(/invites\/join/, 'lostResponse');
  await typeText('Invite code', CODE);

  await pressButton('Try again');

  expect(screen.getByText('Moon Loft')).toBeOnTheScreen();
});

test('a code for the active workspace says that the user is already a member', async () => {
  const {workspace} = await openJoinWorkspace();

  await typeText('Invite code', addInvite(workspace).code);

  expect(screen.getByText('You’re already in this team')).toBeOnTheScreen();
  expect(screen.getByText('No events today')).toBeOnTheScreen();
});
