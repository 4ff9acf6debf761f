import {act, fireEvent, screen} from '@testing-library/react-native';
import * as segments from '../../src/domain/calendar/segments';
import * as monthSummary from '../../src/domain/calendar/monthSummary';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {HttpError} from '../fakeServer/routing';
import {advanceTime, launchSignedInApp} from '../support/app';
import {
  getPeriodTitle,
  launchCalendar,
  listShownClients,
  swipePeriod,
} from '../support/calendar';
import {
  MAIN_SPACE_ID,
  buildBlock,
  buildBooking,
  buildSpace,
  buildTimes,
} from '../support/factories';
import {pressButton, pressControl} from '../support/interactions';

const MONTH_REQUEST = /GET .*\/bookings$/;
const WHOLE_MONDAY = {
  start: '2027-06-14T00:00:00Z',
  end: '2027-06-15T00:00:00Z',
};

const openApril = async () => {
  await pressButton('Previous month');
  await pressButton('Previous month');
};

describe('navigation', () => {
  test('the Calendar button on Today opens the current month', async () => {
    await launchSignedInApp();

    await pressButton('Calendar');

    expect(getPeriodTitle()).toBe('June 2027');
  });

  test('the Calendar button on Today returns from another month', async () => {
    await launchSignedInApp();
    await pressButton('Calendar');
    await openApril();
    await pressControl('tab', 'Today');

    await pressButton('Calendar');

    expect(getPeriodTitle()).toBe('June 2027');
  });

  test('the Calendar tab keeps the month that it showed', async () => {
    await launchSignedInApp();
    await pressButton('Calendar');
    await openApril();
    await pressControl('tab', 'Today');

    await pressControl('tab', 'Calendar');

    expect(getPeriodTitle()).toBe('April 2027');
  });

  test('a tap on a day of Month opens Day', async () => {
    await launchCalendar('Month');

    await pressButton('Monday 14 June');

    expect(getPeriodTitle()).toBe('Mon 14 Jun');
  });

  test('a tap on empty time in Week opens Day', async () => {
    await launchCalendar('Week');

    fireEvent.press(
      screen.getByTestId('slots-2027-06-08', {includeHiddenElements: true}),
    );

    expect(getPeriodTitle()).toBe('Tue 8 Jun');
  });

  test.each([
    [-120, '14 Jun – 20 Jun'],
    [120, '31 May – 6 Jun'],
    [-30, '7 Jun – 13 Jun'],
  ])('a swipe of %d dp shows %s', async (distance, expectedTitle) => {
    await launchCalendar('Week');

    await swipePeriod(distance);

    expect(getPeriodTitle()).toBe(expectedTitle);
  });

  test('a tap on a booking opens its detail', async () => {
    await launchCalendar('Day', {
      bookings: [buildBooking({notes: 'Cake\nNo nuts'})],
    });

    await pressButton(/^Priya Nair, /);

    expect(screen.getByText(/No nuts/)).toBeOnTheScreen();
  });

  test('Today returns to the current date', async () => {
    await launchCalendar('Day');
    await pressButton('Next day');

    await pressButton('Go to today');

    expect(getPeriodTitle()).toBe('Sat 12 Jun');
  });

  test('a date two years ahead is five taps away', async () => {
    await launchCalendar('Month');

    await pressButton(/go to a date$/);
    await pressButton('Next year');
    await pressButton('Next year');
    await pressControl('radio', 'September 2029');
    await pressButton('Saturday 15 September 2029');

    expect(getPeriodTitle()).toBe('Sat 15 Sep 2029');
  });
});

