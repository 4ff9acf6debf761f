"""The conflict check. Its result holds only while the caller has the workspace lock.

Two active bookings conflict when they share a space and their occupied ranges overlap.
A block conflicts with the event itself; set-up and clean-up time may run into a block.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, literal, or_, select

from hallday.blocks.models import Block
from hallday.blocks.queries import list_blocks
from hallday.bookings.models import IS_ACTIVE_BOOKING, Booking
from hallday.bookings.queries import fetch_bookings, select_bookings
from hallday.conflicts.errors import ScheduleConflictError
from hallday.conflicts.schemas import BlockConflict, BookingConflict, Conflict
from hallday.database import build_overlap_filter
from hallday.workspaces.context import WorkspaceContext

CANDIDATE_COLUMNS = ("id", "space_id", "start", "end", "occupied_start", "occupied_end")

# One array parameter per column makes a table of any number of candidates.
candidate = (
    func.unnest(
        *(
            bindparam(name, type_=ARRAY(Booking.__table__.c[name].type))
            for name in CANDIDATE_COLUMNS
        )
    )
    .table_valued(*CANDIDATE_COLUMNS, with_ordinality="ordinal")
    .render_derived("candidate")
)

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


async def load_conflicts(context: WorkspaceContext, item_ids: set[UUID]) -> dict[UUID, Conflict]:
    if not item_ids:
        return {}
    any_item_id = any_(literal(list(item_ids), ARRAY(Uuid)))
    bookings = await fetch_bookings(
        context, select_bookings(context).where(Booking.id == any_item_id)
    )
    blocks = await list_blocks(context, Block.id == any_item_id)
    return {
        **{item.id: BookingConflict(kind="booking", item=item) for item in bookings},
        **{item.id: BlockConflict(kind="block", item=item) for item in blocks},
    }


async def find_conflicts(
    context: WorkspaceContext, candidates: Sequence[Booking]
) -> list[Conflict | None]:
    """Return, for each candidate, a stored item that conflicts with it, or None.

    A candidate may be unsaved, or a stored booking with unflushed changes.
    Candidates are not compared with each other.
    """
    arrays = {name: [getattr(item, name) for item in candidates] for name in CANDIDATE_COLUMNS}
    parameters = {"workspace_id": context.workspace.id, **arrays}
    item_ids = (await context.session.scalars(CONFLICTING_ITEM_IDS, parameters)).all()
    conflicts = await load_conflicts(context, {item_id for item_id in item_ids if item_id})
    return [conflicts.get(item_id) for item_id in item_ids]


async def check_no_conflict(context: WorkspaceContext, booking: Booking) -> None:
    """A cancelled booking occupies no time, so it always passes."""
    if booking.status == "cancelled":
        return
    [conflict] = await find_conflicts(context, [booking])
    if conflict is not None:
        raise ScheduleConflictError(conflict)
