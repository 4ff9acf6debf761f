import {act, fireEvent, screen} from '@testing-library/react-native';
import range from 'lodash/range';
import {AccessibilityInfo} from 'react-native';
import type {Booking} from '../../src/domain/types';
import {FIRST_PAGE_SIZE} from '../../src/hooks/usePagedData';
import {SEARCH_DELAY_MS} from '../../src/screens/Search/SearchScreen';
import {HttpError, defineWorkspaceRoute} from '../fakeServer/routing';
import {advanceTime, launchSignedInApp} from '../support/app';
import {buildBooking, buildTimes} from '../support/factories';
import {pressButton, typeText} from '../support/interactions';

const cachedBooking = buildBooking({
  clientName: 'José Marín',
  ...buildTimes('14:00', '16:00', '2027-09-04'),
});
const uncachedBooking = buildBooking({
  clientName: 'José Marín',
  ...buildTimes('14:00', '16:00', '2025-03-01'),
});

const openSearch = async (serverMatches: Booking[]) => {
  const venue = await launchSignedInApp({
    bookings: [cachedBooking, uncachedBooking],
  });
  const queries: unknown[] = [];
  venue.server.addRoute(
    defineWorkspaceRoute('GET /bookings/search', ({query}) => {
      queries.push(query);
      return serverMatches.slice(0, Number(query.limit));
    }),
  );
  await pressButton('Search');
  return {...venue, queries};
};

const searchFor = async (text: string) => {
  await typeText('Name, phone, email or notes', text);
  await advanceTime(SEARCH_DELAY_MS);
  await advanceTime(0);
};

test('sends one request for quickly typed text', async () => {
  const {queries} = await openSearch([]);

  await typeText('Name, phone, email or notes', 'jo');
  await searchFor('jose ');

  expect(queries).toEqual([{query: 'jose', limit: FIRST_PAGE_SIZE, offset: 0}]);
});

test('opens a match from a month that is not cached', async () => {
  await openSearch([uncachedBooking]);
  await searchFor('jose');

  await pressButton(/^José Marín, Main, Sat 1 Mar 2025/);

  expect(screen.getByRole('heading', {name: 'José Marín'})).toBeOnTheScreen();
});

test('shows one date label for two matches on one day', async () => {
  await openSearch([
    cachedBooking,
    buildBooking(buildTimes('18:00', '20:00', '2027-09-04')),
  ]);

  await searchFor('jose');

  expect(screen.getAllByText('Saturday 4 September')).toHaveLength(1);
});

test('announces the number of matches', async () => {
  await openSearch([cachedBooking, uncachedBooking]);

  await searchFor('jose');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '2 bookings shown',
  );
});

test('says when nothing matches', async () => {
  await openSearch([]);

  await searchFor('nobody');

  expect(screen.getByText('No bookings found')).toBeOnTheScreen();
});

test('asks for more matches at the end of a full page', async () => {
  const {queries} = await openSearch(range(60).map(() => buildBooking()));
  await searchFor('priya');

  fireEvent(screen.getByText('Upcoming'), 'endReached');
  await advanceTime(0);

  expect(queries).toMatchObject([{limit: 50}, {limit: 100}]);
});

test('searches the cache offline and says so', async () => {
  const {device} = await openSearch([cachedBooking, uncachedBooking]);
  await act(async () => device.setNetworkConnected(false));

  await searchFor('jose');

  expect(
    screen.getByText(/Only the bookings saved on this phone/),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('José Marín')).toHaveLength(1);
});

test('recovers from a server error through Retry', async () => {
  const {server} = await openSearch([cachedBooking, uncachedBooking]);
  server.failNextRequest(/search/, new HttpError(500, 'internal_error'));
  await searchFor('jose');

  await pressButton('Retry');

  expect(screen.getAllByText('José Marín')).toHaveLength(2);
});
