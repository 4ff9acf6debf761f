from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from hallday.assignments import service, upcoming
from hallday.assignments.schemas import (
    AssignmentCreate,
    AssignmentListUpdate,
    AssignmentResponse,
    AssignmentUpdate,
)
from hallday.assignments.upcoming import UpcomingAssignmentResponse
from hallday.bookings.dependencies import BookingId
from hallday.bookings.schemas import BookingResponse
from hallday.errors import describe_errors
from hallday.workspaces.dependencies import ReadContext, WriteContext, create_workspace_router

AssignmentId = Annotated[UUID, Path(alias="assignmentId")]

router = create_workspace_router("assignments")


@router.get("/assignments")
async def list_upcoming_assignments(
    context: ReadContext, member_id: Annotated[UUID | None, Query(alias="memberId")] = None
) -> list[UpcomingAssignmentResponse]:
    """List a member's assignments by start time. `memberId` defaults to the caller's.

    Bookings that have ended or are cancelled are left out.
    """
    return await upcoming.list_upcoming_assignments(context, member_id or context.member.id)


@router.post("/bookings/{bookingId}/assignments", status_code=201, responses=describe_errors(409))
async def create_assignment(
    booking_id: BookingId, body: AssignmentCreate, context: WriteContext
) -> AssignmentResponse:
    """A worker who is already assigned keeps their assignment, with the new `task` if given."""
    assignment = await service.create_assignment(context, booking_id, body)
    return AssignmentResponse.model_validate(assignment)


@router.put("/bookings/{bookingId}/assignments")
async def replace_assignments(
    booking_id: BookingId, body: AssignmentListUpdate, context: WriteContext
) -> BookingResponse:
    """Set the booking's whole list of workers. Its `version` does not change."""
    booking = await service.replace_assignments(context, booking_id, body.assignments)
    return BookingResponse.model_validate(booking)


@router.patch("/bookings/{bookingId}/assignments/{assignmentId}")
async def update_assignment(
    booking_id: BookingId,
    assignment_id: AssignmentId,
    body: AssignmentUpdate,
    context: WriteContext,
) -> AssignmentResponse:
    assignment = await service.update_assignment(context, booking_id, assignment_id, body)
    return AssignmentResponse.model_validate(assignment)


@router.delete("/bookings/{bookingId}/assignments/{assignmentId}", status_code=204)
async def delete_assignment(
    booking_id: BookingId, assignment_id: AssignmentId, context: WriteContext
) -> None:
    await service.delete_assignment(context, booking_id, assignment_id)
