"""Simultaneous writes through two server processes.

Each `prepare_` function returns a request that takes 14:00 to 16:00 of `date` in the first space.
"""

from functools import partial
from itertools import combinations

import pytest

from tests.support.block_requests import post_blocks
from tests.support.booking_requests import (
    delete_booking,
    patch_booking,
    post_action,
    reload_booking,
    run_action,
)
from tests.support.clients import get_error, read_json
from tests.support.factories import build_instant, create_booking, post_booking
from tests.support.processes import run_simultaneously
from tests.support.series_requests import post_series

ROUND_COUNT = 4


def build_times(date):
    return {"start": build_instant("14:00", date), "end": build_instant("16:00", date)}


def prepare_create(member, date):
    return partial(post_booking, member, **build_times(date))


def prepare_series(member, date):
    return partial(post_series, member, "monthly", 2, **build_times(date))


def prepare_edit(member, date):
    booking = create_booking(member, spaceId=member.space_ids[1], **build_times(date))
    return partial(patch_booking, member, booking, spaceId=member.space_ids[0])


def prepare_restore(member, date):
    booking = run_action(member, create_booking(member, **build_times(date)), "cancel")
    return partial(post_action, member, booking, "restore")


def prepare_undelete(member, date):
    booking = delete_booking(member, create_booking(member, **build_times(date)))
    return partial(post_action, member, booking, "undelete")


def prepare_block(member, date):
    return partial(post_blocks, member, date)


PREPARE_FUNCTIONS = [
    prepare_create,
    prepare_series,
    prepare_edit,
    prepare_restore,
    prepare_undelete,
    prepare_block,
]


@pytest.fixture
def clients(owner, server_processes):
    return [owner.connect_through(server.http_client) for server in server_processes]


def list_errors(responses):
    return [get_error(response) for response in responses if not response.is_success]


@pytest.mark.parametrize(
    ("prepare_first", "prepare_second"), list(combinations(PREPARE_FUNCTIONS, 2))
)
def test_one_of_two_simultaneous_writes_to_the_same_time_wins(
    clients, prepare_first, prepare_second
):
    for day in range(10, 10 + ROUND_COUNT):
        date = f"2027-06-{day}"
        requests = [prepare_first(clients[0], date), prepare_second(clients[1], date)]

        responses = run_simultaneously(requests)

        assert list_errors(responses) == [(409, "schedule_conflict")]


def test_one_of_many_simultaneous_edits_of_one_version_wins(owner, clients):
    booking = create_booking(owner)
    requests = [
        partial(patch_booking, client, booking, guestCount=guest_count)
        for guest_count, client in enumerate(clients * 5, start=1)
    ]

    responses = run_simultaneously(requests)

    [winner] = [read_json(response) for response in responses if response.is_success]
    assert list_errors(responses) == [(409, "version_mismatch")] * 9
    assert reload_booking(owner, booking) == winner
