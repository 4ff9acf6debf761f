import pytest

from tests.support.clients import get_error, read_json
from tests.support.factories import (
    add_member,
    create_booking,
    get_changes,
    get_revision,
    list_june_bookings,
)
from tests.support.team import create_invite_code, create_worker, post_join, remove_member


@pytest.fixture
def staff(database, owner):
    return add_member(database, owner, "staff", can_book=True)


def test_access_ends_on_the_next_request(owner, staff):
    remove_member(owner, staff)

    assert get_error(staff.get("/snapshot")) == (404, "workspace_not_found")


def test_removal_reaches_teammates_through_sync(owner, staff):
    revision = get_revision(owner)

    remove_member(owner, staff)

    [member] = get_changes(owner, revision)["members"]
    assert (member["id"], member["status"]) == (staff.member_id, "removed")


def test_bookings_of_a_removed_member_stay(owner, staff):
    booking = create_booking(staff)

    remove_member(owner, staff)

    assert list_june_bookings(owner) == [booking]


def test_linked_worker_is_unlinked(owner, staff):
    create_worker(owner, memberId=staff.member_id)
    revision = get_revision(owner)

    remove_member(owner, staff)

    [worker] = get_changes(owner, revision)["workers"]
    assert worker["memberId"] is None


def test_member_leaves_by_removing_their_own_id(staff):
    remove_member(staff, staff)

    assert read_json(staff.account.get("/me"))["memberships"] == []


def test_owner_cannot_leave(owner):
    response = owner.delete(f"/members/{owner.member_id}")

    assert get_error(response) == (409, "ownership_transfer_required")


def test_calendar_link_stays_revoked_after_a_rejoin(client, database, owner):
    manager = add_member(database, owner, "manager")
    url = read_json(manager.post("/calendar-feed"))["url"]
    remove_member(owner, manager)

    post_join(manager.account, create_invite_code(owner, "manager")).raise_for_status()

    assert get_error(client.get(url)) == (404, "not_found")
