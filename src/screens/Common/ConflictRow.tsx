import upperFirst from 'lodash/upperFirst';
import ListRow from '../../components/ListRow';
import {listTurnaroundTexts} from '../../domain/bookingLabels';
import {getBlockTitle} from '../../domain/calendar/segmentLabels';
import {joinDetails} from '../../domain/text';
import {parseInterval} from '../../domain/time/intervals';
import type {Conflict} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';

type ConflictRowProps = {
  conflict: Conflict;
  /** For a list that covers several spaces. */
  spaceName?: string;
  onPress?: () => void;
};

const ConflictRow = ({
  conflict: {kind, item},
  spaceName,
  onPress,
}: ConflictRowProps) => {
  const formatter = useFormatter();
  const timeText = formatter.formatDateTimeRange(parseInterval(item));
  return kind === 'block' ? (
    <ListRow
      title={getBlockTitle(item)}
      subtitle={timeText}
      onPress={onPress}
    />
  ) : (
    <ListRow
      title={joinDetails(item.clientName, spaceName)}
      subtitle={[
        timeText,
        upperFirst(listTurnaroundTexts(item, formatter).join(', ')),
      ]
        .filter(Boolean)
        .join('\n')}
      onPress={onPress}
    />
  );
};

export default ConflictRow;
