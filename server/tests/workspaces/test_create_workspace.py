from uuid import uuid4

import pytest

from tests.support.clients import get_error, get_invalid_fields, read_json
from tests.support.factories import build_workspace_body, get_changes, get_revision, sign_in


def test_creator_becomes_the_owner(owner):
    [membership] = read_json(owner.account.get("/me"))["memberships"]

    assert (membership["workspaceName"], membership["role"]) == ("Sunny Hall", "owner")


def test_spaces_keep_their_order_and_get_distinct_colors(owner):
    spaces = read_json(owner.get("/spaces"))

    assert [(space["name"], space["capacity"], space["color"]) for space in spaces] == [
        ("Main", 100, "#5B4BD6"),
        ("Garden", None, "#0B7D6E"),
    ]


def test_workspace_starts_with_event_types(owner):
    names = [event_type["name"] for event_type in read_json(owner.get("/event-types"))]

    assert names == ["Anniversary", "Birthday", "Corporate", "Dinner", "Party", "Wedding"]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"name": "  "}, "name"),
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
        ({"timeZone": "localtime"}, "timeZone"),
        ({"currency": "POUNDS"}, "currency"),
        ({"spaces": []}, "spaces"),
        ({"spaces": [{"name": "Main", "capacity": 0}]}, "spaces.0.capacity"),
    ],
)
def test_invalid_workspace_names_the_field_and_writes_nothing(client, overrides, expected_field):
    account = sign_in(client)

    response = account.post("/workspaces", json=build_workspace_body(**overrides))

    assert get_invalid_fields(response) == [expected_field]
    assert read_json(account.get("/me"))["memberships"] == []


def test_workspace_is_not_found_for_a_non_member(owner, other_owner):
    response = other_owner.account.get(f"/workspaces/{owner.workspace_id}/snapshot")

    assert get_error(response) == (404, "workspace_not_found")


def test_new_display_name_reaches_the_workspace_through_changes(owner):
    revision = get_revision(owner)

    owner.account.patch("/me", json={"displayName": "Jo Osei"})

    [member] = get_changes(owner, revision)["members"]
    assert member["displayName"] == "Jo Osei"


def test_repeated_create_returns_the_stored_workspace(client):
    account = sign_in(client)
    body = build_workspace_body(id=str(uuid4()))
    stored = read_json(account.post("/workspaces", json=body))

    repeated = read_json(account.post("/workspaces", json=body | {"name": "Other Hall"}))

    assert repeated == stored
    assert len(read_json(account.get("/me"))["memberships"]) == 1


def test_create_refuses_the_id_of_another_users_workspace(owner, other_owner):
    body = build_workspace_body(id=owner.workspace_id)

    response = other_owner.account.post("/workspaces", json=body)

    assert get_invalid_fields(response) == ["id"]
