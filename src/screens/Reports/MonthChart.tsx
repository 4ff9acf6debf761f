import {View} from 'react-native';
import type {ReportRowResponse} from '../../api/schema';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import Touchable from '../../components/Touchable';
import {SPACING} from '../../constants/theme';
import {getMonthName, listYearMonths} from '../../domain/calendar/periods';
import {
  METRIC_LABELS,
  getBarFractions,
  sumReportRows,
  type ReportMetric,
} from '../../domain/reports';
import type {LocalDate} from '../../domain/time/localDates';
import {createThemedStyles} from '../../hooks/useTheme';
import {useMetricFormatter} from './useMetricFormatter';

const CHART_HEIGHT = 120;

type MonthChartProps = {
  year: number;
  rows: ReportRowResponse[];
  metric: ReportMetric;
  /** The first date of a month, or null for the whole year. */
  selectedMonth: LocalDate | null;
  onSelect: (month: LocalDate | null) => void;
};

const MonthChart = ({
  year,
  rows,
  metric,
  selectedMonth,
  onSelect,
}: MonthChartProps) => {
  const styles = useStyles();
  const formatMetric = useMetricFormatter();
  const months = listYearMonths(year);
  const totals = months.map(month =>
    sumReportRows(rows.filter(row => month.startsWith(row.month))),
  );
  const fractions = getBarFractions(totals, metric);
  const peakIndex = fractions.indexOf(1);

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={`${METRIC_LABELS[metric]} by month`}
        detail={
          peakIndex === -1
            ? undefined
            : `Peak ${formatMetric(totals[peakIndex], metric)}`
        }
      />
      <View role="radiogroup" style={styles.columns}>
        {months.map((month, index) => {
          const isSelected = month === selectedMonth;
          const isDimmed = selectedMonth !== null && !isSelected;
          return (
            <Touchable
              key={month}
              role="radio"
              aria-label={`${getMonthName(month)}, ${formatMetric(totals[index], metric)}`}
              aria-checked={isSelected}
              onPress={() => onSelect(isSelected ? null : month)}
              style={styles.column}>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    isDimmed && styles.dimmedBar,
                    {height: fractions[index] * CHART_HEIGHT},
                  ]}
                />
              </View>
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'primaryText' : 'textMuted'}
                isCentered
                maxFontSizeMultiplier={1.4}>
                {getMonthName(month)[0]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
};

export default MonthChart;

const useStyles = createThemedStyles(colors => ({
  card: {gap: SPACING.md},
  columns: {flexDirection: 'row', marginHorizontal: -3},
  column: {flex: 1, gap: SPACING.xs, paddingHorizontal: 3},
  track: {
    height: CHART_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.background,
  },
  bar: {borderRadius: 6, backgroundColor: colors.primary},
  dimmedBar: {backgroundColor: colors.outline},
}));
