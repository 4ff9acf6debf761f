import {expect, test, type Page} from '@playwright/test';
import {createTestBooking, createTestVenue} from '../dev/apiFixtures';
import {getConnection} from './support/app';
import {openDataPage, receiveFile} from './support/files';
import {getButton, pressButton} from './support/interactions';

const openWithBooking = async (page: Page, rowName: string) => {
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue, {
    clientPhone: '+447700900123',
    notes: 'Gate code',
  });
  await openDataPage(page, venue, rowName);
};

const turnOnLink = async (page: Page) => {
  await openWithBooking(page, 'Calendar link, Off');
  await pressButton(page, 'Turn on link');
  return page.getByText(getConnection().apiUrl).innerText();
};

test('the link serves bookings without private details', async ({
  page,
  request,
}) => {
  const url = await turnOnLink(page);

  const feedText = await (await request.get(url)).text();

  expect(feedText).toContain('Priya Nair');
  expect(feedText).not.toMatch(/447700900123|Gate code/);
});

test('a link that is turned off stops working', async ({page, request}) => {
  const url = await turnOnLink(page);
  await pressButton(page, 'Turn off link');
  await expect(page.getByText('Turn off this link?')).toBeVisible();

  await pressButton(page, 'Turn off link');

  await expect(getButton(page, 'Turn on link')).toBeVisible();
  expect((await request.get(url)).status()).toBe(404);
});

test('an ICS export, unlike the link, has the notes', async ({page}) => {
  await openWithBooking(page, 'Export bookings');
  await page.getByRole('radio', {name: 'Calendar (ICS)'}).click();

  const {name, buffer} = await receiveFile(page, 'Export');

  expect(name).toBe('bookings-2027-01-01-to-2027-12-31.ics');
  expect(buffer.toString().replaceAll('\r\n ', '')).toContain('Gate code');
});
