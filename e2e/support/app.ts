/** Opens the preview as a signed-in user. */
import {expect, type Page} from '@playwright/test';
import type {Connection, TestAccount} from '../../dev/apiFixtures';
import type {DEMO_EMAILS} from '../../dev/testLogins';
import {createApiClient} from '../../src/api/client';
import {getProfile} from '../../src/api/users';
import type {StoredSession} from '../../src/store/session/slice';
import {START_TIME} from './clock';

export const getConnection = (): Connection => ({
  apiUrl: process.env.VITE_API_URL!,
});

export const getDemoAccount = (
  role: keyof typeof DEMO_EMAILS = 'owner',
): TestAccount => {
  const token = process.env[`DEMO_TOKEN_${role}`]!;
  return {token, client: createApiClient({...getConnection(), token})};
};

export const openApp = async (page: Page) => {
  await page.clock.install({time: START_TIME});
  await page.goto(process.env.PREVIEW_URL!);
};

/** Makes the next `openApp` start signed in. A reload keeps what the app has stored since. */
export const storeSession = async (
  page: Page,
  {client, token}: TestAccount,
) => {
  const user = await getProfile(client);
  const session: StoredSession = {
    token,
    user,
    workspaceId: user.memberships.at(0)?.workspaceId ?? null,
  };
  await page.addInitScript(text => {
    localStorage.session ??= text;
  }, JSON.stringify(session));
};

export const openToday = async (page: Page, account: TestAccount) => {
  await storeSession(page, account);
  await openApp(page);
  await expect(page.getByRole('tab', {name: 'Today'})).toBeVisible();
};
