import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import type {TestAccount} from '../../dev/apiFixtures';
import {openToday} from './app';
import {openTab, pressButton} from './interactions';

export type TestFile = {name: string; mimeType: string; buffer: Buffer};

export const buildFile = (
  name: string,
  content: string | Buffer,
): TestFile => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

export const buildCsvFile = (...lines: string[]) =>
  buildFile('Bookings 2027.csv', lines.join('\r\n'));

export const buildIcsFile = (recurrenceRule: string) =>
  buildFile(
    'Hall diary.ics',
    [
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'BEGIN:VEVENT',
      'UID:yoga',
      'SUMMARY:Yoga club',
      'DTSTART;TZID=GMT Standard Time:20270612T180000',
      'DTEND;TZID=GMT Standard Time:20270612T190000',
      `RRULE:${recurrenceRule}`,
      'END:VEVENT',
      'END:VCALENDAR',
    ].join('\r\n'),
  );

export const chooseFile = async (
  page: Page,
  buttonName: string,
  file: TestFile,
) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
};

export const receiveFile = async (page: Page, buttonName: string | RegExp) => {
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await pendingDownload;
  return buildFile(
    download.suggestedFilename(),
    await readFile(await download.path()),
  );
};

export const openDataPage = async (
  page: Page,
  account: TestAccount,
  rowName: string | RegExp,
) => {
  await openToday(page, account);
  await openTab(page, 'Settings');
  await pressButton(page, rowName);
};

export const startImport = async (
  page: Page,
  account: TestAccount,
  file: TestFile,
) => {
  await openDataPage(page, account, 'Import bookings');
  await chooseFile(page, 'Choose a file', file);
};
