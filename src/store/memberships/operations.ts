/** The signed-in user creates, joins or leaves workspaces. */
import {put} from 'typed-redux-saga';
import * as invitesApi from '../../api/invites';
import * as membersApi from '../../api/members';
import type {WorkspaceCreate} from '../../api/schema';
import * as usersApi from '../../api/users';
import * as workspacesApi from '../../api/workspaces';
import type {Member} from '../../domain/types';
import type {Saga} from '../effects';
import {callApi, callWorkspaceApi} from '../requests';
import {
  departureEnded,
  departureStarted,
  signedOut,
  workspaceAccessLost,
  workspaceSelected,
} from '../session/slice';

const NEW_WORKSPACE_REVISION = 1;

/** A retry returns the workspace of the first attempt. An outdated one is replaced while unused. */
export function* createWorkspace(
  id: string,
  fields: WorkspaceCreate,
  outdatedAttempts: WorkspaceCreate[],
): Saga {
  const request = {...fields, id};
  const {revision} = yield* callApi(workspacesApi.createWorkspace, request);
  if (outdatedAttempts.length > 0 && revision === NEW_WORKSPACE_REVISION) {
    yield* callApi(workspacesApi.deleteWorkspace, id);
    yield* callApi(workspacesApi.createWorkspace, request);
  }
  yield* put(workspaceSelected(id));
}

export function* joinWorkspace(code: string): Saga<Member> {
  const member = yield* callApi(invitesApi.redeemInvite, {code});
  yield* put(workspaceSelected(member.workspaceId));
  return member;
}

/** Marks the departure first, since a sync may find the access gone before `request` returns. */
function* runDeparture(workspaceId: string, request: Saga): Saga {
  yield* put(departureStarted(workspaceId));
  try {
    yield* request;
    yield* put(workspaceAccessLost(workspaceId));
  } finally {
    yield* put(departureEnded());
  }
}

export function* leaveWorkspace({id, workspaceId}: Member): Saga {
  yield* runDeparture(
    workspaceId,
    callWorkspaceApi(membersApi.removeMember, id),
  );
}

export function* deleteWorkspace(workspaceId: string): Saga {
  yield* runDeparture(
    workspaceId,
    callWorkspaceApi(workspacesApi.deleteWorkspace),
  );
}

export function* deleteAccount(): Saga {
  yield* callApi(usersApi.deleteAccount);
  yield* put(signedOut());
}
