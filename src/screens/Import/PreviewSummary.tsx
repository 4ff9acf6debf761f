import {StyleSheet, View} from 'react-native';
import type {ImportResponse} from '../../api/schema';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {RADIUS, SPACING} from '../../constants/theme';
import {summarizePreview} from '../../domain/imports/summaries';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useTheme} from '../../hooks/useTheme';

const SEGMENTS = [
  {status: 'ready', color: 'success'},
  {status: 'conflict', color: 'danger'},
  {status: 'invalid', color: 'warning'},
  {status: 'duplicate', color: 'borderStrong'},
] as const;

type PreviewSummaryProps = {report: ImportResponse};

const PreviewSummary = ({report}: PreviewSummaryProps) => {
  const {colors} = useTheme();
  const {title, message} = summarizePreview(report);
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <View aria-hidden style={styles.bar}>
        {SEGMENTS.filter(({status}) => report.counts[status] > 0).map(
          ({status, color}) => (
            <View
              key={status}
              style={[
                styles.segment,
                {
                  flexGrow: report.counts[status],
                  backgroundColor: colors[color],
                },
              ]}
            />
          ),
        )}
      </View>
      <AppText variant="detail" color="textMuted">
        {message}
      </AppText>
    </Card>
  );
};

export default PreviewSummary;

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingVertical: SPACING.lg},
  bar: {flexDirection: 'row', gap: 3},
  segment: {height: 8, minWidth: 8, borderRadius: RADIUS.pill},
});
