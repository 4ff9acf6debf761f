from uuid import UUID

from hallday.members.models import MemberStatus, Role
from hallday.schemas import SyncedRowResponse


class MemberResponse(SyncedRowResponse):
    user_id: UUID | None
    display_name: str
    email: str
    role: Role
    can_book: bool
    can_edit_payments: bool
    status: MemberStatus
