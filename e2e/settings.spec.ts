import {expect, test} from '@playwright/test';
import {createTestBooking, createTestVenue} from '../dev/apiFixtures';
import {getSnapshot} from '../src/api/sync';
import {getConnection} from './support/app';
import {
  getButton,
  openTab,
  pressButton,
  typeText,
} from './support/interactions';
import {openSettingsPage} from './support/settings';

test('a space’s new clean-up time reaches the future bookings where it fits', async ({
  page,
}) => {
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue);
  await createTestBooking(venue, {
    clientName: 'Sofia Marín',
    start: '2027-06-12T16:00:00Z',
    end: '2027-06-12T18:00:00Z',
  });
  await openSettingsPage(page, venue, /^Spaces/);
  await pressButton(page, /^Main/);
  await typeText(page, 'Clean-up (minutes)', '30');
  await pressButton(page, 'Save space');
  await expect(getButton(page, /^Priya Nair/)).toBeVisible();

  await pressButton(page, 'Apply to 1 booking');

  await expect(page.getByText('1 booking updated')).toBeVisible();
  const {bookings} = await getSnapshot(venue.client, venue.workspaceId);
  expect(
    Object.fromEntries(
      bookings.map(booking => [booking.clientName, booking.cleanupMinutes]),
    ),
  ).toEqual({
    'Priya Nair': 0,
    'Sofia Marín': 30,
  });
});

test('a user creates a second workspace and switches back to the first', async ({
  page,
}) => {
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue);
  await openSettingsPage(page, venue, /Profile$/);
  await pressButton(page, 'Create a workspace');
  await typeText(page, 'Business name', 'Moon Loft');
  await typeText(page, 'Space name', 'Loft');
  await pressButton(page, 'Create workspace');
  await expect(page.getByText('No events today')).toBeVisible();
  await openTab(page, 'Settings');
  await pressButton(page, /Moon Loft, Profile$/);

  await pressButton(page, 'Sunny Hall, Owner, Switch');

  await expect(getButton(page, /^Priya Nair, Main/)).toBeVisible();
});
