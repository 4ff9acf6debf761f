"""Who may do what. The app mirrors these predicates in `src/domain/permissions.ts`."""

from hallday.bookings.models import Booking
from hallday.errors import ForbiddenError
from hallday.members.models import Member


def can_administer_workspace(member: Member) -> bool:
    """Spaces, business details, invites, roles, ownership and deletion of the workspace."""
    return member.role == "owner"


def can_manage_workspace(member: Member) -> bool:
    """Deletion of bookings, blocks, assignments, personnel, event types, reports and files."""
    return member.role in ("owner", "manager")


def can_create_booking(member: Member) -> bool:
    return can_manage_workspace(member) or member.can_book


def can_edit_booking(member: Member, booking: Booking) -> bool:
    return can_manage_workspace(member) or (member.can_book and booking.created_by == member.id)


def can_edit_payments(member: Member) -> bool:
    return can_manage_workspace(member) or member.can_edit_payments


def require_permission(is_permitted: bool, action: str) -> None:
    if not is_permitted:
        raise ForbiddenError(f"The caller's role and permissions do not allow them to {action}")
