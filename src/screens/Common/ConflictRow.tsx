import ListRow from '../../components/ListRow';
import {getOccupiedInterval} from '../../domain/conflicts';
import {parseInterval} from '../../domain/time/intervals';
import type {TimeFormatter} from '../../domain/time/timeFormatter';
import type {Booking, Conflict} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';

const listTurnaroundTexts = (
  booking: Booking,
  {formatTime}: TimeFormatter,
): string[] => {
  const {start, end} = getOccupiedInterval(booking);
  return [
    ...(booking.setupMinutes > 0 ? [`set-up from ${formatTime(start)}`] : []),
    ...(booking.cleanupMinutes > 0
      ? [`clean-up until ${formatTime(end)}`]
      : []),
  ];
};

type ConflictRowProps = {
  conflict: Conflict;
  onPress?: () => void;
};

const ConflictRow = ({conflict: {kind, item}, onPress}: ConflictRowProps) => {
  const formatter = useFormatter();
  const timeText = formatter.formatDateTimeRange(parseInterval(item));
  return kind === 'block' ? (
    <ListRow
      title={item.reason || 'Blocked'}
      subtitle={timeText}
      onPress={onPress}
    />
  ) : (
    <ListRow
      title={item.clientName}
      subtitle={[timeText, ...listTurnaroundTexts(item, formatter)].join(', ')}
      onPress={onPress}
    />
  );
};

export default ConflictRow;
