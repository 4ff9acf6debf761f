import {readBody, type ApiClient} from './client';
import type {WorkerCreate, WorkerResponse, WorkerUpdate} from './schema';

export const createWorker = (
  client: ApiClient,
  workspaceId: string,
  body: WorkerCreate,
): Promise<WorkerResponse> =>
  readBody(client.post(`/workspaces/${workspaceId}/workers`, body));

export const updateWorker = (
  client: ApiClient,
  workspaceId: string,
  workerId: string,
  body: WorkerUpdate,
): Promise<WorkerResponse> =>
  readBody(
    client.patch(`/workspaces/${workspaceId}/workers/${workerId}`, body),
  );

export const deleteWorker = (
  client: ApiClient,
  workspaceId: string,
  workerId: string,
): Promise<void> =>
  readBody(client.delete(`/workspaces/${workspaceId}/workers/${workerId}`));
