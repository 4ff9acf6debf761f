"""What a real API process writes to its standard output and standard error."""

import re
from urllib.parse import urlsplit

import pytest
from websockets.sync.client import connect

from tests.support.attachments import create_attachment
from tests.support.clients import get_error, read_json
from tests.support.factories import create_booking, post_booking
from tests.support.process_log import open_process_log
from tests.support.processes import run_server_process
from tests.support.revision_stream import receive_revision, send_token
from tests.support.team import create_invite_code, post_join

CLIENT_DETAILS = {
    "clientName": "Zebedee",
    "clientPhone": "+447700900123",
    "clientEmail": "quill@example.com",
    "notes": "Allergic",
}


@pytest.fixture(scope="module")
def log():
    with open_process_log() as process_log:
        yield process_log


@pytest.fixture(scope="module")
def server(settings, log):
    with run_server_process(settings, output=log.output, UVICORN_LOG_LEVEL="debug") as process:
        yield process


@pytest.fixture
def member(owner, server):
    return owner.connect_through(server.http_client)


@pytest.fixture
def find_logged_values(server, log):
    def find_values(*values):
        # Once a later request is in the log, so is everything about the earlier ones.
        log.wait_for_request(server.http_client.get("/health"))
        return [value for value in values if value in log.get_text()]

    return find_values


def test_request_is_logged_under_the_id_in_its_response_header(member, log):
    record = log.wait_for_request(post_booking(member))

    assert (record["method"], record["route"], record["status"], record["remote_address"]) == (
        "POST",
        "/workspaces/{workspaceId}/bookings",
        201,
        "127.0.0.1",
    )


def test_each_request_gets_a_new_id_whatever_the_caller_sends(server):
    responses = [server.http_client.get("/health", headers={"X-Request-ID": "1"}) for _ in range(2)]

    assert len({response.headers["X-Request-ID"] for response in responses}) == 2


def test_sign_in_logs_no_email_code_or_token(server, smtp_inbox, find_logged_values):
    email = "jo@example.com"
    server.http_client.post("/auth/code", json={"email": email})
    code = re.search(r"\d{6}", smtp_inbox.wait_for_message().get_content()).group()

    response = server.http_client.post("/auth/verify", json={"email": email, "code": code})

    assert find_logged_values(email, code, read_json(response)["token"]) == []


def test_calendar_link_token_is_not_logged(member, server, find_logged_values):
    path = urlsplit(read_json(member.post("/calendar-feed"))["url"]).path

    server.http_client.get(path).raise_for_status()
    server.http_client.get(f"/mistyped{path}")

    assert find_logged_values(re.search(r"[0-9a-f]{64}", path).group()) == []


def test_invite_code_is_not_logged(member, find_logged_values):
    code = create_invite_code(member)

    post_join(member.account, code).raise_for_status()
    member.delete(f"/invites/{code}").raise_for_status()

    assert find_logged_values(code) == []


def test_client_details_are_not_logged(member, find_logged_values):
    booking = create_booking(member, **CLIENT_DETAILS)

    create_attachment(member, booking, name="Zebedee.pdf")
    member.get("/bookings/search", params={"query": "Zebedee"}).raise_for_status()
    post_booking(member, **CLIENT_DETAILS, guestCount="Zebedee")

    assert find_logged_values(*CLIENT_DETAILS.values()) == []


def test_websocket_token_is_not_logged(member, server, log, find_logged_values):
    url = f"ws://127.0.0.1:{server.port}{member.path_prefix}/revision-stream?token={member.token}"

    with connect(url, proxy=None) as socket:
        send_token(socket, member.token)
        receive_revision(socket)

    log.wait_for_record(route="/workspaces/{workspaceId}/revision-stream", status=101)
    # The websockets library abbreviates a frame to its start and its end.
    assert find_logged_values(member.token[:20], member.token[-10:]) == []


def test_database_error_is_logged_with_its_cause_and_stack(member, log, reject_writes):
    reject_writes("booking")

    response = post_booking(member)

    exceptions = log.wait_for_request(response, logger="uvicorn.error")["exceptions"]
    assert get_error(response) == (500, "internal_error")
    assert exceptions[-1]["constraint_name"] == "ck_reject_writes"
    assert any(frame.endswith(" in create_booking") for frame in exceptions[0]["stack"])


def test_database_error_is_logged_without_the_failing_row(member, log, reject_writes):
    reject_writes("booking")

    log.wait_for_request(post_booking(member, **CLIENT_DETAILS), logger="uvicorn.error")

    assert "Zebedee" not in log.get_text()
