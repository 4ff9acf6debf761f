"""Rules that hold for every booking, however it is created or changed."""

from datetime import datetime, timedelta

from hallday.bookings.models import MAX_DURATION_DAYS, Booking
from hallday.bookings.new_booking import NewBooking
from hallday.errors import InvalidFieldError, VersionMismatchError
from hallday.fields import format_instant
from hallday.spaces.models import Space

TIME_STEP_MINUTES = 15


def check_booking_times(start: datetime, end: datetime) -> None:
    for field, value in (("start", start), ("end", end)):
        if value.minute % TIME_STEP_MINUTES or value.second or value.microsecond:
            raise InvalidFieldError(
                field,
                f"{field} ({format_instant(value)}) must be on a {TIME_STEP_MINUTES}-minute step",
            )
    if end <= start:
        raise InvalidFieldError(
            "end", f"end ({format_instant(end)}) must be after start ({format_instant(start)})"
        )
    if end - start > timedelta(days=MAX_DURATION_DAYS):
        raise InvalidFieldError(
            "end",
            f"end ({format_instant(end)}) must be at most {MAX_DURATION_DAYS} days "
            f"after start ({format_instant(start)})",
        )


def check_version(booking: Booking, version: int) -> None:
    if version != booking.version:
        raise VersionMismatchError("This booking changed; reload")


def check_space_is_bookable(space: Space) -> None:
    if space.archived:
        raise InvalidFieldError("spaceId", f"spaceId ({space.id}) names an archived space")


def update_occupied_range(booking: Booking | NewBooking) -> None:
    """Call after any change to `start`, `end`, `setup_minutes` or `cleanup_minutes`."""
    booking.occupied_start = booking.start - timedelta(minutes=booking.setup_minutes)
    booking.occupied_end = booking.end + timedelta(minutes=booking.cleanup_minutes)
