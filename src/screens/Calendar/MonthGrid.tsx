import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {SPACING} from '../../constants/theme';
import {
  getShortWeekdayName,
  listMonthWeeks,
  listWeekdays,
} from '../../domain/calendar/periods';
import type {LocalDate} from '../../domain/time/localDates';
import {useFirstWeekday} from '../../hooks/useFirstWeekday';
import GridText from './GridText';

type MonthGridProps = {
  /** Any date of the month. */
  date: LocalDate;
  renderDay: (date: LocalDate) => ReactNode;
  weekStyle?: StyleProp<ViewStyle>;
};

/** The cells of adjacent months stay blank, where a bare number would read as a free day. */
const MonthGrid = ({date, renderDay, weekStyle}: MonthGridProps) => {
  const firstWeekday = useFirstWeekday();
  return (
    <>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {listWeekdays(firstWeekday).map(weekday => (
          <GridText
            key={weekday}
            variant="captionStrong"
            isCentered
            style={styles.cell}>
            {getShortWeekdayName(weekday)}
          </GridText>
        ))}
      </View>
      {listMonthWeeks(date, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={[styles.row, weekStyle]}>
          {week.map((cellDate, cellIndex) => (
            <View key={cellDate ?? cellIndex} style={styles.cell}>
              {cellDate && renderDay(cellDate)}
            </View>
          ))}
        </View>
      ))}
    </>
  );
};

export default MonthGrid;

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  weekdays: {paddingVertical: SPACING.sm},
  cell: {flex: 1},
});
