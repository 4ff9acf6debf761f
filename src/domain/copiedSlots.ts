/** The slot that a new booking opens on when it is copied from an existing one. */
import {DAYS_PER_WEEK} from './calendar/periods';
import {findConflict} from './conflicts';
import {parseInterval, type Interval} from './time/intervals';
import {
  addLocalDays,
  countDaysBetween,
  type LocalDate,
} from './time/localDates';
import {toInstant, toWallTime} from './time/zonedTime';
import type {Booking, Schedule, Space} from './types';

type SpaceInterval = Interval & {spaceId: string};

/** The same weekday and wall times, in the first week that is after both the booking and today. */
export const getNextWeekSlot = (
  booking: Booking,
  activeSpaces: Space[],
  today: LocalDate,
  timeZone: string,
): SpaceInterval => {
  const wallTimes = [booking.start, booking.end].map(instant =>
    toWallTime(Date.parse(instant), timeZone),
  );
  const elapsedDays = Math.max(0, countDaysBetween(wallTimes[0].date, today));
  const dayCount =
    (Math.floor(elapsedDays / DAYS_PER_WEEK) + 1) * DAYS_PER_WEEK;
  const [start, end] = wallTimes.map(({date, time}) =>
    toInstant({date: addLocalDays(date, dayCount), time}, timeZone),
  );
  const space =
    activeSpaces.find(({id}) => id === booking.spaceId) ?? activeSpaces[0];
  return {spaceId: space.id, start, end};
};

/** The same time in another space: a free one, if there is any. */
export const getOtherSpaceSlot = (
  booking: Booking,
  activeSpaces: Space[],
  schedule: Schedule,
): SpaceInterval => {
  const interval = parseInterval(booking);
  const otherSpaces = activeSpaces.filter(({id}) => id !== booking.spaceId);
  const freeSpace = otherSpaces.find(
    ({id, setupMinutes, cleanupMinutes}) =>
      !findConflict(
        {...interval, spaceId: id, setupMinutes, cleanupMinutes},
        schedule,
      ),
  );
  return {
    ...interval,
    spaceId: (freeSpace ?? otherSpaces.at(0))?.id ?? booking.spaceId,
  };
};
