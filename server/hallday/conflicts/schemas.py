from typing import Literal

from hallday.blocks.schemas import BlockResponse
from hallday.bookings.schemas import BookingResponse
from hallday.errors import ErrorResponse
from hallday.schemas import ResponseModel


class BookingConflict(ResponseModel):
    kind: Literal["booking"]
    item: BookingResponse


class BlockConflict(ResponseModel):
    kind: Literal["block"]
    item: BlockResponse


Conflict = BookingConflict | BlockConflict


class ConflictErrorResponse(ErrorResponse):
    """`conflict` is present when `code` is `schedule_conflict`."""

    conflict: Conflict | None = None
