from hallday.bookings.schemas import BookingResponse
from hallday.schemas import RequestModel, ResponseModel


class TurnaroundRequest(RequestModel):
    dry_run: bool = False


class TurnaroundResponse(ResponseModel):
    """`conflictingBookings` keep their minutes, because the new ones would overlap a neighbour."""

    updated_count: int
    conflicting_bookings: list[BookingResponse]
