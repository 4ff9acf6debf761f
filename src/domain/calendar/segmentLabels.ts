import {describeBooking} from '../bookingLabels';
import {joinDetails} from '../text';
import {DAY_MS} from '../time/intervals';
import {MINUTES_PER_DAY} from '../time/localDates';
import type {TimeFormatter} from '../time/timeFormatter';
import type {Block, Space} from '../types';
import type {Segment, TurnaroundKind} from './segments';

export const ALL_SPACES_LABEL = 'All spaces';

export const TURNAROUND_LABELS: Record<TurnaroundKind, string> = {
  setup: 'Set-up',
  cleanup: 'Clean-up',
};

export const getBlockTitle = ({reason}: Block): string => reason || 'Blocked';

/** The text on a block in Day and Week. */
export const getBlockCaption = (block: Block): string =>
  joinDetails(getBlockTitle(block), block.spaceId === null && ALL_SPACES_LABEL);

/** The times as they apply on the segment's own date. */
export const formatSegmentTimes = (
  {interval: {start, end}, startMinute, endMinute, startsEarlier}: Segment,
  {formatTime}: TimeFormatter,
): string => {
  if (endMinute - startMinute === MINUTES_PER_DAY) {
    return 'All day';
  }
  if (startsEarlier) {
    return `Until ${formatTime(end)}`;
  }
  return end - start >= DAY_MS
    ? `From ${formatTime(start)}`
    : `${formatTime(start)}–${formatTime(end)}`;
};

/** The sentence that a screen reader speaks. `space` is undefined for a block of all spaces. */
export const describeSegment = (
  {kind, item, interval}: Segment,
  space: Space | undefined,
  formatter: TimeFormatter,
): string => {
  if (kind === 'booking') {
    return describeBooking(item, space, formatter);
  }
  if (kind === 'block') {
    return [
      'Blocked',
      item.reason,
      space?.name ?? ALL_SPACES_LABEL,
      formatter.formatDateTimeRange(interval),
    ]
      .filter(Boolean)
      .join(', ');
  }
  return `${TURNAROUND_LABELS[kind]} for ${item.clientName}, ${formatter.formatTimeRange(interval)}`;
};
