import {getNextWeekSlot, getOtherSpaceSlot} from '../../src/domain/copiedSlots';
import {serializeInterval} from '../../src/domain/time/intervals';
import {
  GARDEN_SPACE_ID,
  MAIN_SPACE_ID,
  buildBooking,
  buildSpace,
  buildTimes,
} from '../support/factories';

const SPACES = [MAIN_SPACE_ID, GARDEN_SPACE_ID, 'space-loft'].map(id =>
  buildSpace({id}),
);

test('a past booking is copied to its next weekday, at the same wall time after a clock change', () => {
  const slot = getNextWeekSlot(
    buildBooking(),
    SPACES,
    '2027-11-02',
    'Europe/London',
  );

  expect(serializeInterval(slot)).toEqual(
    buildTimes('15:00', '17:00', '2027-11-06'),
  );
});

test('a booking in an archived space is copied to an active one', () => {
  expect(
    getNextWeekSlot(buildBooking(), SPACES.slice(1), '2027-06-12', 'UTC')
      .spaceId,
  ).toBe(GARDEN_SPACE_ID);
});

test('the other space is one that is free', () => {
  const schedule = {
    bookings: [buildBooking({spaceId: GARDEN_SPACE_ID})],
    blocks: [],
  };

  expect(getOtherSpaceSlot(buildBooking(), SPACES, schedule).spaceId).toBe(
    'space-loft',
  );
});
