import {formatAmount, parseAmountText} from '../../src/domain/money';

const POINT_DECIMAL = {decimalSeparator: '.', groupingSeparator: ','};
const COMMA_DECIMAL = {decimalSeparator: ',', groupingSeparator: '.'};

test.each([
  ['200', '200.00'],
  ['200.50', '200.50'],
  ['1,200.5', '1200.50'],
  ['200,50', null],
  ['-5', null],
  ['1e3', null],
])('with a decimal point, "%s" parses to %s', (text, expected) => {
  expect(parseAmountText(text, POINT_DECIMAL)).toBe(expected);
});

test.each([
  ['200,50', '200.50'],
  ['200.50', '200.50'],
  ['1.200', '1200.00'],
  ['1 200,5', '1200.50'],
  ['1,2,3', null],
])('with a decimal comma, "%s" parses to %s', (text, expected) => {
  expect(parseAmountText(text, COMMA_DECIMAL)).toBe(expected);
});

test('a whole amount shows no decimals', () => {
  expect(formatAmount('1000.00', 'GBP', POINT_DECIMAL)).toBe('£1,000');
});

test('an amount uses the separators of the device', () => {
  expect(formatAmount('1200.50', 'EUR', COMMA_DECIMAL)).toBe('€1.200,50');
});
