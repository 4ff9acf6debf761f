from typing import Any

from hallday.conflicts.schemas import Conflict, ConflictErrorResponse
from hallday.errors import ApiError
from hallday.fields import format_instant

CONFLICT_RESPONSES: dict[int | str, dict[str, Any]] = {409: {"model": ConflictErrorResponse}}


class ScheduleConflictError(ApiError):
    status_code = 409
    code = "schedule_conflict"

    def __init__(self, conflict: Conflict) -> None:
        item = conflict.item
        super().__init__(
            f"The requested time conflicts with {conflict.kind} {item.id} "
            f"({format_instant(item.start)} to {format_instant(item.end)})"
        )
        self.conflict = conflict

    def build_body(self) -> ConflictErrorResponse:
        return ConflictErrorResponse(code=self.code, message=self.message, conflict=self.conflict)
