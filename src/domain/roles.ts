import type {Member} from './types';

export type Role = Member['role'];
/** A role that an invite or a change of role can give. Ownership is transferred instead. */
export type AssignableRole = Exclude<Role, 'owner'>;

export const ROLES_BY_RANK: Role[] = ['owner', 'manager', 'staff'];

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  staff: 'Staff',
};
