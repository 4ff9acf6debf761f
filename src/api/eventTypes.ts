import {readBody, type ApiClient} from './client';
import type {
  EventTypeCreate,
  EventTypeResponse,
  EventTypeUpdate,
} from './schema';

export const createEventType = (
  client: ApiClient,
  workspaceId: string,
  body: EventTypeCreate,
): Promise<EventTypeResponse> =>
  readBody(client.post(`/workspaces/${workspaceId}/event-types`, body));

export const updateEventType = (
  client: ApiClient,
  workspaceId: string,
  eventTypeId: string,
  body: EventTypeUpdate,
): Promise<EventTypeResponse> =>
  readBody(
    client.patch(`/workspaces/${workspaceId}/event-types/${eventTypeId}`, body),
  );

export const deleteEventType = (
  client: ApiClient,
  workspaceId: string,
  eventTypeId: string,
): Promise<void> =>
  readBody(
    client.delete(`/workspaces/${workspaceId}/event-types/${eventTypeId}`),
  );
