import {defineConfig} from '@playwright/test';
import path from 'node:path';
import {findChromiumPath} from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: path.join(__dirname, 'support/startServers.ts'),
  outputDir: path.join(__dirname, '../build/e2e'),
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'line',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-gpu'],
    },
  },
});
