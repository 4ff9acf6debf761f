import {createSelector} from '@reduxjs/toolkit';
import {selectCurrentMember, selectWorkspace} from '../cache/selectors';
import {selectUser, selectWorkspaceId} from '../session/selectors';

export const selectOtherMemberships = createSelector(
  [selectUser, selectWorkspaceId],
  (user, activeWorkspaceId) =>
    user?.memberships.filter(
      ({workspaceId}) => workspaceId !== activeWorkspaceId,
    ) ?? [],
);

/** Reads the active workspace from the cache, which syncs more often than the profile. */
export const selectOwnedWorkspaceNames = createSelector(
  [selectWorkspace, selectCurrentMember, selectOtherMemberships],
  (workspace, member, otherMemberships) => [
    ...(workspace && member?.role === 'owner' ? [workspace.name] : []),
    ...otherMemberships
      .filter(membership => membership.role === 'owner')
      .map(membership => membership.workspaceName),
  ],
);
