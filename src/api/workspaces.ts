import {readBody, type ApiClient} from './client';
import type {
  WorkspaceCreate,
  WorkspaceResponse,
  WorkspaceUpdate,
} from './schema';

export const createWorkspace = (
  client: ApiClient,
  body: WorkspaceCreate,
): Promise<WorkspaceResponse> => readBody(client.post('/workspaces', body));

export const updateWorkspace = (
  client: ApiClient,
  workspaceId: string,
  body: WorkspaceUpdate,
): Promise<WorkspaceResponse> =>
  readBody(client.patch(`/workspaces/${workspaceId}`, body));

export const deleteWorkspace = (
  client: ApiClient,
  workspaceId: string,
): Promise<void> => readBody(client.delete(`/workspaces/${workspaceId}`));