describe('contents', () => {
  test('Week draws an overnight booking on both days', async () => {
    await launchCalendar('Week', {
      bookings: [
        buildBooking({
          start: '2027-06-12T20:00:00Z',
          end: '2027-06-13T02:00:00Z',
        }),
      ],
    });

    expect(listShownClients()).toEqual(['Priya Nair', 'Priya Nair']);
  });

  test('Month does not count a booking that ends at midnight on the next day', async () => {
    await launchCalendar('Month', {
      bookings: [
        buildBooking({
          start: '2027-06-12T21:00:00Z',
          end: '2027-06-13T00:00:00Z',
        }),
      ],
    });

    expect(
      screen.getByLabelText('Saturday 12 June, today, 1 booking, 1 pending'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunday 13 June')).toBeOnTheScreen();
  });

  test.each([
    [null, 'Monday 14 June, blocked'],
    [MAIN_SPACE_ID, 'Monday 14 June, partly blocked'],
  ])(
    'with an all-day block of space %s, Month reads "%s"',
    async (spaceId, expectedLabel) => {
      await launchCalendar('Month', {
        blocks: [buildBlock({...WHOLE_MONDAY, spaceId})],
      });

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  test('the list under Month unfolds the bookings before today', async () => {
    await launchCalendar('Month', {
      bookings: [
        buildBooking(),
        buildBooking({
          clientName: 'Amara',
          ...buildTimes('14:00', '16:00', '2027-06-02'),
        }),
      ],
    });

    await pressButton('Show 1 earlier booking');

    expect(listShownClients()).toEqual(['Amara', 'Priya Nair']);
  });

  test('Day draws the clean-up time of a booking that ended the day before', async () => {
    await launchCalendar('Day', {
      bookings: [
        buildBooking({
          start: '2027-06-11T20:00:00Z',
          end: '2027-06-12T00:00:00Z',
          cleanupMinutes: 60,
        }),
      ],
    });

    expect(
      screen.getByLabelText('Clean-up for Priya Nair, 00:00–01:00'),
    ).toBeOnTheScreen();
  });

  test('a booking in an archived space keeps its lane', async () => {
    await launchCalendar('Day', {
      spaces: [
        buildSpace({id: MAIN_SPACE_ID, archived: true}),
        buildSpace({name: 'Garden'}),
      ],
      bookings: [buildBooking()],
    });

    expect(listShownClients()).toEqual(['Priya Nair']);
  });

  test('a booking by a teammate appears after a poll', async () => {
    const {workspace} = await launchCalendar('Day');
    workspace.saveRow('bookings', buildBooking());

    await advanceTime(POLL_INTERVAL_MS);

    expect(listShownClients()).toEqual(['Priya Nair']);
  });

  test.each([
    ['Month', () => jest.spyOn(monthSummary, 'summarizeDays')],
    ['Week', () => jest.spyOn(segments, 'listSegments')],
    ['Day', () => jest.spyOn(segments, 'listSegments')],
  ] as const)(
    'neither the minute tick nor a poll without changes renders %s',
    async (view, spyOnLayout) => {
      const layoutSpy = spyOnLayout();
      await launchCalendar(view, {bookings: [buildBooking()]});
      expect(layoutSpy).toHaveBeenCalled();
      layoutSpy.mockClear();

      await advanceTime(4 * POLL_INTERVAL_MS);

      expect(layoutSpy).not.toHaveBeenCalled();
    },
  );

  test('the current-time line follows the clock', async () => {
    await launchCalendar('Day');

    await advanceTime(60_000);

    expect(screen.getByLabelText('Now, 13:21')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('a cached month needs no request', async () => {
    const {server} = await launchCalendar('Month');

    await pressButton('Previous month');

    expect(server.countRequests(MONTH_REQUEST)).toBe(0);
    expect(screen.getByText('No bookings in May')).toBeOnTheScreen();
  });

  test('a month shows no days while it loads', async () => {
    const {server} = await launchCalendar('Month');
    server.failNextRequest(MONTH_REQUEST, 'noResponse');

    await openApril();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Thursday 1 April')).toBeNull();
  });

  test('offline, a month that is not cached says so', async () => {
    const {device} = await launchCalendar('Month');
    act(() => device.setNetworkConnected(false));

    await openApril();

    expect(screen.getByText('Couldn’t load April 2027')).toBeOnTheScreen();
  });

  test('Retry loads a month that failed', async () => {
    const {server} = await launchCalendar('Month', {
      bookings: [buildBooking(buildTimes('14:00', '16:00', '2027-04-10'))],
    });
    server.failNextRequest(MONTH_REQUEST, new HttpError(500, 'internal_error'));
    await openApril();

    await pressButton('Retry');

    expect(listShownClients()).toEqual(['Priya Nair']);
  });
});
