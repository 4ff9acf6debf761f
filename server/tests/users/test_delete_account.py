from concurrent.futures import ThreadPoolExecutor

import pytest

from hallday.models import metadata
from tests.support.attachments import create_attachment, list_stored_files
from tests.support.clients import MemberClient, get_error, read_json
from tests.support.factories import (
    create_booking,
    create_workspace,
    get_changes,
    get_revision,
    list_june_bookings,
    sign_in,
)
from tests.support.reminders import create_reminder
from tests.support.team import create_invite_code, post_join, post_transfer, remove_member

EMAIL = "quilla@example.com"


@pytest.fixture
def manager(client, owner):
    account = sign_in(client, EMAIL)
    account.patch("/me", json={"displayName": "Quilla Marsh"})
    post_join(account, create_invite_code(owner, "manager"))
    return MemberClient(account, owner.workspace_id)


def find_tables_containing(database, text):
    query = "SELECT 1 FROM {0} WHERE {0}::text ILIKE %s"
    return [
        name
        for name in metadata.tables
        if database.execute(query.format(name), [f"%{text}%"]).rowcount
    ]


def test_deletion_erases_the_name_email_and_reminders(client, database, manager):
    create_booking(manager)
    create_reminder(manager, title="Renew Quilla's passport")
    client.post("/auth/code", json={"email": EMAIL})

    manager.account.delete("/me")

    assert find_tables_containing(database, "quilla") == []


def test_deletion_erases_the_name_in_a_workspace_that_the_user_has_left(database, manager):
    remove_member(manager, manager)

    manager.account.delete("/me")

    assert find_tables_containing(database, "quilla") == []


def test_deletion_revokes_the_tokens_of_all_devices(client, manager):
    second_device = sign_in(client, EMAIL)

    manager.account.delete("/me")

    assert get_error(second_device.get("/me")) == (401, "unauthorized")


def test_business_keeps_the_bookings_of_a_deleted_account(owner, manager):
    booking = create_booking(manager)

    manager.account.delete("/me").raise_for_status()

    assert list_june_bookings(owner) == [booking]


def test_erasure_reaches_teammates_through_sync(owner, manager):
    revision = get_revision(owner)

    manager.account.delete("/me")

    [member] = get_changes(owner, revision)["members"]
    assert (member["displayName"], member["email"]) == ("Former member", "")
    assert (member["userId"], member["status"]) == (None, "removed")


def test_owner_with_teammates_must_transfer_ownership_first(owner, manager):
    assert get_error(owner.account.delete("/me")) == (409, "ownership_transfer_required")


def test_former_owner_can_delete_their_account(owner, manager):
    post_transfer(owner, manager)

    assert owner.account.delete("/me").status_code == 204
    assert manager.get("/snapshot").status_code == 200


def test_refused_deletion_keeps_the_other_workspaces_of_the_user(owner, manager):
    create_workspace(owner.account, name="Solo Hall")

    owner.account.delete("/me")

    assert len(read_json(owner.account.get("/me"))["memberships"]) == 2


def test_workspace_with_no_other_active_member_is_deleted_with_its_files(
    settings, database, owner, manager
):
    create_attachment(owner, create_booking(owner))
    remove_member(owner, manager)

    owner.account.delete("/me")

    assert database.execute("TABLE workspace").fetchall() == []
    assert list_stored_files(settings, owner) == []


def test_transfer_and_simultaneous_deletion_of_its_recipient_do_not_both_succeed(owner, manager):
    with ThreadPoolExecutor() as executor:
        transfer = executor.submit(post_transfer, owner, manager)
        deletion = executor.submit(manager.account.delete, "/me")

    statuses = (transfer.result().status_code, deletion.result().status_code)
    assert statuses in [(200, 409), (422, 204)]
