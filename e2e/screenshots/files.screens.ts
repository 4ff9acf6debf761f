import {createTestBooking, createTestVenue} from '../../dev/apiFixtures';
import {getConnection, getDemoAccount, openToday} from '../support/app';
import {
  buildCsvFile,
  buildFile,
  buildIcsFile,
  chooseFile,
  openDataPage,
} from '../support/files';
import {getButton, pickValue, pressButton} from '../support/interactions';
import {failRequests, stallRequests, test} from './capture';

const DIARY_FILE = buildCsvFile(
  'Room,Date,From,To,Customer,Pax,Price,Taken by',
  'Main,03/07/2027,14:00,16:00,Lindqvist family,40,£320,Jo',
  'Main,03/07/2027,15:00,18:00,Northside Choir,25,£150,Jo',
  'Garden,10/07/2027,19:10,01:00,Amara & Tom’s wedding reception with both families,,£2400,Sam',
  'Main,11/07/2027,teatime,17:00,Sofia Marín,12,,Jo',
  'Main,03/07/2027,14:00,16:00,Lindqvist family,40,£320,Jo',
  'Back lawn,07/08/2027,10:00,12:00,Little Acorns Nursery,30,£90,Sam',
);

test('Import', async ({page, captureScreen}) => {
  await openToday(page, await createTestVenue(getConnection()));
  await captureScreen(
    'import-offer',
    getButton(page, /^Already have bookings/),
  );
  await pressButton(page, /^Already have bookings/);
  await captureScreen('import-pick');
  await stallRequests(page, /imports/);
  await chooseFile(page, 'Choose a file', DIARY_FILE);
  await captureScreen('import-reading');
  await pressButton(page, 'Cancel upload');
  await page.unroute(/imports/);
  await chooseFile(page, 'Choose a file', buildIcsFile('FREQ=SECONDLY'));
  await page.getByRole('alert').waitFor();
  await captureScreen('import-refused');
  await chooseFile(page, 'Choose a file', DIARY_FILE);
  await page.getByRole('radio', {name: 'Day first'}).click();
  await captureScreen('import-date-order');
  await pressButton(page, 'Continue');
  await getButton(page, 'Preview').waitFor();
  await captureScreen('import-matches');
  await getButton(page, /^Taken by/).scrollIntoViewIfNeeded();
  await captureScreen('import-columns');
  await pressButton(page, /^Taken by/);
  await captureScreen('import-column-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Preview');
  await captureScreen('import-preview');
  await page.getByText(/isn’t matched/).scrollIntoViewIfNeeded();
  await captureScreen('import-preview-end');
  await pressButton(page, 'Import 2 bookings');
  await page.getByText('2 bookings imported').waitFor();
  await captureScreen('import-result');
});

test('Export', async ({page, captureScreen}) => {
  await openDataPage(page, getDemoAccount(), 'Export bookings');
  await captureScreen('export');
  await pickValue(page, 'To', '2029-01-01');
  await page.context().setOffline(true);
  await captureScreen('export-invalid-offline', page.getByRole('alert').last());
});

test('Calendar link', async ({page, captureScreen}) => {
  await openDataPage(
    page,
    await createTestVenue(getConnection()),
    /^Calendar link/,
  );
  await captureScreen('calendar-link-off');
  await pressButton(page, 'Turn on link');
  await getButton(page, 'Share link').waitFor();
  await captureScreen('calendar-link-on');
  await pressButton(page, 'Turn off link');
  await captureScreen('calendar-link-revoke');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await getButton(page, /^Calendar link/).scrollIntoViewIfNeeded();
  await captureScreen('settings-data');
  await failRequests(page, /calendar-feed/);
  await pressButton(page, /^Calendar link/);
  await captureScreen('calendar-link-error');
});

test('Attachments', async ({page, captureScreen}) => {
  const captureCard = async (name: string) => {
    await page
      .getByText('Attachments')
      .evaluate(heading => heading.scrollIntoView({block: 'center'}));
    await captureScreen(name);
  };
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue);
  await openToday(page, venue);
  await pressButton(page, /^Priya Nair, Main/);
  await captureCard('attachments-empty');
  for (const name of [
    'Hire agreement, signed by both parties on 3 May.pdf',
    'Floor plan.png',
    'Guests.csv',
  ]) {
    await chooseFile(
      page,
      'Add file',
      buildFile(name, Buffer.alloc(name.length * 30_000)),
    );
  }
  await getButton(page, 'Delete Guests.csv').waitFor();
  await page.clock.fastForward(4000);
  await stallRequests(page, /attachments$/);
  await chooseFile(page, 'Add file', buildFile('Menu.pdf', '%PDF'));
  await captureScreen(
    'attachments-uploading',
    getButton(page, 'Cancel upload'),
  );
  await pressButton(page, 'Delete Guests.csv');
  await captureScreen('attachments-delete');
});
