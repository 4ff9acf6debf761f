"""Edits of a booking's fields."""

from collections.abc import Set
from typing import Any
from uuid import UUID

from hallday.bookings.amounts import check_amounts, derive_amounts
from hallday.bookings.changes import (
    BookingValues,
    advance_version,
    apply_values,
    filter_changed_values,
)
from hallday.bookings.models import Booking
from hallday.bookings.queries import get_booking
from hallday.bookings.rules import check_booking_times, check_space_is_bookable, check_version
from hallday.bookings.schemas import BookingDetailsUpdate, BookingUpdate
from hallday.conflicts.service import check_no_conflict
from hallday.event_types.models import EventType
from hallday.members.models import Member
from hallday.members.permissions import can_edit_booking, can_edit_payments, require_permission
from hallday.spaces.models import Space
from hallday.workspaces.context import WorkspaceContext, get_referenced_row

MONEY_FIELDS = {"total_price", "deposit_amount", "paid_amount"}
SCHEDULE_FIELDS = {"space_id", "start", "end", "setup_minutes", "cleanup_minutes"}


def require_field_permissions(member: Member, booking: Booking, field_names: Set[str]) -> None:
    if field_names & MONEY_FIELDS:
        require_permission(can_edit_payments(member), "change a price or a paid amount")
    if field_names - MONEY_FIELDS:
        require_permission(can_edit_booking(member, booking), f"edit booking {booking.id}")


async def validate_update(
    context: WorkspaceContext, booking: Booking, update: BookingDetailsUpdate
) -> dict[str, Any]:
    """Return the values of `update` that differ. An unchanged one needs no permission."""
    member = context.member
    require_permission(
        can_edit_booking(member, booking) or can_edit_payments(member), f"edit booking {booking.id}"
    )
    check_version(booking, update.version)
    values = filter_changed_values(
        booking, update.model_dump(exclude_unset=True, exclude={"version"})
    )
    require_field_permissions(member, booking, values.keys())
    if space_id := values.get("space_id"):
        check_space_is_bookable(await get_referenced_row(context, Space, space_id, "spaceId"))
    if event_type_id := values.get("event_type_id"):
        await get_referenced_row(context, EventType, event_type_id, "eventTypeId")
    return values


def apply_edit(context: WorkspaceContext, booking: Booking, values: BookingValues) -> None:
    """Change `booking` in memory. The caller checks for conflicts before it flushes."""
    apply_values(context, booking, "edited", derive_amounts(booking, values))
    check_booking_times(booking.start, booking.end)
    check_amounts(booking)
    advance_version(context, booking)


async def update_booking(
    context: WorkspaceContext, booking_id: UUID, update: BookingUpdate
) -> Booking:
    booking = await get_booking(context, booking_id)
    values = await validate_update(context, booking, update)
    if not values:
        return booking
    apply_edit(context, booking, values)
    if values.keys() & SCHEDULE_FIELDS:
        await check_no_conflict(context, booking)
    await context.session.flush()
    return booking
