from uuid import UUID

from hallday.members.models import AssignableRole, MemberStatus, Role
from hallday.schemas import OMITTED, RequestModel, SyncedRowResponse


class MemberUpdate(RequestModel):
    """A new `role` resets each omitted permission: on for a manager, off for staff."""

    role: AssignableRole = OMITTED
    can_book: bool = OMITTED
    can_edit_payments: bool = OMITTED


class MemberResponse(SyncedRowResponse):
    user_id: UUID | None
    display_name: str
    email: str
    role: Role
    can_book: bool
    can_edit_payments: bool
    status: MemberStatus
