import os
from datetime import timedelta

import pytest

from hallday.attachments.storage import remove_booking_files, sweep_orphan_files
from hallday.database import create_session
from tests.support.attachments import (
    build_attachment_path,
    create_attachment,
    list_attachments,
    list_stored_files,
    post_attachment,
)
from tests.support.clients import get_error
from tests.support.factories import create_booking
from tests.support.fakes import START_TIME


def run_sweep(client):
    services = client.app.state.services

    async def sweep_files():
        async with create_session(services.engine) as session:
            await sweep_orphan_files(session, services.settings.upload_directory, START_TIME)

    client.portal.call(sweep_files)


def set_file_age(path, **age):
    timestamp = (START_TIME - timedelta(**age)).timestamp()
    os.utime(path, (timestamp, timestamp))


def test_unwritable_upload_directory_returns_its_own_503(settings, owner, booking):
    # A file in the directory's position fails for root too, unlike a permission bit.
    (settings.upload_directory / owner.workspace_id).touch()

    response = post_attachment(owner, booking)

    assert get_error(response) == (503, "service_unavailable")
    assert response.json()["message"] == "The upload directory is full or not writable"
    assert list_attachments(owner, booking) == []


def test_download_of_a_missing_file_names_the_upload_directory(settings, owner, booking):
    attachment = create_attachment(owner, booking)
    list_stored_files(settings, owner)[0].unlink()

    response = owner.get(build_attachment_path(attachment))

    assert get_error(response) == (503, "service_unavailable")
    assert "upload directory" in response.json()["message"]


def test_removal_of_a_bookings_files_keeps_those_of_other_bookings(settings, owner, booking):
    create_attachment(owner, booking)
    other_attachment = create_attachment(owner, create_booking(owner, "18:00", "19:00"))

    remove_booking_files(settings.upload_directory, owner.workspace_id, booking["id"])

    assert [path.name for path in list_stored_files(settings, owner)] == [other_attachment["id"]]


@pytest.mark.parametrize(("age_minutes", "is_kept"), [(59, True), (61, False)])
def test_sweep_removes_a_file_without_a_row_after_an_hour(
    client, database, settings, owner, booking, age_minutes, is_kept
):
    create_attachment(owner, booking)
    [path] = list_stored_files(settings, owner)
    set_file_age(path, minutes=age_minutes)
    database.execute("DELETE FROM attachment")

    run_sweep(client)

    assert path.exists() == is_kept


def test_sweep_keeps_a_file_that_has_a_row(client, settings, owner, booking):
    create_attachment(owner, booking)
    [path] = list_stored_files(settings, owner)
    set_file_age(path, days=400)

    run_sweep(client)

    assert path.exists()


def test_sweep_keeps_a_file_that_the_server_did_not_name(client, settings, owner, booking):
    create_attachment(owner, booking)
    path = list_stored_files(settings, owner)[0].with_name("backup.tar")
    path.touch()
    set_file_age(path, days=400)

    run_sweep(client)

    assert path.exists()
