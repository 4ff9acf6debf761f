import {expect, test, type Page} from '@playwright/test';
import {createTestBooking, createTestVenue} from '../dev/apiFixtures';
import {getConnection, openToday} from './support/app';
import {pressButton, typeText} from './support/interactions';

const openVenueWithReturningClient = async (page: Page) => {
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue, {clientName: 'José'});
  await createTestBooking(venue, {
    clientName: 'José',
    clientPhone: '+447700900123',
    start: '2025-03-01T14:00:00Z',
    end: '2025-03-01T16:00:00Z',
  });
  await openToday(page, venue);
};

const getResults = (page: Page) =>
  page.getByRole('button', {name: /^José, Main/});

test('a name without its accent finds bookings over all dates', async ({
  page,
}) => {
  await openVenueWithReturningClient(page);
  await pressButton(page, 'Search');

  await typeText(page, 'Name, phone, email or notes', 'jose');

  await expect(getResults(page)).toHaveCount(2);
});

test('a national phone number finds its booking', async ({page}) => {
  await openVenueWithReturningClient(page);
  await pressButton(page, 'Search');

  await typeText(page, 'Name, phone, email or notes', '07700 900123');

  await expect(getResults(page)).toHaveAccessibleName(/1 Mar 2025/);
});

test('Booking detail leads to the client’s other bookings', async ({page}) => {
  await openVenueWithReturningClient(page);
  await pressButton(page, /^José, Main/);

  await pressButton(page, 'Other bookings');

  await expect(getResults(page)).toHaveAccessibleName(/1 Mar 2025/);
});
