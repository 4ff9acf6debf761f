import range from 'lodash/range';
import type {CSSProperties} from 'react';
import {
  MAX_DATE,
  MIN_DATE,
  TIME_STEP_MINUTES,
} from '../../src/constants/limits';
import {
  MINUTES_PER_DAY,
  fromMinuteOfDay,
} from '../../src/domain/time/localDates';
import {useFormatter} from '../../src/hooks/useFormatter';
import {useTheme} from '../../src/hooks/useTheme';
import type {DateTimeWheelProps} from '../../src/platform/types';

const BrowserDateTimeWheel = ({
  mode,
  label,
  value,
  onChange,
  minuteStep = TIME_STEP_MINUTES,
}: DateTimeWheelProps) => {
  const {colors} = useTheme();
  const {formatLocalTime} = useFormatter();
  const style: CSSProperties = {
    margin: '24px 0',
    padding: '16px 24px',
    border: 0,
    borderRadius: 12,
    fontSize: 24,
    color: colors.text,
    background: colors.surfaceMuted,
  };

  return mode === 'date' ? (
    <input
      type="date"
      required
      aria-label={`${label} picker`}
      min={MIN_DATE}
      max={MAX_DATE}
      defaultValue={value}
      onChange={({target}) => target.validity.valid && onChange(target.value)}
      style={style}
    />
  ) : (
    <select
      aria-label={`${label} picker`}
      value={value}
      onChange={({target}) => onChange(target.value)}
      style={style}>
      {range(0, MINUTES_PER_DAY, minuteStep)
        .map(fromMinuteOfDay)
        .map(time => (
          <option key={time} value={time}>
            {formatLocalTime(time)}
          </option>
        ))}
    </select>
  );
};

export default BrowserDateTimeWheel;
