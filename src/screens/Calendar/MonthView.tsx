import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/theme';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import FilterBar from './FilterBar';
import MonthAgenda from './MonthAgenda';
import MonthCard from './MonthCard';
import type {CalendarViewProps} from './types';

const MonthView = (props: CalendarViewProps) => {
  const {isCompact, isWide} = useLayoutSize();
  const filterBar = (
    <FilterBar
      isFoldable={isCompact}
      hiddenBookingCount={props.schedule.hiddenBookingCount}
    />
  );

  if (!isWide) {
    return (
      <MonthAgenda {...props}>
        {filterBar}
        <MonthCard {...props} />
      </MonthAgenda>
    );
  }
  return (
    <>
      {filterBar}
      <View style={styles.panes}>
        <View style={styles.gridPane}>
          <ScrollView contentContainerStyle={styles.gridContent}>
            <MonthCard {...props} />
          </ScrollView>
        </View>
        <View style={styles.agendaPane}>
          <MonthAgenda key={props.period.firstDate} {...props} />
        </View>
      </View>
    </>
  );
};

export default MonthView;

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  gridPane: {flex: 3},
  gridContent: {flexGrow: 1},
  // Each pane has a gutter of its own, and one is enough between them.
  agendaPane: {flex: 2, minWidth: 280, marginLeft: -SPACING.lg},
});
