from uuid import uuid4

import pytest

from tests.support.block_requests import create_blocks
from tests.support.booking_requests import get_conflicting_item, list_history
from tests.support.clients import get_error, get_invalid_fields, read_json
from tests.support.factories import add_member, create_booking, get_revision
from tests.support.series_requests import create_series, get_dates, list_bookings, post_series


@pytest.fixture
def second_week_booking(owner):
    return create_booking(owner, start="2027-06-19T15:00:00Z", end="2027-06-19T17:00:00Z")


def test_occurrences_are_ordinary_bookings_with_the_series_id(owner):
    series_id = str(uuid4())

    bookings = create_series(owner, id=series_id, totalPrice="40")

    assert list_bookings(owner) == bookings
    assert {(item["seriesId"], item["totalPrice"]) for item in bookings} == {(series_id, "40.00")}


def test_each_occurrence_has_its_own_history(owner):
    bookings = create_series(owner)

    assert [entry["action"] for entry in list_history(owner, bookings[2])] == ["created"]


def test_dry_run_lists_free_dates_and_conflicts(owner, second_week_booking):
    [block] = create_blocks(owner, "2027-06-26")

    preview = read_json(post_series(owner, dryRun=True))

    assert get_dates(preview["bookings"]) == ["06-12"]
    assert [(item["date"], item["kind"], item["item"]) for item in preview["conflicts"]] == [
        ("2027-06-19", "booking", second_week_booking),
        ("2027-06-26", "block", block),
    ]


def test_dry_run_writes_nothing(owner):
    revision = get_revision(owner)

    response = post_series(owner, dryRun=True)

    assert (response.status_code, list_bookings(owner), get_revision(owner)) == (200, [], revision)


def test_conflict_saves_no_occurrence(owner, second_week_booking):
    assert get_conflicting_item(post_series(owner)) == second_week_booking
    assert list_bookings(owner) == [second_week_booking]


def test_skip_conflicts_saves_the_free_dates_and_reports_the_rest(owner, second_week_booking):
    result = read_json(post_series(owner, skipConflicts=True))

    assert get_dates(result["bookings"]) == ["06-12", "06-26"]
    assert get_dates(result["conflicts"]) == ["06-19"]


def test_skip_conflicts_that_leaves_no_date_reports_the_conflict(owner):
    [block] = create_blocks(owner, "2027-06-01", "2027-06-30")

    assert get_conflicting_item(post_series(owner, skipConflicts=True)) == block


def test_skipped_dates_are_left_out(owner, second_week_booking):
    assert get_dates(create_series(owner, skippedDates=["2027-06-12", "2027-06-19"])) == ["06-26"]


def test_skipping_every_date_is_refused(owner):
    response = post_series(owner, "weekly", 1, skippedDates=["2027-06-12"])

    assert get_invalid_fields(response) == ["skippedDates"]


@pytest.mark.parametrize("fields", [{"end": "2027-06-13T14:15:00Z"}, {"cleanupMinutes": 1321}])
def test_occurrences_that_overlap_each_other_are_refused(owner, fields):
    assert get_invalid_fields(post_series(owner, "daily", **fields)) == ["end"]


def test_skip_conflicts_keeps_the_earlier_of_two_overlapping_occurrences(owner):
    result = read_json(post_series(owner, "daily", end="2027-06-13T16:00:00Z", skipConflicts=True))

    assert get_dates(result["bookings"]) == ["06-12", "06-14"]
    assert [conflict["kind"] for conflict in result["conflicts"]] == ["occurrence"]


def test_repeated_request_returns_the_stored_series(owner):
    bookings = create_series(owner, id=str(uuid4()))

    assert create_series(owner, id=bookings[0]["seriesId"]) == bookings
    assert list_bookings(owner) == bookings


def test_series_id_of_another_user_is_refused(owner, other_owner):
    series_id = create_series(owner)[0]["seriesId"]

    assert get_invalid_fields(post_series(other_owner, id=series_id)) == ["id"]


@pytest.mark.parametrize(("can_book", "fields"), [(False, {}), (True, {"totalPrice": "40"})])
def test_series_needs_the_permissions_of_a_single_booking(owner, database, can_book, fields):
    staff = add_member(database, owner, "staff", can_book=can_book)

    assert get_error(post_series(staff, **fields)) == (403, "forbidden")
