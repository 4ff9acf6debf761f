import {expect, test as baseTest, type Page} from '@playwright/test';
import {
  createAccount,
  createTestBooking,
  createTestMember,
  createTestVenue,
} from '../dev/apiFixtures';
import {getConnection, openApp, openToday, storeSession} from './support/app';
import {
  getButton,
  openTab,
  pressButton,
  typeText,
} from './support/interactions';
import {advanceToNextPoll, openSettingsPage} from './support/settings';

/** `page` is the owner's phone, and `staffPage` is a second phone with its own storage. */
const test = baseTest.extend<{staffPage: Page}>({
  staffPage: async ({browser}, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

const openBothPhones = async (
  ownerPage: Page,
  staffPage: Page,
  rowName: RegExp,
) => {
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue);
  await openToday(staffPage, await createTestMember(getConnection(), venue));
  await openSettingsPage(ownerPage, venue, rowName);
};

test('invited staff get no Quick Booking, and only Profile and Sign out', async ({
  page,
  staffPage,
}) => {
  await openSettingsPage(page, await createTestVenue(getConnection()), /^Team/);
  await pressButton(page, 'Invite a teammate');
  await pressButton(page, 'Create invite code');
  const code = await page
    .getByRole('img', {name: /^Invite code/})
    .textContent();
  await storeSession(
    staffPage,
    await createAccount(getConnection(), 'Dana Kim'),
  );
  await openApp(staffPage);
  await pressButton(staffPage, /^Join a workspace/);

  await typeText(staffPage, 'Invite code', code!.toLowerCase());

  await expect(staffPage.getByText('No events today')).toBeVisible();
  await expect(getButton(staffPage, 'Quick Booking')).toBeHidden();
  await openTab(staffPage, 'Settings');
  await expect(staffPage.getByRole('button')).toHaveText([
    /Staff · Sunny HallProfile$/,
    'Sign out',
  ]);
});

test('a granted permission reaches the staff member’s phone', async ({
  page,
  staffPage,
}) => {
  await openBothPhones(page, staffPage, /^Team/);
  await pressButton(page, /^Dana Kim/);
  await page.getByRole('switch', {name: 'Take bookings'}).click();

  await pressButton(page, 'Save access');

  await expect(page.getByText('Dana Kim’s access saved')).toBeVisible();
  await advanceToNextPoll(staffPage);
  await expect(getButton(staffPage, 'Quick Booking')).toBeVisible();
});

test('a linked worker’s assignment shows under My assignments', async ({
  page,
  staffPage,
}) => {
  await openBothPhones(page, staffPage, /^Personnel/);
  await pressButton(page, 'Add worker');
  await pressButton(page, /^Team member/);
  await pressButton(page, /^Dana Kim/);
  await pressButton(page, 'Save worker');
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await pressButton(page, /^Priya Nair, Main/);
  await pressButton(page, 'Assign workers');
  await page.getByRole('checkbox', {name: 'Dana Kim'}).click();
  await typeText(page, 'Task for Dana Kim', 'Welcome drinks');

  await pressButton(page, 'Save 1 worker');

  await expect(page.getByText('Workers saved')).toBeVisible();
  await advanceToNextPoll(staffPage);
  await expect(staffPage.getByText('My assignments')).toBeVisible();
  await expect(
    getButton(staffPage, /^Welcome drinks: Priya Nair/),
  ).toBeVisible();
});

test('a removed member is told, and their phone keeps no booking', async ({
  page,
  staffPage,
}) => {
  await openBothPhones(page, staffPage, /^Team/);
  await pressButton(page, /^Dana Kim/);
  await pressButton(page, 'Remove from team');
  await page.getByText('Remove Dana Kim?').waitFor();

  await pressButton(page, 'Remove from team');

  await expect(page.getByText('Dana Kim was removed')).toBeVisible();
  await advanceToNextPoll(staffPage);
  await expect(
    staffPage.getByText('You’re no longer in Sunny Hall'),
  ).toBeVisible();
  await expect
    .poll(() => staffPage.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Priya Nair');
});
