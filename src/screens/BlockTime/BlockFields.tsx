import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import DateTimeField from '../../components/fields/DateTimeField';
import FieldError from '../../components/fields/FieldError';
import FieldRow from '../../components/fields/FieldRow';
import SwitchRow from '../../components/SwitchRow';
import {SPACING} from '../../constants/theme';
import {clampDate} from '../../domain/calendar/periods';
import {ALL_SPACES_LABEL} from '../../domain/calendar/segmentLabels';
import {
  addLocalDays,
  countDaysBetween,
  type LocalDate,
} from '../../domain/time/localDates';
import {selectActiveSpaces} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import type {BlockDraft} from './blockForm';
import type {DraftErrors} from './useBlockCheck';
import WeekdayPicker from './WeekdayPicker';

type BlockFieldsProps = {
  draft: BlockDraft;
  errors: DraftErrors;
  onChange: (draft: BlockDraft) => void;
};

const BlockFields = ({draft, errors, onChange}: BlockFieldsProps) => {
  const spaces = useAppSelector(selectActiveSpaces);

  const changeDraft = (changes: Partial<BlockDraft>): void =>
    onChange({...draft, ...changes});

  /** Keeps the number of days. */
  const moveStartDate = (startDate: LocalDate): void => {
    const dayCount = Math.max(
      countDaysBetween(draft.startDate, draft.endDate),
      0,
    );
    changeDraft({
      startDate,
      endDate: clampDate(addLocalDays(startDate, dayCount)),
    });
  };

  return (
    <>
      <ChipGroup>
        {[{id: null, name: ALL_SPACES_LABEL, color: undefined}, ...spaces].map(
          ({id, name, color}) => (
            <Chip
              key={id ?? name}
              role="radio"
              label={name}
              dotColor={color}
              isSelected={id === draft.spaceId}
              onPress={() => changeDraft({spaceId: id})}
            />
          ),
        )}
      </ChipGroup>
      <FieldRow>
        <DateTimeField
          mode="date"
          label="First date"
          value={draft.startDate}
          onChange={moveStartDate}
          style={styles.field}
        />
        <DateTimeField
          mode="date"
          label="Last date"
          value={draft.endDate}
          onChange={endDate => changeDraft({endDate})}
          isInvalid={!!errors.dates}
          style={styles.field}
        />
      </FieldRow>
      <FieldError text={errors.dates} />
      {draft.endDate > draft.startDate && (
        <View style={styles.weekdays}>
          <AppText variant="label" color="textMuted">
            Only on these days (optional)
          </AppText>
          <WeekdayPicker
            value={draft.weekdays}
            onChange={weekdays => changeDraft({weekdays})}
          />
          <FieldError text={errors.weekdays} />
        </View>
      )}
      <SwitchRow
        title="All day"
        value={draft.isAllDay}
        onChange={isAllDay => changeDraft({isAllDay})}
      />
      {!draft.isAllDay && (
        <FieldRow>
          <DateTimeField
            mode="time"
            label="Start"
            value={draft.startTime}
            onChange={startTime => changeDraft({startTime})}
            isInvalid={!!errors.times}
            style={styles.field}
          />
          <DateTimeField
            mode="time"
            label="End"
            value={draft.endTime}
            onChange={endTime => changeDraft({endTime})}
            isInvalid={!!errors.times}
            style={styles.field}
          />
        </FieldRow>
      )}
      <FieldError text={errors.times} />
    </>
  );
};

export default BlockFields;

const styles = StyleSheet.create({
  field: {flexGrow: 1, minWidth: '40%'},
  weekdays: {gap: SPACING.xs},
});
