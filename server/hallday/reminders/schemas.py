from datetime import datetime
from uuid import UUID

from hallday.fields import Instant, Name
from hallday.schemas import OMITTED, RequestModel, ResponseModel


class ReminderCreate(RequestModel):
    id: UUID | None = None
    title: Name
    due_at: Instant
    booking_id: UUID | None = None
    done: bool = False


class ReminderUpdate(RequestModel):
    title: Name = OMITTED
    due_at: Instant = OMITTED
    booking_id: UUID | None = OMITTED
    done: bool = OMITTED


class ReminderResponse(ResponseModel):
    id: UUID
    user_id: UUID
    workspace_id: UUID
    title: str
    due_at: datetime
    booking_id: UUID | None
    done: bool
