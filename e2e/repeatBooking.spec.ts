import {expect, test, type Page} from '@playwright/test';
import {
  createTestBooking,
  createTestVenue,
  type TestVenue,
} from '../dev/apiFixtures';
import {getSnapshot} from '../src/api/sync';
import {getConnection, openToday} from './support/app';
import {
  fillQuickBooking,
  getButton,
  pickValue,
  pressButton,
  typeText,
} from './support/interactions';

const createLondonVenue = () =>
  createTestVenue(getConnection(), {timeZone: 'Europe/London'});

/** Three weekly bookings from 19:00 to 21:00. */
const reviewWeeklySeries = async (
  page: Page,
  venue: TestVenue,
  date?: string,
) => {
  await openToday(page, venue);
  await pressButton(page, 'Quick Booking');
  await fillQuickBooking(page, {date, start: '19:00', end: '21:00'});
  await pressButton(page, 'More details');
  await page.getByRole('radio', {name: 'Weekly'}).click();
  await typeText(page, 'Times', '3');
  await pressButton(page, 'Review dates');
};

const listSeriesStarts = async ({client, workspaceId}: TestVenue) =>
  (await getSnapshot(client, workspaceId)).bookings
    .filter(booking => booking.seriesId !== null)
    .map(booking => booking.start.slice(5, 16))
    .sort();

test('a weekly booking keeps its wall time across a clock change', async ({
  page,
}) => {
  const venue = await createLondonVenue();
  await reviewWeeklySeries(page, venue, '2027-10-26');

  await pressButton(page, 'Save 3 bookings');

  await expect(page.getByText('Booked 3 dates')).toBeVisible();
  expect(await listSeriesStarts(venue)).toEqual([
    '10-26T18:00',
    '11-02T19:00',
    '11-09T19:00',
  ]);
});

test('a conflicting date is shown and skipped', async ({page}) => {
  const venue = await createLondonVenue();
  await createTestBooking(venue, {
    start: '2027-06-19T17:00:00Z',
    end: '2027-06-19T19:00:00Z',
  });
  await reviewWeeklySeries(page, venue);
  await expect(
    page.getByText('Taken by Priya Nair, 18:00–20:00'),
  ).toBeVisible();

  await pressButton(page, 'Save 2 bookings');

  await expect(page.getByText('Booked 2 dates')).toBeVisible();
  expect(await listSeriesStarts(venue)).toEqual(['06-12T18:00', '06-26T18:00']);
});

test('a changed retry after a lost response saves the change once', async ({
  page,
}) => {
  const venue = await createLondonVenue();
  await reviewWeeklySeries(page, venue);
  await getButton(page, 'Save 3 bookings').waitFor();
  await page.route(
    /booking-series$/,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await pressButton(page, 'Save 3 bookings');
  await expect.poll(() => listSeriesStarts(venue)).toHaveLength(3);

  await page.getByRole('checkbox', {name: /^Saturday 19 June/}).click();
  await pressButton(page, 'Save 2 bookings');

  await expect(page.getByText('Booked 2 dates')).toBeVisible();
  expect(await listSeriesStarts(venue)).toEqual(['06-12T18:00', '06-26T18:00']);
});

test('an edit moves this booking and the following', async ({page}) => {
  const venue = await createLondonVenue();
  await reviewWeeklySeries(page, venue);
  await pressButton(page, 'Save 3 bookings');
  await pressButton(page, /^Sofia Marín, Main/);
  await pressButton(page, 'Edit booking');

  await page.getByRole('radio', {name: 'This and following'}).click();
  await pickValue(page, 'Start', '20:00');
  await pressButton(page, 'Save changes');

  await expect(page.getByText('3 bookings updated')).toBeVisible();
  expect(await listSeriesStarts(venue)).toEqual([
    '06-12T19:00',
    '06-19T19:00',
    '06-26T19:00',
  ]);
});
