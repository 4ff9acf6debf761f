import pytest

from tests.support.clients import get_invalid_fields
from tests.support.factories import create_workspace
from tests.support.imports import (
    build_csv,
    get_reason,
    get_times,
    list_booking_values,
    post_import,
    preview_import,
    preview_row,
)

DEFAULT_TIMES = ("2027-06-13T14:00:00Z", "2027-06-13T16:00:00Z")


@pytest.mark.parametrize(
    "date",
    [
        "13.06.2027",
        "13. 6. 2027",
        "13/6/27",
        "6/13/2027",
        "2027/06/13",
        "20270613",
        "13-Jun-27",
        "June 13, 2027",
        "Sunday 13th June 2027",
        "Sun 13/06/2027",
        "2027-06-13 00:00:00",
        "6/13/2027 12:00:00 AM",
        "46551",
    ],
)
def test_date_forms_give_the_same_booking(owner, date):
    assert get_times(preview_row(owner, date=date)) == DEFAULT_TIMES


@pytest.mark.parametrize(
    ("start", "end"),
    [
        ("2:00 PM", "4:00\u202fPM"),
        ("2pm", "4 p.m."),
        ("14.00", "16h00"),
        ("1400", "16"),
        ("13:59:59.995", "16:00:00.004"),
        ("14:00:00", "0.666666667"),
        ("14:00-16:00", ""),
        ("2 – 4pm", ""),
        ("13 June 2027 at 2pm", "13.06.2027 16:00"),
        ("2027-06-13 14:00-16:00", ""),
        ("2027-06-13T10:00:00-04:00", "2027-06-13T16:00:00.000Z"),
    ],
)
def test_time_forms_give_the_same_booking(owner, start, end):
    assert get_times(preview_row(owner, start=start, end=end)) == DEFAULT_TIMES


@pytest.mark.parametrize(
    "dates", [["01/02/2027"], ["01.02.2027"], ["01/02/2027", "13/02/2027", "02/14/2027"]]
)
def test_file_with_an_ambiguous_date_order_names_date_order(owner, dates):
    content = build_csv(*({"date": date} for date in dates))

    assert get_invalid_fields(post_import(owner, content)) == ["dateOrder"]


@pytest.mark.parametrize(("order", "expected_date"), [("dmy", "2027-02-01"), ("mdy", "2027-01-02")])
def test_date_order_resolves_an_ambiguous_file(owner, order, expected_date):
    result = preview_import(owner, build_csv({"date": "01/02/2027"}), dateOrder=order)

    assert list_booking_values(result, "start") == [f"{expected_date}T14:00:00Z"]


def test_later_row_decides_the_date_order_of_the_file(owner):
    result = preview_import(owner, build_csv({"date": "01/02/2027"}, {"date": "01/13/2027"}))

    assert list_booking_values(result, "start")[0] == "2027-01-02T14:00:00Z"


def test_date_with_an_equal_day_and_month_is_not_ambiguous(owner):
    assert preview_row(owner, date="06/06/2027")["status"] == "ready"


def test_times_are_widened_to_15_minute_steps(owner):
    row = preview_row(owner, start="14:10", end="15:50")

    assert (get_times(row), row["adjustments"]) == (DEFAULT_TIMES, ["times_widened"])


def test_evening_row_that_ends_after_midnight_ends_on_the_next_day(owner):
    row = preview_row(owner, start="20:00", end="02:00")

    assert (get_times(row)[1], row["adjustments"]) == ("2027-06-14T02:00:00Z", ["ends_next_day"])


def test_row_without_times_takes_the_whole_day(owner):
    row = preview_row(owner, start="All day", end="")

    assert get_times(row) == ("2027-06-13T00:00:00Z", "2027-06-14T00:00:00Z")
    assert row["adjustments"] == ["all_day"]


def test_times_are_in_the_workspace_zone(owner):
    member = create_workspace(owner.account, timeZone="Asia/Kathmandu")

    assert get_times(preview_row(member)) == ("2027-06-13T08:15:00Z", "2027-06-13T10:15:00Z")


def test_time_that_a_clock_change_skips_is_invalid(owner):
    member = create_workspace(owner.account, timeZone="Europe/Berlin")

    row = preview_row(member, date="2027-03-28", start="02:30")

    assert get_reason(row) == ("skipped_time", "start", "02:30")


def test_midnight_in_the_date_cell_does_not_replace_a_missing_start(owner):
    row = preview_row(owner, date="2027-06-13 00:00:00", start="")

    assert get_reason(row) == ("missing_value", "start", None)
