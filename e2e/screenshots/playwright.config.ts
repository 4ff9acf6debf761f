import {defineConfig} from '@playwright/test';
import e2eConfig from '../playwright.config';

export default defineConfig(e2eConfig, {
  testMatch: '*.screens.ts',
  projects: [
    {name: 'light'},
    {name: 'dark', use: {colorScheme: 'dark'}},
    {
      name: 'small',
      use: {viewport: {width: 320, height: 568}, locale: 'en-US'},
    },
    {name: 'tablet', use: {viewport: {width: 820, height: 1180}}},
    {
      name: 'large-text',
      use: {
        launchOptions: {
          ...e2eConfig.use?.launchOptions,
          args: ['--disable-gpu', '--blink-settings=defaultFontSize=32'],
        },
      },
    },
  ],
});
