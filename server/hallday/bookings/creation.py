"""Creation of a booking."""

from typing import Any
from uuid import UUID

from hallday.bookings.models import Booking
from hallday.bookings.new_booking import NewBooking
from hallday.bookings.queries import find_booking_in_any_workspace
from hallday.bookings.rules import (
    check_booking_times,
    check_space_is_bookable,
    update_occupied_range,
)
from hallday.bookings.schemas import BookingCreate
from hallday.conflicts.service import check_no_conflict
from hallday.errors import InvalidFieldError
from hallday.event_types.models import EventType
from hallday.history.service import record_history
from hallday.members.permissions import can_create_booking, can_edit_payments, require_permission
from hallday.spaces.models import Space
from hallday.sync.revisions import add_row
from hallday.workspaces.context import WorkspaceContext, get_referenced_row
from hallday.workspaces.rows import is_id_in_use


def build_new_booking(context: WorkspaceContext, fields: BookingCreate, space: Space) -> NewBooking:
    """Validate `fields` and return a pending booking. Runs no query."""
    check_booking_times(fields.start, fields.end)
    check_space_is_bookable(space)
    defaults = {"setup_minutes": space.setup_minutes, "cleanup_minutes": space.cleanup_minutes}
    values: dict[str, Any] = defaults | fields.model_dump(exclude_none=True)
    booking = NewBooking(
        **values, created_by=context.member.id, created_at=context.now, updated_at=context.now
    )
    update_occupied_range(booking)
    return booking


def build_booking(context: WorkspaceContext, fields: BookingCreate, space: Space) -> Booking:
    return Booking(**vars(build_new_booking(context, fields, space)), assignments=[])


async def find_repeated_create(context: WorkspaceContext, booking_id: UUID) -> Booking | None:
    """Return the booking that the caller has already created with `booking_id`, if any."""
    if not await is_id_in_use(context, booking_id):
        return None
    booking = await find_booking_in_any_workspace(context, booking_id)
    if booking is None or booking.created_by != context.member.id or booking.deleted_at:
        raise InvalidFieldError("id", f"id ({booking_id}) is already in use")
    return booking


def require_creation_permissions(context: WorkspaceContext, fields: BookingCreate) -> None:
    require_permission(can_create_booking(context.member), "create a booking")
    if fields.total_price is not None:
        require_permission(can_edit_payments(context.member), "set totalPrice")


async def resolve_references(context: WorkspaceContext, fields: BookingCreate) -> Space:
    """Check that the rows named by `fields` are in the workspace, and return the space."""
    if fields.event_type_id is not None:
        await get_referenced_row(context, EventType, fields.event_type_id, "eventTypeId")
    return await get_referenced_row(context, Space, fields.space_id, "spaceId")


async def create_booking(context: WorkspaceContext, fields: BookingCreate) -> Booking:
    require_creation_permissions(context, fields)
    if fields.id is not None and (stored := await find_repeated_create(context, fields.id)):
        return stored

    booking = build_booking(context, fields, await resolve_references(context, fields))
    await check_no_conflict(context, booking)

    add_row(context, booking)
    record_history(context, booking, "created")
    await context.session.flush()
    return booking
