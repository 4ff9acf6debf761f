import {expect, type Page} from '@playwright/test';
import type {TestAccount} from '../../dev/apiFixtures';
import {openToday} from './app';
import {openTab, pressButton} from './interactions';

export const openCalendar = async (page: Page, account: TestAccount) => {
  await openToday(page, account);
  await openTab(page, 'Calendar');
};

export const selectView = (page: Page, name: 'Month' | 'Week' | 'Day') =>
  page.getByRole('radio', {name, exact: true}).click();

/** `monthName` is in the year that the calendar shows, such as `June 2027`. */
export const goToDate = async (
  page: Page,
  monthName: string,
  dayName: string | RegExp,
) => {
  await pressButton(page, /go to a date$/);
  const month = page.getByRole('radio', {name: monthName});
  await month.click();
  await pressButton(page, dayName);
  await expect(month).toBeHidden();
};
