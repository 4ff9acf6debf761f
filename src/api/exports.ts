import type {ExportFormat} from '../domain/exports';
import type {IsoInterval} from '../domain/time/intervals';
import type {ApiClient} from './client';
import {downloadFile} from './transfers';

export const exportBookings = (
  client: ApiClient,
  workspaceId: string,
  format: ExportFormat,
  {start, end}: IsoInterval,
): Promise<Blob> =>
  downloadFile(client, `/workspaces/${workspaceId}/exports`, {
    format,
    from: start,
    to: end,
  });
