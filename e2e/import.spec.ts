import {expect, test, type Page} from '@playwright/test';
import omit from 'lodash/omit';
import {
  createTestBooking,
  createTestVenue,
  type TestVenue,
} from '../dev/apiFixtures';
import {applyTransition, listBookings} from '../src/api/bookings';
import {getConnection, openToday} from './support/app';
import {
  buildCsvFile,
  buildIcsFile,
  chooseFile,
  openDataPage,
  receiveFile,
  startImport,
} from './support/files';
import {getButton, pressButton} from './support/interactions';

const SEMICOLON_FILE = buildCsvFile(
  '\ufeffRoom;Date;Start;End;Customer;Pax;Extra',
  'Main;12 June 2027;2:00 PM;4:00 PM;José Peña;30;x',
);

let venue: TestVenue;

test.beforeEach(async () => {
  venue = await createTestVenue(getConnection());
});

/** Goes from the matches to the result, and returns the bookings of 2027. */
const finishImport = async (page: Page) => {
  await pressButton(page, 'Preview');
  await pressButton(page, /^Import \d+ booking/);
  await expect(page.getByText(/^\d+ bookings? imported$/)).toBeVisible();
  return listBookings(venue.client, venue.workspaceId, {
    start: '2027-01-01T00:00:00Z',
    end: '2028-01-01T00:00:00Z',
  });
};

test('an import from the empty Today fills it', async ({page}) => {
  await openToday(page, venue);
  await pressButton(page, /^Already have bookings/);
  await chooseFile(page, 'Choose a file', SEMICOLON_FILE);
  await finishImport(page);

  await pressButton(page, 'Back');

  await expect(
    getButton(page, /^José Peña, Main, .*14:00–16:00, 30 guests/),
  ).toBeVisible();
});

test('a second import of a file has nothing to add', async ({page}) => {
  await startImport(page, venue, SEMICOLON_FILE);
  await finishImport(page);
  await pressButton(page, 'Import another file');
  await chooseFile(page, 'Choose a file', SEMICOLON_FILE);

  await pressButton(page, 'Preview');

  await expect(
    page.getByText('Everything in this file is already in Hallday.'),
  ).toBeVisible();
});

test('ambiguous dates follow the answer', async ({page}) => {
  await startImport(
    page,
    venue,
    buildCsvFile('Space,Date,Client', 'Main,07/08/2027,Amara'),
  );
  await page.getByRole('radio', {name: 'Month first'}).click();
  await pressButton(page, 'Continue');

  expect(await finishImport(page)).toMatchObject([
    {start: '2027-07-08T00:00:00Z'},
  ]);
});

test('ambiguous amounts follow the answer', async ({page}) => {
  await startImport(
    page,
    venue,
    buildCsvFile('Space;Date;Client;Price', 'Main;2027-07-08;Amara;1.250'),
  );
  await pressButton(page, 'How numbers are written, Choose');
  await pressButton(page, /^1\.250,50/);

  const [booking] = await finishImport(page);

  expect(Number(booking.totalPrice)).toBe(1250);
});

test('changed columns and spaces are imported as chosen', async ({page}) => {
  await startImport(
    page,
    venue,
    buildCsvFile('Room,Date,Family', 'Lawn,2027-07-08,Okafor'),
  );
  await pressButton(page, 'Family, Not imported');
  await pressButton(page, 'Client name');
  await pressButton(page, 'Lawn, Choose');
  await pressButton(page, 'Garden');

  expect(await finishImport(page)).toMatchObject([
    {clientName: 'Okafor', spaceId: venue.spaceIds[1]},
  ]);
});

test('a recurring calendar event goes to the chosen space', async ({page}) => {
  await startImport(page, venue, buildIcsFile('FREQ=WEEKLY;COUNT=2'));
  await pressButton(page, 'All events, Choose');
  await pressButton(page, 'Garden');

  expect(await finishImport(page)).toMatchObject([
    {start: '2027-06-12T17:00:00Z', spaceId: venue.spaceIds[1]},
    {start: '2027-06-19T17:00:00Z', spaceId: venue.spaceIds[1]},
  ]);
});

test('an event that repeats every second is refused by name', async ({
  page,
}) => {
  await startImport(page, venue, buildIcsFile('FREQ=SECONDLY'));

  await expect(page.getByRole('alert')).toContainText(
    '“Yoga club” repeats too often',
  );
});

for (const formatName of ['CSV', 'Excel (XLSX)']) {
  test(`a ${formatName} export imports with the same values`, async ({
    page,
    browser,
  }) => {
    const source = await createTestVenue(getConnection());
    const {id, version} = await createTestBooking(source, {
      clientName: '=1+1',
      clientPhone: '+447700900123',
      notes: 'Cake, "no nuts"\nЗал 2',
      totalPrice: '1250.50',
    });
    await applyTransition(source.client, source.workspaceId, id, 'confirm', {
      version,
    });
    const booking = await applyTransition(
      source.client,
      source.workspaceId,
      id,
      'mark-deposit-paid',
      {
        version: version + 1,
        depositAmount: '200',
      },
    );
    const sourcePage = await browser.newPage();
    await openDataPage(sourcePage, source, 'Export bookings');
    await sourcePage.getByRole('radio', {name: formatName}).click();
    const file = await receiveFile(sourcePage, 'Export');
    await sourcePage.close();

    await startImport(page, venue, file);

    expect(await finishImport(page)).toMatchObject([
      omit(
        booking,
        'id',
        'workspaceId',
        'spaceId',
        'revision',
        'version',
        'createdBy',
        'createdAt',
        'updatedAt',
      ),
    ]);
  });
}
