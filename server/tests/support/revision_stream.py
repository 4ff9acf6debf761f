"""A real WebSocket client for the revision stream of a server process."""

import json
from collections import namedtuple
from contextlib import contextmanager

import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from tests.support.processes import REQUEST_TIMEOUT_SECONDS

StreamResult = namedtuple("StreamResult", ["revisions", "close_code"])


def connect_socket(server, workspace_id):
    url = f"ws://127.0.0.1:{server.port}/workspaces/{workspace_id}/revision-stream"
    return connect(url, proxy=None, open_timeout=REQUEST_TIMEOUT_SECONDS)


def send_token(socket, token):
    socket.send(json.dumps({"token": token}))


def receive_revision(socket):
    return json.loads(socket.recv(REQUEST_TIMEOUT_SECONDS))["revision"]


def receive_until_closed(socket):
    revisions = []
    with pytest.raises(ConnectionClosed) as closure:
        while True:
            revisions.append(receive_revision(socket))
    return StreamResult(revisions, closure.value.rcvd.code)


@contextmanager
def open_stream(server, member):
    """Yield a socket that has already received the current revision."""
    with connect_socket(server, member.workspace_id) as socket:
        send_token(socket, member.token)
        receive_revision(socket)
        yield socket
