import pytest

from tests.support.booking_requests import (
    edit_booking,
    get_conflicting_item,
    list_history,
    post_action,
    run_action,
    run_actions,
)
from tests.support.clients import get_error
from tests.support.factories import add_member, create_booking

ACTIONS = [
    "confirm",
    "cancel",
    "restore",
    "mark-deposit-paid",
    "mark-paid",
    "undo-payment",
    "undelete",
]


@pytest.mark.parametrize(
    ("actions", "expected_status"),
    [
        (["confirm"], "confirmed"),
        (["cancel"], "cancelled"),
        (["confirm", "cancel"], "cancelled"),
        (["confirm", "cancel", "restore"], "pending"),
    ],
)
def test_actions_lead_to_status(owner, actions, expected_status):
    booking = run_actions(owner, create_booking(owner), actions)

    assert (booking["status"], booking["version"]) == (expected_status, 1 + len(actions))


@pytest.mark.parametrize(
    ("earlier_actions", "action"),
    [
        (["confirm"], "confirm"),
        (["cancel"], "confirm"),
        (["cancel"], "cancel"),
        ([], "restore"),
        (["confirm"], "restore"),
        ([], "undo-payment"),
        (["mark-deposit-paid"], "mark-deposit-paid"),
        (["mark-paid"], "mark-deposit-paid"),
        (["mark-paid"], "mark-paid"),
        ([], "undelete"),
    ],
)
def test_action_from_the_wrong_state_is_refused(owner, earlier_actions, action):
    booking = run_actions(owner, create_booking(owner), earlier_actions)

    assert get_error(post_action(owner, booking, action)) == (409, "invalid_transition")


@pytest.mark.parametrize("action", ACTIONS)
def test_action_with_a_stale_version_is_refused(owner, action):
    booking = create_booking(owner)
    edit_booking(owner, booking, guestCount=31)

    assert get_error(post_action(owner, booking, action)) == (409, "version_mismatch")


@pytest.mark.parametrize("action", ACTIONS)
def test_action_on_a_booking_of_another_workspace_is_not_found(owner, other_owner, action):
    assert get_error(post_action(other_owner, create_booking(owner), action)) == (404, "not_found")


@pytest.mark.parametrize("action", ACTIONS)
def test_staff_who_can_book_cannot_act_on_a_teammates_booking(owner, database, action):
    staff = add_member(database, owner, "staff", can_book=True)

    assert get_error(post_action(staff, create_booking(owner), action)) == (403, "forbidden")


def test_staff_who_can_book_change_the_status_of_their_booking(owner, database):
    staff = add_member(database, owner, "staff", can_book=True)

    booking = run_actions(staff, create_booking(staff), ["cancel", "restore", "confirm"])

    assert booking["status"] == "confirmed"


def test_restore_conflicts_with_the_booking_that_took_the_time(owner):
    cancelled = run_action(owner, create_booking(owner), "cancel")
    replacement = create_booking(owner)

    assert get_conflicting_item(post_action(owner, cancelled, "restore")) == replacement


def test_history_lists_every_action_newest_first(owner):
    booking = run_actions(owner, create_booking(owner), ACTIONS[:-1])

    assert [entry["action"] for entry in list_history(owner, booking)] == [
        "payment_undone",
        "paid",
        "deposit_paid",
        "restored",
        "cancelled",
        "confirmed",
        "created",
    ]
