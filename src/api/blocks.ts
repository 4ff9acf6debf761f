import type {IsoInterval} from '../domain/time/intervals';
import type {LocalDate} from '../domain/time/localDates';
import {readBody, type ApiClient} from './client';
import type {BlockCreate, BlockResponse} from './schema';

export const listBlocks = (
  client: ApiClient,
  workspaceId: string,
  {start, end}: IsoInterval,
): Promise<BlockResponse[]> =>
  readBody(
    client.get(`/workspaces/${workspaceId}/blocks`, {
      params: {from: start, to: end},
    }),
  );

export const createBlocks = (
  client: ApiClient,
  workspaceId: string,
  body: BlockCreate,
): Promise<BlockResponse[]> =>
  readBody(client.post(`/workspaces/${workspaceId}/blocks`, body));

/** Deletes the block and every other with its `groupId`. */
export const deleteBlockGroup = (
  client: ApiClient,
  workspaceId: string,
  blockId: string,
): Promise<void> =>
  readBody(
    client.delete(`/workspaces/${workspaceId}/blocks/${blockId}`, {
      params: {scope: 'group'},
    }),
  );

/** Deletes the block, and returns new blocks for its parts before and after `date`. */
export const deleteBlockDate = (
  client: ApiClient,
  workspaceId: string,
  blockId: string,
  date: LocalDate,
): Promise<BlockResponse[]> =>
  readBody(
    client.delete(`/workspaces/${workspaceId}/blocks/${blockId}/dates/${date}`),
  );
