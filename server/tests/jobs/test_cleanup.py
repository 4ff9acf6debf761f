import asyncio
import os

import pytest

from hallday.jobs.cleanup import delete_expired_rows, erase_deleted_rows
from hallday.sync import service as sync_service
from tests.support.attachments import create_attachment, list_stored_files
from tests.support.booking_requests import delete_booking, post_action
from tests.support.clients import get_error
from tests.support.factories import (
    create_booking,
    get_changes,
    get_revision,
    list_june_bookings,
    sign_in_with_code,
)
from tests.support.team import create_invite_code


def count_rows(database, table):
    return database.execute(f"SELECT count(*) FROM {table}").fetchone()[0]


@pytest.fixture
def deleted_booking(owner):
    booking = create_booking(owner)
    delete_booking(owner, booking)
    return booking


@pytest.fixture
def expiring_rows(client):
    sign_in_with_code(client, "al@example.com")
    client.post("/auth/code", json={"email": "jo@example.com"})


@pytest.mark.usefixtures("expiring_rows")
@pytest.mark.parametrize(
    ("table", "lifetime"),
    [
        ("sign_in_code", {"minutes": 10}),
        ("rate_limit_counter", {"days": 1}),
        ("session_token", {"days": 90}),
    ],
)
def test_rows_are_deleted_only_once_they_expire(run_job, database, clock, table, lifetime):
    clock.advance(**lifetime, seconds=-1)
    run_job(delete_expired_rows)
    assert count_rows(database, table) > 0

    clock.advance(seconds=2)
    run_job(delete_expired_rows)
    assert count_rows(database, table) == 0


@pytest.mark.parametrize("table", ["booking", "history_entry", "tombstone"])
def test_deleted_booking_is_erased_after_30_days(run_job, database, clock, deleted_booking, table):
    clock.advance(days=30, seconds=1)

    run_job(erase_deleted_rows)

    assert count_rows(database, table) == 0


def test_booking_can_be_undeleted_for_30_days(run_job, owner, clock):
    booking = delete_booking(owner, create_booking(owner))
    clock.advance(days=30, seconds=-1)

    run_job(erase_deleted_rows)

    assert post_action(owner, booking, "undelete").status_code == 200


def test_erasure_changes_no_live_booking_and_no_revision(run_job, owner, clock, deleted_booking):
    booking = create_booking(owner)
    clock.advance(days=31)

    run_job(erase_deleted_rows)

    assert (list_june_bookings(owner), get_revision(owner)) == ([booking], booking["revision"])


def test_changes_from_before_an_erased_deletion_return_410(run_job, owner, clock, deleted_booking):
    clock.advance(days=31)
    run_job(erase_deleted_rows)

    response = owner.get("/changes", params={"since": deleted_booking["revision"]})

    assert get_error(response) == (410, "snapshot_required")


def test_changes_from_after_an_erased_deletion_are_served(run_job, owner, clock, deleted_booking):
    since = get_revision(owner)
    clock.advance(days=31)
    recent_booking = create_booking(owner)
    delete_booking(owner, recent_booking)

    run_job(erase_deleted_rows)

    assert get_changes(owner, since)["deletedIds"] == [recent_booking["id"]]


def test_erasure_during_a_changes_request_returns_410(
    run_job, owner, clock, deleted_booking, monkeypatch
):
    clock.advance(days=31)
    load_small_tables = sync_service.load_small_tables

    async def erase_and_load_small_tables(*arguments):
        await asyncio.to_thread(run_job, erase_deleted_rows)
        return await load_small_tables(*arguments)

    monkeypatch.setattr(sync_service, "load_small_tables", erase_and_load_small_tables)

    response = owner.get("/changes", params={"since": deleted_booking["revision"]})

    assert get_error(response) == (410, "snapshot_required")


def test_only_old_invites_are_deleted(run_job, owner, database, clock):
    create_invite_code(owner)
    clock.advance(days=60)
    code = create_invite_code(owner)

    run_job(delete_expired_rows)

    assert database.execute("SELECT code FROM invite").fetchall() == [(code,)]


def test_erasure_removes_only_the_files_of_erased_bookings(run_job, owner, settings, clock):
    booking = create_booking(owner)
    create_attachment(owner, booking)
    delete_booking(owner, booking)
    kept_attachment = create_attachment(owner, create_booking(owner))
    clock.advance(days=31)

    run_job(erase_deleted_rows)

    assert [path.name for path in list_stored_files(settings, owner)] == [kept_attachment["id"]]


def test_erasure_removes_a_file_that_has_no_row(run_job, owner, settings, database):
    create_attachment(owner, create_booking(owner))
    database.execute("DELETE FROM attachment")
    [path] = list_stored_files(settings, owner)
    os.utime(path, (0, 0))

    run_job(erase_deleted_rows)

    assert not path.exists()
