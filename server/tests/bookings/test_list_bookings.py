import pytest

from tests.support.clients import get_invalid_fields, read_json
from tests.support.factories import build_instant, create_booking, list_june_bookings


def test_range_lists_overlapping_bookings_by_start_time(owner):
    later = create_booking(owner, "15:00", "17:00")
    earlier = create_booking(owner, "11:00", "13:00")
    create_booking(owner, "10:00", "12:00", spaceId=owner.space_ids[1])

    response = owner.get(
        "/bookings", params={"from": build_instant("12:00"), "to": build_instant("16:00")}
    )

    assert read_json(response) == [earlier, later]


@pytest.mark.parametrize(
    ("range_start", "expected_count"), [("2027-06-01T09:59:59Z", 1), ("2027-06-01T10:00:00Z", 0)]
)
def test_range_lists_a_booking_of_the_maximum_duration_until_its_end(
    owner, range_start, expected_count
):
    create_booking(owner, start="2027-05-01T10:00:00Z", end="2027-06-01T10:00:00Z")

    response = owner.get("/bookings", params={"from": range_start, "to": "2027-06-02T00:00:00Z"})

    assert len(read_json(response)) == expected_count


def test_range_omits_other_workspaces(owner, other_owner):
    create_booking(other_owner)

    assert list_june_bookings(owner) == []


@pytest.mark.parametrize("range_end", ["2027-01-01T00:00:00Z", "2028-02-05T00:00:01Z"])
def test_empty_or_longer_than_400_day_range_is_refused(owner, range_end):
    response = owner.get("/bookings", params={"from": "2027-01-01T00:00:00Z", "to": range_end})

    assert get_invalid_fields(response) == ["to"]
