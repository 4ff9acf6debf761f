from uuid import UUID

from hallday.fields import Name, Phone, ShortText
from hallday.schemas import OMITTED, RequestModel, SyncedRowResponse


class WorkerCreate(RequestModel):
    """`id` makes a retry safe."""

    id: UUID | None = None
    name: Name
    role_label: ShortText = ""
    phone: Phone | None = None
    member_id: UUID | None = None


class WorkerUpdate(RequestModel):
    name: Name = OMITTED
    role_label: ShortText = OMITTED
    phone: Phone | None = OMITTED
    member_id: UUID | None = OMITTED


class WorkerResponse(SyncedRowResponse):
    name: str
    role_label: str
    phone: str | None
    member_id: UUID | None
