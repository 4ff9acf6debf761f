import {readBody, type ApiClient} from './client';
import type {
  BookingDetailsUpdate,
  BookingResponse,
  SeriesCreate,
  SeriesResponse,
} from './schema';

export const createSeries = (
  client: ApiClient,
  workspaceId: string,
  body: SeriesCreate,
): Promise<SeriesResponse> =>
  readBody(client.post(`/workspaces/${workspaceId}/booking-series`, body));

export const updateFollowing = (
  client: ApiClient,
  workspaceId: string,
  bookingId: string,
  body: BookingDetailsUpdate,
): Promise<BookingResponse[]> =>
  readBody(
    client.patch(
      `/workspaces/${workspaceId}/bookings/${bookingId}/following`,
      body,
    ),
  );
