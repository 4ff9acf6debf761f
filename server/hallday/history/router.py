from hallday.bookings.dependencies import BookingId
from hallday.bookings.queries import get_booking
from hallday.history import service
from hallday.history.schemas import HistoryEntryResponse
from hallday.workspaces.dependencies import ReadContext, create_workspace_router

router = create_workspace_router("history")


@router.get("/bookings/{bookingId}/history")
async def list_history(booking_id: BookingId, context: ReadContext) -> list[HistoryEntryResponse]:
    """List a booking's history, newest first."""
    entries = await service.list_history(context, await get_booking(context, booking_id))
    return [HistoryEntryResponse.model_validate(entry) for entry in entries]
