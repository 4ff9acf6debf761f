"""The assignments of the workers that are linked to one member."""

from uuid import UUID

from sqlalchemy import select

from hallday.assignments.models import Assignment
from hallday.assignments.schemas import AssignmentResponse
from hallday.bookings.models import IS_ACTIVE_BOOKING, Booking, build_ends_after_filter
from hallday.bookings.queries import fetch_bookings, select_bookings
from hallday.bookings.schemas import BookingResponse
from hallday.members.models import Member
from hallday.workers.models import Worker
from hallday.workspaces.context import WorkspaceContext, get_referenced_row, list_rows


# Not in `schemas`, which the booking schemas import.
class UpcomingAssignmentResponse(AssignmentResponse):
    booking: BookingResponse


async def list_upcoming_assignments(
    context: WorkspaceContext, member_id: UUID
) -> list[UpcomingAssignmentResponse]:
    member = await get_referenced_row(context, Member, member_id, "memberId")
    workers = await list_rows(context, Worker, Worker.member_id == member.id)
    worker_ids = {worker.id for worker in workers}
    booking_ids = select(Assignment.booking_id).where(Assignment.worker_id.in_(worker_ids))
    bookings = await fetch_bookings(
        context,
        select_bookings(context)
        .where(Booking.id.in_(booking_ids), IS_ACTIVE_BOOKING, build_ends_after_filter(context.now))
        .order_by(Booking.start, Booking.id),
    )
    return [
        UpcomingAssignmentResponse(**dict(assignment), booking=booking)
        for booking in bookings
        for assignment in booking.assignments
        if assignment.worker_id in worker_ids
    ]
