import {FlatList, StyleSheet} from 'react-native';
import ClipboardIllustration from '../../assets/ClipboardIllustration';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import StackScreen from '../../components/StackScreen';
import TextButton from '../../components/TextButton';
import {SPACING} from '../../constants/theme';
import {useRemoteData} from '../../hooks/useRemoteData';
import {useScrollContentStyle} from '../../hooks/useScrollContentStyle';
import {loadUpcomingAssignments} from '../../store/assignments/operations';
import {selectUpcomingAssignments} from '../../store/assignments/selectors';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import OfflineBanner from '../Common/OfflineBanner';
import OpenCalendarButton from '../Common/OpenCalendarButton';
import SyncRefreshControl from '../Common/SyncRefreshControl';
import AssignmentCard from './AssignmentCard';

/** Shows the cached assignments at once; the request adds those beyond the loaded months. */
const MyAssignmentsScreen = () => {
  const contentStyle = useScrollContentStyle();
  const assignments = useAppSelector(selectUpcomingAssignments);
  const isOffline = useAppSelector(selectIsOffline);
  const {error, reload} = useRemoteData(loadUpcomingAssignments);
  return (
    <StackScreen title="My assignments" hasOwnScrolling>
      <OfflineBanner style={styles.banner} />
      <FlatList
        data={assignments}
        keyExtractor={assignment => assignment.id}
        renderItem={({item}) => <AssignmentCard assignment={item} />}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          <EmptyState
            illustration={<ClipboardIllustration />}
            title="No upcoming assignments"
            message="When you’re put on an event, it shows here with your task.">
            <OpenCalendarButton />
          </EmptyState>
        }
        ListFooterComponent={
          error && !isOffline ? (
            <Notice tone="warning" text="Couldn’t check for later assignments.">
              <TextButton label="Retry" onPress={reload} />
            </Notice>
          ) : undefined
        }
      />
    </StackScreen>
  );
};

export default MyAssignmentsScreen;

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
  },
});
