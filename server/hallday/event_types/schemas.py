from uuid import UUID

from hallday.fields import Name
from hallday.schemas import OMITTED, RequestModel, SyncedRowResponse


class EventTypeCreate(RequestModel):
    """`id` makes a retry safe."""

    id: UUID | None = None
    name: Name


class EventTypeUpdate(RequestModel):
    name: Name = OMITTED


class EventTypeResponse(SyncedRowResponse):
    name: str
