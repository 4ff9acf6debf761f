import type {Page} from '@playwright/test';
import {createTestBooking, createTestVenue} from '../../dev/apiFixtures';
import type {BookingCreate} from '../../src/api/schema';
import {getConnection, openToday} from './app';
import {getButton, pressButton, typeText} from './interactions';

/** Creates a venue with one booking today, and opens that booking's detail. */
export const openNewBooking = async (
  page: Page,
  overrides: Partial<BookingCreate> = {},
) => {
  const venue = await createTestVenue(getConnection());
  const booking = await createTestBooking(venue, overrides);
  await openToday(page, venue);
  await pressButton(page, new RegExp(`^${booking.clientName}, Main`));
  return {venue, booking};
};

export const pressMenuAction = async (page: Page, label: string) => {
  await pressButton(page, 'More actions');
  await pressButton(page, new RegExp(`^${label}, `));
};

export const recordDeposit = async (page: Page, amountText: string) => {
  await pressButton(page, 'Mark Deposit Paid');
  await typeText(page, 'Deposit (GBP)', amountText);
  await pressButton(page, 'Save deposit');
};

export const cancelOpenBooking = async (page: Page) => {
  await pressMenuAction(page, 'Cancel booking');
  await pressButton(page, 'Cancel booking');
  await getButton(page, 'Restore').waitFor();
};
