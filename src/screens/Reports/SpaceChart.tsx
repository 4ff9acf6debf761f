import {View} from 'react-native';
import type {ReportRowResponse} from '../../api/schema';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import {RADIUS, SPACING} from '../../constants/theme';
import {
  METRIC_LABELS,
  getBarFractions,
  sumReportRows,
  type ReportMetric,
} from '../../domain/reports';
import {createThemedStyles} from '../../hooks/useTheme';
import {selectSpaces} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {useMetricFormatter} from './useMetricFormatter';

type SpaceChartProps = {
  rows: ReportRowResponse[];
  metric: ReportMetric;
};

const SpaceChart = ({rows, metric}: SpaceChartProps) => {
  const styles = useStyles();
  const formatMetric = useMetricFormatter();
  const spaces = useAppSelector(selectSpaces).filter(
    space => !space.archived || rows.some(row => row.spaceId === space.id),
  );
  const totals = spaces.map(space =>
    sumReportRows(rows.filter(row => row.spaceId === space.id)),
  );
  const fractions = getBarFractions(totals, metric);

  return (
    <Card style={styles.card}>
      <SectionHeader title={`${METRIC_LABELS[metric]} by space`} />
      {spaces.map((space, index) => (
        <View
          key={space.id}
          accessible
          aria-label={`${space.name}, ${formatMetric(totals[index], metric)}`}
          style={styles.row}>
          <View style={styles.texts}>
            <AppText variant="label" numberOfLines={1} style={styles.name}>
              {space.name}
            </AppText>
            <AppText variant="label" isTabular>
              {formatMetric(totals[index], metric)}
            </AppText>
          </View>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${fractions[index] * 100}%`,
                  backgroundColor: space.color,
                },
              ]}
            />
          </View>
        </View>
      ))}
    </Card>
  );
};

export default SpaceChart;

const useStyles = createThemedStyles(colors => ({
  card: {gap: SPACING.md, paddingBottom: SPACING.lg},
  row: {gap: SPACING.xs},
  texts: {flexDirection: 'row', gap: SPACING.md},
  name: {flex: 1},
  track: {borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted},
  bar: {height: 8, borderRadius: RADIUS.pill},
}));
