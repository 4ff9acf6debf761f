/** Mirrors `server/hallday/members/permissions.py`. The app hides what the server would refuse. */
import type {Booking, Member} from './types';

/** Spaces, business details, invites, roles, ownership and deletion of the workspace. */
export const canAdministerWorkspace = (member: Member): boolean =>
  member.role === 'owner';

/** Deletion of bookings, blocks, assignments, personnel, event types, reports and files. */
export const canManageWorkspace = (member: Member): boolean =>
  member.role !== 'staff';

export const canCreateBooking = (member: Member): boolean =>
  canManageWorkspace(member) || member.canBook;

export const canEditBooking = (member: Member, booking: Booking): boolean =>
  canManageWorkspace(member) ||
  (member.canBook && booking.createdBy === member.id);

export const canEditPayments = (member: Member): boolean =>
  canManageWorkspace(member) || member.canEditPayments;
