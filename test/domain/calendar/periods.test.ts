import {
  getFirstWeekday,
  getPeriod,
  listMonthWeeks,
  stepPosition,
} from '../../../src/domain/calendar/periods';
import {UK_LOCALE} from '../../support/factories';

test.each([
  ['GB', '2027-07-26', '2027-08-01'],
  ['US', '2027-08-01', '2027-08-07'],
  ['EG', '2027-07-31', '2027-08-06'],
])(
  'in region %s, the week of Sunday 1 August is %s to %s',
  (countryCode, firstDate, lastDate) => {
    const firstWeekday = getFirstWeekday({...UK_LOCALE, countryCode});

    expect(getPeriod({view: 'week', date: '2027-08-01'}, firstWeekday)).toEqual(
      {firstDate, lastDate},
    );
  },
);

test('a month that starts on the last weekday has six rows', () => {
  const weeks = listMonthWeeks('2027-08-15', 1);

  expect(weeks.map(week => week[6])).toEqual([
    '2027-08-01',
    '2027-08-08',
    '2027-08-15',
    '2027-08-22',
    '2027-08-29',
    null,
  ]);
});

test('the month after 31 January is February', () => {
  expect(stepPosition({view: 'month', date: '2027-01-31'}, 1).date).toBe(
    '2027-02-28',
  );
});

test('a step stops at the first supported date', () => {
  expect(stepPosition({view: 'week', date: '2000-01-03'}, -1).date).toBe(
    '2000-01-01',
  );
});
