import type {WallTime} from './localDates';
import type {TimeFormatter} from './timeFormatter';

export const describeSkippedTime = (
  {date, time}: WallTime,
  {formatDate, formatLocalTime}: TimeFormatter,
): string =>
  `The clocks go forward on ${formatDate(date)}, so there is no ${formatLocalTime(time)}`;
