"""Refuses an oversized request body while it streams in."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 256 * 1024


def check_body_size(byte_count: int, limit: int) -> None:
    if byte_count > limit:
        # FastAPI turns any other exception raised while it reads the body into a 400.
        raise HTTPException(413, f"The request body exceeds the limit of {limit // 1024} KiB")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(declared_bytes, MAX_JSON_BYTES)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, MAX_JSON_BYTES)
            return message

        await self.app(scope, receive_within_limit, send)
