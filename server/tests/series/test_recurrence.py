import pytest

from tests.support.block_requests import get_ranges
from tests.support.clients import get_invalid_fields, read_json
from tests.support.factories import create_workspace, sign_in
from tests.support.series_requests import create_series, get_dates, post_series

# London's clocks go from 01:00 to 02:00 on 28 March 2027, a week after these times.
SKIPPED_START = {"start": "2027-03-21T01:30:00Z", "end": "2027-03-21T02:15:00Z"}
SKIPPED_END = {"start": "2027-03-21T00:30:00Z", "end": "2027-03-21T01:30:00Z"}


@pytest.fixture
def london_owner(client):
    return create_workspace(sign_in(client), timeZone="Europe/London")


@pytest.mark.parametrize(
    ("recurrence", "expected_dates"),
    [
        ({"frequency": "daily", "occurrenceCount": 3}, ["06-12", "06-13", "06-14"]),
        ({"frequency": "weekly", "untilDate": "2027-06-26"}, ["06-12", "06-19", "06-26"]),
        ({"frequency": "weekly", "untilDate": "2027-06-25"}, ["06-12", "06-19"]),
        ({"frequency": "weekly", "interval": 2, "occurrenceCount": 3}, ["06-12", "06-26", "07-10"]),
        ({"frequency": "monthly", "occurrenceCount": 3}, ["06-12", "07-12", "08-12"]),
    ],
)
def test_recurrence_gives_its_dates(owner, recurrence, expected_dates):
    assert get_dates(create_series(owner, recurrence=recurrence)) == expected_dates


def test_31st_becomes_the_last_day_of_shorter_months(owner):
    bookings = create_series(
        owner, "monthly", 4, start="2028-01-31T14:00:00Z", end="2028-01-31T16:00:00Z"
    )

    assert get_dates(bookings) == ["01-31", "02-29", "03-31", "04-30"]


def test_wall_time_is_kept_across_a_clock_change(london_owner):
    bookings = create_series(
        london_owner,
        "weekly",
        2,
        start="2027-10-26T19:00:00+01:00",
        end="2027-10-26T21:00:00+01:00",
    )

    assert get_ranges(bookings) == [("10-26T18:00", "10-26T20:00"), ("11-02T19:00", "11-02T21:00")]


def test_occurrence_that_spans_a_clock_change_keeps_its_end_time(london_owner):
    bookings = create_series(
        london_owner,
        "weekly",
        2,
        start="2027-10-23T22:00:00+01:00",
        end="2027-10-24T03:00:00+01:00",
    )

    assert get_ranges(bookings)[1] == ("10-30T21:00", "10-31T03:00")


def test_first_occurrence_within_the_repeated_hour_keeps_its_length(london_owner):
    bookings = create_series(
        london_owner, "weekly", 2, start="2027-10-31T01:30:00+01:00", end="2027-10-31T01:15:00Z"
    )

    assert get_ranges(bookings) == [("10-31T00:30", "10-31T01:15"), ("11-07T01:30", "11-07T02:15")]


@pytest.mark.parametrize("times", [SKIPPED_START, SKIPPED_END])
def test_dry_run_flags_a_time_that_a_clock_change_skips(london_owner, times):
    [conflict] = read_json(post_series(london_owner, dryRun=True, **times))["conflicts"]

    assert (conflict["date"], conflict["kind"]) == ("2027-03-28", "skipped_time")


def test_skipped_time_is_refused_naming_the_clock_change(london_owner):
    response = post_series(london_owner, **SKIPPED_START)

    assert get_invalid_fields(response) == ["start"]
    assert "clock change" in response.json()["message"]


def test_skip_conflicts_leaves_out_a_skipped_time(london_owner):
    bookings = create_series(london_owner, skipConflicts=True, **SKIPPED_START)

    assert get_dates(bookings) == ["03-21", "04-04"]


def test_366_occurrences_are_accepted(owner):
    recurrence = {"frequency": "daily", "untilDate": "2028-06-11"}

    assert len(create_series(owner, recurrence=recurrence)) == 366


@pytest.mark.parametrize(
    ("recurrence", "expected_field"),
    [
        ({}, "recurrence"),
        ({"occurrenceCount": 2, "untilDate": "2027-07-01"}, "recurrence"),
        ({"occurrenceCount": 0}, "recurrence.occurrenceCount"),
        ({"occurrenceCount": 367}, "recurrence.occurrenceCount"),
        ({"untilDate": "2027-06-11"}, "recurrence.untilDate"),
        ({"untilDate": "2028-06-12"}, "recurrence.untilDate"),
        ({"occurrenceCount": 2, "interval": 0}, "recurrence.interval"),
        ({"occurrenceCount": 2, "frequency": "hourly"}, "recurrence.frequency"),
        pytest.param(
            {"occurrenceCount": 366, "frequency": "monthly", "interval": 99},
            "recurrence",
            id="after-2100",
        ),
    ],
)
def test_invalid_recurrence_names_its_field(owner, recurrence, expected_field):
    response = post_series(owner, recurrence={"frequency": "daily", **recurrence})

    assert get_invalid_fields(response) == [expected_field]
