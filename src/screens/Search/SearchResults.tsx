import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {FlatList} from 'react-native';
import Notice from '../../components/Notice';
import PagingFooter from '../../components/PagingFooter';
import SkeletonList from '../../components/SkeletonList';
import TextButton from '../../components/TextButton';
import type {BookingQuery} from '../../domain/search';
import {formatCount} from '../../domain/text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useScrollContentStyle} from '../../hooks/useScrollContentStyle';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import SearchResultRow from './SearchResultRow';
import {useBookingSearch} from './useBookingSearch';

type SearchResultsProps = {
  query: BookingQuery;
  excludedBookingId?: string;
  emptyState: ReactElement;
};

const SearchResults = ({
  query,
  excludedBookingId,
  emptyState,
}: SearchResultsProps) => {
  const contentStyle = useScrollContentStyle();
  const isOffline = useAppSelector(selectIsOffline);
  const {items, isFromCache, hasMore, hasFailed, loadMore, reload} =
    useBookingSearch(query);
  const bookings =
    items?.filter(booking => booking.id !== excludedBookingId) ?? [];
  useAnnouncement(items && `${formatCount(bookings.length, 'booking')} shown`);

  const cacheNotice = isOffline ? (
    <Notice
      tone="warning"
      icon={CloudOff}
      text="Offline. Only the bookings saved on this phone were searched."
    />
  ) : (
    <Notice
      tone="warning"
      text="Couldn’t search all dates. These matches are saved on this phone.">
      <TextButton label="Retry" onPress={reload} />
    </Notice>
  );

  return (
    <FlatList
      data={bookings}
      keyExtractor={booking => booking.id}
      renderItem={({item, index}) => (
        <SearchResultRow booking={item} previousBooking={bookings[index - 1]} />
      )}
      onEndReached={loadMore}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={isFromCache ? cacheNotice : undefined}
      ListEmptyComponent={items ? emptyState : <SkeletonList />}
      ListFooterComponent={
        <PagingFooter
          hasMore={hasMore}
          hasFailed={hasFailed}
          onRetry={reload}
        />
      }
    />
  );
};

export default SearchResults;
