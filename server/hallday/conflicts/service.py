"""The conflict check. Its result holds only while the caller has the workspace lock.

Two active bookings conflict when they share a space and their occupied ranges overlap.
A block conflicts with the event itself; set-up and clean-up time may run into a block.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, TableValuedAlias, bindparam, func, or_, select, text

from hallday.blocks.models import Block
from hallday.blocks.queries import list_blocks
from hallday.bookings.models import (
    IS_ACTIVE_BOOKING,
    NO_OVERLAP_CONSTRAINT,
    Booking,
    build_in_range_filter,
)
from hallday.bookings.new_booking import NewBooking
from hallday.bookings.queries import fetch_bookings, select_bookings
from hallday.conflicts.errors import ScheduleConflictError
from hallday.conflicts.schemas import BlockConflict, BookingConflict, Conflict
from hallday.database import build_id_filter, build_overlap_filter
from hallday.workspaces.context import WorkspaceContext

CANDIDATE_COLUMNS = ("id", "space_id", "start", "end", "occupied_start", "occupied_end")
BLOCK_CANDIDATE_COLUMNS = ("space_id", "start", "end")


def build_candidate_table(column_names: Sequence[str]) -> TableValuedAlias:
    """One array parameter per column makes a table of any number of candidates."""
    arrays = (bindparam(name, type_=ARRAY(Booking.__table__.c[name].type)) for name in column_names)
    return (
        func.unnest(*arrays)
        .table_valued(*column_names, with_ordinality="ordinal")
        .render_derived("candidate")
    )


candidate = build_candidate_table(CANDIDATE_COLUMNS)
block_candidate = build_candidate_table(BLOCK_CANDIDATE_COLUMNS)

CONFLICTING_BOOKING_ID = (
    select(Booking.id)
    .where(
        IS_ACTIVE_BOOKING,
        Booking.space_id == candidate.c.space_id,
        Booking.id != candidate.c.id,
        build_overlap_filter(
            (Booking.occupied_start, Booking.occupied_end),
            (candidate.c.occupied_start, candidate.c.occupied_end),
        ),
    )
    .order_by(Booking.occupied_start)
    .limit(1)
    .scalar_subquery()
)

CONFLICTING_BLOCK_ID = (
    select(Block.id)
    .where(
        Block.workspace_id == bindparam("workspace_id"),
        or_(Block.space_id.is_(None), Block.space_id == candidate.c.space_id),
        build_overlap_filter((Block.start, Block.end), (candidate.c.start, candidate.c.end)),
    )
    .order_by(Block.start, Block.id)
    .limit(1)
    .scalar_subquery()
)

CONFLICTING_ITEM_IDS = (
    select(func.coalesce(CONFLICTING_BOOKING_ID, CONFLICTING_BLOCK_ID))
    .select_from(candidate)
    .order_by(candidate.c.ordinal)
)

BLOCKED_BOOKING_ID = (
    select(Booking.id)
    .where(
        # IS_ACTIVE_BOOKING would let the planner pick the index of the exclusion constraint,
        # which holds the bookings of every workspace for these dates.
        Booking.status.is_distinct_from("cancelled"),
        Booking.deleted_at.is_(None),
        Booking.workspace_id == bindparam("workspace_id"),
        or_(block_candidate.c.space_id.is_(None), Booking.space_id == block_candidate.c.space_id),
        build_in_range_filter(block_candidate.c.start, block_candidate.c.end),
    )
    .order_by(Booking.start, Booking.id)
    .limit(1)
    .scalar_subquery()
)

BLOCKED_BOOKING_IDS = (
    select(BLOCKED_BOOKING_ID).select_from(block_candidate).order_by(block_candidate.c.ordinal)
)


async def load_conflicts(context: WorkspaceContext, item_ids: set[UUID]) -> dict[UUID, Conflict]:
    if not item_ids:
        return {}
    bookings = await fetch_bookings(
        context, select_bookings(context).where(build_id_filter(Booking.id, item_ids))
    )
    blocks = await list_blocks(context, build_id_filter(Block.id, item_ids))
    return {
        **{item.id: BookingConflict(kind="booking", item=item) for item in bookings},
        **{item.id: BlockConflict(kind="block", item=item) for item in blocks},
    }


async def query_conflicts(
    context: WorkspaceContext,
    item_id_query: Select[Any],
    column_names: Sequence[str],
    candidates: Sequence[Booking | NewBooking | Block],
) -> list[Conflict | None]:
    arrays = {name: [getattr(item, name) for item in candidates] for name in column_names}
    parameters = {"workspace_id": context.workspace.id, **arrays}
    item_ids = (await context.session.scalars(item_id_query, parameters)).all()
    conflicts = await load_conflicts(context, {item_id for item_id in item_ids if item_id})
    return [conflicts.get(item_id) for item_id in item_ids]


async def find_conflicts(
    context: WorkspaceContext, candidates: Sequence[Booking | NewBooking]
) -> list[Conflict | None]:
    """Return, for each candidate, a stored item that conflicts with it, or None.

    A candidate may be unsaved, or a stored booking with unflushed changes.
    Candidates are not compared with each other.
    """
    return await query_conflicts(context, CONFLICTING_ITEM_IDS, CANDIDATE_COLUMNS, candidates)


async def find_block_conflicts(
    context: WorkspaceContext, blocks: Sequence[Block]
) -> list[Conflict | None]:
    """Return, for each block, the earliest booking that it covers, or None."""
    return await query_conflicts(context, BLOCKED_BOOKING_IDS, BLOCK_CANDIDATE_COLUMNS, blocks)


async def check_no_conflict(context: WorkspaceContext, booking: Booking) -> None:
    """A cancelled booking occupies no time, so it always passes."""
    if booking.status == "cancelled":
        return
    [conflict] = await find_conflicts(context, [booking])
    if conflict is not None:
        raise ScheduleConflictError(conflict)


async def defer_overlap_constraint(context: WorkspaceContext) -> None:
    """Check the constraint at commit, so that bookings may take over each other's old time."""
    await context.session.execute(text(f"SET CONSTRAINTS {NO_OVERLAP_CONSTRAINT} DEFERRED"))
