"""Refuses an oversized request body while it streams in."""

from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 256 * 1024
MAX_FILE_BYTES = 20 * 1024**2
SCOPE_KEY = "hallday.body_limit"


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    message: str


JSON_LIMIT = BodyLimit(
    MAX_JSON_BYTES, f"The request body exceeds the limit of {MAX_JSON_BYTES // 1024} KiB"
)
FILE_LIMIT = BodyLimit(MAX_FILE_BYTES, f"file exceeds the limit of {MAX_FILE_BYTES // 1024**2} MiB")
# A multipart body also holds part headers and the other form fields.
MULTIPART_LIMIT = BodyLimit(MAX_FILE_BYTES + MAX_JSON_BYTES, FILE_LIMIT.message)


def check_body_size(byte_count: int, limit: BodyLimit) -> None:
    if byte_count > limit.max_bytes:
        # FastAPI turns any other exception raised while it reads the body into a 400.
        raise HTTPException(413, limit.message)


def set_body_limit(scope: Scope, limit: BodyLimit) -> None:
    """Replace the limit of one request. Call before its body is read."""
    scope[SCOPE_KEY] = limit


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        set_body_limit(scope, JSON_LIMIT)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(declared_bytes, scope[SCOPE_KEY])
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, scope[SCOPE_KEY])
            return message

        await self.app(scope, receive_within_limit, send)
