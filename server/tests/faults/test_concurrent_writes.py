"""Random writes to one workspace, from many threads, through two server processes.

`RANDOM_WRITE_COUNT=10000 pytest tests/faults/test_concurrent_writes.py` is the long run.
"""

import math
import os
import threading
from contextlib import suppress
from functools import partial
from random import Random

import pytest

from tests.support.attachments import post_attachment
from tests.support.booking_requests import request_deletion
from tests.support.clients import UserClient
from tests.support.factories import sign_in
from tests.support.processes import run_simultaneously
from tests.support.random_writes import WRITE_NAMES, NoCandidateError, RandomWriter
from tests.support.reminders import post_reminder
from tests.support.replica import Replica
from tests.support.team import create_invite_code, post_join

WRITE_COUNT = int(os.environ.get("RANDOM_WRITE_COUNT", "250"))
THREAD_COUNT = 10
WRITES_PER_THREAD = 25
# Each round has a new workspace, since a full calendar would refuse nearly every write.
ROUND_COUNT = math.ceil(WRITE_COUNT / (THREAD_COUNT * WRITES_PER_THREAD))

WEIGHTED_WRITE_NAMES = [
    *WRITE_NAMES,
    *["send_booking_create", "send_booking_move", "send_booking_status_change"] * 5,
    "send_attachment_create",
    "send_reminder_create",
]

# `sign_in` reads the mailer's last code, which must not be that of another thread.
SIGN_IN_LOCK = threading.Lock()

SELECT_OVERLAPS = """
    WITH active AS (SELECT * FROM booking WHERE status <> 'cancelled' AND deleted_at IS NULL)
    SELECT active.id, other.id FROM active JOIN active other
        ON active.id < other.id AND active.space_id = other.space_id
        AND active.occupied_start < other.occupied_end
        AND other.occupied_start < active.occupied_end
    UNION ALL
    SELECT active.id, block.id FROM active JOIN block
        ON coalesce(block.space_id, active.space_id) = active.space_id
        AND active.start < block."end" AND block.start < active."end"
"""


class ConcurrentWriter(RandomWriter):
    """Shares the teammates and deleted bookings with the writers on the other threads."""

    def __init__(self, owner, random, sign_in_client, teammate_accounts, deleted_bookings):
        super().__init__(owner, Replica(owner), random)
        self.sign_in_client = sign_in_client
        self.teammate_accounts = teammate_accounts
        self.deleted_bookings = deleted_bookings

    def send_booking_delete(self):
        response = request_deletion(self.owner, self.choose_row("bookings"))
        if response.is_success:
            self.deleted_bookings.append(response.json())
        return response

    def send_member_join(self):
        with SIGN_IN_LOCK:
            account = UserClient(self.owner.http_client, sign_in(self.sign_in_client).token)
        self.teammate_accounts.append(account)
        return post_join(account, create_invite_code(self.owner))

    def send_attachment_create(self):
        return post_attachment(self.owner, self.choose_row("bookings"))

    def send_reminder_create(self):
        account = self.choose_item(self.teammate_accounts)
        teammate = UserClient(self.owner.http_client, account.token, self.owner.path_prefix)
        return post_reminder(teammate, bookingId=self.choose_id("bookings"))

    def send_random_write(self):
        while True:
            with suppress(NoCandidateError):
                return getattr(self, self.random.choice(WEIGHTED_WRITE_NAMES))()


def run_writer(writer, database):
    """Check the schedule after every write, and return the number of accepted writes."""
    accepted_count = 0
    for _ in range(WRITES_PER_THREAD):
        response = writer.send_random_write()
        # A deadlock and a lock timeout are server errors too.
        assert not response.is_server_error, response.request
        assert database.execute(SELECT_OVERLAPS).fetchall() == [], response.request
        accepted_count += response.is_success
        writer.replica.load_changes()
    return accepted_count


@pytest.mark.parametrize("round_index", range(ROUND_COUNT))
def test_random_concurrent_writes_cause_no_overlap_server_error_or_lost_change(
    client, database, owner, server_processes, round_index
):
    shared_lists = {"teammate_accounts": [], "deleted_bookings": []}
    members = [owner.connect_through(server.http_client) for server in server_processes]
    writers = [
        ConcurrentWriter(
            members[index % 2], Random(f"{round_index} {index}"), client, **shared_lists
        )
        for index in range(THREAD_COUNT)
    ]

    accepted_counts = run_simultaneously(
        [partial(run_writer, writer, database) for writer in writers]
    )

    assert sum(accepted_counts) > THREAD_COUNT * WRITES_PER_THREAD / 3
    expected_state = Replica(owner).get_state()
    for writer in writers:
        writer.replica.load_changes()
        assert writer.replica.get_state() == expected_state
