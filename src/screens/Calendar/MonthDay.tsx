import Ban from 'lucide-react-native/icons/ban';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {RADIUS} from '../../constants/theme';
import {describeDay, type DaySummary} from '../../domain/calendar/monthSummary';
import type {LocalDate} from '../../domain/time/localDates';
import type {Space} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import BookingDot from './BookingDot';
import BookingShape, {BookingText} from './BookingShape';
import DayNumber from './DayNumber';
import GridText from './GridText';
import Hatching from './Hatching';

const MAX_MARK_COUNTS = {dots: 4, names: 6};
const MAX_CELL_SIZES = {dots: 120, names: 240};

type Marks = 'dots' | 'names';

/** The count of the other bookings takes the room of one name, or of one dot for each digit. */
const getMarkCount = (bookingCount: number, marks: Marks): number => {
  if (bookingCount <= MAX_MARK_COUNTS[marks]) {
    return bookingCount;
  }
  return (
    MAX_MARK_COUNTS[marks] -
    (marks === 'dots' ? String(bookingCount).length : 1)
  );
};

type MonthDayProps = {
  date: LocalDate;
  isToday: boolean;
  summary: DaySummary;
  spacesById: Record<string, Space>;
  marks: Marks;
  onPress: (date: LocalDate) => void;
};

const MonthDay = ({
  date,
  isToday,
  summary,
  spacesById,
  marks,
  onPress,
}: MonthDayProps) => {
  const {formatDate} = useFormatter();
  const {bookings, blockCoverage} = summary;
  const markedBookings = bookings.slice(
    0,
    getMarkCount(bookings.length, marks),
  );
  const overflowCount = bookings.length - markedBookings.length;

  return (
    <Touchable
      aria-label={[
        formatDate(date, 'long'),
        isToday && 'today',
        describeDay(summary),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(date)}
      style={styles.cell}>
      {blockCoverage === 'full' && (
        <Hatching
          width={MAX_CELL_SIZES[marks]}
          height={MAX_CELL_SIZES[marks]}
        />
      )}
      <DayNumber date={date} isToday={isToday} />
      {blockCoverage === 'partial' && (
        <View style={styles.blockMark}>
          <Icon icon={Ban} size={10} color="textMuted" />
        </View>
      )}
      <View style={styles[marks]}>
        {markedBookings.map(({id, status, spaceId, clientName}) =>
          marks === 'dots' ? (
            <BookingDot
              key={id}
              status={status}
              color={spacesById[spaceId]?.color}
            />
          ) : (
            <BookingShape
              key={id}
              status={status}
              color={spacesById[spaceId]?.color}
              style={styles.name}>
              <BookingText status={status}>{clientName}</BookingText>
            </BookingShape>
          ),
        )}
        {overflowCount > 0 && (
          <GridText isCentered maxFontSizeMultiplier={1}>
            +{overflowCount}
          </GridText>
        )}
      </View>
    </Touchable>
  );
};

export default MonthDay;

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    margin: 1,
    paddingTop: 3,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
  blockMark: {position: 'absolute', top: 2, right: 2},
  dots: {height: 16, flexDirection: 'row', alignItems: 'center', gap: 2},
  names: {
    minHeight: 32,
    alignSelf: 'stretch',
    gap: 2,
    paddingTop: 3,
    paddingBottom: 8,
  },
  name: {paddingHorizontal: 3, paddingVertical: 2},
});
