import {localizeSeparators} from '../../domain/money';
import {
  isMoneyMetric,
  type ReportMetric,
  type ReportTotals,
} from '../../domain/reports';
import {useFormatter} from '../../hooks/useFormatter';
import {usePlatformServices} from '../../platform/PlatformContext';

type MetricFormatter = (totals: ReportTotals, metric: ReportMetric) => string;

export const useMetricFormatter = (): MetricFormatter => {
  const {formatMoney} = useFormatter();
  const {locale} = usePlatformServices();
  return (totals, metric) => {
    if (isMoneyMetric(metric)) {
      return formatMoney(totals[metric]);
    }
    const value =
      metric === 'bookedMinutes' ? totals[metric] / 60 : totals[metric];
    return localizeSeparators(value.toLocaleString('en'), locale);
  };
};
