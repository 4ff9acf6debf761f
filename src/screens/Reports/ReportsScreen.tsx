import {useState} from 'react';
import ReceiptIllustration from '../../assets/ReceiptIllustration';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import SkeletonList from '../../components/SkeletonList';
import StackScreen from '../../components/StackScreen';
import {getYearText} from '../../domain/calendar/periods';
import type {ReportMetric} from '../../domain/reports';
import {useRemoteData} from '../../hooks/useRemoteData';
import {selectTimeZone, selectToday} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {loadYearReport} from '../../store/reports/operations';
import OfflineBanner from '../Common/OfflineBanner';
import OpenCalendarButton from '../Common/OpenCalendarButton';
import YearReport from './YearReport';
import YearStepper from './YearStepper';

const ReportsScreen = () => {
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const [year, setYear] = useState(Number(getYearText(today)));
  const [metric, setMetric] = useState<ReportMetric>('bookingCount');
  const {
    data: rows,
    error,
    reload,
  } = useRemoteData(loadYearReport, year, timeZone);

  return (
    <StackScreen
      title="Reports"
      actions={<YearStepper year={year} onChange={setYear} />}>
      <OfflineBanner />
      {!rows &&
        (error ? (
          <ErrorState title="Couldn’t load the report" onRetry={reload} />
        ) : (
          <SkeletonList />
        ))}
      {rows?.length === 0 && (
        <EmptyState
          illustration={<ReceiptIllustration />}
          title={`No bookings in ${year}`}
          message="Totals by month and space will show here.">
          <OpenCalendarButton />
        </EmptyState>
      )}
      {rows && rows.length > 0 && (
        <YearReport
          key={year}
          year={year}
          rows={rows}
          metric={metric}
          onSelectMetric={setMetric}
        />
      )}
    </StackScreen>
  );
};

export default ReportsScreen;
