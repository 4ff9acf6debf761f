import pytest

from tests.support.clients import get_error, get_invalid_fields, read_json
from tests.support.factories import add_member, get_changes, get_revision, post_booking
from tests.support.team import remove_member


@pytest.fixture
def staff(database, owner):
    return add_member(database, owner, "staff")


def patch_member(owner, member, **changes):
    return owner.patch(f"/members/{member.member_id}", json=changes)


def read_access(response):
    member = read_json(response)
    return member["role"], member["canBook"], member["canEditPayments"]


def test_granted_permission_applies_to_the_next_request(owner, staff):
    patch_member(owner, staff, canBook=True)

    assert post_booking(staff).status_code == 201


def test_permission_change_reaches_the_member_through_sync(owner, staff):
    revision = get_revision(staff)

    patch_member(owner, staff, canEditPayments=True)

    [member] = get_changes(staff, revision)["members"]
    assert (member["id"], member["canEditPayments"]) == (staff.member_id, True)


def test_promotion_turns_both_permissions_on(owner, staff):
    assert read_access(patch_member(owner, staff, role="manager")) == ("manager", True, True)


def test_demotion_turns_off_each_permission_that_it_omits(owner, staff):
    patch_member(owner, staff, role="manager")

    response = patch_member(owner, staff, role="staff", canBook=True)

    assert read_access(response) == ("staff", True, False)


def test_unchanged_role_keeps_the_permissions(owner, staff):
    patch_member(owner, staff, canBook=True)

    assert read_access(patch_member(owner, staff, role="staff")) == ("staff", True, False)


def test_member_cannot_be_made_a_second_owner(owner, staff):
    assert get_invalid_fields(patch_member(owner, staff, role="owner")) == ["role"]


def test_owner_cannot_be_demoted(owner):
    response = patch_member(owner, owner, role="manager")

    assert get_error(response) == (409, "ownership_transfer_required")


def test_removed_member_cannot_be_edited(owner, staff):
    remove_member(owner, staff)

    assert get_error(patch_member(owner, staff, canBook=True)) == (404, "not_found")


def test_calendar_link_from_before_a_demotion_stays_revoked(client, database, owner):
    manager = add_member(database, owner, "manager")
    url = read_json(manager.post("/calendar-feed"))["url"]
    patch_member(owner, manager, role="staff")

    patch_member(owner, manager, role="manager").raise_for_status()

    assert get_error(client.get(url)) == (404, "not_found")
