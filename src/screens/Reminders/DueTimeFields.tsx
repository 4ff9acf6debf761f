import BellOff from 'lucide-react-native/icons/bell-off';
import {StyleSheet} from 'react-native';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import DateTimeField from '../../components/fields/DateTimeField';
import FieldRow from '../../components/fields/FieldRow';
import Notice from '../../components/Notice';
import type {QuickDueTime} from '../../domain/reminders/quickDueTimes';
import type {WallTime} from '../../domain/time/localDates';
import {describeSkippedTime} from '../../domain/time/skippedTimeText';
import {isSkippedTime, toInstant} from '../../domain/time/zonedTime';
import {useFormatter} from '../../hooks/useFormatter';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectNow} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {toDueTime, type DueTime} from './reminderForm';

type DueTimeFieldsProps = {
  due: DueTime;
  quickDueTimes: QuickDueTime[];
  /** A saved time that has since passed needs no warning. */
  isChanged: boolean;
  onChange: (due: DueTime) => void;
};

const DueTimeFields = ({
  due,
  quickDueTimes,
  isChanged,
  onChange,
}: DueTimeFieldsProps) => {
  const {timeZone} = useWorkspace().workspace;
  const formatter = useFormatter();
  const isPast = useAppSelector(state => due.instant <= selectNow(state));
  const isSkipped = isSkippedTime(due, timeZone);

  const changeWallTime = (wallTime: WallTime): void =>
    onChange({...wallTime, instant: toInstant(wallTime, timeZone)});

  return (
    <>
      <FieldRow>
        <DateTimeField
          mode="date"
          label="Date"
          value={due.date}
          onChange={date => changeWallTime({...due, date})}
          style={styles.field}
        />
        <DateTimeField
          mode="time"
          label="Time"
          minuteStep={1}
          value={due.time}
          onChange={time => changeWallTime({...due, time})}
          isInvalid={isSkipped}
          style={styles.field}
        />
      </FieldRow>
      {isSkipped && (
        <Notice tone="danger" text={describeSkippedTime(due, formatter)} />
      )}
      {isChanged && isPast && !isSkipped && (
        <Notice
          tone="warning"
          icon={BellOff}
          text="That time has passed, so you won’t be notified."
        />
      )}
      <ChipGroup>
        {quickDueTimes.map(({label, instant}) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={instant === due.instant}
            onPress={() => onChange(toDueTime(instant, timeZone))}
          />
        ))}
      </ChipGroup>
    </>
  );
};

export default DueTimeFields;

const styles = StyleSheet.create({
  field: {flexGrow: 1, minWidth: '40%'},
});
