import pytest

from tests.support.block_requests import get_ranges
from tests.support.booking_requests import (
    edit_booking,
    get_conflicting_item,
    get_last_changes,
    post_action,
    run_action,
)
from tests.support.clients import get_error, get_invalid_fields, read_json
from tests.support.factories import add_member, create_booking, create_workspace, sign_in
from tests.support.series_requests import create_series, get_dates, list_bookings


@pytest.fixture
def owner(client):
    return create_workspace(sign_in(client), timeZone="Europe/London")


@pytest.fixture
def series(owner):
    return create_series(owner)


def patch_following(member, booking, **fields):
    body = {"version": booking["version"], **fields}
    return member.patch(f"/bookings/{booking['id']}/following", json=body)


def cancel_following(member, booking):
    return post_action(member, booking, "following/cancel")


def list_values(member, field):
    return [booking[field] for booking in list_bookings(member)]


def test_edit_of_one_occurrence_leaves_the_others(owner, series):
    edit_booking(owner, series[1], guestCount=12)

    assert list_values(owner, "guestCount") == [30, 12, 30]


def test_edit_of_the_following_leaves_earlier_occurrences(owner, series):
    edited = read_json(patch_following(owner, series[1], guestCount=12))

    assert list_values(owner, "guestCount") == [30, 12, 12]
    assert list_bookings(owner) == [series[0], *edited]


def test_unchanged_field_does_not_overwrite_a_later_occurrence(owner, series):
    edit_booking(owner, series[2], notes="Summer party")

    read_json(patch_following(owner, series[0], guestCount=12, notes=""))

    assert list_values(owner, "notes") == ["", "", "Summer party"]


def test_edit_leaves_cancelled_occurrences(owner, series):
    run_action(owner, series[1], "cancel")

    patch_following(owner, series[0], guestCount=12)

    assert list_values(owner, "guestCount") == [12, 30, 12]


def test_each_edited_occurrence_records_its_own_values(owner, series):
    patch_following(owner, series[0], end="2027-06-12T17:00:00Z")

    assert get_last_changes(owner, series[2]) == {
        "end": ("2027-06-26T16:00:00Z", "2027-06-26T17:00:00Z")
    }


def test_new_wall_time_is_kept_across_a_clock_change(owner):
    first, _ = create_series(
        owner, "weekly", 2, start="2027-10-26T19:00:00+01:00", end="2027-10-26T21:00:00+01:00"
    )

    response = patch_following(
        owner, first, start="2027-10-27T18:00:00+01:00", end="2027-10-27T19:30:00+01:00"
    )

    assert get_ranges(read_json(response)) == [
        ("10-27T17:00", "10-27T18:30"),
        ("11-03T18:00", "11-03T19:30"),
    ]


def test_occurrences_may_move_into_each_others_old_time(owner, series):
    patch_following(owner, series[0], start=series[1]["start"], end=series[1]["end"])

    assert get_dates(list_bookings(owner)) == ["06-19", "06-26", "07-03"]


def test_conflict_of_one_occurrence_changes_none(owner, series):
    neighbour = create_booking(owner, start="2027-06-26T16:00:00Z", end="2027-06-26T18:00:00Z")

    response = patch_following(owner, series[0], end="2027-06-12T17:00:00Z")

    assert get_conflicting_item(response) == neighbour
    assert list_bookings(owner) == [*series, neighbour]


def test_edit_that_makes_occurrences_overlap_each_other_changes_none(owner, series):
    response = patch_following(owner, series[0], end="2027-06-19T15:00:00Z")

    assert get_invalid_fields(response) == ["end"]
    assert list_bookings(owner) == series


def test_edit_to_a_time_that_a_clock_change_skips_is_refused(owner):
    first, *_ = create_series(owner, start="2027-03-21T03:00:00Z", end="2027-03-21T04:00:00Z")

    response = patch_following(owner, first, start="2027-03-21T01:30:00Z")

    assert get_invalid_fields(response) == ["start"]
    assert "2027-03-28" in response.json()["message"]


def test_cancellation_leaves_earlier_occurrences(owner, series):
    cancel_following(owner, series[1])

    assert list_values(owner, "status") == ["pending", "cancelled", "cancelled"]


def test_cancellation_passes_over_an_occurrence_that_is_already_cancelled(owner, series):
    run_action(owner, series[1], "cancel")

    assert get_dates(read_json(cancel_following(owner, series[0]))) == ["06-12", "06-26"]


def test_booking_outside_a_series_has_no_following_bookings(owner):
    booking = create_booking(owner, "10:00", "12:00")
    create_booking(owner, "14:00", "16:00")

    cancel_following(owner, booking)

    assert list_values(owner, "status") == ["cancelled", "pending"]


@pytest.mark.parametrize("send_request", [patch_following, cancel_following])
def test_stale_version_is_refused(owner, series, send_request):
    edit_booking(owner, series[0], guestCount=12)

    assert get_error(send_request(owner, series[0])) == (409, "version_mismatch")


@pytest.mark.parametrize("send_request", [patch_following, cancel_following])
def test_staff_cannot_change_a_teammates_series(owner, database, series, send_request):
    staff = add_member(database, owner, "staff", can_book=True)

    assert get_error(send_request(staff, series[0])) == (403, "forbidden")


@pytest.mark.parametrize(
    ("old_date", "new_date", "expected"),
    [
        ("01-31", "01-30", ["01-30", "02-28", "03-30"]),
        ("01-28", "01-31", ["01-31", "02-28", "03-31"]),
        ("01-29", "02-02", ["02-02", "03-02", "04-02"]),
    ],
)
def test_monthly_occurrences_move_to_the_new_day_of_the_month(owner, old_date, new_date, expected):
    first, *_ = create_series(
        owner, "monthly", start=f"2027-{old_date}T14:00:00Z", end=f"2027-{old_date}T16:00:00Z"
    )

    response = patch_following(
        owner, first, start=f"2027-{new_date}T14:00:00Z", end=f"2027-{new_date}T16:00:00Z"
    )

    assert get_dates(read_json(response)) == expected


def test_new_time_from_a_shorter_month_on_keeps_the_monthly_dates(owner):
    _, february, _ = create_series(
        owner, "monthly", start="2027-01-31T14:00:00Z", end="2027-01-31T16:00:00Z"
    )

    response = patch_following(owner, february, start="2027-02-28T13:00:00Z")

    assert get_dates(read_json(response)) == ["02-28", "03-31"]
