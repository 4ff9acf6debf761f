import {put, select} from 'typed-redux-saga';
import * as authApi from '../../api/auth';
import type {CodeVerification, UserUpdate} from '../../api/schema';
import * as usersApi from '../../api/users';
import type {Saga} from '../effects';
import {callApi, callApiWithToken, catchApiError} from '../requests';
import {selectToken} from './selectors';
import {profileReceived, signedIn, signedOut} from './slice';

export function* requestSignInCode(email: string): Saga {
  yield* callApi(authApi.requestCode, {email});
}

/** Uses up the code, and returns the session token for `signIn`. */
export function* verifySignInCode(
  verification: CodeVerification,
): Saga<string> {
  return (yield* callApi(authApi.verifyCode, verification)).token;
}

export function* signIn(token: string): Saga {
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
