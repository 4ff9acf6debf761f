import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import TabHeader from '../../components/TabHeader';
import {CONTENT_COLUMN, SPACING} from '../../constants/theme';
import {isActiveBooking} from '../../domain/conflicts';
import {getDayInterval} from '../../domain/time/zonedTime';
import {useFormatter} from '../../hooks/useFormatter';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useSchedule} from '../../hooks/useSchedule';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectToday} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import TodayAssignments from '../Assignments/TodayAssignments';
import QuickBookingSheet from '../BookingForm/QuickBookingSheet';
import OfflineBanner from '../Common/OfflineBanner';
import SyncRefreshControl from '../Common/SyncRefreshControl';
import NeedsAttentionCard from '../NeedsAttention/NeedsAttentionCard';
import TodayReminders from '../Reminders/TodayReminders';
import SearchButton from '../Search/SearchButton';
import EmptyToday from './EmptyToday';
import StatusCounts from './StatusCounts';
import TodayActions from './TodayActions';
import TodayBlocks from './TodayBlocks';
import TodayEvents from './TodayEvents';

const TodayScreen = () => {
  const {workspace, member} = useWorkspace();
  const {isCompact} = useLayoutSize();
  const {formatDate} = useFormatter();
  const today = useAppSelector(selectToday);
  const {schedule} = useSchedule(getDayInterval(today, workspace.timeZone));
  const [isQuickBookingOpen, setIsQuickBookingOpen] = useState(false);
  const bookings = schedule.bookings.filter(isActiveBooking);
  const hasEvents = bookings.length > 0;
  const areAssignmentsFirst = member.role === 'staff';
  const counts = <StatusCounts bookings={bookings} />;
  const actions = (
    <TodayActions onQuickBooking={() => setIsQuickBookingOpen(true)} />
  );

  return (
    <>
      <TabHeader
        overline={workspace.name}
        title={formatDate(today, 'long')}
        actions={<SearchButton />}>
        {!isCompact && counts}
      </TabHeader>
      <ScrollView
        // The reminder sheet is a descendant, and would lose its first tap to closing the keyboard.
        keyboardShouldPersistTaps="handled"
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={styles.content}>
        <OfflineBanner />
        {isCompact && hasEvents && counts}
        {hasEvents && actions}
        <NeedsAttentionCard />
        {areAssignmentsFirst && <TodayAssignments />}
        {hasEvents && <TodayEvents bookings={bookings} />}
        <TodayBlocks blocks={schedule.blocks} />
        {!hasEvents && <EmptyToday>{actions}</EmptyToday>}
        <TodayReminders />
        {!areAssignmentsFirst && <TodayAssignments />}
      </ScrollView>
      {isQuickBookingOpen && (
        <QuickBookingSheet onClose={() => setIsQuickBookingOpen(false)} />
      )}
    </>
  );
};

export default TodayScreen;

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});
