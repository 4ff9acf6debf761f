"""Requests that create a series and list its bookings."""

from tests.support.block_requests import YEAR_2027
from tests.support.clients import read_json
from tests.support.factories import build_booking_body


def post_series(member, frequency="weekly", occurrence_count=3, **overrides):
    """Repeat the booking of `build_booking_body`: 12, 19 and 26 June by default."""
    recurrence = {"frequency": frequency, "occurrenceCount": occurrence_count}
    body = build_booking_body(member, **{"recurrence": recurrence, **overrides})
    return member.post("/booking-series", json=body)


def create_series(member, *rule, **overrides):
    return read_json(post_series(member, *rule, **overrides))["bookings"]


def list_bookings(member):
    return read_json(member.get("/bookings", params=YEAR_2027))


def get_dates(bookings):
    """Return the UTC start date of each booking, as "MM-DD"."""
    return [booking["start"][5:10] for booking in bookings]
