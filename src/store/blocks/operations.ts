import {put, select} from 'typed-redux-saga';
import * as blocksApi from '../../api/blocks';
import type {BlockCreate} from '../../api/schema';
import type {LocalDate} from '../../domain/time/localDates';
import type {Block} from '../../domain/types';
import {rowsDeleted, rowsReceived} from '../cache/slice';
import type {Saga} from '../effects';
import {writeToWorkspace} from '../requests';
import {selectGroupBlocks} from './selectors';

type BlockFields = Omit<BlockCreate, 'groupId'>;

export function* deleteBlockGroup({id, groupId}: Block): Saga {
  yield* writeToWorkspace(blocksApi.deleteBlockGroup, id);
  const blocks = yield* select(selectGroupBlocks, groupId);
  yield* put(rowsDeleted(blocks.map(block => block.id)));
}

export function* deleteBlockDate({id}: Block, date: LocalDate): Saga {
  const blocks = yield* writeToWorkspace(blocksApi.deleteBlockDate, id, date);
  yield* put(rowsReceived({blocks}));
  yield* put(rowsDeleted([id]));
}

function* saveBlocks(fields: BlockCreate): Saga<Block[]> {
  const blocks = yield* writeToWorkspace(blocksApi.createBlocks, fields);
  yield* put(rowsReceived({blocks}));
  return blocks;
}

/** A retry returns the blocks of the first attempt, so outdated ones are replaced. */
export function* createBlocks(
  groupId: string,
  fields: BlockFields,
  outdatedAttempts: BlockFields[],
): Saga<Block[]> {
  const blocks = yield* saveBlocks({...fields, groupId});
  if (outdatedAttempts.length === 0) {
    return blocks;
  }
  yield* deleteBlockGroup(blocks[0]);
  return yield* saveBlocks({...fields, groupId});
}
