import {StyleSheet} from 'react-native';
import FieldRow from '../../components/fields/FieldRow';
import {
  getCurrencyOptions,
  getTimeZoneOptions,
} from '../../components/fields/regionOptions';
import SelectField from '../../components/fields/SelectField';

type FieldBinding = {value: string; onChange: (value: string) => void};

type RegionFieldsProps = {
  timeZone: FieldBinding;
  currency: FieldBinding;
};

const RegionFields = ({timeZone, currency}: RegionFieldsProps) => (
  <FieldRow>
    <SelectField
      label="Time zone"
      options={getTimeZoneOptions()}
      value={timeZone.value}
      onChange={timeZone.onChange}
      style={styles.timeZone}
    />
    <SelectField
      label="Currency"
      options={getCurrencyOptions()}
      value={currency.value}
      onChange={currency.onChange}
      style={styles.currency}
    />
  </FieldRow>
);

export default RegionFields;

const styles = StyleSheet.create({
  timeZone: {flex: 2},
  currency: {flex: 1},
});
