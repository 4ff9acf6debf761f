"""Builds files for import, and sends them."""

import io
import json

from openpyxl import Workbook

from tests.support.clients import read_json

DEFAULT_CELLS = {
    "space": "Main",
    "date": "2027-06-13",
    "start": "14:00",
    "end": "16:00",
    "client": "Test Client",
    "guests": "30",
}


def build_csv(*rows):
    """Each row is a dictionary of the cells that differ from `DEFAULT_CELLS`."""
    complete_rows = [DEFAULT_CELLS | row for row in rows]
    header = list({name: None for row in complete_rows for name in row})
    lines = [header, *([row.get(name, "") for name in header] for row in complete_rows)]
    return "".join(";".join(line) + "\n" for line in lines)


def build_xlsx(**rows_by_sheet):
    workbook = Workbook(write_only=True)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_event(*lines, summary="Yoga", uid="event-1"):
    lines = ["BEGIN:VEVENT", f"UID:{uid}", f"SUMMARY:{summary}", "LOCATION:Main", *lines]
    return "\r\n".join([*lines, "END:VEVENT"])


def build_ics(*components):
    return "\r\n".join(["BEGIN:VCALENDAR", "VERSION:2.0", *components, "END:VCALENDAR", ""])


def post_import(member, content, dry_run=True, **options):
    fields = {
        name: json.dumps(value) if isinstance(value, dict) else value
        for name, value in options.items()
    }
    file = ("bookings", content.encode() if isinstance(content, str) else content)
    return member.post("/imports", files={"file": file}, data={"dryRun": dry_run, **fields})


def preview_import(member, content, **options):
    return read_json(post_import(member, content, **options))


def run_import(member, content, **options):
    return read_json(post_import(member, content, dry_run=False, **options))


def preview_row(member, **cells):
    [row] = preview_import(member, build_csv(cells))["rows"]
    return row


def list_statuses(result):
    return [row["status"] for row in result["rows"]]


def list_booking_values(result, field):
    return [row["booking"][field] if row["booking"] else row["reason"] for row in result["rows"]]


def get_times(row):
    assert row["booking"], row["reason"]
    return row["booking"]["start"], row["booking"]["end"]


def get_reason(row):
    return row["reason"]["code"], row["reason"]["field"], row["reason"]["value"]
