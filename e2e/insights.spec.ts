import {expect, test, type Page} from '@playwright/test';
import {
  createTestBooking,
  createTestVenue,
  type TestVenue,
} from '../dev/apiFixtures';
import {applyTransition, deleteBooking} from '../src/api/bookings';
import {getConnection, openToday} from './support/app';
import {getButton, openTab, pressButton} from './support/interactions';

const openInsights = async (page: Page, venue: TestVenue, name: string) => {
  await openToday(page, venue);
  await openTab(page, 'Settings');
  await pressButton(page, name);
};

const createVenueWithDeletedBooking = async () => {
  const venue = await createTestVenue(getConnection());
  const {id, version} = await createTestBooking(venue);
  await deleteBooking(venue.client, venue.workspaceId, id, {version});
  return venue;
};

test('Reports shows the money received and due', async ({page}) => {
  const venue = await createTestVenue(getConnection());
  const {id, version} = await createTestBooking(venue, {totalPrice: '1000'});
  await applyTransition(
    venue.client,
    venue.workspaceId,
    id,
    'mark-deposit-paid',
    {version, depositAmount: '200'},
  );

  await openInsights(page, venue, 'Reports');

  await expect(page.getByRole('radio', {name: 'Received, £200'})).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Due, £800'})).toBeVisible();
});

test('Activity brings a deleted booking back', async ({page}) => {
  await openInsights(page, await createVenueWithDeletedBooking(), 'Activity');

  await pressButton(page, 'Bring back');

  await expect(getButton(page, 'Bring back')).toBeHidden();
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await expect(getButton(page, /^Priya Nair, Main/)).toBeVisible();
});

test('Activity shows the booking that has taken a deleted booking’s time', async ({
  page,
}) => {
  const venue = await createVenueWithDeletedBooking();
  await createTestBooking(venue, {clientName: 'Omar Reid'});
  await openInsights(page, venue, 'Activity');

  await pressButton(page, 'Bring back');

  await expect(page.getByRole('alert')).toContainText(/now taken.*Omar Reid/);
});
