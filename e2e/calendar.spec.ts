import {expect, test, type Locator, type Page} from '@playwright/test';
import range from 'lodash/range';
import {createTestBooking, createTestVenue} from '../dev/apiFixtures';
import {getConnection} from './support/app';
import {openCalendar, selectView} from './support/calendar';
import {
  fillQuickBooking,
  getButton,
  pressButton,
  typeText,
} from './support/interactions';

const DRAG_STEP = 15;

const openEmptyCalendar = async (page: Page) =>
  openCalendar(page, await createTestVenue(getConnection()));

const getCenter = async (locator: Locator) => {
  await expect(locator).toBeInViewport();
  const {x, y, width, height} = (await locator.boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
};

const swipeLeft = async (page: Page) => {
  const devTools = await page.context().newCDPSession(page);
  const y = 420;
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{x: 300, y}],
  });
  for (const x of range(300, 100, -DRAG_STEP)) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{x, y}],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
};

test.use({hasTouch: true});

test('a new booking appears in Day as pending', async ({page}) => {
  await openCalendar(
    page,
    await createTestVenue(getConnection(), {spaces: [{name: 'Main'}]}),
  );
  await selectView(page, 'Day');
  await pressButton(page, 'Quick Booking');
  await fillQuickBooking(page, {start: '14:00', end: '16:00'});

  await pressButton(page, 'Save booking');

  await expect(getButton(page, /^Sofia Marín, Main, /)).toHaveText(
    /14:00–16:00\s*30 guests\s*Pending/,
  );
});

test('Day scrolls to an evening booking that is made on an empty date', async ({
  page,
}) => {
  await openEmptyCalendar(page);
  await pressButton(page, 'Monday 14 June');
  await pressButton(page, 'Quick Booking');
  await fillQuickBooking(page, {start: '20:00', end: '23:00'});

  await pressButton(page, 'Save booking');

  await expect(getButton(page, /^Sofia Marín, Main/)).toBeInViewport();
});

test('a date that is blocked for all spaces cannot be booked', async ({
  page,
}) => {
  await openEmptyCalendar(page);
  await pressButton(page, 'Monday 14 June');
  await pressButton(page, 'Block');
  await typeText(page, 'Reason', 'Floor polishing');
  await pressButton(page, 'Block time');
  await expect(page.getByText('Time blocked')).toBeVisible();

  await pressButton(page, 'Quick Booking');
  await fillQuickBooking(page, {space: 'Garden', start: '14:00', end: '16:00'});

  await expect(page.getByText('Garden is blocked then')).toBeVisible();
  await expect(getButton(page, 'Save booking')).toBeDisabled();
});

test('with only the confirmed status, Month hides pending bookings', async ({
  page,
}) => {
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue);
  const {id, version} = await createTestBooking(venue, {
    clientName: 'Amara',
    spaceId: venue.spaceIds[1],
  });
  await venue.client.post(
    `/workspaces/${venue.workspaceId}/bookings/${id}/confirm`,
    {version},
  );
  await openCalendar(page, venue);
  await expect(
    getButton(page, 'Saturday 12 June, today, 2 bookings, 1 pending'),
  ).toBeVisible();

  await page.getByRole('checkbox', {name: 'Pending'}).click();

  await expect(
    getButton(page, 'Saturday 12 June, today, 1 booking'),
  ).toBeVisible();
  await expect(getButton(page, /^Amara, /)).toBeVisible();
  await expect(getButton(page, /^Priya Nair, /)).toBeHidden();
});

test('a long press in Day prefills the space and the time', async ({page}) => {
  await openEmptyCalendar(page);
  await selectView(page, 'Day');
  const {y} = await getCenter(page.getByText('15:00', {exact: true}));

  await page.mouse.click(300, y + 10, {delay: 900});

  await expect(getButton(page, 'Start, 15:00')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Garden'})).toBeChecked();
});

test('a long press in Week prefills the date and the hour, and stays in Week', async ({
  page,
}) => {
  await openEmptyCalendar(page);
  await selectView(page, 'Week');
  const {x} = await getCenter(page.getByText('15:00', {exact: true}));
  const {y} = await getCenter(getButton(page, 'Monday 7 June'));

  await page.mouse.click(x + 8, y, {delay: 900});

  await expect(getButton(page, 'Date, Mon 7 Jun')).toBeVisible();
  await expect(getButton(page, 'Start, 15:00')).toBeVisible();
  await expect(page.getByText('7 Jun – 13 Jun')).toBeVisible();
});

for (const [view, expectedTitle] of [
  ['Month', 'July 2027'],
  ['Week', '14 Jun – 20 Jun'],
  ['Day', 'Sun 13 Jun'],
] as const) {
  test(`a swipe in ${view} shows ${expectedTitle}`, async ({page}) => {
    await openEmptyCalendar(page);
    await selectView(page, view);

    await swipeLeft(page);

    await expect(
      getButton(page, `${expectedTitle}, go to a date`),
    ).toBeVisible();
  });
}

test('a swipe over twelve spaces scrolls the lanes and their headers', async ({
  page,
}) => {
  const spaces = range(1, 13).map(number => ({
    name: `Room ${number}`,
    capacity: number,
  }));
  await openCalendar(page, await createTestVenue(getConnection(), {spaces}));
  await selectView(page, 'Day');

  await swipeLeft(page);

  await expect(page.getByText('up to 1', {exact: true})).not.toBeInViewport();
  await expect(getButton(page, 'Sat 12 Jun, go to a date')).toBeVisible();
});
