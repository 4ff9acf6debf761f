import {View} from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../constants/theme';
import {
  getShortWeekdayName,
  getWeekdayName,
  listWeekdays,
  type IsoWeekday,
} from '../../domain/calendar/periods';
import {useFirstWeekday} from '../../hooks/useFirstWeekday';
import {createThemedStyles} from '../../hooks/useTheme';

type WeekdayPickerProps = {
  value: IsoWeekday[];
  onChange: (weekdays: IsoWeekday[]) => void;
};

const WeekdayPicker = ({value, onChange}: WeekdayPickerProps) => {
  const styles = useStyles();
  const weekdays = listWeekdays(useFirstWeekday());

  const toggleWeekday = (toggled: IsoWeekday): void =>
    onChange(
      weekdays.filter(weekday =>
        weekday === toggled
          ? !value.includes(weekday)
          : value.includes(weekday),
      ),
    );

  return (
    <View style={styles.row}>
      {weekdays.map(weekday => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={getWeekdayName(weekday)}
            aria-checked={isSelected}
            hitSlop={SPACING.xs / 2}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.weekday, isSelected && styles.selected]}>
            <AppText
              variant="captionStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {getShortWeekdayName(weekday)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

export default WeekdayPicker;

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: SPACING.xs},
  weekday: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  selected: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
