import {expect, test, type Page} from '@playwright/test';
import {createTestBooking, createTestVenue} from '../dev/apiFixtures';
import {listReminders} from '../src/api/reminders';
import {getConnection, openToday} from './support/app';
import {selectView} from './support/calendar';
import {
  getButton,
  openTab,
  pickValue,
  pressButton,
  typeText,
} from './support/interactions';

const TITLE = 'Call the florist';
/** Two minutes after the clocks start. */
const DUE_AT = '2027-06-12T12:22:00Z';

const addReminder = async (page: Page) => {
  await openTab(page, 'Reminders');
  await pressButton(page, 'Add a reminder');
  await typeText(page, 'Title', TITLE);
  await pickValue(page, 'Time', '12:22');
  await pressButton(page, 'Save reminder');
  await expect(page.getByText('Reminder saved')).toBeVisible();
};

test('offline, the calendar shows saved bookings and Quick Booking is disabled', async ({
  page,
  context,
}) => {
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue);
  await openToday(page, venue);

  await context.setOffline(true);

  await expect(getButton(page, 'Quick Booking')).toBeDisabled();
  await openTab(page, 'Calendar');
  await selectView(page, 'Day');
  await expect(page.getByRole('alert')).toContainText(
    'Offline, showing saved data',
  );
  await expect(getButton(page, /^Priya Nair, Main, /)).toBeVisible();
});

test('a reminder saved offline syncs once back online', async ({
  page,
  context,
}) => {
  const venue = await createTestVenue(getConnection());
  await openToday(page, venue);
  await context.setOffline(true);
  await addReminder(page);
  await expect(
    getButton(page, `${TITLE}, 12:22 · Waiting to sync`),
  ).toBeVisible();
  expect(await listReminders(venue.client)).toEqual([]);

  await context.setOffline(false);

  await expect
    .poll(() => listReminders(venue.client))
    .toMatchObject([{title: TITLE, dueAt: DUE_AT}]);
  await expect(getButton(page, `${TITLE}, 12:22`)).toBeVisible();
});

test('a reminder due in two minutes fires a notification at its due time', async ({
  page,
}) => {
  await openToday(page, await createTestVenue(getConnection()));
  await addReminder(page);
  const notification = getButton(page, `Notification: ${TITLE}`);
  await page.clock.pauseAt(Date.parse(DUE_AT) - 1000);
  await expect(notification).toBeHidden();

  await page.clock.runFor(2000);

  await expect(notification).toBeVisible();
});

test('a press on the notification opens its reminder', async ({page}) => {
  await openToday(page, await createTestVenue(getConnection()));
  await addReminder(page);
  await openTab(page, 'Settings');
  await page.clock.fastForward('02:00');

  await pressButton(page, `Notification: ${TITLE}`);

  await expect(page.getByLabel('Title')).toHaveValue(TITLE);
});
