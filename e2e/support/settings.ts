import type {Page} from '@playwright/test';
import type {TestAccount} from '../../dev/apiFixtures';
import {openToday} from './app';
import {openTab, pressButton} from './interactions';

/** `rowName` matches a row of the Settings tab. */
export const openSettingsPage = async (
  page: Page,
  account: TestAccount,
  rowName: RegExp,
) => {
  await openToday(page, account);
  await openTab(page, 'Settings');
  await pressButton(page, rowName);
};

/** Skips the 30 seconds between two syncs. */
export const advanceToNextPoll = (page: Page) =>
  page.clock.fastForward('00:30');
