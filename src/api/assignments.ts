import {readBody, type ApiClient} from './client';
import type {
  AssignmentListUpdate,
  BookingResponse,
  UpcomingAssignmentResponse,
} from './schema';

/** The caller's own. */
export const listUpcomingAssignments = (
  client: ApiClient,
  workspaceId: string,
): Promise<UpcomingAssignmentResponse[]> =>
  readBody(client.get(`/workspaces/${workspaceId}/assignments`));

export const replaceAssignments = (
  client: ApiClient,
  workspaceId: string,
  bookingId: string,
  body: AssignmentListUpdate,
): Promise<BookingResponse> =>
  readBody(
    client.put(
      `/workspaces/${workspaceId}/bookings/${bookingId}/assignments`,
      body,
    ),
  );
