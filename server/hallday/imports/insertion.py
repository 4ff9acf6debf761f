"""Saves many bookings in two statements. An ORM flush would hold the lock several times longer."""

from dataclasses import fields
from operator import attrgetter

from sqlalchemy import insert, literal, select

from hallday.bookings.models import Booking
from hallday.bookings.new_booking import NewBooking
from hallday.conflicts.service import build_candidate_table
from hallday.history.service import record_history_in_bulk
from hallday.search.index_merge import defer_index_merge
from hallday.workspaces.context import WorkspaceContext

COLUMN_NAMES = [field.name for field in fields(NewBooking)]
new_booking = build_candidate_table(COLUMN_NAMES)


async def insert_bookings(context: WorkspaceContext, bookings: list[NewBooking]) -> None:
    rows = select(
        literal(context.workspace.id),
        literal(context.workspace.revision),
        *(new_booking.c[name] for name in COLUMN_NAMES),
    ).params({name: list(map(attrgetter(name), bookings)) for name in COLUMN_NAMES})
    await defer_index_merge(context.session)
    await context.session.execute(
        insert(Booking).from_select(["workspace_id", "revision", *COLUMN_NAMES], rows)
    )
    await record_history_in_bulk(context, "imported", {booking.id: () for booking in bookings})
