import {readBody, type ApiClient} from './client';
import type {CalendarFeedResponse, CalendarFeedStatusResponse} from './schema';

export const getCalendarFeed = (
  client: ApiClient,
  workspaceId: string,
): Promise<CalendarFeedStatusResponse> =>
  readBody(client.get(`/workspaces/${workspaceId}/calendar-feed`));

export const createCalendarFeed = (
  client: ApiClient,
  workspaceId: string,
): Promise<CalendarFeedResponse> =>
  readBody(client.post(`/workspaces/${workspaceId}/calendar-feed`));

export const revokeCalendarFeed = (
  client: ApiClient,
  workspaceId: string,
): Promise<void> =>
  readBody(client.delete(`/workspaces/${workspaceId}/calendar-feed`));
