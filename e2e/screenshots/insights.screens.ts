import {createTestBooking, createTestVenue} from '../../dev/apiFixtures';
import {deleteBooking} from '../../src/api/bookings';
import {getConnection, getDemoAccount, openToday} from '../support/app';
import {openTab, pressButton, typeText} from '../support/interactions';
import {failRequests, stallRequests, test} from './capture';

const SEARCH_LABEL = 'Name, phone, email or notes';

test('Search', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount());
  await pressButton(page, 'Search');
  await captureScreen('search-start');
  await typeText(page, SEARCH_LABEL, 'jose');
  await page.getByText('Upcoming').waitFor();
  await captureScreen('search-results');
  await typeText(page, SEARCH_LABEL, 'zebra');
  await page.getByText('No bookings found').waitFor();
  await captureScreen('search-empty');
  await page.context().setOffline(true);
  await typeText(page, SEARCH_LABEL, 'vegan');
  await page.getByText('Upcoming').waitFor();
  await captureScreen('search-offline');
});

test('Reports and Activity', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount());
  await openTab(page, 'Settings');
  await pressButton(page, 'Reports');
  await page.getByText('Whole year').waitFor();
  await captureScreen('reports');
  await page.getByRole('radio', {name: /^Received/}).click();
  await page.getByRole('radio', {name: /^June/}).click();
  await captureScreen('reports-month');
  await pressButton(page, 'Previous year');
  await page.getByText('No bookings in 2026').waitFor();
  await captureScreen('reports-empty');
  await failRequests(page, /reports/);
  await pressButton(page, 'Previous year');
  await captureScreen('reports-error');
  await stallRequests(page, /reports/);
  await pressButton(page, 'Retry');
  await captureScreen('reports-loading');
  await pressButton(page, 'Back');
  await pressButton(page, 'Activity');
  await page
    .getByText(/^Jo Osei at/)
    .first()
    .waitFor();
  await captureScreen('activity');
});

test('Activity with a deleted booking', async ({page, captureScreen}) => {
  const venue = await createTestVenue(getConnection());
  await openToday(page, venue);
  await openTab(page, 'Settings');
  await pressButton(page, 'Activity');
  await page.getByText('No activity yet').waitFor();
  await captureScreen('activity-empty');
  const {id, version} = await createTestBooking(venue);
  await deleteBooking(venue.client, venue.workspaceId, id, {version});
  await createTestBooking(venue, {clientName: 'Omar Reid'});
  await pressButton(page, 'Bring back');
  await page.getByRole('alert').waitFor();
  await captureScreen('activity-deleted');
});
