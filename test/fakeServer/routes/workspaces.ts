import {v4 as generateUuid} from 'uuid';
import type {WorkspaceCreate} from '../../../src/api/schema';
import {buildMember, buildSpace, buildWorkspace} from '../../support/factories';
import {FakeWorkspace} from '../FakeWorkspace';
import {defineRoute, requireAccount} from '../routing';

export const WORKSPACE_ROUTES = [
  defineRoute<WorkspaceCreate>('POST /workspaces', request => {
    const {id: userId, displayName, email} = requireAccount(request);
    const {spaces, ...details} = request.body;
    const workspace = new FakeWorkspace(
      buildWorkspace({...details, id: generateUuid(), ownerId: userId}),
    );
    workspace.saveRow(
      'members',
      buildMember({
        userId,
        displayName,
        email,
        role: 'owner',
        canBook: true,
        canEditPayments: true,
      }),
    );
    spaces.forEach(
      (
        {name, capacity = null, setupMinutes = 0, cleanupMinutes = 0},
        sortIndex,
      ) =>
        workspace.saveRow(
          'spaces',
          buildSpace({name, capacity, setupMinutes, cleanupMinutes, sortIndex}),
        ),
    );
    request.database.workspaces.push(workspace);
    return workspace.details;
  }),
];
