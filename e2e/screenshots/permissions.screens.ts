import type {Page} from '@playwright/test';
import {createTestMember, createTestVenue} from '../../dev/apiFixtures';
import {updateMember} from '../../src/api/members';
import {getConnection, getDemoAccount, openToday} from '../support/app';
import {openCalendar} from '../support/calendar';
import {openFreeSlots} from '../support/freeSlots';
import {openTab, pressButton} from '../support/interactions';
import {test} from './capture';

/** Opens a sheet of Calendar as a manager, then changes that member's role to staff. */
const loseRoleInSheet = async (page: Page, buttonName: string) => {
  const venue = await createTestVenue(getConnection());
  const manager = await createTestMember(getConnection(), venue, 'manager');
  await openCalendar(page, manager);
  await pressButton(page, buttonName);
  await updateMember(venue.client, venue.workspaceId, manager.memberId, {
    role: 'staff',
    canBook: false,
  });
  await page.clock.fastForward('00:30');
};

test('a staff member', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount('staff'));
  await captureScreen('staff-today');
  await pressButton(page, /^Amara & Tom, Main Hall/);
  await captureScreen('staff-detail');
  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');
  await captureScreen('staff-calendar');
});

test('free slots for a staff member', async ({page, captureScreen}) => {
  await openFreeSlots(page, getDemoAccount('staff'));
  await captureScreen('staff-free-slots');
});

test('Quick Booking after a role change', async ({page, captureScreen}) => {
  await loseRoleInSheet(page, 'Quick Booking');
  await page.getByText(/^You no longer have permission/).waitFor();
  await captureScreen('form-not-permitted');
});

test('Block Time after a role change', async ({page, captureScreen}) => {
  await loseRoleInSheet(page, 'Block');
  await page.getByText(/^Only owners and managers/).waitFor();
  await captureScreen('block-not-permitted');
});
