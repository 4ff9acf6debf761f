import {readBody, type ApiClient} from './client';
import type {
  MemberResponse,
  MemberUpdate,
  OwnershipTransfer,
  WorkspaceResponse,
} from './schema';

export const updateMember = (
  client: ApiClient,
  workspaceId: string,
  memberId: string,
  body: MemberUpdate,
): Promise<MemberResponse> =>
  readBody(
    client.patch(`/workspaces/${workspaceId}/members/${memberId}`, body),
  );

export const removeMember = (
  client: ApiClient,
  workspaceId: string,
  memberId: string,
): Promise<void> =>
  readBody(client.delete(`/workspaces/${workspaceId}/members/${memberId}`));

export const transferOwnership = (
  client: ApiClient,
  workspaceId: string,
  body: OwnershipTransfer,
): Promise<WorkspaceResponse> =>
  readBody(client.post(`/workspaces/${workspaceId}/transfer-ownership`, body));
