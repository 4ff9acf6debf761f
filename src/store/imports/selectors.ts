import {createSelector} from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';
import {selectBookingBuckets} from '../cache/selectors';

export const selectHasCachedBookings = createSelector(
  [selectBookingBuckets],
  buckets => Object.values(buckets).some(bucket => !isEmpty(bucket)),
);
