import {positionSegments} from '../../../src/domain/calendar/laneLayout';
import {listSegments} from '../../../src/domain/calendar/segments';
import type {Schedule} from '../../../src/domain/types';
import {
  GARDEN_SPACE_ID,
  MAIN_SPACE_ID,
  buildBlock,
  buildBooking,
  buildSpace,
  buildTimes,
} from '../../support/factories';

const SPACES = [MAIN_SPACE_ID, GARDEN_SPACE_ID].map(id => buildSpace({id}));

const getLanesById = ({bookings = [], blocks = []}: Partial<Schedule>) =>
  Object.fromEntries(
    positionSegments(
      listSegments({bookings, blocks}, '2027-06-12', 'UTC'),
      SPACES,
    ).map(({item, laneStart, laneEnd}) => [item.id, [laneStart, laneEnd]]),
  );

test('adjacent bookings each fill the lane of their space', () => {
  const bookings = [
    buildBooking({id: 'first', spaceId: GARDEN_SPACE_ID}),
    buildBooking({
      id: 'second',
      spaceId: GARDEN_SPACE_ID,
      ...buildTimes('16:00', '18:00'),
    }),
  ];

  expect(getLanesById({bookings})).toEqual({first: [1, 2], second: [1, 2]});
});

test('a cancelled booking is drawn beside the booking that took its time', () => {
  const bookings = [
    buildBooking({
      id: 'cancelled',
      status: 'cancelled',
      ...buildTimes('13:00', '17:00'),
    }),
    buildBooking({id: 'active'}),
  ];

  expect(getLanesById({bookings})).toEqual({
    active: [0, 2 / 3],
    cancelled: [2 / 3, 1],
  });
});

test('a block leaves part of an identical one in view', () => {
  const blocks = ['first', 'second'].map(id =>
    buildBlock({id, spaceId: MAIN_SPACE_ID}),
  );

  expect(getLanesById({blocks})).toEqual({first: [0, 1], second: [0.5, 1]});
});

test('a block of all spaces spans every lane', () => {
  expect(getLanesById({blocks: [buildBlock({id: 'all'})]})).toEqual({
    all: [0, 2],
  });
});

test('a block inside a longer one is drawn over it and leaves no time looking free', () => {
  const blocks = [
    buildBlock({id: 'short', ...buildTimes('08:00', '09:00')}),
    buildBlock({id: 'long', ...buildTimes('08:00', '20:00')}),
  ];

  expect(Object.entries(getLanesById({blocks}))).toEqual([
    ['long', [0, 2]],
    ['short', [1, 2]],
  ]);
});
