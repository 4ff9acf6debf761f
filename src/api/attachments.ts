import type {UploadFile} from '../domain/files';
import {readBody, type ApiClient} from './client';
import type {AttachmentResponse} from './schema';
import {downloadFile, uploadFile, type UploadControls} from './transfers';

const buildListPath = (workspaceId: string, bookingId: string): string =>
  `/workspaces/${workspaceId}/bookings/${bookingId}/attachments`;

export const listAttachments = (
  client: ApiClient,
  workspaceId: string,
  bookingId: string,
): Promise<AttachmentResponse[]> =>
  readBody(client.get(buildListPath(workspaceId, bookingId)));

export const addAttachment = (
  client: ApiClient,
  workspaceId: string,
  bookingId: string,
  file: UploadFile,
  controls?: UploadControls,
): Promise<AttachmentResponse> =>
  uploadFile(client, buildListPath(workspaceId, bookingId), file, {}, controls);

export const downloadAttachment = (
  client: ApiClient,
  workspaceId: string,
  {bookingId, id}: AttachmentResponse,
): Promise<Blob> =>
  downloadFile(client, `${buildListPath(workspaceId, bookingId)}/${id}`);

export const deleteAttachment = (
  client: ApiClient,
  workspaceId: string,
  {bookingId, id}: AttachmentResponse,
): Promise<void> =>
  readBody(client.delete(`${buildListPath(workspaceId, bookingId)}/${id}`));
