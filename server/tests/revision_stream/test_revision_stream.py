from contextlib import ExitStack

import pytest

from hallday.database import POOL_SIZE
from hallday.revision_stream import protocol
from hallday.revision_stream.listener import APPLICATION_NAME
from tests.support.factories import add_member, create_booking, post_booking
from tests.support.processes import find_free_port, run_server_process
from tests.support.revision_stream import (
    connect_socket,
    open_stream,
    receive_revision,
    receive_until_closed,
    send_token,
)
from tests.support.team import remove_member


@pytest.fixture
def server(server_processes):
    return server_processes[0]


@pytest.fixture
def staff(database, owner):
    return add_member(database, owner, "staff")


def terminate_listen_connections(database):
    terminations = database.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = %s",
        [APPLICATION_NAME],
    )
    assert terminations.rowcount > 0


def test_first_message_is_the_current_revision(server, owner):
    booking = create_booking(owner)

    with connect_socket(server, owner.workspace_id) as socket:
        send_token(socket, owner.token)

        assert receive_revision(socket) == booking["revision"]


def test_booking_saved_through_one_process_is_announced_by_another(server_processes, owner, staff):
    first_server, second_server = server_processes
    with open_stream(second_server, staff) as socket:
        booking = create_booking(owner.connect_through(first_server.http_client))

        assert receive_revision(socket) == booking["revision"]


def test_writes_to_another_workspace_are_not_announced(server, owner, other_owner):
    with open_stream(server, owner) as socket:
        create_booking(other_owner)
        owner.account.post("/auth/sign-out")

        assert receive_until_closed(socket).revisions == []


def test_refused_write_is_not_announced(server, owner):
    create_booking(owner)
    with open_stream(server, owner) as socket:
        assert post_booking(owner).status_code == 409
        owner.account.post("/auth/sign-out")

        assert receive_until_closed(socket).revisions == []


def test_more_sockets_than_pooled_connections_are_all_served(server, owner):
    with ExitStack() as stack:
        sockets = [stack.enter_context(open_stream(server, owner)) for _ in range(POOL_SIZE + 1)]

        booking = create_booking(owner.connect_through(server.http_client))

        assert {receive_revision(socket) for socket in sockets} == {booking["revision"]}


def test_stream_recovers_after_the_listen_connection_is_terminated(server, owner, database):
    with open_stream(server, owner) as socket:
        terminate_listen_connections(database)

        missed_booking = create_booking(owner, "08:00", "09:00")
        assert receive_revision(socket) == missed_booking["revision"]
        later_booking = create_booking(owner, "09:00", "10:00")
        assert receive_revision(socket) == later_booking["revision"]


@pytest.mark.parametrize("message", ["", "not json", "[]", '{"token": 1}', b"\xff"])
def test_malformed_first_message_closes_with_4400(server, owner, message):
    with connect_socket(server, owner.workspace_id) as socket:
        socket.send(message)

        assert receive_until_closed(socket) == ([], 4400)


@pytest.mark.parametrize("token", ["", "invalid", "é.é.é"])
def test_invalid_token_closes_with_4401(server, owner, token):
    with connect_socket(server, owner.workspace_id) as socket:
        send_token(socket, token)

        assert receive_until_closed(socket) == ([], 4401)


def test_token_of_a_non_member_closes_with_4404(server, owner, other_owner):
    with connect_socket(server, owner.workspace_id) as socket:
        send_token(socket, other_owner.token)

        assert receive_until_closed(socket) == ([], 4404)


def test_sign_out_closes_with_4401(server, owner):
    with open_stream(server, owner) as socket:
        owner.account.post("/auth/sign-out")

        assert receive_until_closed(socket).close_code == 4401


def test_member_removal_closes_with_4404(server, owner, staff):
    with open_stream(server, staff) as socket:
        remove_member(owner, staff)

        assert receive_until_closed(socket).close_code == 4404


def test_member_removal_leaves_the_streams_of_teammates_open(server, owner, staff):
    with open_stream(server, owner) as socket:
        remove_member(owner, staff)
        receive_revision(socket)
        booking = create_booking(owner)

        assert receive_revision(socket) == booking["revision"]


def test_account_deletion_closes_with_4401(server, staff):
    with open_stream(server, staff) as socket:
        staff.account.delete("/me")

        assert receive_until_closed(socket).close_code == 4401


def test_workspace_deletion_closes_with_4404(server, owner):
    with open_stream(server, owner) as socket:
        owner.delete("")

        assert receive_until_closed(socket).close_code == 4404


def test_token_expiry_closes_an_idle_stream_with_4401(client, owner, clock):
    clock.advance(days=90, milliseconds=-1)
    with client.websocket_connect(f"{owner.path_prefix}/revision-stream") as socket:
        socket.send_json({"token": owner.token})
        socket.receive_json()

        assert socket.receive()["code"] == 4401


def test_client_that_sends_no_token_is_closed_with_4408(client, owner, monkeypatch):
    monkeypatch.setattr(protocol, "TOKEN_TIMEOUT_SECONDS", 0)

    with client.websocket_connect(f"{owner.path_prefix}/revision-stream") as socket:
        assert socket.receive()["code"] == 4408


def test_unreachable_database_closes_with_1013(settings, owner):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/hallday"
    with (
        run_server_process(settings, DATABASE_URL=database_url) as server,
        connect_socket(server, owner.workspace_id) as socket,
    ):
        send_token(socket, owner.token)

        assert receive_until_closed(socket) == ([], 1013)


def test_disconnect_removes_the_subscription(client, owner):
    registry = client.app_state["subscription_registry"]
    with client.websocket_connect(f"{owner.path_prefix}/revision-stream") as socket:
        socket.send_json({"token": owner.token})
        socket.receive_json()
        assert registry.subscriptions_by_topic != {}

    # A request lets the event loop finish the cancelled stream.
    client.get("/health")

    assert registry.subscriptions_by_topic == {}
