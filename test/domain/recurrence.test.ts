import {getUntilDateError} from '../../src/domain/recurrence';

test.each([
  ['daily', '2027-01-31', expect.stringContaining('at least once')],
  ['daily', '2027-02-01', null],
  ['daily', '2028-01-31', null],
  ['daily', '2028-02-01', 'A booking can repeat up to 366 times'],
  ['monthly', '2027-02-28', null],
] as const)(
  '%s from 31 January 2027 until %s',
  (frequency, untilDate, expected) => {
    expect(getUntilDateError('2027-01-31', {frequency, untilDate})).toEqual(
      expected,
    );
  },
);
