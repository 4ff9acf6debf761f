from hallday.bookings import creation, queries
from hallday.bookings.dependencies import BookingId
from hallday.bookings.schemas import BookingCreate, BookingResponse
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
