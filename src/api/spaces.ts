import {readBody, type ApiClient} from './client';
import type {
  FutureBookingCountResponse,
  SpaceCreate,
  SpaceResponse,
  SpaceUpdate,
  TurnaroundRequest,
  TurnaroundResponse,
} from './schema';

const getSpacePath = (workspaceId: string, spaceId: string): string =>
  `/workspaces/${workspaceId}/spaces/${spaceId}`;

export const createSpace = (
  client: ApiClient,
  workspaceId: string,
  body: SpaceCreate,
): Promise<SpaceResponse> =>
  readBody(client.post(`/workspaces/${workspaceId}/spaces`, body));

export const updateSpace = (
  client: ApiClient,
  workspaceId: string,
  spaceId: string,
  body: SpaceUpdate,
): Promise<SpaceResponse> =>
  readBody(client.patch(getSpacePath(workspaceId, spaceId), body));

export const countFutureBookings = (
  client: ApiClient,
  workspaceId: string,
  spaceId: string,
): Promise<FutureBookingCountResponse> =>
  readBody(
    client.get(`${getSpacePath(workspaceId, spaceId)}/future-booking-count`),
  );

export const applyTurnaround = (
  client: ApiClient,
  workspaceId: string,
  spaceId: string,
  body: TurnaroundRequest,
): Promise<TurnaroundResponse> =>
  readBody(
    client.post(`${getSpacePath(workspaceId, spaceId)}/apply-turnaround`, body),
  );
