import Moon from 'lucide-react-native/icons/moon';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import DateTimeField from '../../components/fields/DateTimeField';
import FieldRow from '../../components/fields/FieldRow';
import Notice from '../../components/Notice';
import {MAX_BOOKING_DAYS} from '../../constants/limits';
import {SPACING} from '../../constants/theme';
import {addLocalDays} from '../../domain/time/localDates';
import {describeSkippedTime} from '../../domain/time/skippedTimeText';
import {
  changeEndTime,
  moveStart,
  type WallRangeError,
} from '../../domain/time/wallRanges';
import {useFormatter} from '../../hooks/useFormatter';
import type {BookingForm} from './bookingFormSchema';
import DayStrip from './DayStrip';
import type {SlotCheck} from './useSlotCheck';

type TimeFieldsProps = {
  form: BookingForm;
  slotCheck: SlotCheck;
};

const TimeFields = ({form: {control}, slotCheck}: TimeFieldsProps) => {
  const {timeError, conflict} = slotCheck;
  const formatter = useFormatter();
  const {value: times, onChange} = useController({
    control,
    name: 'times',
  }).field;
  const {start, end} = times;

  const errorTexts: Record<WallRangeError, string> = {
    startSkipped: describeSkippedTime(start, formatter),
    endSkipped: describeSkippedTime(end, formatter),
    endNotAfterStart: 'End time must be after the start time',
    tooLong: `A booking can last up to ${MAX_BOOKING_DAYS} days`,
  };

  return (
    <>
      <FieldRow>
        <DateTimeField
          mode="date"
          label="Date"
          value={start.date}
          onChange={date => onChange(moveStart(times, {...start, date}))}
          style={styles.field}
        />
        <View style={styles.times}>
          <DateTimeField
            mode="time"
            label="Start"
            value={start.time}
            onChange={time => onChange(moveStart(times, {...start, time}))}
            isInvalid={conflict !== null || timeError === 'startSkipped'}
            style={styles.field}
          />
          <DateTimeField
            mode="time"
            label="End"
            value={end.time}
            onChange={time => onChange(changeEndTime(times, time))}
            isInvalid={
              conflict !== null ||
              (timeError !== null && timeError !== 'startSkipped')
            }
            style={styles.field}
          />
        </View>
      </FieldRow>
      <DayStrip times={times} slotCheck={slotCheck} />
      {timeError && (
        <Notice tone="danger" text={errorTexts[timeError]}>
          {timeError === 'endNotAfterStart' && (
            <ChipGroup>
              <Chip
                label="Ends next day"
                icon={Moon}
                onPress={() =>
                  onChange({
                    start,
                    end: {...end, date: addLocalDays(start.date, 1)},
                  })
                }
              />
            </ChipGroup>
          )}
        </Notice>
      )}
      {!timeError && end.date !== start.date && (
        <Notice
          tone="neutral"
          icon={Moon}
          text={`Ends ${formatter.formatDate(end.date)} at ${formatter.formatLocalTime(end.time)}`}
        />
      )}
    </>
  );
};

export default TimeFields;

const styles = StyleSheet.create({
  field: {flexGrow: 1},
  // Start and End wrap together on a small phone.
  times: {
    flexGrow: 2,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
  },
});
