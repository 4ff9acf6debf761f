import {createSelector} from '@reduxjs/toolkit';
import {listAllRows} from '../cache/monthBuckets';
import {selectBlockBuckets} from '../cache/selectors';
import type {RootState} from '../rootReducer';

/** The cached blocks of a group. It may have more in months that are not loaded. */
export const selectGroupBlocks = createSelector(
  [selectBlockBuckets, (_state: RootState, groupId: string) => groupId],
  (blocks, groupId) =>
    listAllRows(blocks).filter(block => block.groupId === groupId),
);
