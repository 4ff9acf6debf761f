from hallday.bookings import creation, editing, queries, transitions
from hallday.bookings.dependencies import BookingId
from hallday.bookings.schemas import (
    BookingCreate,
    BookingResponse,
    BookingUpdate,
    DepositPayment,
    FullPayment,
    VersionedRequest,
)
from hallday.conflicts.errors import CONFLICT_RESPONSES
from hallday.time_range import RequestedRange
from hallday.workspaces.dependencies import ReadContext, WriteContext, create_workspace_router

router = create_workspace_router("bookings")


@router.get("/bookings")
async def list_bookings(context: ReadContext, time_range: RequestedRange) -> list[BookingResponse]:
    """List the bookings that overlap the range, cancelled ones included, by start time."""
    return await queries.list_bookings_in_range(context, time_range)


@router.post("/bookings", status_code=201, responses=CONFLICT_RESPONSES)
async def create_booking(body: BookingCreate, context: WriteContext) -> BookingResponse:
    """Create a pending booking. A repeat with the same `id` returns the stored booking."""
    return BookingResponse.model_validate(await creation.create_booking(context, body))


@router.get("/bookings/{bookingId}")
async def get_booking(booking_id: BookingId, context: ReadContext) -> BookingResponse:
    return BookingResponse.model_validate(await queries.get_booking(context, booking_id))


@router.patch("/bookings/{bookingId}", responses=CONFLICT_RESPONSES)
async def update_booking(
    booking_id: BookingId, body: BookingUpdate, context: WriteContext
) -> BookingResponse:
    """Change the given fields. A request that changes nothing leaves `version` as it is."""
    return BookingResponse.model_validate(await editing.update_booking(context, booking_id, body))


@router.delete("/bookings/{bookingId}", responses=CONFLICT_RESPONSES)
async def delete_booking(
    booking_id: BookingId, version: int, context: WriteContext
) -> BookingResponse:
    """Free the booking's time. `undelete` with the same `version` brings it back."""
    booking = await transitions.delete_booking(context, booking_id, version)
    return BookingResponse.model_validate(booking)


@router.post("/bookings/{bookingId}/confirm", responses=CONFLICT_RESPONSES)
async def confirm_booking(
    booking_id: BookingId, body: VersionedRequest, context: WriteContext
) -> BookingResponse:
    booking = await transitions.change_status(context, booking_id, body.version, "confirm")
    return BookingResponse.model_validate(booking)


@router.post("/bookings/{bookingId}/cancel", responses=CONFLICT_RESPONSES)
async def cancel_booking(
    booking_id: BookingId, body: VersionedRequest, context: WriteContext
) -> BookingResponse:
    booking = await transitions.change_status(context, booking_id, body.version, "cancel")
    return BookingResponse.model_validate(booking)


@router.post("/bookings/{bookingId}/restore", responses=CONFLICT_RESPONSES)
async def restore_booking(
    booking_id: BookingId, body: VersionedRequest, context: WriteContext
) -> BookingResponse:
    """Return a cancelled booking to `pending`, if its time is still free."""
    booking = await transitions.change_status(context, booking_id, body.version, "restore")
    return BookingResponse.model_validate(booking)


@router.post("/bookings/{bookingId}/mark-deposit-paid", responses=CONFLICT_RESPONSES)
async def mark_deposit_paid(
    booking_id: BookingId, body: DepositPayment, context: WriteContext
) -> BookingResponse:
    booking = await transitions.mark_deposit_paid(context, booking_id, body)
    return BookingResponse.model_validate(booking)


@router.post("/bookings/{bookingId}/mark-paid", responses=CONFLICT_RESPONSES)
async def mark_paid(
    booking_id: BookingId, body: FullPayment, context: WriteContext
) -> BookingResponse:
    """Without `paidAmount`, the booking's `paidAmount` becomes null: the total is unknown."""
    booking = await transitions.mark_paid(context, booking_id, body)
    return BookingResponse.model_validate(booking)


@router.post("/bookings/{bookingId}/undo-payment", responses=CONFLICT_RESPONSES)
async def undo_payment(
    booking_id: BookingId, body: VersionedRequest, context: WriteContext
) -> BookingResponse:
    """Return to the payment status and amounts from before the last payment."""
    booking = await transitions.undo_payment(context, booking_id, body.version)
    return BookingResponse.model_validate(booking)


@router.post("/bookings/{bookingId}/undelete", responses=CONFLICT_RESPONSES)
async def undelete_booking(
    booking_id: BookingId, body: VersionedRequest, context: WriteContext
) -> BookingResponse:
    """Bring back a booking deleted in the last 30 days, if its time is still free."""
    booking = await transitions.undelete_booking(context, booking_id, body.version)
    return BookingResponse.model_validate(booking)
