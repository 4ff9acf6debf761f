import {put} from 'typed-redux-saga';
import * as invitesApi from '../../api/invites';
import * as membersApi from '../../api/members';
import type {InviteResponse, MemberUpdate} from '../../api/schema';
import type {AssignableRole} from '../../domain/roles';
import {rowsReceived} from '../cache/slice';
import type {Saga} from '../effects';
import {callWorkspaceApi, writeToWorkspace} from '../requests';

export function* loadInvites(): Saga<InviteResponse[]> {
  return yield* callWorkspaceApi(invitesApi.listInvites);
}

export function* createInvite(role: AssignableRole): Saga<InviteResponse> {
  return yield* writeToWorkspace(invitesApi.createInvite, role);
}

export function* revokeInvite(code: string): Saga {
  yield* writeToWorkspace(invitesApi.revokeInvite, code);
}

export function* updateMember(id: string, changes: MemberUpdate): Saga {
  const member = yield* writeToWorkspace(membersApi.updateMember, id, changes);
  yield* put(rowsReceived({members: [member]}));
}

/** The sync that follows the write brings the removed member and their unlinked workers. */
export function* removeMember(id: string): Saga {
  yield* writeToWorkspace(membersApi.removeMember, id);
}

/** The sync that follows the write brings both members' new roles. */
export function* transferOwnership(memberId: string): Saga {
  yield* writeToWorkspace(membersApi.transferOwnership, {memberId});
}
