"""A real Celery worker and a real scheduler."""

import subprocess
import sys
from contextlib import contextmanager

from dev.databases import SERVER_DIRECTORY
from tests.support.processes import build_environment

WORKER_APP = "tests.support.worker_app"


@contextmanager
def run_module(arguments, settings, key_prefix, output):
    with subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings, TEST_KEY_PREFIX=key_prefix),
        stdout=output,
        stderr=output,
    ) as process:
        try:
            yield process
        finally:
            process.kill()


def run_worker(settings, key_prefix, output=None):
    arguments = ["celery", "--quiet", "--app", WORKER_APP, "worker", "--pool=solo"]
    return run_module(arguments, settings, key_prefix, output)


def run_scheduler(settings, key_prefix, output=None):
    return run_module([WORKER_APP], settings, key_prefix, output)
