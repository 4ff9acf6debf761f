import {findPressedSlot} from '../../../src/domain/calendar/pressedSlot';
import {serializeInterval} from '../../../src/domain/time/intervals';
import {toMinuteOfDay} from '../../../src/domain/time/localDates';
import {
  MAIN_SPACE_ID,
  buildBooking,
  buildSpace,
  buildTimes,
} from '../../support/factories';

const pressBesideBooking = (time: string, setupMinutes = 0) =>
  serializeInterval(
    findPressedSlot(
      {
        space: buildSpace({id: MAIN_SPACE_ID, setupMinutes}),
        date: '2027-06-12',
        minute: toMinuteOfDay(time),
        precisionMinutes: 30,
      },
      {bookings: [buildBooking(buildTimes('14:00', '16:15'))], blocks: []},
      'UTC',
    ),
  );

test('a press gives two hours from the half hour before it', () => {
  expect(pressBesideBooking('10:40')).toEqual(buildTimes('10:30', '12:30'));
});

test('the slot ends where the next booking starts', () => {
  expect(pressBesideBooking('13:05')).toEqual(buildTimes('13:00', '14:00'));
});

test('the slot starts where the previous booking ends', () => {
  expect(pressBesideBooking('16:20')).toEqual(buildTimes('16:15', '18:15'));
});

test('the slot leaves room for the set-up time of the space', () => {
  expect(pressBesideBooking('16:20', 30)).toEqual(buildTimes('16:45', '18:45'));
});
