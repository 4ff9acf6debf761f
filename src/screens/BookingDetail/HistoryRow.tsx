import {View} from 'react-native';
import type {HistoryEntryResponse} from '../../api/schema';
import AppText from '../../components/AppText';
import {RADIUS, SPACING, TYPOGRAPHY} from '../../constants/theme';
import {describeHistoryEntry} from '../../domain/history';
import {joinDetails} from '../../domain/text';
import {useHistoryContext} from '../../hooks/useHistoryContext';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {createThemedStyles} from '../../hooks/useTheme';
import {selectMembersById} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';

type HistoryRowProps = {
  entry: HistoryEntryResponse;
  isFirst: boolean;
  isLast: boolean;
};

const HistoryRow = ({entry, isFirst, isLast}: HistoryRowProps) => {
  const styles = useStyles();
  const context = useHistoryContext();
  const lineHeight = TYPOGRAPHY.label.lineHeight * useLayoutSize().fontScale;
  const memberName = useAppSelector(
    state => selectMembersById(state)[entry.memberId]?.displayName,
  );
  return (
    <View accessible style={styles.row}>
      <View style={styles.timeline}>
        <View
          style={[
            styles.upperLine,
            {height: lineHeight / 2 + 1},
            !isFirst && styles.visibleLine,
          ]}
        />
        <View style={[styles.dot, isFirst && styles.newestDot]} />
        <View style={[styles.lowerLine, !isLast && styles.visibleLine]} />
      </View>
      <View style={styles.texts}>
        {describeHistoryEntry(entry, context).map(line => (
          <AppText key={line} variant="label">
            {line}
          </AppText>
        ))}
        <AppText variant="detail" color="textMuted">
          {joinDetails(
            memberName,
            context.formatDateTime(Date.parse(entry.at)),
          )}
        </AppText>
      </View>
    </View>
  );
};

export default HistoryRow;

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: SPACING.md},
  timeline: {alignItems: 'center'},
  upperLine: {width: 2},
  lowerLine: {width: 2, flex: 1},
  visibleLine: {backgroundColor: colors.border},
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
  },
  newestDot: {backgroundColor: colors.primary},
  texts: {flex: 1, paddingVertical: 6},
}));
