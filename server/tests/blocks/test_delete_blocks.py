import pytest

from tests.support.block_requests import create_blocks, list_blocks
from tests.support.clients import get_error
from tests.support.factories import add_member, get_changes, get_revision


@pytest.fixture
def mondays(owner):
    return create_blocks(owner, "2027-06-01", "2027-06-30", weekdays=[1])


def delete_block(member, block, **parameters):
    return member.delete(f"/blocks/{block['id']}", params=parameters)


def test_deletion_removes_one_date(owner, mondays):
    delete_block(owner, mondays[0])

    assert list_blocks(owner) == mondays[1:]


def test_group_scope_removes_that_group_only(owner, mondays):
    other_group = create_blocks(owner)

    delete_block(owner, mondays[1], scope="group")

    assert list_blocks(owner) == other_group


def test_changes_list_every_deleted_block(owner, mondays):
    revision = get_revision(owner)

    delete_block(owner, mondays[0], scope="group")

    assert set(get_changes(owner, revision)["deletedIds"]) == {block["id"] for block in mondays}


def test_block_of_another_workspace_is_not_found(other_owner, mondays):
    assert get_error(delete_block(other_owner, mondays[0])) == (404, "not_found")


def test_staff_cannot_remove_a_block(owner, database, mondays):
    staff = add_member(database, owner, "staff", can_book=True)

    assert get_error(delete_block(staff, mondays[0])) == (403, "forbidden")
