import {StyleSheet} from 'react-native';
import DateTimeField from '../../components/fields/DateTimeField';
import FieldRow from '../../components/fields/FieldRow';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import {getDayPartHours} from '../../domain/freeSlotSearch';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {CriteriaDraft} from './criteriaDraft';

const DAY_PART_OPTIONS = [
  {value: 'morning', label: 'Morning'},
  {value: 'afternoon', label: 'Afternoon'},
  {value: 'evening', label: 'Evening'},
  {value: 'custom', label: 'Other'},
] as const;

type HoursFieldsProps = {
  draft: CriteriaDraft;
  onChange: (changes: Partial<CriteriaDraft>) => void;
};

/** With no chip selected, the search covers the opening hours. */
const HoursFields = ({
  draft: {dayPart, customHours},
  onChange,
}: HoursFieldsProps) => {
  const {workspace} = useWorkspace();
  const options = DAY_PART_OPTIONS.filter(
    ({value}) =>
      value === 'custom' ||
      value === dayPart ||
      getDayPartHours(value, workspace) !== null,
  );
  return (
    <>
      <ChipGroup label="Time of day (optional)">
        {options.map(({value, label}) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === dayPart}
            onPress={() =>
              onChange({dayPart: value === dayPart ? 'any' : value})
            }
          />
        ))}
      </ChipGroup>
      {dayPart === 'custom' && (
        <FieldRow>
          <DateTimeField
            mode="time"
            label="Earliest start"
            value={customHours.startTime}
            onChange={startTime =>
              onChange({customHours: {...customHours, startTime}})
            }
            style={styles.field}
          />
          <DateTimeField
            mode="time"
            label="Latest end"
            value={customHours.endTime}
            onChange={endTime =>
              onChange({customHours: {...customHours, endTime}})
            }
            style={styles.field}
          />
        </FieldRow>
      )}
    </>
  );
};

export default HoursFields;

const styles = StyleSheet.create({
  field: {flex: 1},
});
