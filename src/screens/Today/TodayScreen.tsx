import {useState} from 'react';
import TabHeader from '../../components/TabHeader';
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
import NeedsAttentionCard from '../NeedsAttention/NeedsAttentionCard';
import TodayReminders from '../Reminders/TodayReminders';
import {useReminderSheet} from '../Reminders/useReminderSheet';
import SearchButton from '../Search/SearchButton';
import EmptyToday from './EmptyToday';
import StatusCounts from './StatusCounts';
import TodayActions from './TodayActions';
import TodayBlocks from './TodayBlocks';
import TodayList from './TodayList';

const TodayScreen = () => {
  const {workspace, member} = useWorkspace();
  const {isCompact} = useLayoutSize();
  const {formatDate} = useFormatter();
  const today = useAppSelector(selectToday);
  const {schedule} = useSchedule(getDayInterval(today, workspace.timeZone));
  const [isQuickBookingOpen, setIsQuickBookingOpen] = useState(false);
  const {sheet, openNewReminder, openReminder} = useReminderSheet();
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
      <TodayList
        bookings={bookings}
        header={
          <>
            <OfflineBanner />
            {isCompact && hasEvents && counts}
            {hasEvents && actions}
            <NeedsAttentionCard />
            {areAssignmentsFirst && <TodayAssignments />}
          </>
        }
        footer={
          <>
            <TodayBlocks blocks={schedule.blocks} />
            {!hasEvents && <EmptyToday>{actions}</EmptyToday>}
            <TodayReminders onAdd={openNewReminder} onOpen={openReminder} />
            {!areAssignmentsFirst && <TodayAssignments />}
          </>
        }
      />
      {sheet}
      {isQuickBookingOpen && (
        <QuickBookingSheet onClose={() => setIsQuickBookingOpen(false)} />
      )}
    </>
  );
};

export default TodayScreen;
