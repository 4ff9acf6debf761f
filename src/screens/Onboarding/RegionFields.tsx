import type {ControllerFieldState} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import FieldError from '../../components/fields/FieldError';
import FieldRow from '../../components/fields/FieldRow';
import {
  getCurrencyOptions,
  getTimeZoneOptions,
} from '../../components/fields/regionOptions';
import SelectField from '../../components/fields/SelectField';

type FieldBinding = {
  field: {value: string; onChange: (value: string) => void};
  fieldState: ControllerFieldState;
};

type RegionFieldsProps = {
  timeZone: FieldBinding;
  currency: FieldBinding;
};

const RegionFields = ({timeZone, currency}: RegionFieldsProps) => (
  <>
    <FieldRow>
      <SelectField
        label="Time zone"
        options={getTimeZoneOptions()}
        value={timeZone.field.value}
        onChange={timeZone.field.onChange}
        style={styles.timeZone}
      />
      <SelectField
        label="Currency"
        options={getCurrencyOptions()}
        value={currency.field.value}
        onChange={currency.field.onChange}
        style={styles.currency}
      />
    </FieldRow>
    <FieldError text={timeZone.fieldState.error?.message} />
    <FieldError text={currency.fieldState.error?.message} />
  </>
);

export default RegionFields;

const styles = StyleSheet.create({
  timeZone: {flex: 2},
  currency: {flex: 1},
});
