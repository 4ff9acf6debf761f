"""Gives the worker and the scheduler the API's log format. A task's id is its request id."""

import logging

from celery import signals

from hallday.logs.configuration import configure_logging
from hallday.logs.request_id import current_request_id


def omit_exception_text(record: logging.LogRecord) -> bool:
    """Celery passes a failed task's exception as text, which the formatter cannot recognise."""
    record.msg = record.msg.replace(": %(exc)s", "")
    return True


def set_request_id(task_id: str, **_signal_arguments: object) -> None:
    current_request_id.set(task_id)


def clear_request_id(**_signal_arguments: object) -> None:
    current_request_id.set("")


def keep_logging_configuration(**_signal_arguments: object) -> None:
    """Celery replaces the root logger's handlers unless `setup_logging` has a receiver."""


def configure_job_logging() -> None:
    configure_logging()
    logging.getLogger("celery.app.trace").addFilter(omit_exception_text)
    signals.setup_logging.connect(keep_logging_configuration)
    signals.task_prerun.connect(set_request_id)
    signals.task_postrun.connect(clear_request_id)
