import {screen} from '@testing-library/react-native';
import type {SeriesCreate, SeriesResponse} from '../../src/api/schema';
import {defineWorkspaceRoute} from '../fakeServer/routing';
import {openFilledForm} from '../support/bookingForm';
import {buildBooking, buildTimes} from '../support/factories';
import {
  pickValue,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';

const SERIES_REQUEST = /booking-series$/;

const PREVIEW: SeriesResponse = {
  bookings: ['2027-06-12', '2027-06-26'].map(date =>
    buildBooking(buildTimes('14:00', '16:00', date)),
  ),
  conflicts: [
    {
      kind: 'skipped_time',
      date: '2027-06-19',
      ...buildTimes('14:00', '16:00', '2027-06-19'),
    },
  ],
};

const openWeeklyForm = async () => {
  const {server} = await openFilledForm();
  const savedBodies: SeriesCreate[] = [];
  server.addRoute(
    defineWorkspaceRoute<SeriesCreate>('POST /booking-series', ({body}) => {
      if (!body.dryRun) {
        savedBodies.push(body);
      }
      return PREVIEW;
    }),
  );
  await pressButton('More details');
  await pressControl('radio', 'Weekly');
  return {server, savedBodies};
};

test('shows why a date cannot be booked before anything is saved', async () => {
  const {savedBodies} = await openWeeklyForm();

  await pressButton('Review dates');

  expect(
    screen.getByText('The clocks go forward and skip this time'),
  ).toBeOnTheScreen();
  expect(savedBodies).toEqual([]);
});

test('saves the rule without the conflicting and unchecked dates', async () => {
  const {savedBodies} = await openWeeklyForm();
  await typeText('Times', '3');
  await pressButton('Review dates');

  await pressControl('checkbox', /^Saturday 26 June/);
  await pressButton('Save 1 booking');

  expect(savedBodies).toMatchObject([
    {
      recurrence: {frequency: 'weekly', interval: 1, occurrenceCount: 3},
      skippedDates: ['2027-06-19', '2027-06-26'],
    },
  ]);
});

test.each(['', '1', '367'])('refuses the count "%s"', async text => {
  await openWeeklyForm();
  await typeText('Times', text);

  await pressButton('Review dates');

  expect(screen.getByText('Enter 2 to 366')).toBeOnTheScreen();
});

test('refuses an until date before the second occurrence', async () => {
  await openWeeklyForm();
  await pressControl('radio', 'Until a date');
  await pickValue('Until', '2027-06-18');

  await pressButton('Review dates');

  expect(screen.getByText(/^Choose a later date/)).toBeOnTheScreen();
});

describe('after a lost response', () => {
  const loseFirstResponse = async () => {
    const {server, savedBodies} = await openWeeklyForm();
    await pressButton('Review dates');
    server.failNextRequest(SERIES_REQUEST, 'lostResponse');
    await pressButton('Save 2 bookings');
    return savedBodies;
  };

  test('an unchanged retry repeats the request', async () => {
    const savedBodies = await loseFirstResponse();

    await pressButton('Save 2 bookings');

    expect(savedBodies).toEqual([savedBodies[0], savedBodies[0]]);
  });

  test('a single booking replaces the series', async () => {
    const savedBodies = await loseFirstResponse();
    await pressButton('Close');
    await pressControl('radio', 'Never');

    await pressButton('Save booking');

    expect(savedBodies[1]).toMatchObject({
      id: savedBodies[0].id,
      recurrence: {occurrenceCount: 1},
      replaceExisting: true,
    });
  });
});
