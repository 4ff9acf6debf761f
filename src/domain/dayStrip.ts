/** One space's day on a horizontal axis, as the booking form shows it. */
import {
  listSegments,
  type MinuteRange,
  type Segment,
} from './calendar/segments';
import {getTimeAxis, listTickMinutes} from './calendar/timeAxis';
import {coversSpace, isActiveBooking} from './conflicts';
import {
  fromMinuteOfDay,
  toMinuteOfDay,
  type LocalDate,
} from './time/localDates';
import type {TimeFormatter} from './time/timeFormatter';
import type {WallRange} from './time/wallRanges';
import type {Schedule, Workspace} from './types';

const MAX_AXIS_DIVISION_COUNT = 4;

type DayStripQuery = {spaceId: string; times: WallRange; workspace: Workspace};

type DayStripLayout = {
  range: MinuteRange;
  segments: Segment[];
  selection: MinuteRange;
};

/** The range is the opening hours, widened to show every segment and the selection. */
export const layOutDayStrip = (
  {spaceId, times: {start, end}, workspace}: DayStripQuery,
  {bookings, blocks}: Schedule,
): DayStripLayout => {
  const {openingTime, closingTime, timeZone} = workspace;
  const spaceSchedule = {
    bookings: bookings.filter(
      booking => booking.spaceId === spaceId && isActiveBooking(booking),
    ),
    blocks: blocks.filter(block => coversSpace(block, spaceId)),
  };
  const segments = listSegments(spaceSchedule, start.date, timeZone);
  const endTime = end.date > start.date ? '24:00' : end.time;
  const axis = getTimeAxis(segments, {
    ...workspace,
    openingTime: start.time < openingTime ? start.time : openingTime,
    closingTime: endTime > closingTime ? endTime : closingTime,
  });
  const range = {
    startMinute: axis.nightLength > 0 ? 0 : axis.startMinute,
    endMinute: axis.endMinute,
  };
  return {
    range,
    segments: segments.map(segment => ({
      ...segment,
      startMinute: Math.max(segment.startMinute, range.startMinute),
      endMinute: Math.min(segment.endMinute, range.endMinute),
    })),
    selection: {
      startMinute: toMinuteOfDay(start.time),
      endMinute: toMinuteOfDay(endTime),
    },
  };
};

/** Round hours that keep clear of the labels at both ends of `range`. */
export const listInnerTicks = (range: MinuteRange): number[] => {
  const {startMinute, endMinute} = range;
  const minStep = (endMinute - startMinute) / (MAX_AXIS_DIVISION_COUNT + 1);
  return listTickMinutes(range, minStep).filter(
    minute => Math.min(minute - startMinute, endMinute - minute) >= minStep,
  );
};

/** What a screen reader speaks for the strip. */
export const describeDayStrip = (
  segments: Segment[],
  date: LocalDate,
  {formatDate, formatLocalTime}: TimeFormatter,
): string => {
  const texts = segments
    .filter(({kind}) => kind === 'booking' || kind === 'block')
    .map(({kind, startMinute, endMinute}) => {
      const times = [startMinute, endMinute].map(minute =>
        formatLocalTime(fromMinuteOfDay(minute)),
      );
      return `${kind === 'block' ? 'blocked' : 'booked'} ${times.join('–')}`;
    });
  return `${formatDate(date)}: ${texts.join(', ') || 'nothing else booked'}`;
};
