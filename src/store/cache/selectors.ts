import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import {MAX_BLOCK_DAYS, MAX_BOOKING_DAYS} from '../../constants/limits';
import {isActiveBooking} from '../../domain/conflicts';
import {foldText} from '../../domain/text';
import {
  containsInterval,
  serializeInstant,
  type Instant,
  type Interval,
} from '../../domain/time/intervals';
import {getDayInterval, toWallTime} from '../../domain/time/zonedTime';
import type {
  Booking,
  EventType,
  Schedule,
  Space,
  Workspace,
} from '../../domain/types';
import {selectNow} from '../device/selectors';
import type {RootState} from '../rootReducer';
import {selectUserId} from '../session/selectors';
import {findNextRow, findRow, listOverlappingRows} from './monthBuckets';
import type {CacheState} from './state';

const sortByName = <Row extends {name: string}>(
  rowsById: Record<string, Row>,
): Row[] => sortBy(Object.values(rowsById), row => foldText(row.name));

export const selectCache = (state: RootState): CacheState => state.cache;

const haveSameDetails = (
  first: Workspace | null,
  second: Workspace | null,
): boolean =>
  first === second ||
  isEqual({...first, revision: 0}, {...second, revision: 0});

const reuseEqualWorkspace = lruMemoize(
  (workspace: Workspace | null) => workspace,
  haveSameDetails,
);

/**
 * Every write raises the workspace's `revision`. The result ignores that field, or each booking
 * would render every screen again. Read the revision with `selectRevision`.
 */
export const selectWorkspace = (state: RootState): Workspace | null =>
  reuseEqualWorkspace(state.cache.workspace);

export const selectRevision = (state: RootState): number =>
  state.cache.revision;

export const selectLastSyncedAt = (state: RootState): Instant | null =>
  state.cache.lastSyncedAt;

export const selectTimeZone = (state: RootState): string =>
  state.cache.workspace?.timeZone ?? 'UTC';

/** Today's date in the workspace's zone. */
export const selectToday = createSelector(
  [selectNow, selectTimeZone],
  (now, timeZone) => toWallTime(now, timeZone).date,
);

/** Archived spaces included. */
export const selectSpaces = createSelector(
  [(state: RootState) => state.cache.spaces],
  spaces => sortBy(Object.values(spaces), 'sortIndex'),
);

export const selectActiveSpaces = createSelector([selectSpaces], spaces =>
  spaces.filter(space => !space.archived),
);

export const selectSpaceById = (
  state: RootState,
  id: string,
): Space | undefined => state.cache.spaces[id];

export const selectEventTypes = createSelector(
  [(state: RootState) => state.cache.eventTypes],
  eventTypes => sortByName(eventTypes),
);

export const selectEventTypeById = (
  state: RootState,
  id: string | null,
): EventType | undefined =>
  id === null ? undefined : state.cache.eventTypes[id];

export const selectWorkers = createSelector(
  [(state: RootState) => state.cache.workers],
  workers => sortByName(workers),
);

/** Removed members included, since history names them. */
export const selectMembersById = (state: RootState): CacheState['members'] =>
  state.cache.members;

export const selectCurrentMember = createSelector(
  [selectMembersById, selectUserId],
  (members, userId) =>
    Object.values(members).find(member => member.userId === userId),
);

export const selectBookingBuckets = (
  state: RootState,
): CacheState['bookings'] => state.cache.bookings;

export const selectBlockBuckets = (state: RootState): CacheState['blocks'] =>
  state.cache.blocks;

export const selectBookingById = (
  state: RootState,
  id: string,
): Booking | undefined => findRow(state.cache.bookings, id);

/** The cached bookings, cancelled ones included, and blocks that overlap the interval. */
export const selectSchedule = createSelector(
  [
    selectBookingBuckets,
    selectBlockBuckets,
    (_state: RootState, interval: Interval) => interval.start,
    (_state: RootState, interval: Interval) => interval.end,
  ],
  (bookings, blocks, start, end): Schedule => ({
    bookings: listOverlappingRows(bookings, {start, end}, MAX_BOOKING_DAYS),
    blocks: listOverlappingRows(blocks, {start, end}, MAX_BLOCK_DAYS),
  }),
);

export const selectIsIntervalLoaded = (
  state: RootState,
  interval: Interval,
): boolean =>
  state.cache.loadedIntervals.some(loaded =>
    containsInterval(loaded, interval),
  );

export const selectFirstBookingAfterToday = createSelector(
  [selectBookingBuckets, selectToday, selectTimeZone],
  (bookings, today, timeZone) =>
    findNextRow(
      bookings,
      serializeInstant(getDayInterval(today, timeZone).end),
      isActiveBooking,
    ),
);
