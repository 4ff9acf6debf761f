from datetime import datetime
from uuid import UUID

from hallday.blocks.schemas import BlockResponse
from hallday.bookings.schemas import BookingResponse
from hallday.event_types.schemas import EventTypeResponse
from hallday.members.schemas import MemberResponse
from hallday.schemas import ResponseModel
from hallday.spaces.schemas import SpaceResponse
from hallday.workers.schemas import WorkerResponse
from hallday.workspaces.schemas import WorkspaceResponse


class SyncResponse(ResponseModel):
    revision: int
    bookings: list[BookingResponse]
    blocks: list[BlockResponse]
    spaces: list[SpaceResponse]
    members: list[MemberResponse]
    workers: list[WorkerResponse]
    event_types: list[EventTypeResponse]


class SnapshotResponse(SyncResponse):
    """Holds every booking and block that overlaps `rangeStart` to `rangeEnd`."""

    workspace: WorkspaceResponse
    range_start: datetime
    range_end: datetime


class ChangesResponse(SyncResponse):
    """`workspace` is null when the revision has not advanced."""

    workspace: WorkspaceResponse | None
    deleted_ids: list[UUID]
