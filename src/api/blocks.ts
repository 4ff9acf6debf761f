import type {IsoInterval} from '../domain/time/intervals';
import {readBody, type ApiClient} from './client';
import type {BlockResponse} from './schema';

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
