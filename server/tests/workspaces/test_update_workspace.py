import pytest

from tests.support.clients import get_invalid_fields, read_json
from tests.support.factories import create_booking, get_changes, get_revision, list_june_bookings


def test_new_business_details_reach_sync(owner):
    revision = get_revision(owner)
    changes = {
        "name": "Willow Court",
        "timeZone": "Europe/Kyiv",
        "currency": "UAH",
        "openingTime": "06:30",
        "closingTime": "22:00",
    }

    owner.patch("", json=changes)

    workspace = get_changes(owner, revision)["workspace"]
    assert {field: workspace[field] for field in changes} == changes


def test_new_time_zone_moves_no_booking(owner):
    booking = create_booking(owner)

    owner.patch("", json={"timeZone": "Asia/Tokyo"}).raise_for_status()

    assert list_june_bookings(owner) == [booking]


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"name": None}, "name"),
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
        ({"currency": "POUNDS"}, "currency"),
        ({"openingTime": "08:10"}, "openingTime"),
        ({"name": "Willow Court", "closingTime": "08:00"}, "closingTime"),
    ],
)
def test_invalid_details_name_the_field_and_write_nothing(owner, changes, expected_field):
    original = read_json(owner.get("/snapshot"))["workspace"]

    response = owner.patch("", json=changes)

    assert get_invalid_fields(response) == [expected_field]
    assert read_json(owner.get("/snapshot"))["workspace"] == original
