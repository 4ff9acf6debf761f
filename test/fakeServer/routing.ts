/** What the fake server's routes are built from. */
import type {
  ConflictErrorResponse,
  ErrorResponse,
  ValidationErrorResponse,
} from '../../src/api/schema';
import type {Member} from '../../src/domain/types';
import {
  findActiveMember,
  type Account,
  type FakeDatabase,
} from './FakeDatabase';
import type {FakeWorkspace, Row, Tables} from './FakeWorkspace';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorResponse['code'],
    readonly details: Partial<
      ConflictErrorResponse & ValidationErrorResponse
    > = {},
  ) {
    super(code);
  }
}

export type FakeRequest<Body> = {
  database: FakeDatabase;
  token: string;
  body: Body;
  params: Record<string, string>;
  query: Record<string, string>;
};

export type WorkspaceRequest<Body> = FakeRequest<Body> & {
  workspace: FakeWorkspace;
  member: Member;
};

export type Route = {
  pattern: RegExp;
  handle: (request: FakeRequest<never>) => unknown;
};

/** `template` is a method and a path, such as `GET /bookings/:bookingId`. */
export const defineRoute = <Body>(
  template: string,
  handle: (request: FakeRequest<Body>) => unknown,
): Route => ({
  pattern: new RegExp(`^${template.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
  handle,
});

export const requireAccount = ({
  database,
  token,
}: FakeRequest<unknown>): Account => {
  const account = database.accountsByToken.get(token);
  if (!account) {
    throw new HttpError(401, 'unauthorized');
  }
  return account;
};

export const requireMembership = (
  request: FakeRequest<unknown>,
  workspaceId: string,
) => {
  const account = requireAccount(request);
  const workspace = request.database.workspaces.find(
    ({details}) => details.id === workspaceId,
  );
  const member = workspace && findActiveMember(workspace, account);
  if (!workspace || !member) {
    throw new HttpError(404, 'workspace_not_found');
  }
  return {workspace, member};
};

/** The path in `template` is relative to `/workspaces/:workspaceId`. */
export const defineWorkspaceRoute = <Body>(
  template: string,
  handle: (request: WorkspaceRequest<Body>) => unknown,
): Route => {
  const [method, path = ''] = template.split(' ');
  return defineRoute<Body>(
    `${method} /workspaces/:workspaceId${path}`,
    request =>
      handle({
        ...request,
        ...requireMembership(request, request.params.workspaceId),
      }),
  );
};

export const requirePermission = (isPermitted: boolean): void => {
  if (!isPermitted) {
    throw new HttpError(403, 'forbidden');
  }
};

export const requireRow = <Table extends keyof Tables>(
  workspace: FakeWorkspace,
  table: Table,
  id: string,
): Row<Table> => {
  const row = workspace.findRow(table, id);
  if (!row) {
    throw new HttpError(404, 'not_found');
  }
  return row;
};
