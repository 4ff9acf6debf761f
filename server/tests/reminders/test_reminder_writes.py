from functools import partial
from uuid import uuid4

import pytest

from hallday.reminders import service
from tests.support.clients import get_error, get_invalid_fields, read_json
from tests.support.factories import add_member, create_booking, create_workspace, get_revision
from tests.support.processes import run_simultaneously
from tests.support.reminders import create_reminder, list_reminders, patch_reminder, post_reminder


def test_create_returns_the_reminder_with_its_due_time_in_utc(owner):
    reminder_id = str(uuid4())

    reminder = create_reminder(owner, id=reminder_id, dueAt="2027-06-12T13:32:00+01:00")

    assert reminder == {
        "id": reminder_id,
        "userId": read_json(owner.account.get("/me"))["id"],
        "workspaceId": owner.workspace_id,
        "title": "Chase the deposit",
        "dueAt": "2027-06-12T12:32:00Z",
        "bookingId": None,
        "done": False,
    }


@pytest.mark.parametrize(
    ("field", "value"),
    [("title", "  "), ("title", "x" * 201), ("dueAt", "2027-06-12T13:30:00"), ("dueAt", None)],
)
def test_create_refuses_an_invalid_field(owner, field, value):
    assert get_invalid_fields(post_reminder(owner, **{field: value})) == [field]


def test_repeated_create_keeps_a_later_edit(owner):
    reminder = create_reminder(owner)
    edited = read_json(patch_reminder(owner, reminder, title="Call the florist"))

    assert create_reminder(owner, id=reminder["id"]) == edited


def test_simultaneous_creates_with_one_id_store_one_reminder(owner):
    results = run_simultaneously([partial(create_reminder, owner, id=str(uuid4()))] * 4)

    assert results == list_reminders(owner) * 4


def test_create_refuses_the_id_of_a_teammates_reminder(owner, database):
    reminder = create_reminder(add_member(database, owner, "staff"))

    assert get_invalid_fields(post_reminder(owner, id=reminder["id"])) == ["id"]


def test_create_refuses_an_id_that_the_caller_used_in_another_workspace(owner):
    reminder = create_reminder(create_workspace(owner.account))

    assert get_invalid_fields(post_reminder(owner, id=reminder["id"])) == ["id"]


@pytest.mark.parametrize(
    "fields", [{"title": "Order linen"}, {"dueAt": "2027-06-15T09:00:00Z"}, {"done": True}]
)
def test_update_changes_only_the_given_field(owner, fields):
    reminder = create_reminder(owner)

    patch_reminder(owner, reminder, **fields)

    assert list_reminders(owner) == [reminder | fields]


def test_completion_can_be_undone(owner):
    reminder = create_reminder(owner, done=True)

    assert read_json(patch_reminder(owner, reminder, done=False))["done"] is False


def test_update_of_a_missing_reminder_returns_404(owner):
    assert get_error(patch_reminder(owner, {"id": uuid4()}, done=True)) == (404, "not_found")


def test_repeated_delete_succeeds(owner):
    path = f"/reminders/{create_reminder(owner)['id']}"

    status_codes = [owner.delete(path).status_code for _ in range(2)]

    assert (status_codes, list_reminders(owner)) == ([204, 204], [])


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_owner_cannot_write_a_teammates_reminder(owner, database, method):
    staff = add_member(database, owner, "staff")
    reminder = create_reminder(staff)

    response = owner.request(method, f"/reminders/{reminder['id']}", json={"done": True})

    assert (get_error(response), list_reminders(staff)) == ((404, "not_found"), [reminder])


def test_writes_leave_the_workspace_revision_unchanged(owner):
    revision = get_revision(owner)

    reminder = create_reminder(owner)
    patch_reminder(owner, reminder, done=True)
    owner.delete(f"/reminders/{reminder['id']}")

    assert get_revision(owner) == revision


def test_create_does_not_wait_for_the_workspace_lock(owner, database):
    with database.transaction(force_rollback=True):
        database.execute("UPDATE workspace SET revision = revision + 1")

        assert post_reminder(owner).status_code == 201


@pytest.fixture
def last_allowed_reminder(owner, monkeypatch):
    monkeypatch.setattr(service, "MAX_OPEN_COUNT", 1)
    return create_reminder(owner)


def test_create_past_the_open_limit_is_refused(owner, last_allowed_reminder):
    assert get_invalid_fields(post_reminder(owner)) == ["done"]
    assert list_reminders(owner) == [last_allowed_reminder]


def test_reopening_past_the_open_limit_is_refused(owner, last_allowed_reminder):
    reminder = create_reminder(owner, done=True)

    assert get_invalid_fields(patch_reminder(owner, reminder, done=False)) == ["done"]


def test_repeated_create_succeeds_at_the_open_limit(owner, last_allowed_reminder):
    assert create_reminder(owner, id=last_allowed_reminder["id"]) == last_allowed_reminder


def test_account_deletion_deletes_its_reminders(owner, database):
    staff = add_member(database, owner, "staff")
    create_reminder(staff)

    staff.account.delete("/me")

    assert database.execute("SELECT id FROM reminder").fetchall() == []


def test_workspace_deletion_deletes_its_reminders(owner, database):
    create_reminder(owner, bookingId=create_booking(owner)["id"])

    owner.delete("")

    assert database.execute("SELECT id FROM reminder").fetchall() == []
