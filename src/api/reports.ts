import type {IsoInterval} from '../domain/time/intervals';
import {readBody, type ApiClient} from './client';
import type {ReportRowResponse} from './schema';

export const getReport = (
  client: ApiClient,
  workspaceId: string,
  {start, end}: IsoInterval,
): Promise<ReportRowResponse[]> =>
  readBody(
    client.get(`/workspaces/${workspaceId}/reports`, {
      params: {from: start, to: end},
    }),
  );
