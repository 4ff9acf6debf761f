import {v4 as generateUuid} from 'uuid';
import type {WorkspaceCreate} from '../../../src/api/schema';
import {buildMember, buildSpace, buildWorkspace} from '../../support/factories';
import {FakeWorkspace} from '../FakeWorkspace';
import {defineRoute, requireAccount} from '../routing';

export const WORKSPACE_ROUTES = [
  defineRoute<WorkspaceCreate>('POST /workspaces', request => {
    const {id: userId, displayName, email} = requireAccount(request);
    const {id = null, spaces, ...details} = request.body;
    const stored = request.database.workspaces.find(
      workspace => workspace.details.id === id,
    );
    if (stored) {
      return stored.details;
    }
    const workspace = new FakeWorkspace(
      buildWorkspace({...details, id: id ?? generateUuid(), ownerId: userId}),
    );
    const {id: workspaceId, revision} = workspace.details;
    workspace.tables.members = [
      buildMember({
        workspaceId,
        revision,
        userId,
        displayName,
        email,
        role: 'owner',
        canBook: true,
        canEditPayments: true,
      }),
    ];
    workspace.tables.spaces = spaces.map(
      (
        {name, capacity = null, setupMinutes = 0, cleanupMinutes = 0},
        sortIndex,
      ) =>
        buildSpace({
          workspaceId,
          revision,
          name,
          capacity,
          setupMinutes,
          cleanupMinutes,
          sortIndex,
        }),
    );
    request.database.workspaces.push(workspace);
    return workspace.details;
  }),
];
