import type {IsoInterval} from '../domain/time/intervals';
import {readBody, type ApiClient} from './client';
import type {BookingCreate, BookingResponse, BookingUpdate} from './schema';

export const listBookings = (
  client: ApiClient,
  workspaceId: string,
  {start, end}: IsoInterval,
): Promise<BookingResponse[]> =>
  readBody(
    client.get(`/workspaces/${workspaceId}/bookings`, {
      params: {from: start, to: end},
    }),
  );

export const getBooking = (
  client: ApiClient,
  workspaceId: string,
  bookingId: string,
): Promise<BookingResponse> =>
  readBody(client.get(`/workspaces/${workspaceId}/bookings/${bookingId}`));

export const createBooking = (
  client: ApiClient,
  workspaceId: string,
  body: BookingCreate,
): Promise<BookingResponse> =>
  readBody(client.post(`/workspaces/${workspaceId}/bookings`, body));

export const updateBooking = (
  client: ApiClient,
  workspaceId: string,
  bookingId: string,
  body: BookingUpdate,
): Promise<BookingResponse> =>
  readBody(
    client.patch(`/workspaces/${workspaceId}/bookings/${bookingId}`, body),
  );
