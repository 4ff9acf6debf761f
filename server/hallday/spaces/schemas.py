from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from hallday.fields import GuestCount, Name, TurnaroundMinutes
from hallday.schemas import OMITTED, RequestModel, ResponseModel, SyncedRowResponse

MAX_SPACE_COUNT = 100

Color = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]


class SpaceFields(RequestModel):
    name: Name
    capacity: GuestCount | None = None
    color: Color | None = None
    setup_minutes: TurnaroundMinutes = 0
    cleanup_minutes: TurnaroundMinutes = 0


class SpaceCreate(SpaceFields):
    """`id` makes a retry safe."""

    id: UUID | None = None


class SpaceUpdate(RequestModel):
    name: Name = OMITTED
    capacity: GuestCount | None = OMITTED
    color: Color = OMITTED
    archived: bool = OMITTED
    setup_minutes: TurnaroundMinutes = OMITTED
    cleanup_minutes: TurnaroundMinutes = OMITTED


class FutureBookingCountResponse(ResponseModel):
    count: int


class SpaceResponse(SyncedRowResponse):
    name: str
    capacity: int | None
    color: str
    archived: bool
    setup_minutes: int
    cleanup_minutes: int
    sort_index: int
