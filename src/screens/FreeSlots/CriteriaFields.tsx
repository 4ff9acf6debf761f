import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import DateTimeField from '../../components/fields/DateTimeField';
import FieldError from '../../components/fields/FieldError';
import FieldRow from '../../components/fields/FieldRow';
import SelectField from '../../components/fields/SelectField';
import TextField from '../../components/fields/TextField';
import {SPACING} from '../../constants/theme';
import {clampDate} from '../../domain/calendar/periods';
import {
  addLocalDays,
  addLocalMonths,
  type LocalDate,
} from '../../domain/time/localDates';
import {formatDuration} from '../../domain/time/timeFormatter';
import {selectToday} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import WeekdayPicker from '../BlockTime/WeekdayPicker';
import {validateDraft, type CriteriaDraft} from './criteriaDraft';
import HoursFields from './HoursFields';

/** Half hours up to 4 hours, then whole hours up to 16. */
const DURATION_OPTIONS = [
  ...range(30, 4 * 60, 30),
  ...range(4 * 60, 17 * 60, 60),
].map(minutes => ({value: String(minutes), label: formatDuration(minutes)}));

type CriteriaFieldsProps = {
  draft: CriteriaDraft;
  onChange: (changes: Partial<CriteriaDraft>) => void;
};

const CriteriaFields = ({draft, onChange}: CriteriaFieldsProps) => {
  const errors = validateDraft(draft, useAppSelector(selectToday));

  /** A `firstDate` after the range starts a range of one month. */
  const changeFirstDate = (firstDate: LocalDate): void =>
    onChange({
      firstDate,
      lastDate:
        firstDate > draft.lastDate
          ? clampDate(addLocalDays(addLocalMonths(firstDate, 1), -1))
          : draft.lastDate,
    });

  return (
    <>
      <FieldRow>
        <TextField
          label="Guests"
          placeholder="Any number"
          inputMode="numeric"
          enterKeyHint="done"
          value={draft.guestCount}
          onChangeText={guestCount => onChange({guestCount})}
          error={errors.guestCount}
          style={styles.field}
        />
        <SelectField
          label="Length"
          options={DURATION_OPTIONS}
          value={String(draft.durationMinutes)}
          onChange={value => onChange({durationMinutes: Number(value)})}
          style={styles.field}
        />
      </FieldRow>
      <FieldRow>
        <DateTimeField
          mode="date"
          label="First date"
          value={draft.firstDate}
          onChange={changeFirstDate}
          style={styles.field}
        />
        <DateTimeField
          mode="date"
          label="Last date"
          value={draft.lastDate}
          onChange={lastDate => onChange({lastDate})}
          isInvalid={!!errors.dates}
          style={styles.field}
        />
      </FieldRow>
      <FieldError text={errors.dates} />
      <View style={styles.weekdays}>
        <AppText variant="label" color="textMuted">
          Days (optional)
        </AppText>
        <WeekdayPicker
          value={draft.weekdays}
          onChange={weekdays => onChange({weekdays})}
        />
      </View>
      <HoursFields draft={draft} onChange={onChange} />
    </>
  );
};

export default CriteriaFields;

const styles = StyleSheet.create({
  field: {flex: 1},
  weekdays: {gap: SPACING.xs},
});
