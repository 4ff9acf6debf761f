import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import ReceiptIllustration from '../../assets/ReceiptIllustration';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import SegmentedControl from '../../components/SegmentedControl';
import StackScreen from '../../components/StackScreen';
import {SPACING} from '../../constants/theme';
import {ATTENTION_DAYS} from '../../domain/attention';
import {useFormatter} from '../../hooks/useFormatter';
import {useScrollContentStyle} from '../../hooks/useScrollContentStyle';
import type {ScreenProps} from '../../navigation/types';
import {
  selectAttentionLists,
  selectAttentionSummary,
} from '../../store/bookings/attentionSelectors';
import {useAppSelector} from '../../store/hooks';
import OfflineBanner from '../Common/OfflineBanner';
import AttentionRow from './AttentionRow';
import OlderBalancesNotice from './OlderBalancesNotice';

type ListName = 'unconfirmedBookings' | 'dueBookings';

const EMPTY_TEXTS: Record<ListName, {title: string; message: string}> = {
  unconfirmedBookings: {
    title: 'Nothing to confirm',
    message: `A pending booking shows here after ${ATTENTION_DAYS} days, or when its event is near.`,
  },
  dueBookings: {
    title: 'No balances due',
    message: `A balance shows here from ${ATTENTION_DAYS} days before its event.`,
  },
};

const NeedsAttentionScreen = ({navigation}: ScreenProps<'NeedsAttention'>) => {
  const contentStyle = useScrollContentStyle();
  const {formatMoney} = useFormatter();
  const lists = useAppSelector(selectAttentionLists);
  const {unconfirmedCount, dueCount, dueAmount} = useAppSelector(
    selectAttentionSummary,
  );
  const [listName, setListName] = useState<ListName>(
    unconfirmedCount > 0 ? 'unconfirmedBookings' : 'dueBookings',
  );
  const isBalanceList = listName === 'dueBookings';
  const bookings = lists[listName];

  return (
    <StackScreen title="Needs attention" hasOwnScrolling>
      <View style={styles.switcher}>
        <SegmentedControl<ListName>
          options={[
            {
              value: 'unconfirmedBookings',
              label: `To confirm (${unconfirmedCount})`,
            },
            {value: 'dueBookings', label: `Balances (${dueCount})`},
          ]}
          value={listName}
          onChange={setListName}
        />
      </View>
      <FlatList
        key={listName}
        data={bookings}
        keyExtractor={booking => booking.id}
        renderItem={({item}) => (
          <AttentionRow booking={item} isBalanceShown={isBalanceList} />
        )}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner />
            {isBalanceList && <OlderBalancesNotice />}
            {bookings.length > 0 && (
              <AppText variant="detail" color="textMuted">
                {isBalanceList
                  ? `${formatMoney(dueAmount)} is overdue, or due within ${ATTENTION_DAYS} days.`
                  : `Pending bookings that start within ${ATTENTION_DAYS} days, or have been pending for ${ATTENTION_DAYS} days.`}
              </AppText>
            )}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState
              illustration={<ReceiptIllustration />}
              {...EMPTY_TEXTS[listName]}>
              <Button
                label="Back to Today"
                variant="secondary"
                onPress={navigation.goBack}
              />
            </EmptyState>
          </View>
        }
      />
    </StackScreen>
  );
};

export default NeedsAttentionScreen;

const styles = StyleSheet.create({
  switcher: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  list: {gap: 0},
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
  empty: {flexGrow: 1},
});
