import groupBy from 'lodash/groupBy';
import type {ReactElement} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import ClipboardIllustration from '../../assets/ClipboardIllustration';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import PagingFooter from '../../components/PagingFooter';
import SectionHeader from '../../components/SectionHeader';
import SkeletonList from '../../components/SkeletonList';
import StackScreen from '../../components/StackScreen';
import {SPACING} from '../../constants/theme';
import {toWallTime} from '../../domain/time/zonedTime';
import {useFormatter} from '../../hooks/useFormatter';
import {usePagedData} from '../../hooks/usePagedData';
import {useScrollContentStyle} from '../../hooks/useScrollContentStyle';
import {loadActivity} from '../../store/activity/operations';
import {selectTimeZone} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import OfflineBanner from '../Common/OfflineBanner';
import OpenCalendarButton from '../Common/OpenCalendarButton';
import ActivityCard from './ActivityCard';

const ActivityScreen = () => {
  const contentStyle = useScrollContentStyle();
  const {formatRelativeDate} = useFormatter();
  const timeZone = useAppSelector(selectTimeZone);
  const {items, hasMore, hasFailed, loadMore, reload} =
    usePagedData(loadActivity);
  const entriesByDate = groupBy(
    items,
    entry => toWallTime(Date.parse(entry.at), timeZone).date,
  );

  const renderPlaceholder = (): ReactElement => {
    if (!items) {
      return hasFailed ? (
        <ErrorState title="Couldn’t load the activity" onRetry={reload} />
      ) : (
        <SkeletonList rowCount={5} />
      );
    }
    return (
      <EmptyState
        illustration={<ClipboardIllustration />}
        title="No activity yet"
        message="Every change to a booking shows here, with who made it.">
        <OpenCalendarButton />
      </EmptyState>
    );
  };

  return (
    <StackScreen title="Activity" hasOwnScrolling>
      <OfflineBanner style={styles.banner} />
      <SectionList
        sections={Object.entries(entriesByDate).map(([date, data]) => ({
          key: date,
          data,
        }))}
        keyExtractor={entry => entry.id}
        renderSectionHeader={({section}) => (
          <SectionHeader title={formatRelativeDate(section.key, 'long')} />
        )}
        renderItem={({item}) => <ActivityCard entry={item} />}
        stickySectionHeadersEnabled={false}
        onEndReached={loadMore}
        contentContainerStyle={[contentStyle, styles.content]}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          <PagingFooter
            hasMore={hasMore}
            hasFailed={hasFailed}
            onRetry={reload}
          />
        }
      />
    </StackScreen>
  );
};

export default ActivityScreen;

const styles = StyleSheet.create({
  banner: {marginHorizontal: SPACING.lg, marginBottom: SPACING.sm},
  content: {gap: SPACING.sm},
});
