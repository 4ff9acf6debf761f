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
  await page.getByRole('heading', {name: 'Upcoming'}).waitFor();
  await captureScreen('search-results');
  await typeText(page, SEARCH_LABEL, 'zebra');
  await page.getByText('No bookings found').waitFor();
  await captureScreen('search-empty');
  await page.context().setOffline(true);
  await typeText(page, SEARCH_LABEL, 'vegan');
  await page.getByText('Upcoming').waitFor();
  await captureScreen('search-offline');
});

test('a client’s other bookings', async ({page, captureScreen}) => {
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue);
  await openToday(page, venue);
  await pressButton(page, /^Priya Nair, Main/);
  await pressButton(page, 'Other bookings');
  await page.getByText('No other bookings').waitFor();
  await captureScreen('client-bookings-empty');
  for (const [start, end] of [
    ['2026-06-13T14:00:00Z', '2026-06-13T16:00:00Z'],
    ['2027-09-04T10:00:00Z', '2027-09-04T12:00:00Z'],
    ['2027-09-04T18:00:00Z', '2027-09-04T23:00:00Z'],
  ]) {
    await createTestBooking(venue, {start, end});
  }
  await page.getByText(/(23:00|11:00\sPM)$/i).waitFor();
  await captureScreen('client-bookings');
});

test('Reports and Activity', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount());
  await openTab(page, 'Settings');
  await pressButton(page, 'Reports');
  await page.getByText('Whole year').waitFor();
  await captureScreen('reports');
  await page.getByRole('radio', {name: /^Received/}).click();
  await pressButton(page, 'Change period');
  await captureScreen('reports-period');
  await page.getByRole('radio', {name: 'June', exact: true}).click();
  await page.getByText(/Not counted above/).scrollIntoViewIfNeeded();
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
  await pressButton(page, 'Back');
  await failRequests(page, /activity/);
  await pressButton(page, 'Activity');
  await page.getByText('Retry').waitFor();
  await captureScreen('activity-error');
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
