from contextlib import suppress
from random import Random

import hypothesis
from hypothesis import strategies

from tests.support.factories import create_workspace, sign_in
from tests.support.random_writes import WRITE_NAMES, NoCandidateError, RandomWriter
from tests.support.replica import Replica

# Gives the randomly ordered writes rows to work on.
INITIAL_WRITE_NAMES = [
    "send_series_create",
    "send_block_create",
    "send_member_join",
    *["send_worker_create", "send_assignment_create"] * 3,
    "send_worker_link",
]


def test_snapshot_plus_all_later_changes_equals_a_fresh_snapshot(client):
    accepted_write_names = set()

    @hypothesis.seed(1)
    @hypothesis.settings(max_examples=3, deadline=None, phases=[hypothesis.Phase.generate])
    @hypothesis.given(strategies.permutations(WRITE_NAMES * 2), strategies.integers())
    def check_write_sequence(write_names, random_seed):
        random = Random(random_seed)
        owner = create_workspace(sign_in(client))
        replica = Replica(owner)
        writer = RandomWriter(owner, replica, random)
        snapshots = []

        for write_name in INITIAL_WRITE_NAMES + write_names:
            with suppress(NoCandidateError):
                if getattr(writer, write_name)().is_success:
                    accepted_write_names.add(write_name)
            replica.load_changes()
            snapshots.append(Replica(owner))
            assert replica.get_state() == snapshots[-1].get_state(), write_name

        for old_snapshot in random.sample(snapshots, 10):
            old_snapshot.load_changes()
            assert old_snapshot.get_state() == snapshots[-1].get_state()

    check_write_sequence()

    assert accepted_write_names == set(WRITE_NAMES)
