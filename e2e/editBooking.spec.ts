import {expect, test} from '@playwright/test';
import {getBooking, updateBooking} from '../src/api/bookings';
import {openNewBooking} from './support/bookingDetail';
import {pickValue, pressButton, typeText} from './support/interactions';

test('a moved booking shows the move in its history', async ({page}) => {
  await openNewBooking(page);
  await pressButton(page, 'Edit booking');
  await pickValue(page, 'Start', '15:00');

  await pressButton(page, 'Save changes');

  await expect(page.getByText('Moved from 14:00 to 15:00')).toBeVisible();
});

test('a reload after a version mismatch keeps both users’ changes', async ({
  page,
}) => {
  const {venue, booking} = await openNewBooking(page);
  const {client, workspaceId} = venue;
  await pressButton(page, 'Edit booking');
  await typeText(page, 'Guests', '45');
  await updateBooking(client, workspaceId, booking.id, {
    version: 1,
    notes: 'Vegan meals',
  });

  await pressButton(page, 'Save changes');
  await expect(page.getByText('This booking changed; reload')).toBeVisible();
  await pressButton(page, 'Reload');
  await expect(page.getByLabel('Notes')).toHaveValue('Vegan meals');
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Booking updated')).toBeVisible();
  expect(await getBooking(client, workspaceId, booking.id)).toMatchObject({
    guestCount: 45,
    notes: 'Vegan meals',
    version: 3,
  });
});
