import sampleSize from 'lodash/sampleSize';
import type {
  InviteCreate,
  InviteResponse,
  JoinRequest,
} from '../../../src/api/schema';
import {CODE_LENGTH} from '../../../src/constants/limits';
import {canAdministerWorkspace} from '../../../src/domain/permissions';
import {DAY_MS, serializeInstant} from '../../../src/domain/time/intervals';
import {buildMember} from '../../support/factories';
import {findActiveMember, type Account} from '../FakeDatabase';
import type {FakeWorkspace} from '../FakeWorkspace';
import {
  HttpError,
  defineRoute,
  defineWorkspaceRoute,
  requireAccount,
  requireMembership,
  requirePermission,
} from '../routing';
import {getDefaultAccess} from './members';

const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const addInvite = (
  workspace: FakeWorkspace,
  overrides: Partial<InviteResponse> = {},
): InviteResponse => {
  const invite: InviteResponse = {
    code: sampleSize(CODE_ALPHABET, CODE_LENGTH).join(''),
    workspaceId: workspace.details.id,
    role: 'staff',
    expiresAt: serializeInstant(Date.now() + 7 * DAY_MS),
    usedBy: null,
    ...overrides,
  };
  workspace.invites.unshift(invite);
  workspace.updateDetails();
  return invite;
};

const findInvite = (workspace: FakeWorkspace, code: string) =>
  workspace.invites.find(invite => invite.code === code);

const isOpen = ({usedBy, expiresAt}: InviteResponse): boolean =>
  usedBy === null && Date.parse(expiresAt) > Date.now();

const admitMember = (
  workspace: FakeWorkspace,
  {id: userId, displayName, email}: Account,
  invite: InviteResponse,
) => {
  const member = buildMember({
    ...workspace.tables.members.find(former => former.userId === userId),
    ...getDefaultAccess(invite.role),
    userId,
    displayName,
    email,
    status: 'active',
  });
  invite.usedBy = member.id;
  return workspace.saveRow('members', member);
};

export const INVITE_ROUTES = [
  defineRoute<InviteCreate>('POST /invites', request => {
    const {workspace, member} = requireMembership(
      request,
      request.body.workspaceId,
    );
    requirePermission(canAdministerWorkspace(member));
    return addInvite(workspace, request.body);
  }),
  defineRoute<JoinRequest>('POST /invites/join', request => {
    const account = requireAccount(request);
    const {code} = request.body;
    const workspace = request.database.workspaces.find(candidate =>
      findInvite(candidate, code),
    );
    const invite = workspace && findInvite(workspace, code);
    if (!workspace || !invite) {
      throw new HttpError(404, 'invite_not_found');
    }
    const member = findActiveMember(workspace, account);
    if (!isOpen(invite) && invite.usedBy !== member?.id) {
      throw new HttpError(
        410,
        invite.usedBy ? 'invite_used' : 'invite_expired',
      );
    }
    return member ?? admitMember(workspace, account, invite);
  }),
  defineWorkspaceRoute('GET /invites', ({workspace, member}) => {
    requirePermission(canAdministerWorkspace(member));
    return workspace.invites.filter(isOpen);
  }),
  defineWorkspaceRoute(
    'DELETE /invites/:code',
    ({workspace, member, params}) => {
      requirePermission(canAdministerWorkspace(member));
      workspace.invites = workspace.invites.filter(
        ({code}) => code !== params.code,
      );
      workspace.updateDetails();
    },
  ),
];
