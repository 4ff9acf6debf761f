import csv
import io
from datetime import datetime, time

import pytest
from icalendar import Calendar
from openpyxl import load_workbook

from tests.support.booking_requests import run_action
from tests.support.clients import read_json
from tests.support.factories import JUNE, create_booking, create_workspace
from tests.support.imports import run_import

YEAR = {"from": "2027-01-01T00:00:00Z", "to": "2028-01-01T00:00:00Z"}
NOTES = 'Cake, "large"\nNo nuts'
GENERATED_FIELDS = {
    "id",
    "workspaceId",
    "revision",
    "createdBy",
    "createdAt",
    "updatedAt",
    "version",
}


def get_export(member, export_format, time_range=YEAR):
    return member.get("/exports", params={"format": export_format, **time_range})


def list_portable_values(member):
    """Return each booking's values, with the names of its space and event type for their ids."""
    snapshot = read_json(member.get("/snapshot"))
    names = {row["id"]: row["name"] for row in snapshot["spaces"] + snapshot["eventTypes"]}
    return [
        {
            key: names.get(str(booking[key]), booking[key])
            for key in booking.keys() - GENERATED_FIELDS
        }
        for booking in sorted(snapshot["bookings"], key=lambda row: (row["start"], row["status"]))
    ]


def assert_round_trip(source, target, export_format):
    run_import(target, get_export(source, export_format).content)
    assert list_portable_values(target) == list_portable_values(source) != []


@pytest.fixture(params=["csv", "xlsx"])
def export_format(request):
    return request.param


def test_csv_is_utf_8_with_a_bom_and_one_record_for_each_booking(owner):
    create_booking(owner, clientName="José", notes=NOTES)

    content = get_export(owner, "csv").content

    assert content.startswith(b"\xef\xbb\xbf")
    [record] = csv.DictReader(io.StringIO(content.decode("utf-8-sig")))
    assert (record["Client"], record["Notes"]) == ("José", NOTES)


@pytest.mark.parametrize("client_name", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_csv_escapes_text_that_would_be_a_formula(owner, client_name):
    create_booking(owner, clientName=client_name)

    [record] = csv.DictReader(io.StringIO(get_export(owner, "csv").text))

    assert record["Client"] == f"'{client_name}"


def test_xlsx_stores_a_formula_as_text(owner):
    create_booking(owner, clientName="=1+1")

    cell = load_workbook(io.BytesIO(get_export(owner, "xlsx").content)).active["F2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_xlsx_stores_dates_times_and_numbers_as_such(owner):
    create_booking(owner, totalPrice="1200.50")

    sheet = load_workbook(io.BytesIO(get_export(owner, "xlsx").content)).active

    values = [sheet[reference].value for reference in ("B2", "C2", "I2", "M2")]
    assert values == [datetime.fromisoformat("2027-06-12"), time(14), 30, 1200.5]


def test_ics_keeps_notes_inside_the_description(owner):
    create_booking(owner, notes="Cake\nEND:VEVENT\nBEGIN:VEVENT")

    [event] = Calendar.from_ical(get_export(owner, "ics").content).events

    assert event["DESCRIPTION"] == "Guests: 30\nCake\nEND:VEVENT\nBEGIN:VEVENT"


def test_ics_folds_long_text_into_lines_of_at_most_75_bytes(owner):
    client_name = "测试客户; Анна, " * 10 + "José"
    create_booking(owner, clientName=client_name)

    content = get_export(owner, "ics").content

    assert max(map(len, content.split(b"\r\n"))) <= 75
    assert [event["SUMMARY"] for event in Calendar.from_ical(content).events] == [client_name]


def test_ics_names_the_calendar_in_one_line(owner):
    owner.patch("", json={"name": "Sunny\nHall"})

    assert Calendar.from_ical(get_export(owner, "ics").content).calendar_name == "Sunny Hall"


def test_export_omits_bookings_outside_the_range_and_the_workspace(owner, other_owner):
    create_booking(owner, start="2027-07-01T00:00:00Z", end="2027-07-01T02:00:00Z")
    create_booking(other_owner)

    assert len(get_export(owner, "csv", JUNE).text.splitlines()) == 1


def test_file_name_holds_the_first_and_last_date(owner):
    disposition = get_export(owner, "xlsx", JUNE).headers["Content-Disposition"]

    assert disposition == 'attachment; filename="bookings-2027-06-01-to-2027-06-30.xlsx"'


@pytest.mark.parametrize(
    "text",
    [
        "=1+1",
        "+447700900123",
        "07700 900123",
        "'=1+1",
        "'t Hoekje",
        "#N/A",
        "Amara & Tom </t> ]]>",
        "-",
        NOTES,
        " padded\t\r\nlines\r",
        "测试客户; Анна | José 🎂",
        "bell\x07 _x0041_",
    ],
)
def test_text_survives_the_round_trip(owner, other_owner, export_format, text):
    create_booking(owner, clientName=text, clientPhone=text, notes=text)

    assert_round_trip(owner, other_owner, export_format)


def test_statuses_and_payments_survive_the_round_trip(clock, owner, other_owner, export_format):
    clock.advance(seconds=1.234567)
    run_action(owner, create_booking(owner), "cancel")
    run_action(owner, create_booking(owner, totalPrice="1.234"), "confirm")
    run_action(owner, create_booking(owner, "08:00", "09:00"), "mark-deposit-paid")
    run_action(owner, create_booking(owner, "09:00", "10:00", totalPrice="90"), "mark-paid")
    booking = create_booking(owner, "10:00", "11:00", totalPrice="999999999999.999")
    booking = run_action(owner, booking, "mark-deposit-paid", depositAmount="0")
    run_action(owner, booking, "mark-paid", paidAmount="1200.10")
    clock.advance(days=1)

    assert_round_trip(owner, other_owner, export_format)


def test_details_survive_the_round_trip(owner, other_owner, export_format):
    event_type = read_json(owner.post("/event-types", json={"name": "=Gala"}))
    details = {"clientEmail": "+anna@example.com", "setupMinutes": 45, "cleanupMinutes": 30}
    create_booking(owner, spaceId=owner.space_ids[1], eventTypeId=event_type["id"], **details)

    assert_round_trip(owner, other_owner, export_format)


def test_repeated_hour_survives_the_round_trip_to_another_zone(owner, other_owner, export_format):
    source = create_workspace(owner.account, timeZone="America/New_York")
    create_booking(source, start="2027-11-07T05:30:00Z", end="2027-11-07T06:15:00Z")

    assert_round_trip(source, other_owner, export_format)


def test_ics_export_imports_with_its_times_client_and_guest_count(owner, other_owner):
    booking = create_booking(owner)

    [row] = run_import(other_owner, get_export(owner, "ics").content)["rows"]

    fields = ("start", "end", "clientName", "guestCount", "status")
    assert [row["booking"][field] for field in fields] == [booking[field] for field in fields]
