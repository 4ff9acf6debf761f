import pytest

from tests.support.block_requests import create_blocks, post_blocks
from tests.support.factories import create_booking, create_workspace, post_booking, sign_in


@pytest.fixture
def owner(client):
    return create_workspace(sign_in(client), spaces=[{"name": "Main", "cleanupMinutes": 30}])


@pytest.mark.parametrize(("start_time", "expected_status"), [("16:15", 409), ("16:30", 201)])
def test_next_booking_starts_after_the_cleanup(owner, start_time, expected_status):
    create_booking(owner, "14:00", "16:00")

    assert post_booking(owner, start_time, "18:00").status_code == expected_status


@pytest.mark.parametrize(("start_time", "expected_status"), [("16:30", 409), ("16:45", 201)])
def test_setup_starts_after_the_previous_cleanup(owner, start_time, expected_status):
    create_booking(owner, "14:00", "16:00")

    assert post_booking(owner, start_time, "18:00", setupMinutes=15).status_code == expected_status


def test_booking_may_override_the_minutes_of_its_space(owner):
    create_booking(owner, "14:00", "16:00", cleanupMinutes=0)

    assert post_booking(owner, "16:00", "18:00").status_code == 201


def test_cleanup_may_run_into_a_block(owner):
    create_blocks(owner, startTime="16:00", endTime="18:00")

    assert post_booking(owner, "14:00", "16:00").status_code == 201


def test_block_may_cover_a_cleanup(owner):
    create_booking(owner, "14:00", "16:00")

    assert post_blocks(owner, startTime="16:00", endTime="18:00").status_code == 201
