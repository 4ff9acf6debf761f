import {serializeInstant} from '../../src/domain/time/intervals';
import {
  getDayStart,
  isSkippedTime,
  toInstant,
  toWallTime,
} from '../../src/domain/time/zonedTime';

test.each([
  ['America/New_York', '2027-03-13', '13:00', '2027-03-13T18:00:00Z'],
  ['America/New_York', '2027-03-14', '13:00', '2027-03-14T17:00:00Z'],
  ['Europe/Berlin', '2027-03-28', '01:45', '2027-03-28T00:45:00Z'],
  ['Europe/Berlin', '2027-03-28', '03:00', '2027-03-28T01:00:00Z'],
  ['Asia/Kathmandu', '2027-06-12', '10:00', '2027-06-12T04:15:00Z'],
  ['Australia/Lord_Howe', '2027-10-03', '02:30', '2027-10-02T15:30:00Z'],
  ['UTC', '2027-06-12', '00:00', '2027-06-12T00:00:00Z'],
])('%s %s %s converts to %s and back', (timeZone, date, time, isoInstant) => {
  expect(serializeInstant(toInstant({date, time}, timeZone))).toBe(isoInstant);
  expect(toWallTime(Date.parse(isoInstant), timeZone)).toEqual({date, time});
});

test('a wall time inside the skipped hour of the device’s own zone is unaffected', () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(
    'America/New_York',
  );

  expect(
    toWallTime(Date.parse('2027-03-13T21:00:00Z'), 'Asia/Kolkata'),
  ).toEqual({date: '2027-03-14', time: '02:30'});
});

test('a day whose midnight is skipped starts after the gap', () => {
  expect(serializeInstant(getDayStart('2027-09-05', 'America/Santiago'))).toBe(
    '2027-09-05T04:00:00Z',
  );
});

test.each([
  ['01:45', false],
  ['02:00', true],
  ['02:45', true],
  ['03:00', false],
])(
  '%s on the spring clock change in Berlin is skipped: %s',
  (time, expected) => {
    expect(isSkippedTime({date: '2027-03-28', time}, 'Europe/Berlin')).toBe(
      expected,
    );
  },
);

test('a repeated wall time means its first occurrence', () => {
  expect(
    serializeInstant(
      toInstant({date: '2027-10-31', time: '02:30'}, 'Europe/Berlin'),
    ),
  ).toBe('2027-10-31T00:30:00Z');
});

test('a zone name that the device rejects works through its alias', () => {
  const {DateTimeFormat} = Intl;
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => {
      if (options?.timeZone === 'Europe/Kyiv') {
        throw new RangeError('Invalid time zone');
      }
      return new DateTimeFormat(locale, options);
    });

  const instant = toInstant({date: '2027-06-12', time: '14:00'}, 'Europe/Kyiv');

  expect(serializeInstant(instant)).toBe('2027-06-12T11:00:00Z');
  spy.mockRestore();
});
