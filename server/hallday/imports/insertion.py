"""Saves many bookings in two statements. An ORM flush would hold the lock several times longer."""

import asyncio
from operator import attrgetter

from sqlalchemy import func, insert, literal, select

from hallday.bookings.models import Booking
from hallday.conflicts.service import build_candidate_table
from hallday.history.models import HistoryAction, HistoryEntry
from hallday.workspaces.context import WorkspaceContext

HISTORY_ACTION: HistoryAction = "imported"
SHARED_COLUMNS = ["workspace_id", "revision"]
ROW_COLUMNS = [
    column.name
    for column in Booking.__table__.c
    if column.name not in SHARED_COLUMNS and column.computed is None
]
new_booking = build_candidate_table(ROW_COLUMNS)


def build_column_arrays(bookings: list[Booking]) -> dict[str, list[object]]:
    return {name: list(map(attrgetter(name), bookings)) for name in ROW_COLUMNS}


async def insert_bookings(context: WorkspaceContext, bookings: list[Booking]) -> None:
    workspace = context.workspace
    booking_rows = select(
        literal(workspace.id),
        literal(workspace.revision),
        *(new_booking.c[name] for name in ROW_COLUMNS),
    ).params(await asyncio.to_thread(build_column_arrays, bookings))
    await context.session.execute(
        insert(Booking).from_select([*SHARED_COLUMNS, *ROW_COLUMNS], booking_rows)
    )

    # Only the bookings inserted above have this transaction's revision.
    history_rows = select(
        func.gen_random_uuid().label("id"),
        Booking.workspace_id,
        Booking.id.label("booking_id"),
        Booking.created_by.label("member_id"),
        literal(HISTORY_ACTION).label("action"),
        Booking.created_at.label("at"),
        func.jsonb_build_array().label("changes"),
    ).where(Booking.workspace_id == workspace.id, Booking.revision == workspace.revision)
    await context.session.execute(
        insert(HistoryEntry).from_select(history_rows.selected_columns.keys(), history_rows)
    )
