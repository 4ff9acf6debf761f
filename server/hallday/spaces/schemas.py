from typing import Annotated

from pydantic import StringConstraints

from hallday.fields import GuestCount, Name, TurnaroundMinutes
from hallday.schemas import RequestModel, SyncedRowResponse

MAX_SPACE_COUNT = 100

Color = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]


class SpaceCreate(RequestModel):
    name: Name
    capacity: GuestCount | None = None
    color: Color | None = None
    setup_minutes: TurnaroundMinutes = 0
    cleanup_minutes: TurnaroundMinutes = 0


class SpaceResponse(SyncedRowResponse):
    name: str
    capacity: int | None
    color: str
    archived: bool
    setup_minutes: int
    cleanup_minutes: int
    sort_index: int
