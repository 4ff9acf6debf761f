import pytest

from tests.support.block_requests import create_blocks, get_ranges, list_blocks
from tests.support.clients import get_error, read_json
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


def delete_block_date(member, block, local_date):
    return member.delete(f"/blocks/{block['id']}/dates/{local_date}")


@pytest.mark.parametrize(
    ("local_date", "expected_ranges"),
    [
        ("2027-01-14", [("01-15T00:00", "01-17T00:00")]),
        ("2027-01-15", [("01-14T00:00", "01-15T00:00"), ("01-16T00:00", "01-17T00:00")]),
        ("2027-01-16", [("01-14T00:00", "01-16T00:00")]),
    ],
)
def test_date_deletion_keeps_the_other_dates_of_a_block(owner, local_date, expected_ranges):
    [block] = create_blocks(owner, "2027-01-14", "2027-01-16")

    delete_block_date(owner, block, local_date)

    assert get_ranges(list_blocks(owner)) == expected_ranges


def test_changes_replace_a_split_block_with_its_parts(owner):
    [block] = create_blocks(owner, "2027-08-14", "2027-08-16")
    revision = get_revision(owner)

    parts = read_json(delete_block_date(owner, block, "2027-08-15"))

    changes = get_changes(owner, revision)
    assert changes["deletedIds"] == [block["id"]]
    assert sorted(changes["blocks"], key=lambda part: part["start"]) == parts


def test_date_outside_the_block_is_refused(owner):
    [block] = create_blocks(owner, "2027-08-14", "2027-08-16")

    assert delete_block_date(owner, block, "2027-08-17").status_code == 422
