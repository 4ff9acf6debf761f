import type {MemberUpdate, OwnershipTransfer} from '../../../src/api/schema';
import {canAdministerWorkspace} from '../../../src/domain/permissions';
import type {Role} from '../../../src/domain/roles';
import type {Member} from '../../../src/domain/types';
import {findActiveMember} from '../FakeDatabase';
import type {FakeWorkspace} from '../FakeWorkspace';
import {
  HttpError,
  defineRoute,
  defineWorkspaceRoute,
  requireAccount,
  requirePermission,
  requireRow,
} from '../routing';

export const getDefaultAccess = (role: Role) => ({
  role,
  canBook: role !== 'staff',
  canEditPayments: role !== 'staff',
});

const deactivateMember = (workspace: FakeWorkspace, member: Member): void => {
  if (member.role === 'owner') {
    throw new HttpError(409, 'ownership_transfer_required');
  }
  workspace.saveRow('members', {...member, status: 'removed'});
  workspace.tables.workers
    .filter(worker => worker.memberId === member.id)
    .forEach(worker =>
      workspace.saveRow('workers', {...worker, memberId: null}),
    );
};

const hasSeveralMembers = ({tables}: FakeWorkspace): boolean =>
  tables.members.filter(member => member.status === 'active').length > 1;

export const MEMBER_ROUTES = [
  defineWorkspaceRoute<MemberUpdate>(
    'PATCH /members/:id',
    ({workspace, member, params, body}) => {
      requirePermission(canAdministerWorkspace(member));
      const teammate = requireRow(workspace, 'members', params.id);
      const {role = teammate.role} = body;
      return workspace.saveRow('members', {
        ...teammate,
        ...(role !== teammate.role && getDefaultAccess(role)),
        ...body,
      });
    },
  ),
  defineWorkspaceRoute('DELETE /members/:id', ({workspace, member, params}) => {
    requirePermission(
      params.id === member.id || canAdministerWorkspace(member),
    );
    deactivateMember(workspace, requireRow(workspace, 'members', params.id));
  }),
  defineWorkspaceRoute<OwnershipTransfer>(
    'POST /transfer-ownership',
    ({workspace, member, body}) => {
      requirePermission(canAdministerWorkspace(member));
      const newOwner = requireRow(workspace, 'members', body.memberId);
      workspace.saveRow('members', {...member, ...getDefaultAccess('manager')});
      workspace.saveRow('members', {...newOwner, ...getDefaultAccess('owner')});
      return workspace.updateDetails({ownerId: newOwner.userId!});
    },
  ),
  defineRoute('DELETE /me', request => {
    const {database, token} = request;
    const account = requireAccount(request);
    for (const workspace of database.workspaces.filter(hasSeveralMembers)) {
      const member = findActiveMember(workspace, account);
      if (member) {
        deactivateMember(workspace, member);
      }
    }
    database.workspaces = database.workspaces.filter(
      workspace => !findActiveMember(workspace, account),
    );
    database.accounts = database.accounts.filter(other => other !== account);
    database.accountsByToken.delete(token);
  }),
];
