import type {Page} from '@playwright/test';
import {createTestBooking, createTestVenue} from '../../dev/apiFixtures';
import type {NotificationPermission} from '../../src/platform/LocalNotifier';
import {getConnection, getDemoAccount, openToday} from '../support/app';
import {
  getButton,
  openTab,
  pickValue,
  pressButton,
  typeText,
} from '../support/interactions';
import {failRequests, stallRequests, test} from './capture';

const setPermission = (page: Page, permission: NotificationPermission) =>
  page.addInitScript(value => {
    localStorage.notificationPermission = value;
  }, permission);

const addReminder = async (page: Page, title: string) => {
  await pressButton(page, 'Add a reminder');
  await typeText(page, 'Title', title);
  await pressButton(page, 'Save reminder');
  await page.getByText('New reminder').waitFor({state: 'hidden'});
};

test('Reminders', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount());
  await getButton(page, /overdue from before today/).scrollIntoViewIfNeeded();
  await captureScreen('reminders-today');
  await openTab(page, 'Reminders');
  await captureScreen('reminders');
  await page.clock.fastForward('10:00');
  await captureScreen('reminders-notification');
  await pressButton(page, /^Notification: /);
  await captureScreen('reminders-edit');
  await pressButton(page, /^Booking, /);
  await captureScreen('reminders-booking-picker');
});

test('a first reminder', async ({page, captureScreen}) => {
  await openToday(page, await createTestVenue(getConnection()));
  await openTab(page, 'Reminders');
  await captureScreen('reminders-empty');
  await pressButton(page, 'Add a reminder');
  await captureScreen('reminders-new');
  await pickValue(page, 'Time', '08:05');
  await pressButton(page, 'Save reminder');
  await captureScreen('reminders-invalid');
});

test('reminders offline', async ({page, context, captureScreen}) => {
  await openToday(page, await createTestVenue(getConnection()));
  await openTab(page, 'Reminders');
  await addReminder(page, 'Unlock the side gate');
  await context.setOffline(true);
  await addReminder(
    page,
    'Ask the Featherstonehaugh-Cholmondeley family whether the string quartet needs parking, a meal and somewhere to change',
  );
  await page.getByRole('checkbox', {name: 'Unlock the side gate'}).click();
  await captureScreen('reminders-offline');
  await openTab(page, 'Settings');
  await page.clock.fastForward(7000);
  await pressButton(page, 'Sign out');
  await captureScreen('reminders-sign-out');
  await pressButton(page, 'Stay signed in');
  await openTab(page, 'Reminders');
  await page.route(/reminders\/./, route =>
    route.fulfill({status: 404, json: {code: 'not_found', message: ''}}),
  );
  await context.setOffline(false);
  await getButton(page, 'Dismiss').waitFor();
  await captureScreen('reminders-refused', page.getByRole('alert').last());
  await openTab(page, 'Today');
  await captureScreen(
    'reminders-today-without-events',
    page.getByRole('checkbox').first(),
  );
});

test('first load of reminders', async ({page, captureScreen}) => {
  await stallRequests(page, /me\/reminders/);
  await openToday(page, getDemoAccount());
  await openTab(page, 'Reminders');
  await captureScreen('reminders-loading');
  await failRequests(page, /me\/reminders/);
  await page.reload();
  await openTab(page, 'Reminders');
  await getButton(page, 'Retry').waitFor();
  await captureScreen('reminders-error');
});

test('a booking’s reminders', async ({page, captureScreen}) => {
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue);
  await openToday(page, venue);
  await pressButton(page, /^Priya Nair, Main/);
  await pressButton(page, 'Remind me');
  await typeText(page, 'Title', 'Check the cake delivery');
  await captureScreen('reminders-remind-me');
  await pressButton(page, 'Save reminder');
  await page.getByText('Reminder saved').waitFor();
  await page.clock.fastForward(4000);
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await captureScreen('reminders-booking');
});

for (const [permission, tab] of [
  ['denied', 'Settings'],
  ['inexact', 'Settings'],
  ['undetermined', 'Reminders'],
] as const) {
  test(`notifications ${permission}`, async ({page, captureScreen}) => {
    await setPermission(page, permission);
    await openToday(page, getDemoAccount('staff'));
    await openTab(page, tab);
    await captureScreen(`reminders-permission-${permission}`);
  });
}
