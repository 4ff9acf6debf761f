from hallday.models import metadata
from tests.support.attachments import create_attachment, list_stored_files
from tests.support.clients import get_error, read_json
from tests.support.factories import add_member, create_booking, sign_in
from tests.support.reminders import create_reminder
from tests.support.team import assign_worker, create_invite_code, create_worker, post_join


def test_deleted_workspace_is_gone_for_every_member(database, owner):
    staff = add_member(database, owner, "staff")

    owner.delete("")

    assert get_error(staff.get("/snapshot")) == (404, "workspace_not_found")


def test_deletion_leaves_only_the_rows_of_accounts(client, database, owner):
    booking = create_booking(owner)
    assign_worker(owner, booking, create_worker(owner, memberId=owner.member_id))
    create_attachment(owner, booking)
    create_reminder(owner, bookingId=booking["id"])
    post_join(sign_in(client), create_invite_code(owner))

    owner.delete("")

    tables = {name for name in metadata.tables if database.execute(f"TABLE {name}").rowcount}
    assert tables == {"user_account", "session_token", "rate_limit_counter"}


def test_deletion_removes_only_the_files_of_the_workspace(settings, owner, other_owner):
    for member in (owner, other_owner):
        create_attachment(member, create_booking(member))

    owner.delete("")

    assert list_stored_files(settings, owner) == []
    assert len(list_stored_files(settings, other_owner)) == 1


def test_deletion_does_not_affect_another_workspace(owner, other_owner):
    create_booking(other_owner)
    snapshot = read_json(other_owner.get("/snapshot"))

    owner.delete("").raise_for_status()

    assert read_json(other_owner.get("/snapshot")) == snapshot
