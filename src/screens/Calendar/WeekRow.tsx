import clamp from 'lodash/clamp';
import {StyleSheet, View} from 'react-native';
import Touchable from '../../components/Touchable';
import {RADIUS, SPACING} from '../../constants/theme';
import {positionSegments} from '../../domain/calendar/laneLayout';
import {getShortWeekdayName, getWeekday} from '../../domain/calendar/periods';
import type {Segment} from '../../domain/calendar/segments';
import {fromAxisOffset, MINUTES_PER_HOUR} from '../../domain/calendar/timeAxis';
import type {LocalDate} from '../../domain/time/localDates';
import type {Space} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {createThemedStyles, useTheme} from '../../hooks/useTheme';
import {selectToday} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {getMarkColor} from '../../utils/colors';
import {WeekTimeMarker} from './CurrentTime';
import DayNumber from './DayNumber';
import {getMinuteLeft, WEEK_ROW_PADDING, type WeekMetrics} from './gridMetrics';
import GridText from './GridText';
import SlotSurface, {type Point} from './SlotSurface';
import type {CalendarActions} from './types';
import {buildWeekBar, findOuterName} from './weekBars';
import WeekSegment from './WeekSegment';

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
  const theme = useTheme();
  const {formatDate} = useFormatter();
  const isToday = useAppSelector(selectToday) === date;
  const {axis, minuteWidth} = metrics;
  const laneHeight = (height - 2 * WEEK_ROW_PADDING) / spaces.length;
  const hasLaneNames = metrics.hasLaneNames && height === metrics.rowHeight;
  const openDay = (): void => actions.openDay(date);

  const bars = positionSegments(segments, spaces).map(segment =>
    buildWeekBar(segment, metrics, laneHeight),
  );

  const bookPoint = ({x, y}: Point): void =>
    actions.bookSlot?.({
      date,
      space: spaces[clamp(Math.floor(y / laneHeight), 0, spaces.length - 1)],
      minute: Math.round(fromAxisOffset(x / minuteWidth, axis)),
      precisionMinutes: MINUTES_PER_HOUR,
    });

  return (
    <View style={[styles.row, {height}]}>
      {isToday && <View style={[StyleSheet.absoluteFill, styles.today]} />}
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
            <View
              style={[
                styles.laneMark,
                {backgroundColor: getMarkColor(color, theme)},
              ]}
            />
            {hasLaneNames && <GridText>{name}</GridText>}
          </View>
        ))}
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.tick,
            styles.night,
            {width: axis.nightLength * minuteWidth},
          ]}
        />
        {metrics.tickMinutes.map(minute => (
          <View
            key={minute}
            style={[styles.tick, {left: getMinuteLeft(minute, metrics)}]}
          />
        ))}
        <SlotSurface
          date={date}
          onPress={openDay}
          onLongPress={actions.bookSlot && bookPoint}
        />
        {isToday && <WeekTimeMarker metrics={metrics} />}
        {bars.map(bar => (
          <WeekSegment
            key={`${bar.segment.kind} ${bar.segment.item.id}`}
            {...bar}
            outerName={findOuterName(bar, bars, metrics)}
            space={spaces.find(({id}) => id === bar.segment.item.spaceId)}
            date={date}
            actions={actions}
          />
        ))}
      </View>
    </View>
  );
};

export default WeekRow;

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', paddingVertical: WEEK_ROW_PADDING},
  today: {backgroundColor: colors.primaryTint, opacity: 0.6},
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
  laneMark: {width: 3, height: '80%', borderRadius: RADIUS.pill},
  track: {flex: 1},
  night: {opacity: 0.5},
  tick: {
    position: 'absolute',
    top: -WEEK_ROW_PADDING,
    bottom: 1 - WEEK_ROW_PADDING,
    width: 1,
    backgroundColor: colors.border,
  },
}));
