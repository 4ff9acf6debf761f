import isEqual from 'lodash/isEqual';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import DateTimeField from '../../components/fields/DateTimeField';
import FieldError from '../../components/fields/FieldError';
import FieldRow from '../../components/fields/FieldRow';
import RadioList, {type RadioOption} from '../../components/RadioList';
import SectionHeader from '../../components/SectionHeader';
import StackScreen from '../../components/StackScreen';
import {SPACING} from '../../constants/theme';
import {
  getYearRange,
  listRangePresets,
  validateExportRange,
  type ExportFormat,
} from '../../domain/exports';
import {useFileDownload} from '../../hooks/useFileDownload';
import {selectToday} from '../../store/cache/selectors';
import {downloadExport} from '../../store/exports/operations';
import {useAppSelector} from '../../store/hooks';
import OfflineBanner from '../Common/OfflineBanner';
import OnlineButton from '../Common/OnlineButton';

const FORMAT_OPTIONS: RadioOption<ExportFormat>[] = [
  {
    value: 'xlsx',
    label: 'Excel (XLSX)',
    description: 'For Excel, Numbers and Google Sheets',
  },
  {
    value: 'csv',
    label: 'CSV',
    description: 'For accounting and other software',
  },
  {
    value: 'ics',
    label: 'Calendar (ICS)',
    description: 'For Google, Apple and Outlook calendars',
  },
];

const ExportScreen = () => {
  const today = useAppSelector(selectToday);
  const [range, setRange] = useState(() => getYearRange(today));
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const download = useFileDownload(downloadExport);
  const errorText = validateExportRange(range);

  return (
    <StackScreen
      title="Export bookings"
      footer={
        <OnlineButton
          label="Export"
          icon={Share}
          isDisabled={errorText !== undefined}
          isLoading={download.isRunning}
          onPress={() => download.run(format, range)}
        />
      }>
      <OfflineBanner />
      <View style={styles.section}>
        <SectionHeader title="Dates" />
        <ChipGroup>
          {listRangePresets(today).map(preset => (
            <Chip
              key={preset.label}
              role="radio"
              label={preset.label}
              isSelected={isEqual(preset.range, range)}
              onPress={() => setRange(preset.range)}
            />
          ))}
        </ChipGroup>
      </View>
      <FieldRow>
        <DateTimeField
          mode="date"
          label="From"
          value={range.firstDate}
          onChange={firstDate => setRange({...range, firstDate})}
          style={styles.field}
        />
        <DateTimeField
          mode="date"
          label="To"
          value={range.lastDate}
          onChange={lastDate => setRange({...range, lastDate})}
          isInvalid={errorText !== undefined}
          style={styles.field}
        />
      </FieldRow>
      <FieldError text={errorText} />
      <View style={styles.section}>
        <SectionHeader title="Format" />
        <RadioList
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
      </View>
      <AppText variant="detail" color="textMuted">
        The file has every booking on these dates, cancelled ones too. It
        includes clients’ contact details and your notes, so share it with care.
      </AppText>
    </StackScreen>
  );
};

export default ExportScreen;

const styles = StyleSheet.create({
  section: {gap: SPACING.xs, marginTop: SPACING.xs},
  field: {flexGrow: 1, flexBasis: 160},
});
