import {createTestVenue} from '../../dev/apiFixtures';
import {
  getConnection,
  getDemoAccount,
  openApp,
  openToday,
  storeSession,
} from '../support/app';
import {failRequests, stallRequests, test} from './capture';

test('Today', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount());
  await captureScreen('today');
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
