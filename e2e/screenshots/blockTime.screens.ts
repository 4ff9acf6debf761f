import {getDemoAccount} from '../support/app';
import {goToDate, openCalendar} from '../support/calendar';
import {pickValue, pressButton, typeText} from '../support/interactions';
import {stallRequests, test} from './capture';

test('Block Time', async ({page, captureScreen}) => {
  await openCalendar(page, getDemoAccount());
  await pressButton(page, 'Block');
  await captureScreen('block-conflict');
  await pickValue(page, 'Last date', '2027-06-16');
  await page.getByLabel('Skip the conflicting dates').click();
  await captureScreen('block-skipping');
  await pickValue(page, 'First date', '2027-08-02');
  await pickValue(page, 'Last date', '2027-08-31');
  await page.getByRole('checkbox', {name: 'Monday'}).click();
  await page.getByLabel('All day', {exact: true}).click();
  await pickValue(page, 'End', '08:00');
  await captureScreen('block-invalid');
  await pickValue(page, 'Start', '06:00');
  await typeText(page, 'Reason', 'Deep clean');
  await captureScreen('block-form');
  await stallRequests(page, /blocks$/);
  await pressButton(page, 'Block time');
  await captureScreen('block-saving');
});

test('a block', async ({page, captureScreen}) => {
  await openCalendar(page, getDemoAccount());
  await goToDate(page, 'June 2027', /^Wednesday\D+23\b/);
  await captureScreen('block-day');
  await pressButton(page, /^Blocked, /);
  await captureScreen('block-detail');
  await pressButton(page, /^Remove /);
  await captureScreen('block-remove');
  await pressButton(page, 'Keep it');
  await page.context().setOffline(true);
  await captureScreen('block-offline');
});
