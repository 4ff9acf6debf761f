import {findAttentionLists} from '../../src/domain/attention';
import type {Booking} from '../../src/domain/types';
import {buildBooking, buildTimes} from '../support/factories';

const findLists = (
  eventDate: string,
  overrides: Partial<Booking>,
  timeZone = 'UTC',
) =>
  findAttentionLists(
    [buildBooking({...buildTimes('14:00', '16:00', eventDate), ...overrides})],
    '2027-06-12',
    timeZone,
  );

test.each([
  ['2027-06-12', '2027-06-26', 1],
  ['2027-06-12', '2027-06-27', 0],
  ['2027-05-29', '2027-12-01', 1],
  ['2027-05-30', '2027-12-01', 0],
  ['2027-05-01', '2027-06-11', 0],
])(
  'a pending booking taken on %s for %s gives %i to confirm',
  (creationDate, eventDate, expectedCount) => {
    expect(
      findLists(eventDate, {createdAt: `${creationDate}T18:00:00Z`})
        .unconfirmedBookings,
    ).toHaveLength(expectedCount);
  },
);

test.each([
  ['2025-01-01', 1],
  ['2027-06-26', 1],
  ['2027-06-27', 0],
])('an unpaid event on %s gives %i due', (eventDate, expectedCount) => {
  expect(findLists(eventDate, {totalPrice: '90.00'}).dueBookings).toHaveLength(
    expectedCount,
  );
});

test('days are counted in the workspace zone', () => {
  expect(
    findLists('2027-06-26', {totalPrice: '90.00'}, 'Pacific/Auckland')
      .dueBookings,
  ).toEqual([]);
});
