from uuid import UUID

from hallday.fields import Name
from hallday.members.models import Role
from hallday.schemas import OMITTED, RequestModel, ResponseModel


class UserUpdate(RequestModel):
    display_name: Name = OMITTED
    email_reminders: bool = OMITTED


class MembershipResponse(ResponseModel):
    id: UUID
    workspace_id: UUID
    workspace_name: str
    role: Role
    can_book: bool
    can_edit_payments: bool


class UserResponse(ResponseModel):
    id: UUID
    email: str
    display_name: str
    email_reminders: bool
    memberships: list[MembershipResponse]
