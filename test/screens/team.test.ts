import {screen} from '@testing-library/react-native';
import type {Member} from '../../src/domain/types';
import {HttpError} from '../fakeServer/routing';
import {buildMember} from '../support/factories';
import {pressButton, pressControl} from '../support/interactions';
import {
  confirmAction,
  createTeamVenue,
  launchOnSettingsPage,
  openSettingsPage,
  turnOnSwitch,
} from '../support/settings';

const openMemberSheet = async (overrides: Partial<Member> = {}) => {
  const teammate = buildMember(overrides);
  const {workspace} = await openSettingsPage(/^Team/, {teammates: [teammate]});
  await pressButton(/^Dana Kim/);
  return {getTeammate: () => workspace.findRow('members', teammate.id)};
};

const createManagerInvite = async () => {
  const venue = await openSettingsPage(/^Team/);
  await pressButton('Invite a teammate');
  await pressControl('radio', /^Manager/);
  await pressButton('Create invite code');
  return {...venue, code: venue.workspace.invites[0].code};
};

test('Share sends the code with the workspace’s name', async () => {
  const {device, code} = await createManagerInvite();

  await pressButton('Share');

  expect(device.sharedTexts).toEqual([
    expect.stringMatching(new RegExp(`^Join Sunny Hall.*\n${code}\n`, 's')),
  ]);
});

test('a new invite is listed with its role and expiry', async () => {
  const {code} = await createManagerInvite();

  await pressButton('Close');

  expect(
    screen.getByLabelText(`${code} · Manager, Expires Sat 19 Jun, 13:20`),
  ).toBeOnTheScreen();
});

test('a revoked invite leaves the list', async () => {
  const {code} = await createManagerInvite();
  await pressButton('Close');
  await pressButton(`Revoke ${code}`);

  await pressButton('Revoke invite');

  expect(screen.getByText('No open invites')).toBeOnTheScreen();
});

test('Retry loads the invites after a failure', async () => {
  const {server, device} = createTeamVenue();
  server.failNextRequest(/invites/, new HttpError(500, 'internal_error'));
  await launchOnSettingsPage(device, /^Team/);

  await pressButton('Retry');

  expect(screen.getByText('No open invites')).toBeOnTheScreen();
});

test.each([
  ['Take bookings', {canBook: true, canEditPayments: false}],
  ['Record payments', {canBook: false, canEditPayments: true}],
])(
  'the switch %s grants only its permission',
  async (label, expectedAccess) => {
    const {getTeammate} = await openMemberSheet();
    turnOnSwitch(label);

    await pressButton('Save access');

    expect(getTeammate()).toMatchObject(expectedAccess);
  },
);

test('a manager who becomes staff keeps neither permission', async () => {
  const {getTeammate} = await openMemberSheet({
    role: 'manager',
    canBook: true,
    canEditPayments: true,
  });
  await pressControl('radio', /^Staff/);

  await pressButton('Save access');

  expect(getTeammate()).toMatchObject({
    role: 'staff',
    canBook: false,
    canEditPayments: false,
  });
});

test('a removed member leaves the list', async () => {
  await openMemberSheet();

  await confirmAction('Remove from team');

  expect(screen.getByText('Dana Kim was removed')).toBeOnTheScreen();
  expect(screen.queryByText(/dana@example.com/)).toBeNull();
});

test('after a transfer the former owner can only read Team', async () => {
  const {getTeammate} = await openMemberSheet();

  await confirmAction('Transfer ownership');

  expect(getTeammate()?.role).toBe('owner');
  expect(screen.getByText(/^Only the owner can invite/)).toBeOnTheScreen();
});
