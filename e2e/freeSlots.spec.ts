import {expect, test} from '@playwright/test';
import {createTestVenue} from '../dev/apiFixtures';
import {getConnection} from './support/app';
import {openFreeSlots, searchSaturdayEvenings} from './support/freeSlots';
import {getButton, pressButton, typeText} from './support/interactions';

test('a free Saturday evening is booked from the results', async ({page}) => {
  await openFreeSlots(page, await createTestVenue(getConnection()));
  await searchSaturdayEvenings(page, '120');

  await pressButton(page, 'Book Garden, free Sat 19 Jun, 17:00–00:00');
  await typeText(page, 'Client name', 'Sofia Marín');
  await pressButton(page, 'Save booking');

  await expect(
    getButton(page, 'Book Garden, free Sat 19 Jun, 19:00–00:00'),
  ).toBeVisible();
});
