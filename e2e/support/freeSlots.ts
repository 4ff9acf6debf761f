import type {Page} from '@playwright/test';
import type {TestAccount} from '../../dev/apiFixtures';
import {openToday} from './app';
import {pressButton, typeText} from './interactions';

export const openFreeSlots = async (page: Page, account: TestAccount) => {
  await openToday(page, account);
  await pressButton(page, 'Search');
  await pressButton(page, /^Find a free slot/);
};

export const searchSaturdayEvenings = async (
  page: Page,
  guestCount: string,
) => {
  await typeText(page, 'Guests', guestCount);
  await page.getByRole('checkbox', {name: 'Saturday'}).click();
  await page.getByRole('radio', {name: 'Evening'}).click();
};
