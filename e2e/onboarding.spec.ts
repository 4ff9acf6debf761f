import {expect, test} from '@playwright/test';
import {generateEmail} from '../dev/apiFixtures';
import {DEV_CODE} from '../dev/testLogins';
import {openApp} from './support/app';
import {pressButton, typeText} from './support/interactions';

test('a new account creates a workspace and reaches an empty Today', async ({
  page,
}) => {
  await openApp(page);
  await typeText(page, 'Email', generateEmail());
  await pressButton(page, 'Email me a code');
  await typeText(page, '6-digit code', DEV_CODE);
  await typeText(page, 'Your name', 'Jo Osei');
  await pressButton(page, 'Continue');
  await pressButton(page, /^Create a workspace/);
  await typeText(page, 'Business name', 'Sunny Hall');
  await typeText(page, 'Space name', 'Main');

  await pressButton(page, 'Create workspace');

  await expect(page.getByText('No events today')).toBeVisible();
  await expect(page.getByText('Sunny Hall')).toBeVisible();
});
