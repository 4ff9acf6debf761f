/** Only these markers subscribe to the clock, so the minute tick leaves the grids alone. */
import {View} from 'react-native';
import {RADIUS} from '../../constants/theme';
import {getWallMinute} from '../../domain/calendar/segments';
import {fromMinuteOfDay} from '../../domain/time/localDates';
import {useFormatter} from '../../hooks/useFormatter';
import {createThemedStyles} from '../../hooks/useTheme';
import {selectTimeZone} from '../../store/cache/selectors';
import {selectNow} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {getMinuteLeft, type DayMetrics, type WeekMetrics} from './gridMetrics';
import GridText from './GridText';

const DAY_MARKER_HEIGHT = 24;

const useCurrentMinute = (): number =>
  getWallMinute(useAppSelector(selectNow), useAppSelector(selectTimeZone));

export const DayTimeMarker = ({metrics}: {metrics: DayMetrics}) => {
  const styles = useStyles();
  const minute = useCurrentMinute();
  const timeText = useFormatter().formatLocalTime(fromMinuteOfDay(minute));
  return (
    <View
      accessible
      aria-label={`Now, ${timeText}`}
      style={[
        styles.dayMarker,
        {top: minute * metrics.minuteHeight - DAY_MARKER_HEIGHT / 2},
      ]}>
      <View style={styles.pill}>
        <GridText variant="captionStrong" color="surface">
          {timeText}
        </GridText>
      </View>
      <View style={styles.dayLine} />
    </View>
  );
};

export const WeekTimeMarker = ({metrics}: {metrics: WeekMetrics}) => {
  const styles = useStyles();
  const minute = useCurrentMinute();
  const {startMinute, endMinute} = metrics.axis;
  return (
    startMinute <= minute &&
    minute <= endMinute && (
      <View style={[styles.weekLine, {left: getMinuteLeft(minute, metrics)}]} />
    )
  );
};

const useStyles = createThemedStyles(colors => ({
  dayMarker: {
    position: 'absolute',
    left: 4,
    right: 0,
    height: DAY_MARKER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    minWidth: 48,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
  dayLine: {flex: 1, height: 2, backgroundColor: colors.danger},
  weekLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
