import {
  getDueAmount,
  getOverpaidAmount,
  getPaidRatio,
} from '../../src/domain/balance';
import type {Booking} from '../../src/domain/types';
import {buildBooking} from '../support/factories';

test.each<[string, Partial<Booking>, string | null]>([
  ['unpaid', {}, '100.10'],
  ['partly paid', {paymentStatus: 'deposit_paid', paidAmount: '0.20'}, '99.90'],
  [
    'paid before extras were added',
    {paymentStatus: 'paid', paidAmount: '80.00'},
    '20.10',
  ],
  ['settled', {paymentStatus: 'paid', paidAmount: '100.10'}, null],
  ['overpaid', {paymentStatus: 'paid', paidAmount: '120.00'}, null],
  ['paid with no amount', {paymentStatus: 'deposit_paid'}, null],
  ['cancelled', {status: 'cancelled'}, null],
  ['without a price', {totalPrice: null}, null],
])(
  'the due amount of a booking that is %s',
  (_name, overrides, expectedAmount) => {
    expect(
      getDueAmount(buildBooking({totalPrice: '100.10', ...overrides})),
    ).toBe(expectedAmount);
  },
);

test('money above the price is an overpayment', () => {
  expect(
    getOverpaidAmount(
      buildBooking({
        totalPrice: '100.10',
        paymentStatus: 'paid',
        paidAmount: '120.00',
      }),
    ),
  ).toBe('19.90');
});

test('a free booking has a paid ratio of 1', () => {
  expect(getPaidRatio(buildBooking({totalPrice: '0.00'}))).toBe(1);
});
