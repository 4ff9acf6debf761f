import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import type {ChangesResponse, SnapshotResponse} from '../../api/schema';
import {
  mergeIntervals,
  parseInterval,
  type Interval,
} from '../../domain/time/intervals';
import type {Schedule} from '../../domain/types';
import {syncSucceeded} from '../sync/slice';
import {mergeDeletions, mergeRows, type ReceivedRows} from './merge';
import {groupByMonth} from './monthBuckets';
import {EMPTY_CACHE, type CacheState} from './state';

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: EMPTY_CACHE,
  reducers: {
    cacheRestored: (_cache, action: PayloadAction<CacheState>) =>
      action.payload,
    cacheDiscarded: () => EMPTY_CACHE,
    snapshotReceived: (_cache, {payload}: PayloadAction<SnapshotResponse>) => ({
      ...EMPTY_CACHE,
      workspace: payload.workspace,
      revision: payload.revision,
      spaces: keyBy(payload.spaces, 'id'),
      members: keyBy(payload.members, 'id'),
      workers: keyBy(payload.workers, 'id'),
      eventTypes: keyBy(payload.eventTypes, 'id'),
      bookings: groupByMonth(payload.bookings),
      blocks: groupByMonth(payload.blocks),
      loadedIntervals: [
        parseInterval({start: payload.rangeStart, end: payload.rangeEnd}),
      ],
    }),
    changesReceived(cache, {payload}: PayloadAction<ChangesResponse>) {
      mergeRows(cache, payload);
      mergeDeletions(cache, payload.deletedIds, payload.revision);
      cache.revision = payload.revision;
    },
    intervalReceived(
      cache,
      {payload}: PayloadAction<Schedule & {interval: Interval}>,
    ) {
      mergeRows(cache, payload);
      cache.loadedIntervals = mergeIntervals([
        ...cache.loadedIntervals,
        payload.interval,
      ]);
    },
    /** Rows from any other response, such as that of a write. */
    rowsReceived(cache, action: PayloadAction<ReceivedRows>) {
      mergeRows(cache, action.payload);
    },
    /** Ids of rows that this device has deleted on the server. */
    rowsDeleted(cache, action: PayloadAction<string[]>) {
      mergeDeletions(cache, action.payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(syncSucceeded, (cache, action) => {
      cache.lastSyncedAt = action.payload;
    });
  },
});

export const {
  cacheDiscarded,
  cacheRestored,
  changesReceived,
  intervalReceived,
  rowsDeleted,
  rowsReceived,
  snapshotReceived,
} = cacheSlice.actions;
