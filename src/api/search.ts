import {readBody, type ApiClient} from './client';
import type {BookingResponse, operations} from './schema';

export const searchBookings = (
  client: ApiClient,
  workspaceId: string,
  params: operations['searchBookings']['parameters']['query'],
): Promise<BookingResponse[]> =>
  readBody(client.get(`/workspaces/${workspaceId}/bookings/search`, {params}));

export const listClientBookings = (
  client: ApiClient,
  workspaceId: string,
  params: operations['listClientBookings']['parameters']['query'],
): Promise<BookingResponse[]> =>
  readBody(client.get(`/workspaces/${workspaceId}/clients/bookings`, {params}));
