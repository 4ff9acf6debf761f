import {memo} from 'react';
import {MAX_PINNED_FONT_SCALE} from '../../constants/theme';
import {formatPeriod, getPeriod} from '../../domain/calendar/periods';
import {useFirstWeekday} from '../../hooks/useFirstWeekday';
import {useFormatter} from '../../hooks/useFormatter';
import {MaxFontScaleContext} from '../../hooks/useMaxFontScale';
import DayView from './DayView';
import FilterBar from './FilterBar';
import {MAX_GRID_FONT_SCALE} from './gridMetrics';
import MonthView from './MonthView';
import type {CalendarControlProps} from './types';
import UnloadedPeriod from './UnloadedPeriod';
import {useCalendarActions} from './useCalendarActions';
import {useCalendarSchedule} from './useCalendarSchedule';
import WeekView from './WeekView';

const PeriodView = (props: CalendarControlProps) => {
  const {view, date} = props.position;
  const formatter = useFormatter();
  const period = getPeriod(props.position, useFirstWeekday());
  const {schedule, unfilteredSchedule, status, reload} =
    useCalendarSchedule(period);
  const actions = useCalendarActions(props, unfilteredSchedule);
  const viewProps = {date, period, schedule, actions};

  if (status !== 'loaded') {
    return (
      <UnloadedPeriod
        title={formatPeriod(view, period, formatter)}
        hasFailed={status === 'failed'}
        onRetry={reload}
        onStep={actions.stepPeriod}
      />
    );
  }
  if (view === 'month') {
    return <MonthView {...viewProps} />;
  }
  return (
    <>
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        <FilterBar
          isFoldable
          hiddenBookingCount={schedule.hiddenBookingCount}
        />
      </MaxFontScaleContext>
      {view === 'week' ? (
        <MaxFontScaleContext value={MAX_GRID_FONT_SCALE}>
          <WeekView {...viewProps} />
        </MaxFontScaleContext>
      ) : (
        <DayView {...viewProps} />
      )}
    </>
  );
};

export default memo(PeriodView);
