import keyBy from 'lodash/keyBy';
import Card from '../../components/Card';
import {SPACING} from '../../constants/theme';
import {summarizeDays} from '../../domain/calendar/monthSummary';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {createThemedStyles} from '../../hooks/useTheme';
import {selectTimeZone, selectToday} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import MonthDay from './MonthDay';
import MonthGrid from './MonthGrid';
import SwipeArea from './SwipeArea';
import type {CalendarViewProps} from './types';

const MonthCard = ({period, schedule, actions}: CalendarViewProps) => {
  const styles = useStyles();
  const {isWide, isCompact} = useLayoutSize();
  const today = useAppSelector(selectToday);
  const summaries = summarizeDays(
    schedule,
    period,
    useAppSelector(selectTimeZone),
  );
  const spacesById = keyBy(schedule.spaces, 'id');
  return (
    <SwipeArea onStep={actions.stepPeriod} style={styles.area}>
      <Card style={[styles.card, isCompact && styles.compactCard]}>
        <MonthGrid
          date={period.firstDate}
          weekStyle={isWide && styles.wideWeek}
          renderDay={date => (
            <MonthDay
              date={date}
              isToday={date === today}
              summary={summaries[date]}
              spacesById={spacesById}
              marks={isWide ? 'names' : 'dots'}
              onPress={actions.openDay}
            />
          )}
        />
      </Card>
    </SwipeArea>
  );
};

export default MonthCard;

const useStyles = createThemedStyles(colors => ({
  area: {flexGrow: 1},
  card: {
    flexGrow: 1,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  compactCard: {marginHorizontal: SPACING.xs, paddingHorizontal: 0},
  wideWeek: {flexGrow: 1, borderTopWidth: 1, borderTopColor: colors.border},
}));
