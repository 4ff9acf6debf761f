import upperFirst from 'lodash/upperFirst';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Repeat from 'lucide-react-native/icons/repeat';
import ColorDot from '../../components/ColorDot';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {listTurnaroundTexts} from '../../domain/bookingLabels';
import {formatCount, joinDetails} from '../../domain/text';
import {getDurationMinutes, parseInterval} from '../../domain/time/intervals';
import {formatDuration} from '../../domain/time/timeFormatter';
import {toWallTime} from '../../domain/time/zonedTime';
import type {Booking} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {selectSpaceById, selectTimeZone} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';

const describeGuests = (
  guestCount: number,
  capacity: number | null = null,
): string => {
  const guestText = formatCount(guestCount, 'guest');
  if (capacity === null) {
    return guestText;
  }
  return guestCount > capacity
    ? `${guestText}, over the capacity of ${capacity}`
    : `${guestText} of ${capacity}`;
};

type EventFactsProps = {booking: Booking};

const EventFacts = ({booking}: EventFactsProps) => {
  const formatter = useFormatter();
  const timeZone = useAppSelector(selectTimeZone);
  const space = useAppSelector(state =>
    selectSpaceById(state, booking.spaceId),
  );
  const interval = parseInterval(booking);
  const timeLines = [
    joinDetails(
      formatter.formatTimeRange(interval),
      formatDuration(getDurationMinutes(interval)),
    ),
    upperFirst(listTurnaroundTexts(booking, formatter).join(', ')),
  ];
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Clock} />}
        title={formatter.formatDate(
          toWallTime(interval.start, timeZone).date,
          'long',
        )}
        subtitle={timeLines.filter(Boolean).join('\n')}
      />
      <ListRow
        leading={<IconTile icon={DoorOpen} />}
        title={joinDetails(space?.name, space?.archived && 'Archived')}
        subtitle={describeGuests(booking.guestCount, space?.capacity)}
        trailing={space && <ColorDot color={space.color} />}
      />
      {booking.seriesId !== null && (
        <ListRow
          leading={<IconTile icon={Repeat} />}
          title="Repeat booking"
          subtitle="One date of a series"
        />
      )}
    </RowGroup>
  );
};

export default EventFacts;
