import {updateBooking} from '../../src/api/bookings';
import {getDemoAccount, openToday} from '../support/app';
import {openNewBooking} from '../support/bookingDetail';
import {
  fillQuickBooking,
  getButton,
  pickValue,
  pressButton,
  typeText,
} from '../support/interactions';
import {failRequests, stallRequests, test} from './capture';

test('Quick Booking', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount());
  await pressButton(page, 'Quick Booking');
  await captureScreen('form-new');
  await typeText(page, 'Client name', 'an');
  await getButton(page, /^Earlier client/).waitFor();
  await captureScreen('form-clients');
  await fillQuickBooking(page, {
    space: 'Playroom',
    start: '15:00',
    end: '17:00',
  });
  await captureScreen('form-conflict', page.getByRole('alert').last());
  await page.getByRole('alert').getByRole('button').first().click();
  await captureScreen('form-conflict-preview');
  await pressButton(page, 'Back to your booking');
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

test('invalid fields, and saving', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount());
  await pressButton(page, 'Quick Booking');
  await stallRequests(page, /bookings$/);
  await pressButton(page, 'Save booking');
  await captureScreen('form-invalid');
  await typeText(page, 'Client name', 'Sofia Marín');
  await typeText(page, 'Guests', '400');
  await pressButton(page, 'Save booking');
  await captureScreen('form-saving');
});

test('Repeat', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount());
  await pressButton(page, 'Quick Booking');
  await fillQuickBooking(page, {space: 'Garden', start: '16:00', end: '18:00'});
  await pressButton(page, 'More details');
  await page.getByRole('radio', {name: 'Weekly'}).click();
  await captureScreen('form-repeat');
  await failRequests(page, /booking-series$/);
  await pressButton(page, 'Review dates');
  await captureScreen('form-repeat-error');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await page
    .getByRole('checkbox', {name: /^Saturday/, checked: true})
    .first()
    .click();
  await captureScreen('form-repeat-dates');
});

test('Edit Booking', async ({page, captureScreen}) => {
  const {venue, booking} = await openNewBooking(page, {
    clientPhone: '+447700900123',
    notes: 'Twelve vegan meals.',
    totalPrice: '450',
  });
  await pressButton(page, 'Edit booking');
  await captureScreen('form-edit');
  await typeText(page, 'Guests', '45');
  await updateBooking(venue.client, venue.workspaceId, booking.id, {
    version: 1,
    end: '2027-06-12T17:00:00Z',
    notes: 'Twelve vegan meals. Band arrives at 13:00.',
  });
  await pressButton(page, 'Save changes');
  await getButton(page, 'Reload').waitFor();
  await captureScreen('form-edit-outdated');
  await pressButton(page, 'Reload');
  await getButton(page, 'Save changes').waitFor();
  await captureScreen('form-edit-reloaded');
  await page.context().setOffline(true);
  await pickValue(page, 'Date', '2031-05-10');
  await captureScreen('form-edit-offline');
});
