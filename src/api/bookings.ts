import type {IsoInterval} from '../domain/time/intervals';
import {readBody, type ApiClient} from './client';
import type {
  BookingCreate,
  BookingResponse,
  BookingUpdate,
  DepositPayment,
  FullPayment,
  HistoryEntryResponse,
  VersionedRequest,
} from './schema';

type TransitionBodies = {
  confirm: VersionedRequest;
  cancel: VersionedRequest;
  restore: VersionedRequest;
  'mark-deposit-paid': DepositPayment;
  'mark-paid': FullPayment;
  'undo-payment': VersionedRequest;
  undelete: VersionedRequest;
};

export type Transition = keyof TransitionBodies;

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

export const applyTransition = <Name extends Transition>(
  client: ApiClient,
  workspaceId: string,
  bookingId: string,
  transition: Name,
  body: TransitionBodies[Name],
): Promise<BookingResponse> =>
  readBody(
    client.post(
      `/workspaces/${workspaceId}/bookings/${bookingId}/${transition}`,
      body,
    ),
  );

export const cancelFollowing = (
  client: ApiClient,
  workspaceId: string,
  bookingId: string,
  body: VersionedRequest,
): Promise<BookingResponse[]> =>
  readBody(
    client.post(
      `/workspaces/${workspaceId}/bookings/${bookingId}/following/cancel`,
      body,
    ),
  );

export const deleteBooking = (
  client: ApiClient,
  workspaceId: string,
  bookingId: string,
  params: VersionedRequest,
): Promise<BookingResponse> =>
  readBody(
    client.delete(`/workspaces/${workspaceId}/bookings/${bookingId}`, {params}),
  );

export const listHistory = (
  client: ApiClient,
  workspaceId: string,
  bookingId: string,
): Promise<HistoryEntryResponse[]> =>
  readBody(
    client.get(`/workspaces/${workspaceId}/bookings/${bookingId}/history`),
  );

export const listDueBalances = (
  client: ApiClient,
  workspaceId: string,
  params: {before: string; limit: number},
): Promise<BookingResponse[]> =>
  readBody(client.get(`/workspaces/${workspaceId}/due-balances`, {params}));
