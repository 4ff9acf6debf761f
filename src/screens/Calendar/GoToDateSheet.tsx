import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/overlays/Sheet';
import Touchable from '../../components/Touchable';
import {MAX_DATE, MIN_DATE} from '../../constants/limits';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../constants/theme';
import {
  MONTHS_PER_YEAR,
  formatMonth,
  getMonthName,
  getYearText,
  listYearMonths,
  type CalendarPosition,
} from '../../domain/calendar/periods';
import {addLocalMonths, getMonthStart} from '../../domain/time/localDates';
import {useFormatter} from '../../hooks/useFormatter';
import {useOverlay} from '../../hooks/useOverlay';
import {createThemedStyles} from '../../hooks/useTheme';
import {selectToday} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import DayNumber from './DayNumber';
import GridText from './GridText';
import MonthGrid from './MonthGrid';

const MAX_WEEK_COUNT = 6;

type GoToDateSheetProps = {
  position: CalendarPosition;
  onPositionChange: (position: CalendarPosition) => void;
  onClose: () => void;
};

const GoToDateSheet = ({
  position,
  onPositionChange,
  onClose,
}: GoToDateSheetProps) => {
  const styles = useStyles();
  const overlay = useOverlay(onClose);
  const {formatDate} = useFormatter();
  const today = useAppSelector(selectToday);
  const [shownMonth, setShownMonth] = useState(getMonthStart(position.date));
  const year = getYearText(shownMonth);
  const months = listYearMonths(Number(year));
  const dateView = position.view === 'week' ? 'week' : 'day';

  const goToPosition = (nextPosition: CalendarPosition): void => {
    onPositionChange(nextPosition);
    overlay.close();
  };

  return (
    <Sheet
      overlay={overlay}
      title="Go to a date"
      footer={
        <Button
          label={`Show all of ${formatMonth(shownMonth)}`}
          variant="secondary"
          onPress={() => goToPosition({view: 'month', date: shownMonth})}
        />
      }>
      <View style={styles.monthPicker}>
        <View style={styles.yearRow}>
          <IconButton
            icon={ChevronLeft}
            label="Previous year"
            isDisabled={year === getYearText(MIN_DATE)}
            onPress={() =>
              setShownMonth(addLocalMonths(shownMonth, -MONTHS_PER_YEAR))
            }
          />
          <AppText variant="heading" isTabular>
            {year}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label="Next year"
            isDisabled={year === getYearText(MAX_DATE)}
            onPress={() =>
              setShownMonth(addLocalMonths(shownMonth, MONTHS_PER_YEAR))
            }
          />
        </View>
        <View role="radiogroup" style={styles.months}>
          {months.map(month => (
            <Touchable
              key={month}
              role="radio"
              aria-label={formatMonth(month)}
              aria-checked={month === shownMonth}
              onPress={() => setShownMonth(month)}
              style={[
                styles.option,
                styles.month,
                month === shownMonth && styles.selected,
              ]}>
              <GridText variant="label" color="text">
                {getMonthName(month).slice(0, 3)}
              </GridText>
            </Touchable>
          ))}
        </View>
      </View>
      <View style={styles.days}>
        <MonthGrid
          date={shownMonth}
          renderDay={date => (
            <Touchable
              aria-label={formatDate(date, 'long')}
              onPress={() => goToPosition({view: dateView, date})}
              style={[
                styles.option,
                date === position.date && styles.selected,
              ]}>
              <DayNumber date={date} isToday={date === today} />
            </Touchable>
          )}
        />
      </View>
    </Sheet>
  );
};

export default GoToDateSheet;

const useStyles = createThemedStyles(colors => ({
  monthPicker: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  yearRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  months: {flexDirection: 'row', flexWrap: 'wrap'},
  month: {flexGrow: 1, flexBasis: '16%'},
  option: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  selected: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  // Room for the longest month, so that the controls above stay still.
  days: {minHeight: MAX_WEEK_COUNT * MIN_TOUCH_SIZE + SPACING.xxl},
}));
