import pytest

from tests.support.clients import get_error, read_json
from tests.support.factories import build_workspace_body, create_booking, sign_in
from tests.support.team import (
    assign_worker,
    create_invite_code,
    create_worker,
    post_invite,
    post_join,
)

LIMIT_REACHED = (409, "limit_reached")


@pytest.mark.parametrize(
    ("path", "limit_name"),
    [
        ("/spaces", "hallday.spaces.service.MAX_SPACE_COUNT"),
        ("/workers", "hallday.workers.service.MAX_WORKER_COUNT"),
        ("/event-types", "hallday.event_types.service.MAX_EVENT_TYPE_COUNT"),
    ],
)
def test_rows_are_accepted_up_to_the_limit(owner, monkeypatch, path, limit_name):
    monkeypatch.setattr(limit_name, len(read_json(owner.get(path))) + 1)

    assert owner.post(path, json={"name": "At the limit"}).status_code == 201
    assert get_error(owner.post(path, json={"name": "Past the limit"})) == LIMIT_REACHED


def test_invite_past_the_limit_is_refused(owner, monkeypatch):
    monkeypatch.setattr("hallday.invites.service.MAX_OPEN_INVITE_COUNT", 1)
    create_invite_code(owner)

    assert get_error(post_invite(owner)) == LIMIT_REACHED


def test_join_of_a_full_workspace_is_refused(client, owner, monkeypatch):
    monkeypatch.setattr("hallday.invites.joining.MAX_MEMBER_COUNT", 1)

    assert get_error(post_join(sign_in(client), create_invite_code(owner))) == LIMIT_REACHED


def test_workspace_past_the_limit_of_one_user_is_refused(owner, monkeypatch):
    monkeypatch.setattr("hallday.members.service.MAX_MEMBERSHIP_COUNT", 1)

    response = owner.account.post("/workspaces", json=build_workspace_body())

    assert get_error(response) == LIMIT_REACHED


def test_assignment_past_the_limit_is_refused(owner, monkeypatch):
    monkeypatch.setattr("hallday.assignments.service.MAX_ASSIGNMENT_COUNT", 1)
    booking = create_booking(owner)
    assign_worker(owner, booking, create_worker(owner))

    response = owner.post(
        f"/bookings/{booking['id']}/assignments", json={"workerId": create_worker(owner)["id"]}
    )

    assert get_error(response) == LIMIT_REACHED
