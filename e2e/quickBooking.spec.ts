import {expect, test, type Page} from '@playwright/test';
import {createTestBooking, createTestVenue} from '../dev/apiFixtures';
import type {BookingCreate} from '../src/api/schema';
import {getConnection, openToday} from './support/app';
import {
  fillQuickBooking,
  getButton,
  pressButton,
  typeText,
} from './support/interactions';

const openFormBesideBooking = async (
  page: Page,
  overrides?: Partial<BookingCreate>,
) => {
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue, overrides);
  await openToday(page, venue);
  await pressButton(page, 'Quick Booking');
};

test('a new booking appears on Today as pending', async ({page}) => {
  await openToday(
    page,
    await createTestVenue(getConnection(), {spaces: [{name: 'Main'}]}),
  );
  await pressButton(page, 'Quick Booking');
  await fillQuickBooking(page, {start: '14:00', end: '16:00'});

  await pressButton(page, 'Save booking');

  await expect(
    getButton(page, /^Sofia Marín, Main, .*14:00–16:00, 30 guests, Pending/),
  ).toBeVisible();
});

test('an overlap in the same space shows the booking and cannot be saved', async ({
  page,
}) => {
  await openFormBesideBooking(page);

  await fillQuickBooking(page, {start: '15:00', end: '17:00'});

  await expect(page.getByRole('alert')).toContainText(
    /Main is taken then.*Priya Nair/,
  );
  await expect(getButton(page, 'Save booking')).toBeDisabled();
});

test('an adjacent booking saves', async ({page}) => {
  await openFormBesideBooking(page);
  await fillQuickBooking(page, {start: '16:00', end: '18:00'});

  await pressButton(page, 'Save booking');

  await expect(
    getButton(page, /^Sofia Marín, Main, .*16:00–18:00/),
  ).toBeVisible();
});

test('an overlapping time in another space saves', async ({page}) => {
  await openFormBesideBooking(page);
  await fillQuickBooking(page, {space: 'Garden', start: '15:00', end: '17:00'});

  await pressButton(page, 'Save booking');

  await expect(
    getButton(page, /^Sofia Marín, Garden, .*15:00–17:00/),
  ).toBeVisible();
});

test('two taps, a name and a guest count make a booking', async ({page}) => {
  await openFormBesideBooking(page);

  await expect(page.getByLabel('Client name')).toBeFocused();
  await page.keyboard.type('Sofia Marín\n');
  await expect(page.getByLabel('Guests', {exact: true})).toBeFocused();
  await page.keyboard.type('20');
  await pressButton(page, 'Save booking');

  await expect(getButton(page, /^Sofia Marín, .*20 guests/)).toBeVisible();
});

test('clean-up refuses a 16:15 start and offers 16:30', async ({page}) => {
  await openFormBesideBooking(page, {cleanupMinutes: 30});
  await fillQuickBooking(page, {start: '16:15', end: '18:15'});
  await expect(getButton(page, 'Save booking')).toBeDisabled();

  await pressButton(page, '16:30–18:30');
  await pressButton(page, 'Save booking');

  await expect(
    getButton(page, /^Sofia Marín, Main, .*16:30–18:30/),
  ).toBeVisible();
});

test('a conflict offers another space at the same time', async ({page}) => {
  await openFormBesideBooking(page);
  await fillQuickBooking(page, {start: '15:00', end: '17:00'});

  await pressButton(page, 'Garden, same time');
  await pressButton(page, 'Save booking');

  await expect(
    getButton(page, /^Sofia Marín, Garden, .*15:00–17:00/),
  ).toBeVisible();
});

test('the price and clean-up time show on the saved booking', async ({
  page,
}) => {
  await openFormBesideBooking(page);
  await fillQuickBooking(page, {start: '17:00', end: '19:00'});
  await pressButton(page, 'More details');
  await typeText(page, 'Price (GBP)', '450');
  await typeText(page, 'Clean-up (minutes)', '45');

  await pressButton(page, 'Save booking');
  await pressButton(page, /^Sofia Marín, Main/);

  await expect(page.getByText('Clean-up until 19:45')).toBeVisible();
  await expect(page.getByText('£450').last()).toBeVisible();
});

test('an earlier client’s details are filled in', async ({page}) => {
  await openFormBesideBooking(page, {clientEmail: 'priya@example.com'});
  await typeText(page, 'Client name', 'pri');

  await pressButton(page, /^Earlier client Priya Nair/);
  await pressButton(page, 'More details');

  await expect(page.getByLabel('Email')).toHaveValue('priya@example.com');
});

test('a second tap does not dismiss the sheet that the first is opening', async ({
  page,
}) => {
  await openToday(page, await createTestVenue(getConnection()));
  await getButton(page, 'Quick Booking').waitFor();
  // The paused clock holds the sheet at the start of its entry animation.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await pressButton(page, 'Quick Booking');
  await page.getByLabel('Client name').waitFor();

  await page.mouse.click(10, 10);
  await page.clock.runFor(1000);
  await page.clock.resume();

  await typeText(page, 'Client name', 'Sofia Marín');
  await expect(page.getByLabel('Client name')).toHaveValue('Sofia Marín');
});
