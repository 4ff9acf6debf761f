from uuid import uuid4

import pytest

from tests.support.booking_requests import delete_booking, run_action
from tests.support.clients import get_invalid_fields, read_json
from tests.support.factories import create_booking
from tests.support.reminders import create_reminder, list_reminders, patch_reminder, post_reminder


@pytest.fixture
def linked_reminder(owner):
    return create_reminder(owner, bookingId=create_booking(owner)["id"])


def test_create_links_the_booking(owner):
    booking = create_booking(owner)

    assert create_reminder(owner, bookingId=booking["id"])["bookingId"] == booking["id"]


def test_null_booking_id_removes_the_link(owner, linked_reminder):
    assert read_json(patch_reminder(owner, linked_reminder, bookingId=None))["bookingId"] is None


def test_create_for_a_deleted_booking_saves_the_reminder_without_the_link(owner):
    booking = delete_booking(owner, create_booking(owner))

    assert create_reminder(owner, bookingId=booking["id"])["bookingId"] is None


def test_create_for_an_erased_booking_saves_the_reminder_without_the_link(owner):
    assert create_reminder(owner, bookingId=str(uuid4()))["bookingId"] is None


@pytest.mark.parametrize(
    "statement", ["UPDATE booking SET deleted_at = now()", "DELETE FROM booking"]
)
def test_reminder_outlives_its_booking(owner, database, linked_reminder, statement):
    database.execute(statement)

    assert list_reminders(owner) == [linked_reminder | {"bookingId": None}]


def test_create_refuses_a_booking_of_another_workspace(owner, other_owner):
    response = post_reminder(owner, bookingId=create_booking(other_owner)["id"])

    assert get_invalid_fields(response) == ["bookingId"]


def test_update_refuses_a_booking_of_another_workspace(owner, other_owner, linked_reminder):
    response = patch_reminder(owner, linked_reminder, bookingId=create_booking(other_owner)["id"])

    assert get_invalid_fields(response) == ["bookingId"]


def test_undeleting_the_booking_restores_the_link(owner):
    booking = create_booking(owner)
    reminder = create_reminder(owner, bookingId=booking["id"])

    run_action(owner, delete_booking(owner, booking), "undelete")

    assert list_reminders(owner) == [reminder]
