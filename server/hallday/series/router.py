from fastapi import Response

from hallday.bookings.dependencies import BookingId
from hallday.bookings.schemas import BookingDetailsUpdate, BookingResponse, VersionedRequest
from hallday.conflicts.errors import CONFLICT_RESPONSES
from hallday.series import creation, following
from hallday.series.schemas import SeriesCreate, SeriesResponse
from hallday.workspaces.dependencies import WriteContext, create_workspace_router

router = create_workspace_router("series")


@router.post(
    "/booking-series",
    status_code=201,
    responses={200: {"model": SeriesResponse, "description": "Dry run"}, **CONFLICT_RESPONSES},
)
async def create_series(
    body: SeriesCreate, context: WriteContext, response: Response
) -> SeriesResponse:
    """Create a booking for each occurrence. With a conflict and no `skipConflicts`, create none.

    `dryRun` returns the occurrences and their conflicts, and saves nothing.
    A repeat with the same `id` returns the stored bookings.
    """
    if body.dry_run:
        response.status_code = 200
    return await creation.create_series(context, body)


@router.patch("/bookings/{bookingId}/following", responses=CONFLICT_RESPONSES)
async def update_following(
    booking_id: BookingId, body: BookingDetailsUpdate, context: WriteContext
) -> list[BookingResponse]:
    """Edit the booking, and copy what changed to the later occurrences that are not cancelled.

    A new `start` or `end` gives each the same wall times, and moves each by as many days.
    In a monthly series, each moves to the new day of the month instead.
    """
    bookings = await following.update_following(context, booking_id, body)
    return [BookingResponse.model_validate(booking) for booking in bookings]


@router.post("/bookings/{bookingId}/following/cancel", responses=CONFLICT_RESPONSES)
async def cancel_following(
    booking_id: BookingId, body: VersionedRequest, context: WriteContext
) -> list[BookingResponse]:
    """Cancel the booking and the later occurrences of its series."""
    bookings = await following.cancel_following(context, booking_id, body.version)
    return [BookingResponse.model_validate(booking) for booking in bookings]
