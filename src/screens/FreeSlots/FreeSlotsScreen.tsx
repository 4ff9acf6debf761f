import {useDeferredValue, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import StackScreen from '../../components/StackScreen';
import {SPACING} from '../../constants/theme';
import type {Slot} from '../../domain/conflicts';
import {sliceSlot} from '../../domain/freeSlots';
import {canCreateBooking} from '../../domain/permissions';
import {useScrollContentStyle} from '../../hooks/useScrollContentStyle';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectToday} from '../../store/cache/selectors';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import QuickBookingSheet from '../BookingForm/QuickBookingSheet';
import OfflineBanner from '../Common/OfflineBanner';
import {buildDefaultDraft} from './criteriaDraft';
import CriteriaFields from './CriteriaFields';
import EmptyResults from './EmptyResults';
import FreeDayCard from './FreeDayCard';
import SearchSummary from './SearchSummary';
import {useSlotSearch} from './useSlotSearch';

const FreeSlotsScreen = () => {
  const contentStyle = useScrollContentStyle();
  const canBook = canCreateBooking(useWorkspace().member);
  const isOffline = useAppSelector(selectIsOffline);
  const today = useAppSelector(selectToday);
  const [draft, setDraft] = useState(() => buildDefaultDraft(today));
  const [selectedSlot, setSelectedSlot] = useState<Slot | null>(null);
  const search = useSlotSearch(useDeferredValue(draft));
  const onSlotPress = canBook && !isOffline ? setSelectedSlot : undefined;

  return (
    <StackScreen title="Find a free slot" hasOwnScrolling>
      <FlatList
        data={search.days}
        keyExtractor={day => day.date}
        renderItem={({item}) => (
          <FreeDayCard day={item} onSlotPress={onSlotPress} />
        )}
        initialNumToRender={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner />
            <CriteriaFields
              draft={draft}
              onChange={changes => setDraft({...draft, ...changes})}
            />
            {search.days.length > 0 && (
              <SearchSummary search={search} canBook={canBook} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyResults
            search={search}
            onReset={() => setDraft(buildDefaultDraft(today))}
          />
        }
      />
      {selectedSlot && (
        <QuickBookingSheet
          prefill={{
            slot: sliceSlot(selectedSlot, draft.durationMinutes),
            values: {guestCount: draft.guestCount},
          }}
          onClose={() => setSelectedSlot(null)}
        />
      )}
    </StackScreen>
  );
};

export default FreeSlotsScreen;

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
});
