import {joinDetails} from './text';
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

/** The role, with the permissions that a staff member has been granted. */
export const describeAccess = ({
  role,
  canBook,
  canEditPayments,
}: Member): string =>
  role === 'staff'
    ? joinDetails(
        ROLE_LABELS.staff,
        canBook && 'Bookings',
        canEditPayments && 'Payments',
      )
    : ROLE_LABELS[role];
