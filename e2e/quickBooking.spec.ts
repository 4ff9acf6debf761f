import {expect, test, type Page} from '@playwright/test';
import {createTestBooking, createTestVenue} from '../dev/apiFixtures';
import {getConnection, openToday} from './support/app';
import {fillQuickBooking, getButton, pressButton} from './support/interactions';

const openFormBesideBooking = async (page: Page) => {
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue);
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
