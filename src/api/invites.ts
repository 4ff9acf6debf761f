import {readBody, type ApiClient} from './client';
import type {
  InviteCreate,
  InviteResponse,
  JoinRequest,
  MemberResponse,
} from './schema';

export const listInvites = (
  client: ApiClient,
  workspaceId: string,
): Promise<InviteResponse[]> =>
  readBody(client.get(`/workspaces/${workspaceId}/invites`));

export const createInvite = (
  client: ApiClient,
  workspaceId: string,
  role: InviteCreate['role'],
): Promise<InviteResponse> =>
  readBody(client.post('/invites', {workspaceId, role} satisfies InviteCreate));

export const revokeInvite = (
  client: ApiClient,
  workspaceId: string,
  code: string,
): Promise<void> =>
  readBody(client.delete(`/workspaces/${workspaceId}/invites/${code}`));

export const redeemInvite = (
  client: ApiClient,
  body: JoinRequest,
): Promise<MemberResponse> => readBody(client.post('/invites/join', body));
