import pytest

from tests.support.block_requests import create_blocks, get_ranges, list_blocks, post_blocks
from tests.support.booking_requests import (
    delete_booking,
    get_conflicting_item,
    patch_booking,
    post_action,
    run_action,
)
from tests.support.clients import read_json
from tests.support.factories import (
    build_instant,
    create_booking,
    create_workspace,
    post_booking,
    sign_in,
)


@pytest.mark.parametrize(
    ("start", "end", "expected_status"),
    [
        ("2027-08-16T23:00:00-07:00", "2027-08-17T00:00:00-07:00", 409),
        ("2027-08-17T00:00:00-07:00", "2027-08-17T01:00:00-07:00", 201),
    ],
)
def test_whole_day_block_ends_at_local_midnight(client, start, end, expected_status):
    owner = create_workspace(sign_in(client), timeZone="America/Los_Angeles")
    create_blocks(owner, "2027-08-14", "2027-08-16")

    assert post_booking(owner, start=start, end=end).status_code == expected_status


@pytest.mark.parametrize(("start_time", "expected_status"), [("09:00", 409), ("12:00", 201)])
def test_timed_block_leaves_the_rest_of_each_date_free(owner, start_time, expected_status):
    create_blocks(owner, "2027-08-14", "2027-08-16", startTime="08:00", endTime="10:00")

    response = post_booking(
        owner,
        start=build_instant(start_time, "2027-08-15"),
        end=build_instant("13:00", "2027-08-15"),
    )

    assert response.status_code == expected_status


def test_all_spaces_block_covers_a_space_added_later(owner):
    [block] = create_blocks(owner)
    space = read_json(owner.post("/spaces", json={"name": "Terrace"}))

    response = post_booking(owner, spaceId=space["id"])

    assert response.json()["conflict"] == {"kind": "block", "item": block}


def test_block_of_one_space_ignores_the_other_spaces(owner):
    create_booking(owner, "10:00", "12:00")
    create_blocks(owner, spaceId=owner.space_ids[1])

    assert post_booking(owner, "14:00", "16:00").status_code == 201


def test_all_spaces_block_ignores_other_workspaces(owner, other_owner):
    create_booking(other_owner, "10:00", "12:00")
    create_blocks(owner)

    assert post_booking(other_owner, "14:00", "16:00").status_code == 201


def test_block_over_a_booking_conflicts_and_saves_no_date(owner):
    booking = create_booking(owner)

    response = post_blocks(owner, "2027-06-10", "2027-06-14", startTime="15:00", endTime="17:00")

    assert get_conflicting_item(response) == booking
    assert list_blocks(owner) == []


def test_skip_conflicts_splits_whole_days_around_the_booked_date(owner):
    create_booking(owner)

    blocks = create_blocks(owner, "2027-06-10", "2027-06-14", skipConflicts=True)

    assert get_ranges(blocks) == [("06-10T00:00", "06-12T00:00"), ("06-13T00:00", "06-15T00:00")]


def test_skip_conflicts_that_leaves_no_date_reports_the_conflict(owner):
    booking = create_booking(owner)

    assert get_conflicting_item(post_blocks(owner, skipConflicts=True)) == booking


def test_blocks_may_overlap_each_other(owner):
    create_blocks(owner)

    assert post_blocks(owner).status_code == 201


def test_edit_into_a_block_conflicts(owner):
    booking = create_booking(owner, "14:00", "16:00")
    [block] = create_blocks(owner, startTime="16:00", endTime="18:00")

    assert get_conflicting_item(patch_booking(owner, booking, end=build_instant("16:15"))) == block


def test_restore_into_a_block_conflicts(owner):
    cancelled = run_action(owner, create_booking(owner), "cancel")
    [block] = create_blocks(owner)

    assert get_conflicting_item(post_action(owner, cancelled, "restore")) == block


def test_undelete_into_a_block_conflicts(owner):
    deleted = delete_booking(owner, create_booking(owner))
    [block] = create_blocks(owner)

    assert get_conflicting_item(post_action(owner, deleted, "undelete")) == block
