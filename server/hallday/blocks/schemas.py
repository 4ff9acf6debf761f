from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from hallday.fields import LocalDate, ShortText, WallTime
from hallday.schemas import RequestModel, SyncedRowResponse

IsoWeekday = Annotated[int, Field(strict=True, ge=1, le=7)]
DeletionScope = Literal["block", "group"]


class BlockCreate(RequestModel):
    """Dates and times are in the workspace zone, and `endDate` is included.

    A null `spaceId` covers every space. `weekdays` run from 1 (Monday) to 7 (Sunday).
    `skipConflicts` leaves out the dates that have a booking. `groupId` makes a retry safe.
    """

    group_id: UUID | None = None
    space_id: UUID | None = None
    start_date: LocalDate
    end_date: LocalDate
    start_time: WallTime | None = None
    end_time: WallTime | None = None
    weekdays: Annotated[list[IsoWeekday], Field(max_length=7)] | None = None
    skip_conflicts: bool = False
    reason: ShortText


class BlockResponse(SyncedRowResponse):
    group_id: UUID
    space_id: UUID | None
    start: datetime
    end: datetime
    reason: str
    created_by: UUID
