import {readBody, type ApiClient} from './client';
import type {ChangesResponse, SnapshotResponse} from './schema';

export const getSnapshot = (
  client: ApiClient,
  workspaceId: string,
): Promise<SnapshotResponse> =>
  readBody(client.get(`/workspaces/${workspaceId}/snapshot`));

export const getChanges = (
  client: ApiClient,
  workspaceId: string,
  since: number,
): Promise<ChangesResponse> =>
  readBody(client.get(`/workspaces/${workspaceId}/changes`, {params: {since}}));
