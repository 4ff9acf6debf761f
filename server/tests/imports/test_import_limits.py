import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from hallday.body_limit import MAX_FILE_BYTES
from tests.support.clients import get_error, get_invalid_fields
from tests.support.imports import (
    build_csv,
    build_event,
    build_ics,
    build_xlsx,
    post_import,
    preview_import,
)

EVERY_MINUTE = ",".join(map(str, range(60)))


def build_recurring_event(rule):
    return build_event("DTSTART:20270607T100000Z", "DURATION:PT1H", f"RRULE:{rule}")


def get_limit_message(response):
    assert get_error(response) == (413, "payload_too_large")
    return response.json()["message"]


def test_file_over_20_mib_is_refused(owner):
    assert "20 MiB" in get_limit_message(post_import(owner, bytes(MAX_FILE_BYTES + 1)))


def test_file_of_20_000_rows_is_read(owner):
    assert len(preview_import(owner, "date,client\n" + ",Anna\n" * 20_000)["rows"]) == 20_000


def test_file_of_20_001_rows_is_refused(owner):
    assert "20,000 rows" in get_limit_message(post_import(owner, build_csv(*[{}] * 20_001)))


def test_file_of_201_columns_is_refused(owner):
    assert "200 columns" in get_limit_message(post_import(owner, "date,client" + ",extra" * 199))


def test_xlsx_that_unpacks_to_a_huge_size_is_refused(owner):
    content = io.BytesIO(build_xlsx(Bookings=[["date", "client"]]))
    with ZipFile(content, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet2.xml", b" " * 65 * 1024**2)

    assert "64 MiB" in get_limit_message(post_import(owner, content.getvalue()))


@pytest.mark.parametrize(
    "rule",
    [
        "FREQ=SECONDLY",
        "FREQ=MINUTELY;COUNT=99999999",
        f"FREQ=HOURLY;BYMINUTE={EVERY_MINUTE};BYSECOND={EVERY_MINUTE}",
        "FREQ=DAILY;INTERVAL=0",
    ],
    ids=["secondly", "minutely", "every second by lists", "zero interval"],
)
def test_rule_that_repeats_too_often_is_refused(owner, rule):
    response = post_import(owner, build_ics(build_recurring_event(rule)))

    assert get_invalid_fields(response) == ["file"]
    assert response.json()["message"].startswith("'Yoga' repeats too often")


def test_occurrences_count_towards_the_row_limit(owner):
    content = build_ics(build_recurring_event("FREQ=HOURLY;COUNT=99999999"))

    assert "20,000 rows" in get_limit_message(post_import(owner, content))


def test_reader_is_stopped_at_the_timeout(owner, monkeypatch):
    monkeypatch.setattr("hallday.imports.readers.process.READ_TIMEOUT_SECONDS", 0.5)
    event_without_occurrences = build_recurring_event("FREQ=HOURLY;BYSETPOS=2;BYMINUTE=0")

    response = post_import(owner, build_ics(*[event_without_occurrences] * 100))

    assert "0.5 seconds" in get_limit_message(response)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"\n \n",
        b"%PDF-1.4 contract",
        b"\xd0\xcf\x11\xe0 legacy workbook",
        b"PK\x03\x04 truncated",
        b"\x89PNG\r\n\x1a\n" + bytes(range(256)),
        b"BEGIN:VCALENDAR\r\nBEGIN:VEVENT\r\nSUMMARY:Truncated",
    ],
    ids=["empty", "blank", "pdf", "xls", "truncated xlsx", "image", "truncated ics"],
)
def test_unreadable_file_is_refused(owner, content):
    assert get_invalid_fields(post_import(owner, content)) == ["file"]


def test_text_that_a_recurrence_repeats_counts_towards_the_text_limit(owner):
    event = build_recurring_event("FREQ=DAILY").replace("Yoga", "Yoga" * 25_000)

    assert "25,000,000 characters" in get_limit_message(post_import(owner, build_ics(event)))
