import {useMemo} from 'react';
import {findMatchingBookings, type BookingQuery} from '../../domain/search';
import type {Booking} from '../../domain/types';
import {usePagedData, type PagedData} from '../../hooks/usePagedData';
import {listAllRows} from '../../store/cache/monthBuckets';
import {selectBookingBuckets} from '../../store/cache/selectors';
import {selectIsOffline, selectNow} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {searchBookings} from '../../store/search/operations';

type BookingSearch = PagedData<Booking> & {isFromCache: boolean};

/** Searches all dates on the server, or the cached months when the server does not answer. */
export const useBookingSearch = ({kind, text}: BookingQuery): BookingSearch => {
  const serverSearch = usePagedData(searchBookings, {kind, text});
  const isOffline = useAppSelector(selectIsOffline);
  const buckets = useAppSelector(selectBookingBuckets);
  const now = useAppSelector(selectNow);
  const isFromCache =
    serverSearch.items === undefined && (isOffline || serverSearch.hasFailed);

  const cachedMatches = useMemo(
    () =>
      isFromCache
        ? findMatchingBookings(listAllRows(buckets), {kind, text}, now)
        : undefined,
    [isFromCache, buckets, kind, text, now],
  );

  return {
    ...serverSearch,
    items: serverSearch.items ?? cachedMatches,
    isFromCache,
  };
};
