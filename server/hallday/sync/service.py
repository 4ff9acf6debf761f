"""Snapshot and incremental changes.

The context reads the workspace's revision before any row is read. A write that commits in
between is sent again with the next changes, and applying a change twice is harmless.
"""

from collections.abc import Sequence
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select

from hallday.blocks.models import Block
from hallday.blocks.queries import list_blocks, list_blocks_in_range
from hallday.bookings.models import Booking
from hallday.bookings.queries import fetch_bookings, list_bookings_in_range, select_bookings
from hallday.database import SyncedRow
from hallday.errors import SnapshotRequiredError
from hallday.event_types.models import EventType
from hallday.members.models import Member
from hallday.spaces.models import Space
from hallday.sync.models import Tombstone
from hallday.sync.schemas import ChangesResponse, SnapshotResponse
from hallday.time_range import TimeRange
from hallday.wall_time import get_day_start
from hallday.workers.models import Worker
from hallday.workspaces.context import WorkspaceContext, list_rows
from hallday.workspaces.models import Workspace

SNAPSHOT_MONTHS_AHEAD = 24
MAX_CHANGE_COUNT = 1000

SMALL_TABLES: dict[str, type[SyncedRow]] = {
    "spaces": Space,
    "members": Member,
    "workers": Worker,
    "event_types": EventType,
}

RowsByField = dict[str, Sequence[object]]


def get_snapshot_range(context: WorkspaceContext) -> TimeRange:
    """Whole months in the workspace zone, from last month to `SNAPSHOT_MONTHS_AHEAD` ahead."""
    zone = context.workspace.zone
    month_start = context.now.astimezone(zone).date().replace(day=1)
    return TimeRange(
        get_day_start(month_start - relativedelta(months=1), zone),
        get_day_start(month_start + relativedelta(months=SNAPSHOT_MONTHS_AHEAD + 1), zone),
    )


async def load_small_tables(context: WorkspaceContext, since: int) -> RowsByField:
    return {
        field: await list_rows(context, model, model.revision > since)
        for field, model in SMALL_TABLES.items()
    }


async def load_snapshot(context: WorkspaceContext) -> SnapshotResponse:
    time_range = get_snapshot_range(context)
    return SnapshotResponse.model_validate(
        {
            "revision": context.workspace.revision,
            "workspace": context.workspace,
            "range_start": time_range.start,
            "range_end": time_range.end,
            "bookings": await list_bookings_in_range(context, time_range),
            "blocks": await list_blocks_in_range(context, time_range),
            # Read last, so that every space, member and worker that a booking names is included.
            **await load_small_tables(context, since=0),
        }
    )


async def list_deleted_ids(context: WorkspaceContext, since: int, limit: int) -> list[UUID]:
    """Check `purged_revision` in the same statement, so that no purge hides a deletion."""
    tombstone_ids = (
        select(Tombstone.id)
        .where(Tombstone.workspace_id == context.workspace.id, Tombstone.revision > since)
        .limit(limit)
    )
    deleted_ids: list[UUID] | None = await context.session.scalar(
        select(func.array(tombstone_ids.scalar_subquery())).where(
            Workspace.id == context.workspace.id, Workspace.purged_revision <= since
        )
    )
    if deleted_ids is None:
        raise SnapshotRequiredError(f"Deletions after since ({since}) have been erased")
    return deleted_ids


async def load_changed_rows(context: WorkspaceContext, since: int) -> RowsByField:
    limit = MAX_CHANGE_COUNT + 1
    # The order keeps the planner on the revision index, whatever its statistics.
    changed_bookings = (
        select_bookings(context)
        .where(Booking.revision > since)
        .order_by(Booking.revision)
        .limit(limit)
    )
    return {
        "bookings": await fetch_bookings(context, changed_bookings),
        "blocks": await list_blocks(context, Block.revision > since, limit=limit),
        **await load_small_tables(context, since),
        "deleted_ids": await list_deleted_ids(context, since, limit),
    }


async def load_changes(context: WorkspaceContext, since: int) -> ChangesResponse:
    workspace = context.workspace
    if not workspace.purged_revision <= since <= workspace.revision:
        raise SnapshotRequiredError(
            f"since ({since}) must be from {workspace.purged_revision} to {workspace.revision}"
        )
    if since == workspace.revision:
        no_rows = dict.fromkeys(("bookings", "blocks", "deleted_ids", *SMALL_TABLES), ())
        return ChangesResponse.model_validate({"revision": since, "workspace": None, **no_rows})

    rows = await load_changed_rows(context, since)
    if sum(map(len, rows.values())) > MAX_CHANGE_COUNT:
        raise SnapshotRequiredError(f"More than {MAX_CHANGE_COUNT} rows changed since {since}")
    return ChangesResponse.model_validate(
        {"revision": workspace.revision, "workspace": workspace, **rows}
    )
