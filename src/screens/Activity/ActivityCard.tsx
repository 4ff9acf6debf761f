import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ActivityEntryResponse} from '../../api/schema';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Touchable from '../../components/Touchable';
import {SPACING} from '../../constants/theme';
import {describeHistoryEntry} from '../../domain/history';
import {joinDetails} from '../../domain/text';
import {useHistoryContext} from '../../hooks/useHistoryContext';
import {useOpenBooking} from '../../hooks/useOpenBooking';
import UndeleteButton from './UndeleteButton';

type ActivityCardProps = {entry: ActivityEntryResponse};

const ActivityCard = ({entry}: ActivityCardProps) => {
  const openBooking = useOpenBooking();
  const context = useHistoryContext();
  const changeText = describeHistoryEntry(entry, context).join('\n');
  const bookingText = joinDetails(
    entry.clientName,
    context.formatDateTime(Date.parse(entry.start)),
  );
  const authorText = `${entry.memberName} at ${context.formatTime(Date.parse(entry.at))}`;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[changeText, bookingText, authorText].join(', ')}
        disabled={entry.isDeleted}
        onPress={() => openBooking(entry.bookingId)}
        style={styles.row}>
        <Avatar name={entry.memberName} />
        <View style={styles.texts}>
          <AppText
            variant="bodyStrong"
            color={entry.action === 'deleted' ? 'danger' : 'text'}>
            {changeText}
          </AppText>
          <AppText variant="detail" numberOfLines={2}>
            {bookingText}
          </AppText>
          <AppText variant="detail" color="textMuted" numberOfLines={2}>
            {authorText}
          </AppText>
        </View>
      </Touchable>
      {entry.canUndelete && <UndeleteButton entry={entry} />}
    </Card>
  );
};

export default memo(ActivityCard);

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  row: {flexDirection: 'row', gap: SPACING.md},
  texts: {flex: 1},
});
