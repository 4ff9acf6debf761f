import type {Turnaround} from './conflicts';
import {formatCount, joinDetails} from './text';
import {formatDuration} from './time/timeFormatter';
import type {Space} from './types';

export const describeCapacity = ({capacity}: Space): string =>
  capacity === null
    ? 'No capacity set'
    : `Up to ${formatCount(capacity, 'guest')}`;

/** `30 min set-up · 1 h clean-up`, or an empty string when both are zero. */
export const describeTurnaroundMinutes = ({
  setupMinutes,
  cleanupMinutes,
}: Turnaround): string =>
  joinDetails(
    setupMinutes > 0 && `${formatDuration(setupMinutes)} set-up`,
    cleanupMinutes > 0 && `${formatDuration(cleanupMinutes)} clean-up`,
  );

export const describeArchiving = (futureBookingCount: number): string =>
  [
    futureBookingCount === 0
      ? 'It has no future bookings.'
      : `It has ${formatCount(futureBookingCount, 'future booking')}, which you can still see and edit.`,
    'It won’t be offered for new bookings until you unarchive it.',
  ].join(' ');
