import {parseInterval} from '../../src/domain/time/intervals';
import {createTimeFormatter} from '../../src/domain/time/timeFormatter';
import {UK_LOCALE} from '../support/factories';

const ukFormatter = createTimeFormatter(UK_LOCALE, 'UTC', '2027-06-12');

test.each([
  ['2027-06-12T14:00Z', '2027-06-12T16:00Z', 'Sat 12 Jun, 14:00–16:00'],
  ['2027-06-12T21:00Z', '2027-06-13T00:00Z', 'Sat 12 Jun, 21:00–00:00'],
  [
    '2027-06-12T20:00Z',
    '2027-06-13T02:00Z',
    'Sat 12 Jun, 20:00 until Sun 13 Jun, 02:00',
  ],
  [
    '2027-06-12T00:00Z',
    '2027-06-14T00:00Z',
    'Sat 12 Jun to Sun 13 Jun, all day',
  ],
  ['2028-12-09T14:00Z', '2028-12-09T16:00Z', 'Sat 9 Dec 2028, 14:00–16:00'],
])('%s to %s reads "%s"', (start, end, expected) => {
  expect(ukFormatter.formatDateTimeRange(parseInterval({start, end}))).toBe(
    expected,
  );
});

test('the date order and the clock follow the device', () => {
  const usLocale = {...UK_LOCALE, languageTag: 'en-US', uses24HourClock: false};
  const {formatDateTimeRange} = createTimeFormatter(
    usLocale,
    'UTC',
    '2027-06-12',
  );

  expect(
    formatDateTimeRange(
      parseInterval({start: '2027-06-12T00:30Z', end: '2027-06-12T12:00Z'}),
    ),
  ).toBe('Sat, Jun 12, 12:30\u00A0AM–12:00\u00A0PM');
});
