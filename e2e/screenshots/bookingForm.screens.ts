import {getDemoAccount, openToday} from '../support/app';
import {
  fillQuickBooking,
  pickValue,
  pressButton,
} from '../support/interactions';
import {failRequests, test} from './capture';

test('Quick Booking', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount());
  await pressButton(page, 'Quick Booking');
  await captureScreen('form-new');
  await fillQuickBooking(page, {
    space: 'Playroom',
    start: '15:00',
    end: '17:00',
  });
  await captureScreen('form-conflict');
  await pickValue(page, 'Start', '20:00');
  await pickValue(page, 'End', '02:00');
  await captureScreen('form-end-before-start');
  await pressButton(page, 'Ends next day');
  await pressButton(page, 'More details');
  await failRequests(page, /bookings$/);
  await pressButton(page, 'Save booking');
  await captureScreen('form-save-error');
  await pressButton(page, 'Close');
  await captureScreen('form-discard');
});
