import range from 'lodash/range';
import {createTestBooking, createTestVenue} from '../../dev/apiFixtures';
import {createBlocks} from '../../src/api/blocks';
import {getConnection, getDemoAccount} from '../support/app';
import {goToDate, openCalendar, selectView} from '../support/calendar';
import {pressButton} from '../support/interactions';
import {failRequests, stallRequests, test} from './capture';

const SPACE_NAMES = [
  'Main Hall',
  'Garden',
  'Playroom',
  'The Old Library and Reading Room',
  'Terrace',
  'Studio 1',
  'Studio 2',
  'Cellar',
  'Orangery',
  'Boardroom',
  'Loft',
  'Courtyard',
];

const formatInstant = (day: number, hour: number) =>
  new Date(Date.UTC(2027, 5, day, 0, hour * 60)).toISOString();

/** Has a 15-minute, an overnight, a three-day and a cancelled booking, and set-up time. */
const createBusyVenue = async (spaceCount: number) => {
  const venue = await createTestVenue(getConnection(), {
    spaces: SPACE_NAMES.slice(0, spaceCount).map(name => ({
      name,
      capacity: 80,
    })),
  });
  const {client, workspaceId, spaceIds} = venue;
  const addBooking = (
    clientName: string,
    day: number,
    [startHour, endHour]: number[],
    overrides = {},
  ) =>
    createTestBooking(venue, {
      clientName,
      start: formatInstant(day, startHour),
      end: formatInstant(day, endHour),
      ...overrides,
    });
  const {id, version} = await addBooking('Chen', 12, [14, 16]);
  await client.post(`/workspaces/${workspaceId}/bookings/${id}/cancel`, {
    version,
  });
  await addBooking('Viewing', 12, [13, 13.25]);
  await addBooking('Northwind Traders annual general meeting', 12, [15, 17], {
    setupMinutes: 30,
    cleanupMinutes: 15,
  });
  await addBooking('Amara & Tom', 12, [18, 26]);
  await addBooking('Film crew', 8, [9, 65]);
  for (const index of range(1, spaceCount)) {
    await addBooking(
      `Okafor party ${index}`,
      12,
      [11 + (index % 5), 15 + (index % 7)],
      {spaceId: spaceIds[index]},
    );
  }
  await createBlocks(client, workspaceId, {
    spaceId: spaceIds[0],
    startDate: '2027-06-11',
    endDate: '2027-06-13',
    startTime: '11:00',
    endTime: '12:00',
    reason: 'Cleaning',
  });
  return venue;
};

test('Calendar', async ({page, captureScreen}) => {
  await openCalendar(page, getDemoAccount());
  await captureScreen('calendar-month');
  await selectView(page, 'Week');
  await captureScreen('calendar-week');
  await selectView(page, 'Day');
  await captureScreen('calendar-day');
  await pressButton(page, 'Show status filters');
  await page.getByRole('checkbox', {name: 'Pending'}).click();
  await captureScreen('calendar-filtered');
  await pressButton(page, /go to a date$/);
  await captureScreen('calendar-go-to-date');
});

for (const spaceCount of [1, 12]) {
  test(`Calendar with ${spaceCount} spaces`, async ({page, captureScreen}) => {
    await openCalendar(page, await createBusyVenue(spaceCount));
    // Month folds the status chips only on a small screen, and Week on every screen.
    await selectView(page, 'Week');
    await pressButton(page, 'Show status filters');
    await page.getByRole('checkbox', {name: 'Cancelled'}).click();
    await selectView(page, 'Month');
    await captureScreen(`calendar-${spaceCount}-month`);
    await selectView(page, 'Week');
    await captureScreen(`calendar-${spaceCount}-week`);
    await selectView(page, 'Day');
    await captureScreen(`calendar-${spaceCount}-day`);
    await goToDate(page, 'June 2027', /^Wednesday\D+9\b/);
    await captureScreen(`calendar-${spaceCount}-all-day`);
  });
}

test('Calendar without bookings', async ({page, captureScreen}) => {
  await openCalendar(
    page,
    await createTestVenue(getConnection(), {timeZone: 'Europe/London'}),
  );
  await captureScreen('calendar-empty-month', page.getByText(/^Tap a day/));
  await goToDate(page, 'October 2027', /^Sunday\D+31\b/);
  await captureScreen('calendar-clock-change');
  await selectView(page, 'Week');
  await page.context().setOffline(true);
  await captureScreen('calendar-offline');
});

test('Calendar on a month that is not loaded', async ({
  page,
  captureScreen,
}) => {
  await openCalendar(page, getDemoAccount());
  await failRequests(page, /bookings\?from/);
  await pressButton(page, 'Previous month');
  await pressButton(page, 'Previous month');
  await page.getByText('Retry').waitFor();
  await captureScreen('calendar-error');
  await stallRequests(page, /bookings\?from/);
  await pressButton(page, 'Retry');
  await captureScreen('calendar-loading');
});
