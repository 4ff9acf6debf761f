"""Undoes an earlier create, for a caller that lost its response and has changed the request."""

from uuid import UUID

from sqlalchemy import select

from hallday.bookings.models import IS_ACTIVE_BOOKING, Booking
from hallday.bookings.new_booking import INITIAL_VERSION
from hallday.bookings.transitions import change_status, delete_booking
from hallday.members.permissions import can_manage_workspace
from hallday.workspaces.context import WorkspaceContext


async def discard_earlier_create(context: WorkspaceContext, request_id: UUID) -> None:
    """Delete the caller's booking or series with `request_id`. Staff cannot delete, so they cancel.

    Raises `VersionMismatchError` if one of the bookings has changed since it was created.
    """
    booking_ids = await context.session.scalars(
        select(Booking.id).where(
            (Booking.id == request_id) | (Booking.series_id == request_id),
            Booking.created_by == context.member.id,
            IS_ACTIVE_BOOKING,
        )
    )
    for booking_id in booking_ids.all():
        if can_manage_workspace(context.member):
            await delete_booking(context, booking_id, INITIAL_VERSION)
        else:
            await change_status(context, booking_id, INITIAL_VERSION, "cancel")
