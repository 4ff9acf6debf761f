import pytest

from tests.support.factories import create_workspace, list_june_bookings
from tests.support.imports import (
    build_event,
    build_ics,
    get_reason,
    get_times,
    list_booking_values,
    list_statuses,
    preview_import,
    run_import,
)

ONE_HOUR = "DURATION:PT1H"
JUNE_START = "DTSTART:20270607T100000Z"


def preview_event(member, *lines):
    [row] = preview_import(member, build_ics(build_event(*lines)))["rows"]
    return row


def build_custom_zone_ics(offset):
    return build_ics(
        "BEGIN:VTIMEZONE\r\nTZID:Customized Time Zone\r\nBEGIN:STANDARD\r\nDTSTART:16010101T000000",
        f"TZOFFSETFROM:{offset}\r\nTZOFFSETTO:{offset}\r\nEND:STANDARD\r\nEND:VTIMEZONE",
        build_event("DTSTART;TZID=Customized Time Zone:20270607T100000", ONE_HOUR),
    )


def test_properties_around_an_alarm_are_read(owner):
    alarm = "BEGIN:VALARM\r\nACTION:DISPLAY\r\nTRIGGER:-PT15M\r\nDURATION:PT5M\r\nEND:VALARM"

    row = preview_event(owner, alarm, JUNE_START, alarm, ONE_HOUR)

    assert get_times(row) == ("2027-06-07T10:00:00Z", "2027-06-07T11:00:00Z")


def test_all_day_event_ends_at_the_start_of_its_dtend(owner):
    member = create_workspace(owner.account, timeZone="America/Los_Angeles")

    row = preview_event(member, "DTSTART;VALUE=DATE:20270814", "DTEND;VALUE=DATE:20270817")

    assert get_times(row) == ("2027-08-14T07:00:00Z", "2027-08-17T07:00:00Z")


@pytest.mark.parametrize(
    ("start_line", "expected_start"),
    [
        ("DTSTART:20270607T100000", "2027-06-07T01:00:00Z"),
        ("DTSTART:20270607T100000Z", "2027-06-07T10:00:00Z"),
        ("DTSTART;TZID=America/New_York:20270607T100000", "2027-06-07T14:00:00Z"),
        ("DTSTART;TZID=W. Europe Standard Time:20270607T100000", "2027-06-07T08:00:00Z"),
    ],
)
def test_start_is_read_in_its_own_zone_or_else_the_workspaces(owner, start_line, expected_start):
    member = create_workspace(owner.account, timeZone="Asia/Tokyo")

    assert get_times(preview_event(member, start_line, ONE_HOUR))[0] == expected_start


def test_unknown_zone_makes_the_event_invalid(owner):
    row = preview_event(owner, "DTSTART;TZID=Office Time:20270607T100000", ONE_HOUR)

    assert get_reason(row) == ("invalid_value", "timeZone", "Office Time")


def test_custom_zone_of_an_earlier_file_does_not_apply_to_the_next(owner, other_owner):
    preview_import(other_owner, build_custom_zone_ics("+0900"))

    result = preview_import(owner, build_custom_zone_ics("+0200"))

    assert list_booking_values(result, "start") == ["2027-06-07T08:00:00Z"]


def test_recurrence_omits_its_exception_and_moves_its_changed_occurrence(owner):
    content = build_ics(
        build_event(JUNE_START, ONE_HOUR, "RRULE:FREQ=WEEKLY;COUNT=3", "EXDATE:20270614T100000Z"),
        build_event("RECURRENCE-ID:20270621T100000Z", "DTSTART:20270622T150000Z", ONE_HOUR),
    )

    starts = list_booking_values(preview_import(owner, content), "start")

    assert starts == ["2027-06-07T10:00:00Z", "2027-06-22T15:00:00Z"]


def test_recurrence_keeps_its_wall_time_across_a_clock_change(owner):
    start_line = "DTSTART;TZID=Europe/Berlin:20270327T100000"
    content = build_ics(build_event(start_line, ONE_HOUR, "RRULE:FREQ=DAILY;COUNT=2"))

    starts = list_booking_values(preview_import(owner, content), "start")

    assert starts == ["2027-03-27T09:00:00Z", "2027-03-28T08:00:00Z"]


def test_endless_recurrence_stops_24_months_ahead(owner):
    content = build_ics(build_event(JUNE_START, ONE_HOUR, "RRULE:FREQ=MONTHLY"))

    starts = list_booking_values(preview_import(owner, content), "start")

    assert (len(starts), starts[-1]) == (24, "2029-05-07T10:00:00Z")


def test_separate_events_with_one_uid_are_all_read(owner):
    content = build_ics(
        build_event(JUNE_START, ONE_HOUR), build_event("DTSTART:20270608T100000Z", ONE_HOUR)
    )

    assert list_statuses(preview_import(owner, content)) == ["ready", "ready"]


@pytest.mark.parametrize(
    "lines",
    [
        [],
        ["DTSTART:soon"],
        ["DTSTART:20270601T100000Z", "DTEND:20270601T090000Z"],
        ["DTSTART:20270601T100000Z", ONE_HOUR, "RRULE:FREQ=OFTEN"],
        ["DTSTART:19990601T100000Z", ONE_HOUR],
    ],
)
def test_broken_event_is_invalid_and_the_next_is_ready(owner, lines):
    content = build_ics(build_event(*lines), build_event(JUNE_START, ONE_HOUR, uid="event-2"))

    assert list_statuses(preview_import(owner, content)) == ["invalid", "ready"]


def test_event_text_and_status_become_the_bookings(owner):
    lines = [JUNE_START, ONE_HOUR, "STATUS:CONFIRMED", r"DESCRIPTION:Mats\, blocks\nTea"]
    run_import(owner, build_ics(build_event(*lines)))

    [booking] = list_june_bookings(owner)

    assert (booking["clientName"], booking["status"]) == ("Yoga", "confirmed")
    assert booking["notes"] == "Mats, blocks\nTea"


@pytest.mark.parametrize("line_end", ["\n", "\r", "  \r\n"])
def test_line_endings_give_the_same_event(owner, line_end):
    content = build_ics(build_event(JUNE_START, ONE_HOUR)).replace("\r\n", line_end)

    assert list_booking_values(preview_import(owner, content), "clientName") == ["Yoga"]


@pytest.mark.parametrize("folded_summary", [b"Jos\xc3\r\n \xa9 Ruiz", b"Jos\xc3\xa9 \r\n Ruiz"])
def test_folded_line_is_joined_exactly(owner, folded_summary):
    content = build_ics(build_event(JUNE_START, ONE_HOUR)).encode().replace(b"Yoga", folded_summary)

    assert list_booking_values(preview_import(owner, content), "clientName") == ["José Ruiz"]


def test_folded_lines_stay_with_their_used_or_unused_property(owner):
    event = build_event(
        "ATTENDEE;CN=Anna:mailto:anna@\r\n example.com",
        "DTSTART:20270607T100000Z",
        "DURATION:PT1H",
        summary="Yoga \r\n CLASS: Beginners",
    )

    result = preview_import(owner, build_ics(event))

    assert result["rows"][0]["booking"]["clientName"] == "Yoga CLASS: Beginners"
