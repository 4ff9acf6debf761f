import clamp from 'lodash/clamp';
import {View} from 'react-native';
import Touchable from '../../components/Touchable';
import {RADIUS, SPACING} from '../../constants/theme';
import {
  positionSegments,
  type PositionedSegment,
} from '../../domain/calendar/laneLayout';
import {getShortWeekdayName, getWeekday} from '../../domain/calendar/periods';
import type {Segment} from '../../domain/calendar/segments';
import {MINUTES_PER_HOUR} from '../../domain/calendar/timeAxis';
import type {LocalDate} from '../../domain/time/localDates';
import type {Space} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {createThemedStyles} from '../../hooks/useTheme';
import {selectToday} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {WeekTimeMarker} from './CurrentTime';
import DayNumber from './DayNumber';
import {SEGMENT_GAP, WEEK_ROW_PADDING, type WeekMetrics} from './gridMetrics';
import GridText from './GridText';
import SlotSurface, {type Point} from './SlotSurface';
import type {CalendarActions, Frame} from './types';
import WeekSegment from './WeekSegment';

const MIN_BAR_SIZE = 4;

type WeekRowProps = {
  date: LocalDate;
  segments: Segment[];
  height: number;
  spaces: Space[];
  metrics: WeekMetrics;
  actions: CalendarActions;
};

const WeekRow = ({
  date,
  segments,
  height,
  spaces,
  metrics,
  actions,
}: WeekRowProps) => {
  const styles = useStyles();
  const {formatDate} = useFormatter();
  const isToday = useAppSelector(selectToday) === date;
  const {startMinute, endMinute, minuteWidth} = metrics;
  const laneHeight = (height - 2 * WEEK_ROW_PADDING) / spaces.length;
  const hasLaneNames = metrics.hasLaneNames && height === metrics.rowHeight;
  const openDay = (): void => actions.openDay(date);

  const getLeft = (minute: number): number =>
    (clamp(minute, startMinute, endMinute) - startMinute) * minuteWidth;

  const getFrame = (segment: PositionedSegment): Frame => ({
    left: getLeft(segment.startMinute) + 1,
    width: Math.max(
      getLeft(segment.endMinute) - getLeft(segment.startMinute) - 1,
      MIN_BAR_SIZE,
    ),
    top: segment.laneStart * laneHeight + SEGMENT_GAP / 2,
    height: Math.max(
      (segment.laneEnd - segment.laneStart) * laneHeight - SEGMENT_GAP,
      MIN_BAR_SIZE,
    ),
  });

  const bookPoint = ({x, y}: Point): void =>
    actions.bookSlot?.({
      date,
      space: spaces[clamp(Math.floor(y / laneHeight), 0, spaces.length - 1)],
      minute: clamp(
        startMinute + Math.round(x / minuteWidth),
        startMinute,
        endMinute - 1,
      ),
      precisionMinutes: MINUTES_PER_HOUR,
    });

  return (
    <View style={[styles.row, isToday && styles.today, {height}]}>
      <View style={styles.divider} />
      <Touchable
        aria-label={`${formatDate(date, 'long')}${isToday ? ', today' : ''}`}
        onPress={openDay}
        style={[styles.date, {width: metrics.dateWidth}]}>
        <GridText variant="captionStrong">
          {getShortWeekdayName(getWeekday(date))}
        </GridText>
        <DayNumber date={date} isToday={isToday} />
      </Touchable>
      <View aria-hidden style={{width: metrics.laneLabelWidth}}>
        {spaces.map(({id, name, color}) => (
          <View key={id} style={styles.laneLabel}>
            <View style={[styles.laneMark, {backgroundColor: color}]} />
            {hasLaneNames && <GridText>{name}</GridText>}
          </View>
        ))}
      </View>
      <View style={styles.track}>
        {metrics.tickMinutes.map(minute => (
          <View key={minute} style={[styles.tick, {left: getLeft(minute)}]} />
        ))}
        <SlotSurface
          date={date}
          onPress={openDay}
          onLongPress={actions.bookSlot && bookPoint}
        />
        {positionSegments(segments, spaces).map(segment => (
          <WeekSegment
            key={`${segment.kind} ${segment.item.id}`}
            segment={segment}
            space={spaces.find(({id}) => id === segment.item.spaceId)}
            date={date}
            frame={getFrame(segment)}
            actions={actions}
          />
        ))}
        {isToday && <WeekTimeMarker metrics={metrics} />}
      </View>
    </View>
  );
};

export default WeekRow;

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', paddingVertical: WEEK_ROW_PADDING},
  today: {backgroundColor: colors.primaryTint},
  divider: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.borderStrong,
  },
  date: {maxHeight: 96, alignItems: 'center', justifyContent: 'center'},
  laneLabel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  laneMark: {width: 3, height: '80%', borderRadius: RADIUS.pill, opacity: 0.7},
  track: {flex: 1},
  tick: {
    position: 'absolute',
    top: -WEEK_ROW_PADDING,
    bottom: 1 - WEEK_ROW_PADDING,
    width: 1,
    backgroundColor: colors.border,
  },
}));
