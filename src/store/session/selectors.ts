import type {User} from '../../domain/types';
import type {RootState} from '../rootReducer';

export const selectSession = (state: RootState): RootState['session'] =>
  state.session;

export const selectToken = (state: RootState): string | null =>
  state.session.token;

export const selectUser = (state: RootState): User | null => state.session.user;

export const selectUserId = (state: RootState): string | null =>
  state.session.user?.id ?? null;

export const selectWorkspaceId = (state: RootState): string | null =>
  state.session.workspaceId;

export const selectHasSessionExpired = (state: RootState): boolean =>
  state.session.hasExpired;

export type SessionStage =
  | 'restoring'
  | 'signedOut'
  | 'needsName'
  | 'lostAccess'
  | 'needsWorkspace'
  | 'ready';

export const selectSessionStage = ({session}: RootState): SessionStage => {
  if (!session.isRestored) {
    return 'restoring';
  }
  if (!session.user) {
    return 'signedOut';
  }
  if (!session.user.displayName) {
    return 'needsName';
  }
  if (session.lostWorkspaceName !== null) {
    return 'lostAccess';
  }
  return session.workspaceId ? 'ready' : 'needsWorkspace';
};
