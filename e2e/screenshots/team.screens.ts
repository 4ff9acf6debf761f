import {createTestMember, createTestVenue} from '../../dev/apiFixtures';
import {removeMember, updateMember} from '../../src/api/members';
import {createWorker} from '../../src/api/workers';
import {getConnection, getDemoAccount, openToday} from '../support/app';
import {getButton, pressButton, typeText} from '../support/interactions';
import {advanceToNextPoll, openSettingsPage} from '../support/settings';
import {failRequests, stallRequests, test} from './capture';

test('Team', async ({page, captureScreen}) => {
  await openSettingsPage(page, getDemoAccount(), /^Team/);
  await page.getByText('Open invites').waitFor();
  await captureScreen('team');
  await pressButton(page, /staff@example.com/);
  await captureScreen('team-member');
  await pressButton(page, 'Close');
  await pressButton(page, 'Invite a teammate');
  await captureScreen('team-invite-role');
  await pressButton(page, 'Close');
  await pressButton(page, /Expires/);
  await captureScreen('team-invite-code');
  await pressButton(page, 'Close');
  await pressButton(page, /staff@example.com/);
  await page.getByRole('switch', {name: 'Take bookings'}).check();
  await stallRequests(page, /members\/./);
  await pressButton(page, 'Save access');
  await captureScreen('team-saving');
});

test('Team as a manager', async ({page, captureScreen}) => {
  await openSettingsPage(page, getDemoAccount('manager'), /^Team/);
  await captureScreen('team-read-only');
});

test('Team when invites fail to load', async ({page, captureScreen}) => {
  await failRequests(page, /invites$/);
  await openSettingsPage(page, getDemoAccount(), /^Team/);
  await captureScreen('team-error', getButton(page, 'Retry'));
});

test('losing access and joining', async ({page, captureScreen}) => {
  const venue = await createTestVenue(getConnection());
  const {client, workspaceId} = venue;
  const manager = await createTestMember(getConnection(), venue, 'manager');
  await openSettingsPage(page, manager, /^Team/);
  await updateMember(client, workspaceId, manager.memberId, {role: 'staff'});
  await advanceToNextPoll(page);
  await getButton(page, 'Go back').waitFor();
  await captureScreen('team-not-permitted');
  await removeMember(client, workspaceId, manager.memberId);
  await advanceToNextPoll(page);
  await getButton(page, 'Continue').waitFor();
  await captureScreen('team-removed');
  await pressButton(page, 'Continue');
  await pressButton(page, /^Join a workspace/);
  await typeText(page, 'Invite code', 'k7m');
  await captureScreen('join');
  await typeText(page, 'Invite code', 'k7m 2qx');
  await page.getByRole('alert').waitFor();
  await captureScreen('join-error');
});

test('assigning workers', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount());
  await page
    .getByRole('button', {name: /guests, Confirmed/})
    .first()
    .click();
  await getButton(page, 'Assign workers').evaluate(button =>
    button.scrollIntoView({block: 'center'}),
  );
  await captureScreen('assign-card');
  await pressButton(page, 'Assign workers');
  await captureScreen('assign-picker');
});

test('My assignments', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount('staff'));
  await page
    .getByText('My assignments')
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen('assignments-today');
  await pressButton(page, 'See all assignments');
  await captureScreen('assignments');
});

test('My assignments when empty', async ({page, captureScreen}) => {
  const venue = await createTestVenue(getConnection());
  const staff = await createTestMember(getConnection(), venue);
  await createWorker(venue.client, venue.workspaceId, {
    name: 'Dana Kim',
    memberId: staff.memberId,
  });
  await openToday(page, staff);
  await captureScreen('assignments-today-empty');
  await pressButton(page, 'See all assignments');
  await captureScreen('assignments-empty');
});
