"""Real processes with no SMTP server, no Redis and no writable upload directory."""

import pytest

from tests.support.attachments import list_attachments, post_attachment
from tests.support.factories import JUNE, create_booking, post_booking
from tests.support.imports import build_csv
from tests.support.job_processes import run_scheduler, run_worker
from tests.support.process_log import open_process_log
from tests.support.processes import find_free_port, run_server_process
from tests.support.reminders import post_reminder
from tests.support.team import post_invite


@pytest.fixture(scope="module")
def outage_settings(settings, tmp_path_factory):
    # A file in the directory's position fails for root too, unlike a permission bit.
    upload_directory = tmp_path_factory.mktemp("outage") / "uploads"
    upload_directory.touch()
    return settings.model_copy(
        update={
            "smtp_port": find_free_port(),
            "redis_url": f"redis://:redis-password@127.0.0.1:{find_free_port()}",
            "upload_directory": upload_directory,
        }
    )


@pytest.fixture(scope="module")
def server(outage_settings):
    with run_server_process(outage_settings) as process:
        yield process


@pytest.fixture
def member(owner, server):
    return owner.connect_through(server.http_client)


def test_code_request_names_the_smtp_server(client, server):
    response = server.http_client.post("/auth/code", json={"email": "jo@example.com"})

    assert response.status_code == 503
    assert response.json()["message"] == "The SMTP server did not accept the mail"


def test_upload_names_the_upload_directory_and_stores_no_row(member):
    booking = create_booking(member)

    response = post_attachment(member, booking)

    assert response.status_code == 503
    assert response.json()["message"] == "The upload directory is full or not writable"
    assert list_attachments(member, booking) == []


def test_requests_that_need_only_the_database_succeed(member):
    responses = [
        post_booking(member, "08:00", "09:00"),
        post_reminder(member),
        post_invite(member),
        member.post("/imports", data={"dryRun": False}, files={"file": ("a.csv", build_csv({}))}),
        member.get("/exports", params=JUNE | {"format": "xlsx"}),
        member.get("/snapshot"),
        member.delete(""),
    ]

    assert [response.request for response in responses if not response.is_success] == []


@pytest.mark.parametrize("run_process", [run_worker, run_scheduler])
def test_job_process_logs_an_error_and_keeps_running(outage_settings, run_process):
    with open_process_log() as log, run_process(outage_settings, "unused:", log.output) as process:
        log.wait_for_record(level="ERROR")

        assert process.poll() is None
        assert "redis-password" not in log.get_text()
