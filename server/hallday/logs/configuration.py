"""Sends the records of the app and of its libraries to standard error, as JSON."""

import logging

from hallday.logs.formatter import JsonFormatter


def omit_websocket_handshake(record: logging.LogRecord) -> bool:
    """Uvicorn logs each handshake with its path and query string, outside its access log."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    # With `uvicorn --log-level debug`, DEBUG records hold WebSocket frames, and so tokens.
    handler.setLevel(logging.INFO)
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.captureWarnings(True)


def configure_api_logging() -> None:
    """Uvicorn sets up its loggers before it imports the app, so this call overrides them."""
    configure_logging()
    server_logger = logging.getLogger("uvicorn")
    server_logger.handlers.clear()
    server_logger.propagate = True
    # `RequestLogMiddleware` replaces these records, which hold paths and query strings.
    access_logger = logging.getLogger("uvicorn.access")
    access_logger.handlers.clear()
    access_logger.propagate = False
    logging.getLogger("uvicorn.error").addFilter(omit_websocket_handshake)
