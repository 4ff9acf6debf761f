import {expect, type Page} from '@playwright/test';

/** The topmost match: a sheet comes after the screen under it. */
export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true}).last();

export const pressButton = (page: Page, name: string | RegExp) =>
  getButton(page, name).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

export const typeText = (page: Page, label: string, text: string) =>
  page.getByLabel(label, {exact: true}).last().fill(text);

/** Sets a date or time field through its picker sheet. */
export const pickValue = async (page: Page, label: string, value: string) => {
  await pressButton(page, new RegExp(`^${label}, `));
  const picker = page.getByLabel(`${label} picker`);
  await (value.includes(':') ? picker.selectOption(value) : picker.fill(value));
  await pressButton(page, 'Done');
  await expect(picker).toBeHidden();
};

type BookingEntry = {
  space?: string;
  date?: string;
  start: string;
  end: string;
  clientName?: string;
};

/** Fills an open Quick Booking sheet for 30 guests. */
export const fillQuickBooking = async (
  page: Page,
  {space = 'Main', date, start, end, clientName = 'Sofia Marín'}: BookingEntry,
) => {
  await page.getByRole('radio', {name: space}).click();
  if (date) {
    await pickValue(page, 'Date', date);
  }
  await pickValue(page, 'Start', start);
  await pickValue(page, 'End', end);
  await typeText(page, 'Client name', clientName);
  await typeText(page, 'Guests', '30');
};
