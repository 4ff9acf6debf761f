"""Collects what child processes write to standard output and standard error."""

import json
import os
import threading
from contextlib import contextmanager

from tests.support.processes import REQUEST_TIMEOUT_SECONDS


class ProcessLog:
    def __init__(self, output):
        self.output = output
        self.lines = []
        self.condition = threading.Condition()

    def read_lines(self, descriptor):
        with os.fdopen(descriptor) as pipe:
            for line in pipe:
                with self.condition:
                    self.lines.append(line)
                    self.condition.notify_all()

    def find_record(self, fields):
        records = (json.loads(line) for line in self.lines)
        return next((record for record in records if fields.items() <= record.items()), None)

    def wait_for_record(self, **fields):
        """Return the first record that has `fields`. A line that is not JSON is an error."""
        with self.condition:
            record = self.condition.wait_for(
                lambda: self.find_record(fields), REQUEST_TIMEOUT_SECONDS
            )
        assert record, f"No record has {fields}:\n{self.get_text()}"
        return record

    def wait_for_request(self, response, logger="hallday.requests"):
        return self.wait_for_record(request_id=response.headers["X-Request-ID"], logger=logger)

    def get_text(self):
        return "".join(self.lines)


@contextmanager
def open_process_log():
    read_descriptor, write_descriptor = os.pipe()
    with os.fdopen(write_descriptor, "w") as output:
        log = ProcessLog(output)
        threading.Thread(target=log.read_lines, args=[read_descriptor], daemon=True).start()
        yield log
