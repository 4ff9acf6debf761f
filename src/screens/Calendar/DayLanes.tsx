import clamp from 'lodash/clamp';
import range from 'lodash/range';
import {View} from 'react-native';
import {
  positionSegments,
  type PositionedSegment,
} from '../../domain/calendar/laneLayout';
import type {Segment} from '../../domain/calendar/segments';
import {MINUTES_PER_HOUR} from '../../domain/calendar/timeAxis';
import {MINUTES_PER_DAY, type LocalDate} from '../../domain/time/localDates';
import type {Space} from '../../domain/types';
import {createThemedStyles} from '../../hooks/useTheme';
import DaySegment from './DaySegment';
import {SEGMENT_GAP, type DayMetrics} from './gridMetrics';
import SlotSurface, {type Point} from './SlotSurface';
import type {CalendarActions, Frame} from './types';

const PRESS_PRECISION_MINUTES = 30;
/** The height that a segment's text needs at most. */
const TEXT_MINUTES = {booking: 120, block: 45};
/** A booking this long can fill the screen with its start out of view. */
const LONG_BOOKING_MINUTES = 360;

type DayLanesProps = {
  date: LocalDate;
  spaces: Space[];
  segments: Segment[];
  metrics: DayMetrics;
  /** The first minute on screen when the day opens. */
  topMinute: number;
  actions: CalendarActions;
};

const DayLanes = ({
  date,
  spaces,
  segments,
  metrics: {laneWidth, minuteHeight},
  topMinute,
  actions,
}: DayLanesProps) => {
  const styles = useStyles();

  const getFrame = (segment: PositionedSegment): Frame => ({
    left: segment.laneStart * laneWidth + SEGMENT_GAP + 1,
    width:
      (segment.laneEnd - segment.laneStart) * laneWidth - 2 * SEGMENT_GAP - 1,
    top: segment.startMinute * minuteHeight + 1,
    height: (segment.endMinute - segment.startMinute) * minuteHeight - 1,
  });

  const getTextOffset = ({kind, startMinute, endMinute}: Segment): number =>
    kind === 'block' ||
    (kind === 'booking' && endMinute - startMinute >= LONG_BOOKING_MINUTES)
      ? Math.max(
          Math.min(topMinute, endMinute - TEXT_MINUTES[kind]) - startMinute,
          0,
        ) * minuteHeight
      : 0;

  const bookPoint = ({x, y}: Point): void =>
    actions.bookSlot?.({
      date,
      space: spaces[clamp(Math.floor(x / laneWidth), 0, spaces.length - 1)],
      minute: clamp(Math.round(y / minuteHeight), 0, MINUTES_PER_DAY - 1),
      precisionMinutes: PRESS_PRECISION_MINUTES,
    });

  return (
    <View
      style={{
        width: spaces.length * laneWidth,
        height: MINUTES_PER_DAY * minuteHeight,
      }}>
      {range(0, MINUTES_PER_DAY + 1, MINUTES_PER_HOUR).map(minute => (
        <View
          key={minute}
          style={[styles.line, styles.hourLine, {top: minute * minuteHeight}]}
        />
      ))}
      {spaces.map(({id}, index) => (
        <View
          key={id}
          style={[styles.line, styles.laneLine, {left: index * laneWidth}]}
        />
      ))}
      <SlotSurface date={date} onLongPress={actions.bookSlot && bookPoint} />
      {positionSegments(segments, spaces).map(segment => (
        <DaySegment
          key={`${date} ${segment.kind} ${segment.item.id}`}
          segment={segment}
          space={spaces.find(({id}) => id === segment.item.spaceId)}
          date={date}
          frame={getFrame(segment)}
          textOffset={getTextOffset(segment)}
          actions={actions}
        />
      ))}
    </View>
  );
};

export default DayLanes;

const useStyles = createThemedStyles(colors => ({
  line: {position: 'absolute', backgroundColor: colors.border},
  hourLine: {left: 0, right: 0, height: 1},
  laneLine: {top: 0, bottom: 0, width: 1},
}));
