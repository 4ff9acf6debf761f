from tests.support.booking_requests import get_conflicting_item
from tests.support.clients import read_json
from tests.support.factories import create_booking, post_booking


def list_bookings_on_june_day(member, day):
    day_range = {"from": f"2027-06-{day}T00:00:00Z", "to": f"2027-06-{day + 1}T00:00:00Z"}
    return read_json(member.get("/bookings", params=day_range))


def test_overnight_booking_is_listed_on_both_days(owner):
    booking = create_booking(owner, "20:00", end="2027-06-13T02:00:00Z")

    assert [list_bookings_on_june_day(owner, day) for day in (12, 13)] == [[booking], [booking]]


def test_overnight_booking_conflicts_on_the_next_day(owner):
    booking = create_booking(owner, "20:00", end="2027-06-13T02:00:00Z")

    response = post_booking(owner, start="2027-06-13T01:00:00Z", end="2027-06-13T03:00:00Z")

    assert get_conflicting_item(response) == booking


def test_booking_that_ends_at_midnight_is_not_listed_on_the_next_day(owner):
    create_booking(owner, "21:00", end="2027-06-13T00:00:00Z")

    assert list_bookings_on_june_day(owner, 13) == []
