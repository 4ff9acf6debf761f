"""Formats a log record as one line of JSON.

The text of an exception is never written: PostgreSQL quotes the failing row in it, Pydantic the
invalid input, and an SMTP server the recipient.
"""

import json
import logging
import traceback
from datetime import UTC, datetime

from hallday.logs.request_id import current_request_id

# These identify the cause of a database or system error, and hold no user data.
SAFE_EXCEPTION_ATTRIBUTES = ("sqlstate", "constraint_name", "errno")


def describe_exception(error: BaseException) -> dict[str, object]:
    attributes = {name: getattr(error, name, None) for name in SAFE_EXCEPTION_ATTRIBUTES}
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        **{name: value for name, value in attributes.items() if value is not None},
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }


def list_exception_chain(error: BaseException | None) -> list[BaseException]:
    """Return `error`, followed by its causes."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return chain


def format_message(record: logging.LogRecord) -> str:
    arguments = record.args
    if isinstance(arguments, tuple):
        arguments = tuple(
            type(argument).__name__ if isinstance(argument, BaseException) else argument
            for argument in arguments
        )
    message = str(record.msg) % arguments if arguments else str(record.msg)
    # asyncio puts a failed task's exception on the second line of its message.
    return message.strip().partition("\n")[0]


class JsonFormatter(logging.Formatter):
    """A caller adds fields of its own with `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": format_message(record),
            **getattr(record, "fields", {}),
        }
        if request_id := current_request_id.get():
            entry["request_id"] = request_id
        if record.exc_info:
            errors = list_exception_chain(record.exc_info[1])
            entry["exceptions"] = [describe_exception(error) for error in errors]
        return json.dumps(entry)
