"""Reads of bookings. Lists use Core rows, which cost half as much as ORM objects."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Select, bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import joinedload

from hallday.assignments.models import Assignment
from hallday.bookings.models import Booking, build_in_range_filter
from hallday.bookings.schemas import BookingResponse
from hallday.errors import NotFoundError
from hallday.time_range import TimeRange
from hallday.workspaces.context import WorkspaceContext

ASSIGNMENTS_JSON = func.json_agg(
    aggregate_order_by(literal_column(Assignment.__tablename__), Assignment.id)
)
RESPONSE_ROWS = select(
    *(column for column in Booking.__table__.c if column.name in BookingResponse.model_fields),
    select(func.coalesce(ASSIGNMENTS_JSON, literal_column("'[]'"), type_=JSON))
    .where(Assignment.booking_id == Booking.id)
    .label("assignments"),
)
ROWS_IN_RANGE = RESPONSE_ROWS.where(
    Booking.workspace_id == bindparam("workspace_id"),
    Booking.deleted_at.is_(None),
    build_in_range_filter(
        bindparam("start", type_=Booking.start.type), bindparam("end", type_=Booking.end.type)
    ),
).order_by(Booking.start, Booking.id)


def select_bookings(context: WorkspaceContext) -> Select[Any]:
    """Start a query for `fetch_bookings` over the workspace's bookings that are not deleted."""
    return RESPONSE_ROWS.where(
        Booking.workspace_id == context.workspace.id, Booking.deleted_at.is_(None)
    )


async def fetch_bookings(
    context: WorkspaceContext, query: Select[Any], parameters: Mapping[str, object] | None = None
) -> list[BookingResponse]:
    rows = await context.session.execute(query, parameters)
    column_names = list(rows.keys())
    return [
        BookingResponse.model_validate(dict(zip(column_names, row, strict=True))) for row in rows
    ]


async def list_bookings_in_range(
    context: WorkspaceContext, time_range: TimeRange
) -> list[BookingResponse]:
    parameters = {
        "workspace_id": context.workspace.id,
        "start": time_range.start,
        "end": time_range.end,
    }
    return await fetch_bookings(context, ROWS_IN_RANGE, parameters)


async def find_booking_in_any_workspace(
    context: WorkspaceContext, booking_id: UUID
) -> Booking | None:
    return await context.session.get(Booking, booking_id, options=[joinedload(Booking.assignments)])


async def get_booking(
    context: WorkspaceContext, booking_id: UUID, *, include_deleted: bool = False
) -> Booking:
    booking = await find_booking_in_any_workspace(context, booking_id)
    if (
        booking is None
        or booking.workspace_id != context.workspace.id
        or (booking.deleted_at is not None and not include_deleted)
    ):
        raise NotFoundError(f"booking {booking_id} does not exist in this workspace")
    return booking
