from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.support.clients import get_invalid_fields, read_json
from tests.support.factories import add_member, get_changes, get_revision
from tests.support.team import post_transfer, remove_member


def test_transfer_makes_the_previous_owner_a_manager(database, owner):
    staff = add_member(database, owner, "staff")
    revision = get_revision(owner)

    post_transfer(owner, staff)

    roles = {member["id"]: member["role"] for member in get_changes(owner, revision)["members"]}
    assert roles == {owner.member_id: "manager", staff.member_id: "owner"}


def test_transfer_sets_the_owner_id_of_the_workspace(database, owner):
    staff = add_member(database, owner, "staff")

    workspace = read_json(post_transfer(owner, staff))

    assert workspace["ownerId"] == read_json(staff.account.get("/me"))["id"]


def test_transfer_to_a_removed_member_is_refused(database, owner):
    staff = add_member(database, owner, "staff")
    remove_member(owner, staff)

    assert get_invalid_fields(post_transfer(owner, staff)) == ["memberId"]


def test_transfer_to_the_caller_is_refused(owner):
    assert get_invalid_fields(post_transfer(owner, owner)) == ["memberId"]


def test_one_of_several_simultaneous_transfers_succeeds(database, owner):
    managers = [add_member(database, owner, "manager") for _ in range(3)]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda manager: post_transfer(owner, manager), managers))

    assert sorted(response.status_code for response in responses) == [200, 403, 403]


def test_database_refuses_a_second_owner(database, owner):
    with pytest.raises(psycopg.errors.UniqueViolation, match="uq_member_owner"):
        add_member(database, owner, "owner")
