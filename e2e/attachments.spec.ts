import {expect, test} from '@playwright/test';
import {randomBytes} from 'node:crypto';
import {createTestBooking, createTestVenue} from '../dev/apiFixtures';
import {MAX_FILE_BYTES} from '../src/constants/limits';
import {getConnection, openToday} from './support/app';
import {buildFile, chooseFile, receiveFile} from './support/files';
import {getButton, pressButton} from './support/interactions';

const MENU_FILE = buildFile('Menu.pdf', '%PDF');

test.beforeEach(async ({page}) => {
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue);
  await openToday(page, venue);
  await pressButton(page, /^Priya Nair, Main/);
});

test('a file of the largest size opens with the same name and bytes', async ({
  page,
}) => {
  const file = buildFile('Floor plan (100%).pdf', randomBytes(MAX_FILE_BYTES));
  await chooseFile(page, 'Add file', file);

  const {name, buffer} = await receiveFile(page, /^Floor plan.*, 20 MB/);

  expect(name).toBe(file.name);
  expect(buffer.equals(file.buffer)).toBe(true);
});

test('a deleted file leaves the booking', async ({page}) => {
  await chooseFile(page, 'Add file', MENU_FILE);

  await pressButton(page, 'Delete Menu.pdf');
  await pressButton(page, 'Delete file');

  await expect(page.getByText('File deleted')).toBeVisible();
  await expect(getButton(page, /^Menu.pdf, /)).toBeHidden();
});

test('cancelling an upload does not take the app offline', async ({page}) => {
  await page.route(/attachments$|changes/, () => {});
  await chooseFile(page, 'Add file', MENU_FILE);

  await pressButton(page, 'Cancel upload');

  await expect(getButton(page, 'Add file')).toBeEnabled();
});

test('a refused download is worded by the code in its body', async ({page}) => {
  await chooseFile(page, 'Add file', MENU_FILE);
  await page.route(/attachments\/.+/, route =>
    route.fulfill({
      status: 404,
      json: {code: 'not_found', message: 'attachment does not exist'},
    }),
  );

  await pressButton(page, /^Menu.pdf, /);

  await expect(page.getByText(/^That no longer exists/)).toBeVisible();
});
