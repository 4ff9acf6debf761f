import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import type {ReportRowResponse} from '../../api/schema';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import TextButton from '../../components/TextButton';
import {formatMonth} from '../../domain/calendar/periods';
import {sumReportRows, type ReportMetric} from '../../domain/reports';
import {formatCount} from '../../domain/text';
import type {LocalDate} from '../../domain/time/localDates';
import {useFormatter} from '../../hooks/useFormatter';
import MetricTiles from './MetricTiles';
import MonthChart from './MonthChart';
import PeriodSheet from './PeriodSheet';
import SpaceChart from './SpaceChart';

type YearReportProps = {
  year: number;
  rows: ReportRowResponse[];
  metric: ReportMetric;
  onSelectMetric: (metric: ReportMetric) => void;
};

const YearReport = ({year, rows, metric, onSelectMetric}: YearReportProps) => {
  const {formatMoney} = useFormatter();
  const [month, setMonth] = useState<LocalDate | null>(null);
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const periodRows = month
    ? rows.filter(row => month.startsWith(row.month))
    : rows;
  const totals = sumReportRows(periodRows);

  return (
    <>
      <SectionHeader
        title={month ? formatMonth(month) : 'Whole year'}
        action={
          <TextButton
            label="Change period"
            onPress={() => setIsPeriodSheetOpen(true)}
          />
        }
      />
      <MetricTiles
        totals={totals}
        selectedMetric={metric}
        onSelect={onSelectMetric}
      />
      <AppText variant="detail" color="textMuted">
        Counted by the date each event starts, not the date it was booked or
        paid.
      </AppText>
      <MonthChart
        year={year}
        rows={rows}
        metric={metric}
        selectedMonth={month}
        onSelect={setMonth}
      />
      <SpaceChart rows={periodRows} metric={metric} />
      {totals.cancelledCount > 0 && (
        <RowGroup>
          <ListRow
            title={formatCount(totals.cancelledCount, 'cancelled booking')}
            subtitle={`${formatMoney(totals.cancelledReceivedAmount)} received. Not counted above.`}
            leading={<IconTile icon={X} tone="danger" />}
          />
        </RowGroup>
      )}
      {totals.unrecordedPaymentCount > 0 && (
        <Notice
          tone="info"
          text={`Received and Due leave out ${formatCount(totals.unrecordedPaymentCount, 'payment')} with no amount recorded.`}
        />
      )}
      {isPeriodSheetOpen && (
        <PeriodSheet
          year={year}
          selectedMonth={month}
          onSelect={setMonth}
          onClose={() => setIsPeriodSheetOpen(false)}
        />
      )}
    </>
  );
};

export default YearReport;
