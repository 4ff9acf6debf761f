import {readBody, type ApiClient} from './client';
import type {ActivityEntryResponse, operations} from './schema';

export const listActivity = (
  client: ApiClient,
  workspaceId: string,
  params: operations['listActivity']['parameters']['query'],
): Promise<ActivityEntryResponse[]> =>
  readBody(client.get(`/workspaces/${workspaceId}/activity`, {params}));
