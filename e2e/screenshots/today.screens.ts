import {createTestBooking, createTestVenue} from '../../dev/apiFixtures';
import {createBlocks} from '../../src/api/blocks';
import {
  getConnection,
  getDemoAccount,
  openApp,
  openToday,
  storeSession,
} from '../support/app';
import {pickValue, pressButton} from '../support/interactions';
import {failRequests, scrollToHeading, stallRequests, test} from './capture';

test('Today', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount());
  await captureScreen('today');
  await scrollToHeading(page, 'Events');
  await captureScreen('today-events');
  await scrollToHeading(page, 'Reminders');
  await captureScreen('today-end');
});

test('Today with long text', async ({page, captureScreen}) => {
  const venue = await createTestVenue(getConnection(), {
    name: 'The Brightwater and District Memorial Halls and Gardens',
    spaces: [{name: 'The Old Library and Reading Room'}],
  });
  await createTestBooking(venue, {
    clientName: 'The Brightwater and District Amateur Operatic Society',
    end: '2027-06-14T02:00:00Z',
    guestCount: 1400,
    notes: 'The orchestra needs the loading bay from noon, and forty stands.',
  });
  await openToday(page, venue);
  await scrollToHeading(page, 'Events');
  await captureScreen('today-long');
  await pressButton(page, 'Quick Booking');
  await pickValue(page, 'Start', '15:00');
  await captureScreen('form-long', page.getByRole('radio').first());
});

test('Today on a blocked day', async ({page, captureScreen}) => {
  const venue = await createTestVenue(getConnection());
  await createBlocks(venue.client, venue.workspaceId, {
    startDate: '2027-06-11',
    endDate: '2027-06-13',
    reason: 'Floor polishing',
  });
  await openToday(page, venue);
  await captureScreen('today-blocked');
});

test('Today without events', async ({page, captureScreen}) => {
  await openToday(page, await createTestVenue(getConnection()));
  await captureScreen('today-empty');
  await page.context().setOffline(true);
  await captureScreen('today-offline');
});

test('first load', async ({page, captureScreen}) => {
  await storeSession(page, getDemoAccount());
  await stallRequests(page, /snapshot/);
  await openApp(page);
  await captureScreen('today-loading');
  await failRequests(page, /snapshot/);
  await page.reload();
  await page.getByText('Retry').waitFor();
  await captureScreen('today-error');
});
