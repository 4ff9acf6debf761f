import {format} from 'date-fns/format';
import DatePicker from 'react-native-date-picker';
import {MAX_DATE, MIN_DATE, TIME_STEP_MINUTES} from '../../constants/limits';
import {isMonthBeforeDay} from '../../domain/locale';
import {
  fromDeviceDate,
  toDeviceDate,
  toMinuteOfDay,
  type LocalTime,
} from '../../domain/time/localDates';
import {useTheme} from '../../hooks/useTheme';
import {usePlatformServices} from '../PlatformContext';
import type {DateTimeWheelProps} from '../types';

/** The picker works in the device's zone, so times sit on a date without a clock change. */
const toDeviceTime = (time: LocalTime): Date =>
  new Date(2025, 0, 15, 0, toMinuteOfDay(time));

const NativeDateTimeWheel = ({
  mode,
  label,
  value,
  onChange,
  minuteStep = TIME_STEP_MINUTES,
}: DateTimeWheelProps) => {
  const {locale} = usePlatformServices();
  const theme = useTheme().isDark ? 'dark' : 'light';

  // The two English locales select the column order and the clock while the text stays English.
  return mode === 'date' ? (
    <DatePicker
      mode="date"
      accessibilityLabel={label}
      theme={theme}
      locale={isMonthBeforeDay(locale) ? 'en-US' : 'en-GB'}
      minimumDate={toDeviceDate(MIN_DATE)}
      maximumDate={toDeviceDate(MAX_DATE)}
      date={toDeviceDate(value)}
      onDateChange={date => onChange(fromDeviceDate(date))}
    />
  ) : (
    <DatePicker
      mode="time"
      accessibilityLabel={label}
      theme={theme}
      locale={locale.uses24HourClock ? 'en-GB' : 'en-US'}
      is24hourSource="locale"
      minuteInterval={minuteStep}
      date={toDeviceTime(value)}
      onDateChange={date => onChange(format(date, 'HH:mm'))}
    />
  );
};

export default NativeDateTimeWheel;
