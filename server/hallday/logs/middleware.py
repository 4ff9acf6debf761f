"""Gives each request an id, and logs one record when the request ends."""

import logging
import secrets
import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hallday.logs.request_id import REQUEST_ID_HEADER, current_request_id

logger = logging.getLogger("hallday.requests")


def log_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    """Log the route's template: a real path or query string may hold a token, code or name."""
    route, client = scope.get("route"), scope.get("client")
    fields = {
        "method": scope.get("method", "WEBSOCKET"),
        "route": route.path if route else None,
        "status": status_code,
        "duration_ms": round(duration_seconds * 1000, 1),
        "remote_address": client[0] if client else None,
    }
    level = logging.ERROR if status_code >= 500 else logging.INFO
    logger.log(level, "Request finished", extra={"fields": fields})


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(16)
        # Not reset: the request has its own task, and an unhandled exception is answered and
        # logged after it has left this middleware.
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            elif status_code is None:
                status_code = 101 if message["type"] == "websocket.accept" else 403
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            log_request(scope, status_code or 500, time.perf_counter() - start_time)
