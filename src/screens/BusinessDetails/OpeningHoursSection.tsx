import range from 'lodash/range';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import FieldError from '../../components/fields/FieldError';
import FieldRow from '../../components/fields/FieldRow';
import SelectField from '../../components/fields/SelectField';
import SectionHeader from '../../components/SectionHeader';
import {TIME_STEP_MINUTES} from '../../constants/limits';
import {SPACING} from '../../constants/theme';
import {MINUTES_PER_DAY, fromMinuteOfDay} from '../../domain/time/localDates';
import {useFormatter} from '../../hooks/useFormatter';
import type {BusinessFormControl} from './businessForm';

type OpeningHoursSectionProps = {control: BusinessFormControl};

/** Uses lists in place of the time wheel, which has no 24:00. */
const OpeningHoursSection = ({control}: OpeningHoursSectionProps) => {
  const {formatLocalTime} = useFormatter();
  const opening = useController({
    control,
    name: 'openingTime',
    rules: {deps: 'closingTime'},
  });
  const closing = useController({control, name: 'closingTime'});
  const timeOptions = range(0, MINUTES_PER_DAY + 1, TIME_STEP_MINUTES).map(
    minuteOfDay => ({
      value: fromMinuteOfDay(minuteOfDay),
      label: formatLocalTime(fromMinuteOfDay(minuteOfDay)),
      description: minuteOfDay % MINUTES_PER_DAY === 0 ? 'Midnight' : undefined,
    }),
  );

  return (
    <>
      <View style={styles.header}>
        <SectionHeader title="Opening hours" />
        <AppText variant="detail" color="textMuted">
          Suggested free times stay within these hours. You can still book
          outside them.
        </AppText>
      </View>
      <FieldRow>
        <SelectField
          label="Opens"
          options={timeOptions.slice(0, -1)}
          value={opening.field.value}
          onChange={opening.field.onChange}
          style={styles.time}
        />
        <SelectField
          label="Closes"
          // Latest first, since most venues close in the evening.
          options={timeOptions.slice(1).reverse()}
          value={closing.field.value}
          onChange={closing.field.onChange}
          style={styles.time}
        />
      </FieldRow>
      <FieldError text={closing.fieldState.error?.message} />
    </>
  );
};

export default OpeningHoursSection;

const styles = StyleSheet.create({
  header: {marginTop: SPACING.sm},
  time: {flex: 1},
});
