import {readBody, type ApiClient} from './client';
import type {ClientResponse} from './schema';

export const suggestClients = (
  client: ApiClient,
  workspaceId: string,
  query: string,
): Promise<ClientResponse[]> =>
  readBody(client.get(`/workspaces/${workspaceId}/clients`, {params: {query}}));
