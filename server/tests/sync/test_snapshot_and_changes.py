from tests.support.clients import get_error, read_json
from tests.support.factories import (
    build_instant,
    create_booking,
    create_workspace,
    get_changes,
    get_revision,
    sign_in,
)


def test_snapshot_covers_whole_months_in_the_workspace_zone(client):
    owner = create_workspace(sign_in(client), timeZone="America/New_York")

    snapshot = read_json(owner.get("/snapshot"))

    assert (snapshot["rangeStart"], snapshot["rangeEnd"]) == (
        "2027-05-01T04:00:00Z",
        "2029-07-01T04:00:00Z",
    )


def test_snapshot_omits_bookings_outside_its_range(owner):
    booking = create_booking(owner)
    create_booking(
        owner, start=build_instant("14:00", "2027-04-30"), end=build_instant("16:00", "2027-04-30")
    )

    assert read_json(owner.get("/snapshot"))["bookings"] == [booking]


def test_changes_hold_only_rows_written_after_the_revision(owner):
    create_booking(owner, "10:00", "12:00")
    revision = get_revision(owner)
    booking = create_booking(owner, "14:00", "16:00")

    changes = get_changes(owner, revision)

    assert (changes["revision"], changes["bookings"], changes["spaces"]) == (
        revision + 1,
        [booking],
        [],
    )


def test_response_without_changes_is_under_300_bytes(owner):
    response = owner.get("/changes", params={"since": get_revision(owner)})

    assert response.status_code == 200
    assert len(response.content) < 300


def test_future_revision_requires_a_snapshot(owner):
    response = owner.get("/changes", params={"since": get_revision(owner) + 1})

    assert get_error(response) == (410, "snapshot_required")


def test_more_than_1000_changes_require_a_snapshot(owner, database):
    revision = get_revision(owner)
    create_booking(owner)
    database.execute(
        "INSERT INTO tombstone (id, workspace_id, revision, deleted_at)"
        " SELECT gen_random_uuid(), %s, %s, now() FROM generate_series(1, 1000)",
        [owner.workspace_id, revision + 1],
    )

    response = owner.get("/changes", params={"since": revision})

    assert get_error(response) == (410, "snapshot_required")


def test_snapshot_holds_no_connection_while_it_waits_for_the_semaphore(
    owner, services, monkeypatch
):
    connection_counts = []
    acquire = services.snapshot_semaphore.acquire

    async def record_connection_count():
        connection_counts.append(services.engine.pool.checkedout())
        await acquire()

    monkeypatch.setattr(services.snapshot_semaphore, "acquire", record_connection_count)

    owner.get("/snapshot")

    assert connection_counts == [0]
