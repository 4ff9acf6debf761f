import {generateEmail, signInThroughApi} from '../../dev/apiFixtures';
import {getConnection, openApp, storeSession} from '../support/app';
import {pressButton, typeText} from '../support/interactions';
import {test} from './capture';

test('sign-in', async ({page, context, captureScreen}) => {
  await openApp(page);
  await typeText(page, 'Email', 'jo@example');
  await pressButton(page, 'Email me a code');
  await captureScreen('sign-in-invalid');
  await typeText(page, 'Email', 'jo@example.com');
  await captureScreen('sign-in-email');
  await context.setOffline(true);
  await pressButton(page, 'Email me a code');
  await captureScreen('sign-in-offline');
  await context.setOffline(false);
  // Every project uses this address, which would exceed the server's rate limit.
  await page.route(/auth\/code$/, route => route.fulfill({status: 202}));
  await pressButton(page, 'Email me a code');
  await typeText(page, '6-digit code', '482');
  await page.clock.fastForward(7000);
  await captureScreen('sign-in-code');
  await typeText(page, '6-digit code', '482000');
  await page.getByRole('alert').first().waitFor();
  await page.clock.fastForward('00:30');
  await captureScreen('sign-in-code-error');
});

test('onboarding', async ({page, captureScreen}) => {
  await storeSession(
    page,
    await signInThroughApi(getConnection(), generateEmail()),
  );
  await openApp(page);
  await typeText(page, 'Your name', 'Jo Osei');
  await captureScreen('sign-in-name');
  await pressButton(page, 'Continue');
  await page.getByText('Create a workspace').waitFor();
  await captureScreen('onboarding-start');
  await pressButton(page, /^Create a workspace/);
  await typeText(page, 'Business name', 'Sunny Hall');
  await typeText(page, 'Space name', 'Main Hall');
  await pressButton(page, 'Add another space');
  await pressButton(page, 'Create workspace');
  await captureScreen('onboarding-workspace', page.getByRole('alert').last());
  await pressButton(page, /^Time zone/);
  await captureScreen('onboarding-time-zone');
});
