import asyncio
from datetime import datetime

import pytest

from dev.demo.loader import MARKER_SCHEMA, load_demo_data_once
from tests.support.fakes import START_TIME

pytestmark = pytest.mark.usefixtures("services")


@pytest.fixture
def load_demo_data(settings, database):
    yield lambda now: asyncio.run(load_demo_data_once(settings, now))
    database.execute(f"DROP SCHEMA IF EXISTS {MARKER_SCHEMA}")


@pytest.mark.parametrize(
    "now",
    [
        pytest.param("2027-03-28T00:05:00Z", id="sunday-of-a-clock-change"),
        pytest.param("2027-06-02T23:30:00Z", id="weekday-of-the-series"),
        pytest.param("2028-02-29T23:55:00Z", id="leap-day"),
    ],
)
def test_today_has_the_same_bookings_on_any_date(load_demo_data, database, now):
    load_demo_data(datetime.fromisoformat(now))

    rows = database.execute(
        "SELECT client_name, status, payment_status, paid_amount"
        " FROM booking, date_trunc('day', %s::timestamptz, 'Europe/London') AS day_start"
        " WHERE tstzrange(start, \"end\") && tstzrange(day_start, day_start + '1 day')"
        " ORDER BY start",
        [now],
    )

    assert rows.fetchall() == [
        ("Hannah Brooks", "confirmed", "paid", 220),
        ("Priya Nair", "confirmed", "paid", 260),
        ("Lindqvist family", "pending", "unpaid", None),
        ("Amara & Tom", "confirmed", "deposit_paid", 1000),
    ]


def test_demo_history_lies_in_the_past(load_demo_data, database):
    load_demo_data(START_TIME)

    [latest_time] = database.execute("SELECT max(at) FROM history_entry").fetchone()

    assert latest_time <= START_TIME


def test_demo_history_is_numbered_in_time_order(load_demo_data, database):
    load_demo_data(START_TIME)

    rows = database.execute("SELECT at FROM history_entry ORDER BY sequence_number").fetchall()

    assert rows == sorted(rows)
