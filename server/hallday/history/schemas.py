from datetime import datetime
from uuid import UUID

from hallday.history.models import HistoryAction
from hallday.schemas import ResponseModel


class FieldChange(ResponseModel):
    """`field` is a camelCase name, and the values are in their JSON form."""

    field: str
    old_value: str | int | None
    new_value: str | int | None


class HistoryEntryResponse(ResponseModel):
    id: UUID
    booking_id: UUID
    member_id: UUID
    action: HistoryAction
    at: datetime
    changes: list[FieldChange]
