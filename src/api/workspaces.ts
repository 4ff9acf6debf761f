import {readBody, type ApiClient} from './client';
import type {WorkspaceCreate, WorkspaceResponse} from './schema';

export const createWorkspace = (
  client: ApiClient,
  body: WorkspaceCreate,
): Promise<WorkspaceResponse> => readBody(client.post('/workspaces', body));
