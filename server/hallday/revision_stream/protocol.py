"""The protocol of the WebSocket `/workspaces/{workspaceId}/revision-stream`.

The client's first message is `{"token": "<session token>"}`; later ones are ignored. The server
answers `{"revision": <current revision>}`, and sends that message again whenever the revision
advances. Revisions that follow each other quickly may be announced as one.

Close codes:

    4400  The first message is not `{"token": string}`.        Do not reconnect.
    4401  The token is invalid, expired or revoked.            As for HTTP 401.
    4404  The workspace does not exist, or the user is not     As for `workspace_not_found`.
          an active member of it.
    4408  No first message arrived within 10 seconds.          Reconnect with backoff.
    1013  The database is unreachable or busy.                 Reconnect with backoff.

4401 and 4404 also end an open stream, as soon as access ends. After any other code, such as 1006
for a lost network or 1012 for a server restart, reconnect with backoff.
"""

from enum import IntEnum

from fastapi import WebSocketException

from hallday.schemas import RequestModel

TOKEN_TIMEOUT_SECONDS = 10


class TokenMessage(RequestModel):
    token: str


class CloseCode(IntEnum):
    SERVICE_UNAVAILABLE = 1013
    BAD_REQUEST = 4400
    UNAUTHORIZED = 4401
    WORKSPACE_NOT_FOUND = 4404
    TOKEN_TIMEOUT = 4408


class StreamClosedError(WebSocketException):
    """Raising one closes the socket with `code`."""

    def __init__(self, code: CloseCode) -> None:
        super().__init__(code.value, code.name.lower())
