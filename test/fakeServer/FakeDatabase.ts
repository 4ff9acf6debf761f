import type {User} from '../../src/domain/types';
import type {FakeWorkspace} from './FakeWorkspace';

export type Account = Omit<User, 'memberships'>;

export const findActiveMember = (workspace: FakeWorkspace, account: Account) =>
  workspace.tables.members.find(
    member => member.userId === account.id && member.status === 'active',
  );

export class FakeDatabase {
  accounts: Account[] = [];
  accountsByToken = new Map<string, Account>();
  emailsWithCode = new Set<string>();
  workspaces: FakeWorkspace[] = [];

  getProfile(account: Account): User {
    const memberships = this.workspaces.flatMap(workspace => {
      const member = findActiveMember(workspace, account);
      if (!member) {
        return [];
      }
      const {id, workspaceId, role, canBook, canEditPayments} = member;
      return {
        id,
        workspaceId,
        workspaceName: workspace.details.name,
        role,
        canBook,
        canEditPayments,
      };
    });
    return {...account, memberships};
  }
}
