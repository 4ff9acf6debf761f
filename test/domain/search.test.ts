import {findMatchingBookings} from '../../src/domain/search';
import {NOW, buildBooking, buildTimes} from '../support/factories';

const now = Date.parse(NOW);

test.each([
  ['jose', {clientName: 'José'}],
  ['анна', {clientName: 'Анна'}],
  ['测试', {clientName: '测试客户'}],
  ['nair PRIYA', {clientName: 'Priya Nair'}],
  ['07700 900123', {clientPhone: '+447700900123'}],
  ['+44 (0)7700-900123', {clientPhone: '+447700900123'}],
  ['kestrel.example', {clientEmail: 'events@kestrel.example'}],
  ['vegan', {notes: 'Twelve Vegan meals'}],
])('"%s" finds the booking with %j', (text, fields) => {
  const booking = buildBooking(fields);
  const otherBooking = buildBooking({
    clientName: 'Omar Reid',
    clientPhone: '+447700900999',
  });

  expect(
    findMatchingBookings([otherBooking, booking], {kind: 'words', text}, now),
  ).toEqual([booking]);
});

test('a client query matches only the whole name', () => {
  const bookings = [
    buildBooking({clientName: 'ANN  lee'}),
    buildBooking({clientName: 'Joann Lee'}),
  ];

  expect(
    findMatchingBookings(bookings, {kind: 'client', text: 'Ann Lee'}, now),
  ).toEqual([bookings[0]]);
});

test('upcoming matches come first, then the most recent', () => {
  const dates = ['2027-06-20', '2027-08-01', '2027-06-01', '2027-05-01'];
  const bookings = dates.map(date =>
    buildBooking(buildTimes('14:00', '16:00', date)),
  );

  expect(
    findMatchingBookings(
      [...bookings].reverse(),
      {kind: 'words', text: 'priya'},
      now,
    ),
  ).toEqual(bookings);
});
