import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {findAttentionLists} from '../../domain/attention';
import {fromThousandths} from '../../domain/money';
import type {LocalDate} from '../../domain/time/localDates';
import type {Booking} from '../../domain/types';
import type {Bucket} from '../cache/monthBuckets';
import {
  selectBookingBuckets,
  selectTimeZone,
  selectToday,
} from '../cache/selectors';

/** Memoised by month, so that a change reads the bookings of its month only. */
const findMonthLists = weakMapMemoize(
  (bucket: Bucket<Booking>, today: LocalDate, timeZone: string) =>
    findAttentionLists(Object.values(bucket), today, timeZone),
);

const selectMonthLists = createSelector(
  [selectBookingBuckets, selectToday, selectTimeZone],
  (buckets, today, timeZone) =>
    Object.values(buckets).map(bucket =>
      findMonthLists(bucket, today, timeZone),
    ),
);

export const selectAttentionSummary = createSelector(
  [selectMonthLists],
  months => ({
    unconfirmedCount: sumBy(months, month => month.unconfirmedBookings.length),
    dueCount: sumBy(months, month => month.dueBookings.length),
    dueAmount: fromThousandths(sumBy(months, month => month.dueThousandths)),
  }),
);

/** Each list is sorted by start time. */
export const selectAttentionLists = createSelector(
  [selectMonthLists],
  months => ({
    unconfirmedBookings: sortBy(
      months.flatMap(month => month.unconfirmedBookings),
      'start',
    ),
    dueBookings: sortBy(
      months.flatMap(month => month.dueBookings),
      'start',
    ),
  }),
);
