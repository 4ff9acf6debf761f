from collections import Counter
from functools import partial

import psycopg
import pytest

from tests.support.clients import get_error
from tests.support.factories import create_booking, list_june_bookings, post_booking
from tests.support.processes import run_simultaneously


@pytest.mark.parametrize(
    ("start_time", "end_time", "expected_status"),
    [
        pytest.param("12:00", "13:00", 201, id="before"),
        pytest.param("12:00", "14:00", 201, id="adjacent-before"),
        pytest.param("13:00", "14:15", 409, id="overlaps-start"),
        pytest.param("14:00", "16:00", 409, id="equal"),
        pytest.param("14:30", "14:45", 409, id="inside"),
        pytest.param("13:00", "17:00", 409, id="contains"),
        pytest.param("15:00", "17:00", 409, id="overlaps-end"),
        pytest.param("16:00", "18:00", 201, id="adjacent-after"),
    ],
)
def test_interval_position_decides_the_conflict(owner, start_time, end_time, expected_status):
    create_booking(owner, "14:00", "16:00")

    assert post_booking(owner, start_time, end_time).status_code == expected_status


def test_conflict_response_carries_the_conflicting_booking(owner):
    booking = create_booking(owner, "14:00", "16:00")

    response = post_booking(owner, "15:00", "17:00")

    assert get_error(response) == (409, "schedule_conflict")
    assert response.json()["conflict"] == {"kind": "booking", "item": booking}


def test_same_time_in_another_space_saves(owner):
    create_booking(owner)

    assert post_booking(owner, spaceId=owner.space_ids[1]).status_code == 201


def test_database_constraint_refuses_an_overlap(owner, database):
    create_booking(owner)
    create_booking(owner, spaceId=owner.space_ids[1])

    with pytest.raises(psycopg.errors.ExclusionViolation):
        database.execute("UPDATE booking SET space_id = %s", [owner.space_ids[0]])


def test_one_of_fifty_simultaneous_saves_over_two_processes_wins(owner, server_processes):
    clients = [owner.connect_through(server.http_client) for server in server_processes]

    responses = run_simultaneously([partial(post_booking, client) for client in clients * 25])

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 49}
    assert len(list_june_bookings(owner)) == 1
