import {put, select} from 'typed-redux-saga';
import * as authApi from '../../api/auth';
import type {
  CodeVerification,
  UserUpdate,
  WorkspaceCreate,
} from '../../api/schema';
import * as usersApi from '../../api/users';
import * as workspacesApi from '../../api/workspaces';
import type {Saga} from '../effects';
import {callApi, callApiWithToken, catchApiError} from '../requests';
import {selectToken} from './selectors';
import {profileReceived, signedIn, signedOut, workspaceSelected} from './slice';

export function* requestSignInCode(email: string): Saga {
  yield* callApi(authApi.requestCode, {email});
}

export function* signIn(verification: CodeVerification): Saga {
  const {token} = yield* callApi(authApi.verifyCode, verification);
  const user = yield* callApiWithToken(token, usersApi.getProfile);
  yield* put(signedIn({token, user}));
}

/** Signs out on the device at once, so that it also works offline, then revokes the token. */
export function* signOut(): Saga {
  const token = yield* select(selectToken);
  yield* put(signedOut());
  yield* catchApiError(callApiWithToken(token, authApi.revokeToken));
}

export function* updateProfile(changes: UserUpdate): Saga {
  yield* put(profileReceived(yield* callApi(usersApi.updateProfile, changes)));
}

export function* createWorkspace(fields: WorkspaceCreate): Saga {
  const workspace = yield* callApi(workspacesApi.createWorkspace, fields);
  yield* put(workspaceSelected(workspace.id));
}
