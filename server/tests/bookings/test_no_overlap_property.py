"""No sequence of writes leaves two active bookings, or a booking and a block, overlapping."""

from datetime import UTC, datetime, timedelta
from itertools import combinations, product

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from psycopg.rows import dict_row

from tests.support.block_requests import post_blocks
from tests.support.booking_requests import delete_booking, post_action
from tests.support.clients import get_error, read_json
from tests.support.factories import create_workspace, post_booking, sign_in
from tests.support.series_requests import post_series

FIRST_INSTANT = datetime(2027, 6, 12, tzinfo=UTC)

# The invariant runs after every write, and SQL costs a fraction of a request.
SELECT_BOOKINGS = """
    SELECT id::text, space_id, start, "end", setup_minutes, cleanup_minutes, status, version
    FROM booking WHERE workspace_id = %s AND deleted_at IS NULL ORDER BY start, revision, "end"
"""
SELECT_BLOCKS = """
    SELECT id::text, space_id, start, "end" FROM block WHERE workspace_id = %s ORDER BY revision
"""


def build_times(start_hour, hour_count):
    start = FIRST_INSTANT + timedelta(hours=start_hour)
    return {"start": start.isoformat(), "end": (start + timedelta(hours=hour_count)).isoformat()}


# Long bookings within two days, so that most writes meet another booking or block.
TIMES = st.builds(build_times, st.integers(0, 36), st.integers(1, 12))
MINUTES = st.sampled_from([0, 30, 120])
INDEXES = st.integers(0, 11)


def select_item(items, index):
    return items[index % len(items)]


def get_range(item):
    return item["start"], item["end"]


def get_occupied_range(booking):
    start, end = get_range(booking)
    return start - timedelta(minutes=booking["setup_minutes"]), end + timedelta(
        minutes=booking["cleanup_minutes"]
    )


def is_overlapping(first, second):
    return first[0] < second[1] and second[0] < first[1]


def assert_saved_or_conflicting(response):
    assert response.is_success or get_error(response) == (409, "schedule_conflict")


class ScheduleMachine(RuleBasedStateMachine):
    def __init__(self, owner, database):
        super().__init__()
        self.owner = owner
        self.cursor = database.cursor(row_factory=dict_row)
        self.bookings = []
        self.blocks = []
        self.deleted_bookings = []

    @rule(
        times=TIMES,
        space_index=INDEXES,
        minutes=MINUTES,
        send_request=st.sampled_from([post_booking, post_series]),
    )
    def create_bookings(self, times, space_index, minutes, send_request):
        space_id = select_item(self.owner.space_ids, space_index)
        assert_saved_or_conflicting(
            send_request(self.owner, spaceId=space_id, cleanupMinutes=minutes, **times)
        )

    @precondition(lambda self: self.bookings)
    @rule(
        index=INDEXES,
        times=TIMES,
        space_index=INDEXES,
        minutes=MINUTES,
        path_suffix=st.sampled_from(["", "/following"]),
    )
    def move_bookings(self, index, times, space_index, minutes, path_suffix):
        booking = select_item(self.bookings, index)
        space_id = select_item(self.owner.space_ids, space_index)
        body = {
            "version": booking["version"],
            "spaceId": space_id,
            "setupMinutes": minutes,
            **times,
        }
        response = self.owner.patch(f"/bookings/{booking['id']}{path_suffix}", json=body)
        # Occurrences that were moved to one date overlap each other once they share their times.
        if "overlaps another occurrence" not in response.text:
            assert_saved_or_conflicting(response)

    @precondition(lambda self: self.bookings)
    @rule(index=INDEXES)
    def toggle_cancellation(self, index):
        booking = select_item(self.bookings, index)
        action = "restore" if booking["status"] == "cancelled" else "cancel"
        assert_saved_or_conflicting(post_action(self.owner, booking, action))

    @precondition(lambda self: self.bookings)
    @rule(index=INDEXES)
    def delete_booking(self, index):
        self.deleted_bookings.append(delete_booking(self.owner, select_item(self.bookings, index)))

    @precondition(lambda self: self.deleted_bookings)
    @rule()
    def undelete_booking(self):
        assert_saved_or_conflicting(
            post_action(self.owner, self.deleted_bookings.pop(0), "undelete")
        )

    @rule(day=st.integers(12, 13), start_hour=st.integers(0, 18), space_index=INDEXES)
    def create_block(self, day, start_hour, space_index):
        response = post_blocks(
            self.owner,
            f"2027-06-{day}",
            spaceId=select_item([None, *self.owner.space_ids], space_index),
            startTime=f"{start_hour:02}:00",
            endTime=f"{start_hour + 6:02}:00",
        )
        assert_saved_or_conflicting(response)

    @precondition(lambda self: self.blocks)
    @rule(index=INDEXES)
    def delete_block(self, index):
        self.owner.delete(f"/blocks/{select_item(self.blocks, index)['id']}").raise_for_status()

    @rule(space_index=INDEXES, setup_minutes=MINUTES, cleanup_minutes=MINUTES)
    def apply_turnaround(self, space_index, setup_minutes, cleanup_minutes):
        path = f"/spaces/{select_item(self.owner.space_ids, space_index)}"
        minutes = {"setupMinutes": setup_minutes, "cleanupMinutes": cleanup_minutes}
        read_json(self.owner.patch(path, json=minutes))
        read_json(self.owner.post(f"{path}/apply-turnaround", json={}))

    @invariant()
    def check_no_overlap(self):
        self.bookings = self.cursor.execute(SELECT_BOOKINGS, [self.owner.workspace_id]).fetchall()
        self.blocks = self.cursor.execute(SELECT_BLOCKS, [self.owner.workspace_id]).fetchall()
        active_bookings = [item for item in self.bookings if item["status"] != "cancelled"]
        for first, second in combinations(active_bookings, 2):
            if first["space_id"] == second["space_id"]:
                assert not is_overlapping(get_occupied_range(first), get_occupied_range(second))
        for booking, block in product(active_bookings, self.blocks):
            if block["space_id"] in (None, booking["space_id"]):
                assert not is_overlapping(get_range(booking), get_range(block))


def test_no_sequence_of_writes_leaves_an_overlap(client, database):
    @seed(20270612)
    def create_machine():
        return ScheduleMachine(create_workspace(sign_in(client)), database)

    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=15,
            stateful_step_count=40,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
