from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from hallday.fields import Name
from hallday.invites.codes import parse_invite_code
from hallday.members.models import AssignableRole
from hallday.schemas import RequestModel, ResponseModel

InviteCode = Annotated[Name, AfterValidator(parse_invite_code)]


class InviteCreate(RequestModel):
    workspace_id: UUID
    role: AssignableRole


class JoinRequest(RequestModel):
    code: InviteCode


class InviteResponse(ResponseModel):
    code: str
    workspace_id: UUID
    role: AssignableRole
    expires_at: datetime
    used_by: UUID | None
