import {expect, test, type Page} from '@playwright/test';
import {createTestBooking} from '../dev/apiFixtures';
import {
  cancelOpenBooking,
  openNewBooking,
  pressMenuAction,
  recordDeposit,
} from './support/bookingDetail';
import {getButton, pressButton, typeText} from './support/interactions';

const getVisibleText = (page: Page, text: string) =>
  page.getByText(text, {exact: true}).filter({visible: true});

test('a deposit shows its badge and adds a history entry', async ({page}) => {
  await openNewBooking(page);

  await recordDeposit(page, '200');

  await expect(getVisibleText(page, 'Deposit paid')).toBeVisible();
  await expect(page.getByText('Deposit marked as paid: £200')).toBeVisible();
});

test('the toast that follows the deposit sheet undoes the deposit', async ({
  page,
}) => {
  await openNewBooking(page);
  await recordDeposit(page, '200');

  await pressButton(page, 'Undo');

  await expect(page.getByText('Deposit undone: £200')).toBeVisible();
});

test('a confirmed booking shows as confirmed on Today', async ({page}) => {
  await openNewBooking(page);

  await pressButton(page, 'Confirm');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Priya Nair, .*Confirmed/)).toBeVisible();
});

test('the balance is the price minus the deposit', async ({page}) => {
  await openNewBooking(page);
  await pressButton(page, 'Add price');
  await typeText(page, 'Total price (GBP)', '900');
  await pressButton(page, 'Save');

  await recordDeposit(page, '200.50');

  await expect(page.getByLabel('Due: £699.50')).toBeVisible();
});

test('a toast appears without crossing the footer', async ({page}) => {
  await openNewBooking(page);
  const footerBox = await getButton(page, 'Mark Deposit Paid').boundingBox();
  await pressButton(page, 'Add price');
  await typeText(page, 'Total price (GBP)', '900');
  // The function runs on each frame, so this is the position in the toast's first one.
  const toastBottom = page.waitForFunction(
    () =>
      [...document.querySelectorAll('div')]
        .findLast(element => element.textContent === 'Price saved')
        ?.getBoundingClientRect().bottom,
  );

  await pressButton(page, 'Save');

  expect(await (await toastBottom).jsonValue()).toBeLessThan(footerBox!.y);
});

test('extras added after the full payment need attention', async ({page}) => {
  await openNewBooking(page, {totalPrice: '900'});
  await pressMenuAction(page, 'Mark Fully Paid');
  await pressButton(page, 'Save payment');
  await pressButton(page, 'Edit price and amounts');
  await typeText(page, 'Total price (GBP)', '960');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await pressButton(page, /^Needs attention/);
  await page.getByRole('radio', {name: 'Balances (1)'}).click();

  await expect(getButton(page, /^Priya Nair, .*£60 due$/)).toBeVisible();
});

test('a restore into a time that was booked since shows that booking', async ({
  page,
}) => {
  const {venue} = await openNewBooking(page);
  await cancelOpenBooking(page);
  await createTestBooking(venue, {clientName: 'Leo Chen'});

  await pressButton(page, 'Restore');

  await expect(page.getByRole('alert')).toContainText(
    /Can’t restore.*Leo Chen/,
  );
});

test('the toast undoes a deletion', async ({page}) => {
  await openNewBooking(page);
  await pressMenuAction(page, 'Delete booking');
  await expect(page.getByText('No events today')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getButton(page, /^Priya Nair, Main/)).toBeVisible();
});

test('the client is also booked into another space', async ({page}) => {
  await openNewBooking(page);
  await pressMenuAction(page, 'Also book another space');

  await pressButton(page, 'Save booking');
  await pressButton(page, 'Back');

  await expect(
    getButton(page, /^Priya Nair, Garden, .*14:00–16:00/),
  ).toBeVisible();
});
