import sumBy from 'lodash/sumBy';
import Moon from 'lucide-react-native/icons/moon';
import {useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Icon from '../../components/Icon';
import {listDates} from '../../domain/calendar/periods';
import {clipItemsToDate, splitSchedule} from '../../domain/calendar/segments';
import {getTimeAxis} from '../../domain/calendar/timeAxis';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useWorkspace} from '../../hooks/useWorkspace';
import {getMinuteLeft, getWeekMetrics} from './gridMetrics';
import GridScrollView from './GridScrollView';
import HourLabel from './HourLabel';
import SwipeArea from './SwipeArea';
import type {CalendarViewProps} from './types';
import WeekRow from './WeekRow';

const HOUR_LABEL_WIDTH = 56;

const WeekView = ({
  date: selectedDate,
  period,
  schedule,
  actions,
}: CalendarViewProps) => {
  const {workspace} = useWorkspace();
  const {width} = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(0);
  const {spaces, hiddenBookingCount} = schedule;
  const items = useMemo(() => splitSchedule(schedule), [schedule]);
  const days = listDates(period).map(date => ({
    date,
    segments: clipItemsToDate(items, date, workspace.timeZone),
  }));
  const weekSegments = days.flatMap(day => day.segments);
  const metrics = getWeekMetrics(
    {...useLayoutSize(), width},
    viewportHeight,
    spaces.length,
    getTimeAxis(weekSegments, workspace),
  );
  const rows = days.map(day => ({
    ...day,
    height: day.segments.some(({item}) => item.spaceId !== null)
      ? metrics.rowHeight
      : metrics.emptyRowHeight,
  }));
  const selectedRowTop = sumBy(
    rows.filter(row => row.date < selectedDate),
    'height',
  );
  const selectedRowBottom = sumBy(
    rows.filter(row => row.date <= selectedDate),
    'height',
  );
  const axisLeft = metrics.dateWidth + metrics.laneLabelWidth;

  return (
    <>
      <View style={styles.axis}>
        {metrics.axis.nightLength > 0 && (
          <View style={[styles.nightIcon, {left: axisLeft}]}>
            <Icon icon={Moon} size={12} color="textMuted" />
          </View>
        )}
        {metrics.tickMinutes.map(minute => (
          <HourLabel
            key={minute}
            minute={minute}
            left={
              axisLeft + getMinuteLeft(minute, metrics) - HOUR_LABEL_WIDTH / 2
            }
            top={0}
            width={HOUR_LABEL_WIDTH}
          />
        ))}
      </View>
      <GridScrollView
        date={selectedDate}
        initialOffset={selectedRowBottom > viewportHeight ? selectedRowTop : 0}
        hasBookingHint={
          !!actions.bookSlot && weekSegments.length + hiddenBookingCount === 0
        }
        onHeightChange={setViewportHeight}>
        <SwipeArea onStep={actions.stepPeriod}>
          {rows.map(row => (
            <WeekRow
              key={row.date}
              {...row}
              spaces={spaces}
              metrics={metrics}
              actions={actions}
            />
          ))}
        </SwipeArea>
      </GridScrollView>
    </>
  );
};

export default WeekView;

const styles = StyleSheet.create({
  axis: {height: 22, overflow: 'hidden'},
  nightIcon: {position: 'absolute', top: 2, marginLeft: -4},
});
