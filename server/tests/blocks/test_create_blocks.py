from uuid import uuid4

import pytest

from tests.support.block_requests import create_blocks, get_ranges, list_blocks, post_blocks
from tests.support.clients import get_error, get_invalid_fields
from tests.support.factories import add_member, create_workspace, sign_in


@pytest.fixture
def berlin_owner(client):
    return create_workspace(sign_in(client), timeZone="Europe/Berlin")


@pytest.mark.parametrize(
    ("zone", "start_date", "end_date", "expected_range"),
    [
        ("America/Los_Angeles", "2027-08-14", "2027-08-16", ("08-14T07:00", "08-17T07:00")),
        ("Europe/Berlin", "2027-03-28", "2027-03-28", ("03-27T23:00", "03-28T22:00")),
        ("Europe/Berlin", "2027-10-31", "2027-10-31", ("10-30T22:00", "10-31T23:00")),
        ("America/Santiago", "2027-09-04", "2027-09-04", ("09-04T04:00", "09-05T04:00")),
        ("America/Santiago", "2027-09-05", "2027-09-05", ("09-05T04:00", "09-06T03:00")),
    ],
)
def test_whole_days_make_one_block_in_the_workspace_zone(
    client, zone, start_date, end_date, expected_range
):
    owner = create_workspace(sign_in(client), timeZone=zone)

    assert get_ranges(create_blocks(owner, start_date, end_date)) == [expected_range]


def test_time_range_makes_one_block_a_date_in_one_group(owner):
    blocks = create_blocks(owner, "2027-08-14", "2027-08-15", startTime="22:00", endTime="24:00")

    assert get_ranges(blocks) == [("08-14T22:00", "08-15T00:00"), ("08-15T22:00", "08-16T00:00")]
    assert blocks[0]["groupId"] == blocks[1]["groupId"]


def test_weekdays_make_one_block_for_each_matching_date(owner):
    blocks = create_blocks(owner, "2027-06-07", "2027-06-14", weekdays=[1, 7])

    assert get_ranges(blocks) == [
        ("06-07T00:00", "06-08T00:00"),
        ("06-13T00:00", "06-14T00:00"),
        ("06-14T00:00", "06-15T00:00"),
    ]


def test_clock_change_among_several_dates_keeps_the_existing_part_of_the_range(berlin_owner):
    blocks = create_blocks(
        berlin_owner, "2027-03-27", "2027-03-29", startTime="02:30", endTime="04:00"
    )

    assert get_ranges(blocks) == [
        ("03-27T01:30", "03-27T03:00"),
        ("03-28T01:00", "03-28T02:00"),
        ("03-29T00:30", "03-29T02:00"),
    ]


def test_date_whose_whole_range_is_skipped_gets_no_block(berlin_owner):
    blocks = create_blocks(
        berlin_owner, "2027-03-27", "2027-03-28", startTime="02:15", endTime="02:45"
    )

    assert get_ranges(blocks) == [("03-27T01:15", "03-27T01:45")]


def test_skipped_time_on_a_single_date_is_refused(berlin_owner):
    response = post_blocks(berlin_owner, "2027-03-28", startTime="02:30", endTime="04:00")

    assert get_invalid_fields(response) == ["startTime"]
    assert "clock change" in response.json()["message"]


def test_repeated_time_means_its_first_occurrence(berlin_owner):
    blocks = create_blocks(berlin_owner, "2027-10-31", startTime="02:30", endTime="04:00")

    assert get_ranges(blocks) == [("10-31T00:30", "10-31T03:00")]


def test_366_days_are_accepted(owner):
    blocks = create_blocks(owner, "2027-01-01", "2028-01-01", startTime="08:00", endTime="09:00")

    assert len(blocks) == 366


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"endDate": "2027-06-11"}, "endDate"),
        ({"endDate": "2028-06-12"}, "endDate"),
        ({"startDate": "1999-12-31"}, "startDate"),
        ({"startTime": "08:00"}, "endTime"),
        ({"endTime": "10:00"}, "startTime"),
        ({"startTime": "10:00", "endTime": "10:00"}, "endTime"),
        ({"startTime": "08:10", "endTime": "10:00"}, "startTime"),
        ({"weekdays": []}, "weekdays"),
        ({"weekdays": [1]}, "weekdays"),
        ({"weekdays": [0]}, "weekdays.0"),
        ({"reason": "x" * 201}, "reason"),
        ({"spaceId": "00000000-0000-4000-8000-000000000000"}, "spaceId"),
    ],
)
def test_invalid_request_names_its_field(owner, fields, expected_field):
    assert get_invalid_fields(post_blocks(owner, **fields)) == [expected_field]


def test_repeated_request_returns_the_stored_blocks(owner):
    fields = {"groupId": str(uuid4()), "endDate": "2027-06-30", "weekdays": [1]}
    blocks = create_blocks(owner, **fields)

    assert create_blocks(owner, **fields) == blocks
    assert list_blocks(owner) == blocks


def test_group_id_of_another_user_is_refused(owner, other_owner):
    [block] = create_blocks(owner)

    assert get_invalid_fields(post_blocks(other_owner, groupId=block["groupId"])) == ["groupId"]


def test_staff_cannot_block_time(owner, database):
    staff = add_member(database, owner, "staff", can_book=True)

    assert get_error(post_blocks(staff)) == (403, "forbidden")
