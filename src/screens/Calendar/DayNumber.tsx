import {View} from 'react-native';
import {RADIUS} from '../../constants/theme';
import type {LocalDate} from '../../domain/time/localDates';
import {createThemedStyles} from '../../hooks/useTheme';
import GridText from './GridText';

type DayNumberProps = {date: LocalDate; isToday: boolean};

const DayNumber = ({date, isToday}: DayNumberProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isToday && styles.today]}>
      <GridText
        variant={isToday ? 'subheading' : 'bodyStrong'}
        color={isToday ? 'onPrimary' : 'text'}>
        {Number(date.slice(-2))}
      </GridText>
    </View>
  );
};

export default DayNumber;

const useStyles = createThemedStyles(colors => ({
  circle: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: {borderRadius: RADIUS.pill, backgroundColor: colors.primary},
}));
