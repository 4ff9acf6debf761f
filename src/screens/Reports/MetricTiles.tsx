import {View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Touchable from '../../components/Touchable';
import {SPACING} from '../../constants/theme';
import {
  METRIC_LABELS,
  REPORT_METRICS,
  isMoneyMetric,
  type ReportMetric,
  type ReportTotals,
} from '../../domain/reports';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {createThemedStyles} from '../../hooks/useTheme';
import {useMetricFormatter} from './useMetricFormatter';

type MetricTilesProps = {
  totals: ReportTotals;
  selectedMetric: ReportMetric;
  onSelect: (metric: ReportMetric) => void;
};

/** The selected tile decides what the charts show. */
const MetricTiles = ({totals, selectedMetric, onSelect}: MetricTilesProps) => {
  const styles = useStyles();
  const {hasLargeText} = useLayoutSize();
  const formatMetric = useMetricFormatter();
  return (
    <View role="radiogroup" style={styles.tiles}>
      {REPORT_METRICS.map(metric => (
        <Touchable
          key={metric}
          role="radio"
          aria-label={`${METRIC_LABELS[metric]}, ${formatMetric(totals, metric)}`}
          aria-checked={metric === selectedMetric}
          onPress={() => onSelect(metric)}
          style={[
            styles.tile,
            (isMoneyMetric(metric) || hasLargeText) && styles.halfWidth,
            isMoneyMetric(metric) && hasLargeText && styles.fullWidth,
          ]}>
          <Card
            style={[
              styles.card,
              metric === selectedMetric && styles.selectedCard,
            ]}>
            <AppText variant="detail" color="textMuted">
              {METRIC_LABELS[metric]}
            </AppText>
            <AppText variant="heading" isTabular>
              {formatMetric(totals, metric)}
            </AppText>
          </Card>
        </Touchable>
      ))}
    </View>
  );
};

export default MetricTiles;

const useStyles = createThemedStyles(colors => ({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  tile: {flexGrow: 1, minWidth: '30%'},
  halfWidth: {minWidth: '47%'},
  fullWidth: {minWidth: '100%'},
  card: {paddingHorizontal: SPACING.md},
  selectedCard: {
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: SPACING.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
