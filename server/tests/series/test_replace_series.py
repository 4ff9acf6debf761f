from uuid import uuid4

import pytest

from tests.support.booking_requests import run_action
from tests.support.clients import get_error, read_json
from tests.support.factories import add_member, create_booking
from tests.support.series_requests import create_series, get_dates, list_bookings, post_series


@pytest.fixture
def series_id():
    return str(uuid4())


def test_replacement_leaves_only_the_new_occurrences(owner, series_id):
    create_series(owner, id=series_id)

    create_series(owner, "daily", 2, id=series_id, replaceExisting=True)

    assert get_dates(list_bookings(owner)) == ["06-12", "06-13"]


def test_series_replaces_a_single_booking_with_its_id(owner):
    booking = create_booking(owner)

    bookings = create_series(owner, id=booking["id"], replaceExisting=True)

    assert list_bookings(owner) == bookings


def test_dry_run_ignores_the_stored_series_and_keeps_it(owner, series_id):
    bookings = create_series(owner, id=series_id)

    preview = read_json(post_series(owner, id=series_id, replaceExisting=True, dryRun=True))

    assert (preview["conflicts"], list_bookings(owner)) == ([], bookings)


def test_conflicting_replacement_keeps_the_stored_series(owner, series_id):
    create_series(owner, id=series_id)
    create_booking(owner, start="2027-06-13T14:00:00Z", end="2027-06-13T16:00:00Z")
    expected = list_bookings(owner)

    response = post_series(owner, "daily", 2, id=series_id, replaceExisting=True)

    assert (response.status_code, list_bookings(owner)) == (409, expected)


def test_series_with_a_changed_occurrence_is_not_replaced(owner, series_id):
    run_action(owner, create_series(owner, id=series_id)[1], "confirm")

    response = post_series(owner, id=series_id, replaceExisting=True)

    assert get_error(response) == (409, "version_mismatch")


def test_replacement_by_staff_cancels_and_deletes_nothing(owner, database, series_id):
    staff = add_member(database, owner, "staff", can_book=True)
    create_series(staff, "weekly", 1, id=series_id)

    create_series(staff, "weekly", 1, id=series_id, replaceExisting=True)

    assert sorted(item["status"] for item in list_bookings(owner)) == ["cancelled", "pending"]


def test_booking_of_another_member_is_not_replaced(owner, database):
    booking = create_booking(owner)
    manager = add_member(database, owner, "manager")

    response = post_series(manager, id=booking["id"], replaceExisting=True)

    assert get_error(response) == (409, "schedule_conflict")
