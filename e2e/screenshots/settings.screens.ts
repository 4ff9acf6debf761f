import {createTestBooking, createTestVenue} from '../../dev/apiFixtures';
import {deleteEventType} from '../../src/api/eventTypes';
import {getSnapshot} from '../../src/api/sync';
import {getConnection, getDemoAccount, openToday} from '../support/app';
import {
  getButton,
  openTab,
  pressButton,
  typeText,
} from '../support/interactions';
import {openSettingsPage} from '../support/settings';
import {test} from './capture';

for (const role of ['owner', 'staff'] as const) {
  test(`Settings and Profile as ${role}`, async ({page, captureScreen}) => {
    await openToday(page, getDemoAccount(role));
    await openTab(page, 'Settings');
    await captureScreen(`settings-${role}`);
    await pressButton(page, /Profile$/);
    await captureScreen(`profile-${role}`);
  });
}

test('Profile actions', async ({page, context, captureScreen}) => {
  await openSettingsPage(page, getDemoAccount('staff'), /Profile$/);
  await pressButton(page, 'Edit your name');
  await captureScreen('profile-name');
  await pressButton(page, 'Close');
  await pressButton(page, /^Leave workspace/);
  await captureScreen('profile-leave');
  await pressButton(page, 'Cancel');
  await context.setOffline(true);
  await captureScreen('profile-offline');
});

test('Spaces', async ({page, captureScreen}) => {
  const venue = await createTestVenue(getConnection(), {
    spaces: [
      {name: 'Main Hall', capacity: 180},
      {name: 'Garden', capacity: 60, setupMinutes: 30, cleanupMinutes: 90},
      {name: 'The Old Orangery and Terrace by the Boating Lake'},
    ],
  });
  for (const [clientName, startHour] of [
    ['Priya Nair', 14],
    ['Amara & Tom', 16],
    ['Sofia Marín', 20],
  ] as const) {
    await createTestBooking(venue, {
      clientName,
      start: `2027-06-19T${startHour}:00:00Z`,
      end: `2027-06-19T${startHour + 2}:00:00Z`,
    });
  }
  await openSettingsPage(page, venue, /^Spaces/);
  await captureScreen('spaces');
  await pressButton(page, /^Main Hall/);
  await captureScreen('spaces-edit');
  await typeText(page, 'Clean-up (minutes)', '30');
  await pressButton(page, 'Save space');
  await getButton(page, 'Apply to 2 bookings').waitFor();
  await captureScreen('spaces-turnaround');
  await pressButton(page, 'Apply to 2 bookings');
  await page.getByText('2 bookings updated').waitFor();
  await pressButton(page, /^Main Hall/);
  await pressButton(page, /^Archive space, /);
  await page.getByText('Archive Main Hall?').waitFor();
  await captureScreen('spaces-archive');
  await pressButton(page, 'Archive space');
  await page.getByText('Edit space').waitFor({state: 'hidden'});
  await page.context().setOffline(true);
  await captureScreen('spaces-offline');
});

test('Personnel', async ({page, captureScreen}) => {
  await openSettingsPage(page, getDemoAccount(), /^Personnel/);
  await captureScreen('personnel');
  await pressButton(page, /^Sam Whitlock/);
  await captureScreen('personnel-edit');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add worker');
  await captureScreen('personnel-new');
});

test('Event types', async ({page, captureScreen}) => {
  await openSettingsPage(page, getDemoAccount(), /^Event types/);
  await captureScreen('event-types');
  await pressButton(page, 'Birthday');
  await typeText(page, 'Name', 'Wedding');
  await pressButton(page, 'Save');
  await captureScreen('event-types-edit');
});

test('empty lists', async ({page, captureScreen}) => {
  const venue = await createTestVenue(getConnection());
  const {client, workspaceId} = venue;
  for (const {id} of (await getSnapshot(client, workspaceId)).eventTypes) {
    await deleteEventType(client, workspaceId, id);
  }
  await openSettingsPage(page, venue, /^Personnel/);
  await captureScreen('personnel-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Event types/);
  await captureScreen('event-types-empty');
});

test('Business details', async ({page, captureScreen}) => {
  await openSettingsPage(page, getDemoAccount(), /^Business details/);
  await captureScreen('business');
  await pressButton(page, /^Closes/);
  await captureScreen('business-closing-time');
  await pressButton(page, 'Close');
  await pressButton(page, /^Time zone/);
  await typeText(page, 'Search', 'New York');
  await pressButton(page, /^New York/);
  await captureScreen('business-time-zone');
  await pressButton(page, /^Delete workspace/);
  await captureScreen('business-delete');
});
