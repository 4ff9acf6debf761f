import range from 'lodash/range';
import Clock from 'lucide-react-native/icons/clock';
import {useEffect, useState} from 'react';
import {Animated, StyleSheet, useWindowDimensions, View} from 'react-native';
import Notice from '../../components/Notice';
import {MAX_PINNED_FONT_SCALE, SPACING} from '../../constants/theme';
import {getWallMinute, listSegments} from '../../domain/calendar/segments';
import {getTopMinute, MINUTES_PER_HOUR} from '../../domain/calendar/timeAxis';
import {getDurationMinutes} from '../../domain/time/intervals';
import {MINUTES_PER_DAY} from '../../domain/time/localDates';
import {formatDuration} from '../../domain/time/timeFormatter';
import {getDayInterval} from '../../domain/time/zonedTime';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {MaxFontScaleContext} from '../../hooks/useMaxFontScale';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectToday} from '../../store/cache/selectors';
import {selectNow} from '../../store/device/selectors';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {DayTimeMarker} from './CurrentTime';
import DayLanes from './DayLanes';
import {getDayMetrics} from './gridMetrics';
import GridScrollView from './GridScrollView';
import HourLabel from './HourLabel';
import LaneHeaders from './LaneHeaders';
import SwipeArea from './SwipeArea';
import type {CalendarViewProps} from './types';

const DayView = ({date, schedule, actions}: CalendarViewProps) => {
  const store = useAppStore();
  const {workspace} = useWorkspace();
  const {width} = useWindowDimensions();
  const isToday = useAppSelector(selectToday) === date;
  const [scrollX] = useState(() => new Animated.Value(0));
  const {timeZone} = workspace;
  const {spaces, hiddenBookingCount} = schedule;
  const metrics = getDayMetrics({...useLayoutSize(), width}, spaces.length);
  const {gutterWidth, minuteHeight, hasOverflow} = metrics;
  const segments = listSegments(schedule, date, timeZone);
  // Read without a subscription, so that the minute tick does not render the grid.
  const currentMinute = isToday
    ? getWallMinute(selectNow(store.getState()), timeZone)
    : null;
  const topMinute = getTopMinute(segments, workspace, currentMinute);
  const clockChangeMinutes =
    MINUTES_PER_DAY - getDurationMinutes(getDayInterval(date, timeZone));

  // The sideways scroll view exists only with overflow, and starts at its left edge.
  useEffect(() => scrollX.setValue(0), [scrollX, hasOverflow]);

  const lanes = (
    <DayLanes
      date={date}
      spaces={spaces}
      segments={segments}
      metrics={metrics}
      topMinute={topMinute}
      actions={actions}
    />
  );

  return (
    <>
      {clockChangeMinutes !== 0 && (
        <View style={styles.notice}>
          <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
            <Notice
              tone="neutral"
              icon={Clock}
              text={`The clocks go ${clockChangeMinutes > 0 ? 'forward' : 'back'} ${formatDuration(Math.abs(clockChangeMinutes))} on this day`}
            />
          </MaxFontScaleContext>
        </View>
      )}
      <LaneHeaders spaces={spaces} metrics={metrics} scrollX={scrollX} />
      <GridScrollView
        date={date}
        initialOffset={topMinute * minuteHeight}
        isBlank={!isToday && segments.length === 0}
        hasBookingHint={
          !!actions.bookSlot && segments.length + hiddenBookingCount === 0
        }>
        <View style={[styles.grid, {paddingLeft: gutterWidth}]}>
          {range(0, MINUTES_PER_DAY, MINUTES_PER_HOUR).map(minute => (
            <HourLabel
              key={minute}
              minute={minute}
              left={0}
              top={minute * minuteHeight - SPACING.sm}
              width={gutterWidth}
            />
          ))}
          {hasOverflow ? (
            <Animated.ScrollView
              horizontal
              bounces={false}
              scrollEventThrottle={16}
              onScroll={Animated.event(
                [{nativeEvent: {contentOffset: {x: scrollX}}}],
                {useNativeDriver: true},
              )}>
              {lanes}
            </Animated.ScrollView>
          ) : (
            <View style={styles.swipeViewport}>
              <SwipeArea onStep={actions.stepPeriod}>{lanes}</SwipeArea>
            </View>
          )}
          {isToday && <DayTimeMarker metrics={metrics} />}
        </View>
      </GridScrollView>
    </>
  );
};

export default DayView;

const styles = StyleSheet.create({
  notice: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  grid: {marginTop: SPACING.md},
  swipeViewport: {overflow: 'hidden', paddingBottom: 1},
});
