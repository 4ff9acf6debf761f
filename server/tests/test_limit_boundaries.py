"""The largest accepted value of each general limit. Each feature's tests refuse the next one."""

import json

import pytest

from tests.support.factories import build_booking_body, build_instant, post_booking


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_json_body_has_at_most_256_kib(owner, extra_bytes, expected_status):
    content = json.dumps(build_booking_body(owner)).ljust(256 * 1024 + extra_bytes)

    response = owner.post(
        "/bookings", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize(("field", "max_length"), [("clientName", 200), ("notes", 10_000)])
def test_text_limit_counts_characters_and_not_bytes(owner, field, max_length):
    text = "".join(chr(0x20000 + index) for index in range(max_length))

    assert post_booking(owner, **{field: text}).json()[field] == text


@pytest.mark.parametrize("date", ["2000-01-01", "2100-12-31"])
def test_first_and_last_date_are_accepted(owner, date):
    times = {"start": build_instant("00:00", date), "end": build_instant("23:45", date)}

    assert post_booking(owner, **times).status_code == 201


def test_booking_of_31_days_is_accepted(owner):
    assert post_booking(owner, end=build_instant("14:00", "2027-07-13")).status_code == 201


@pytest.mark.parametrize("path", ["/bookings", "/blocks", "/reports", "/exports"])
@pytest.mark.parametrize(("end_time", "expected_status"), [("00:00", 200), ("00:01", 422)])
def test_list_range_has_at_most_400_days(owner, path, end_time, expected_status):
    start, end = build_instant("00:00", "2027-01-01"), build_instant(end_time, "2028-02-05")

    response = owner.get(path, params={"from": start, "to": end, "format": "csv"})

    assert response.status_code == expected_status
