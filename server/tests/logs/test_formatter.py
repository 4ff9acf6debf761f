import json
import logging

from hallday.logs.formatter import JsonFormatter


def format_record(message, *arguments):
    record = logging.makeLogRecord({"msg": message, "args": arguments})
    return json.loads(JsonFormatter().format(record))


def test_exception_among_the_arguments_is_replaced_by_its_type():
    entry = format_record("Task %s failed: %s", "import", ValueError("Zebedee"))

    assert entry["message"] == "Task import failed: ValueError"


def test_task_description_that_asyncio_appends_is_omitted():
    entry = format_record("Task exception was never retrieved\nfuture: <ValueError('Zebedee')>")

    assert entry["message"] == "Task exception was never retrieved"
