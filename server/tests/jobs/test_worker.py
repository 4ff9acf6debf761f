"""Runs the tasks through Celery: in real processes over Redis, and eagerly for the retries."""

import subprocess
import sys
from contextlib import contextmanager
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from redis import Redis

from dev.databases import SERVER_DIRECTORY
from hallday.errors import ServiceUnavailableError
from hallday.jobs.context import JobRunner
from hallday.jobs.schedule import INTERVAL_BY_TASK_NAME
from hallday.jobs.tasks import create_celery_app
from tests.support.factories import post_booking
from tests.support.processes import build_environment, find_free_port, run_server_process
from tests.support.reminders import create_reminder, post_reminder

WORKER_APP = "tests.support.worker_app"


@contextmanager
def run_module(environment, *arguments):
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            yield
        finally:
            process.kill()


@pytest.fixture
def key_prefix(settings):
    prefix = f"hallday-test-{uuid4().hex}:"
    with Redis.from_url(settings.redis_url) as redis:
        redis.ping()
        yield prefix
        for key in redis.scan_iter(f"{prefix}*"):
            redis.delete(key)


@pytest.fixture
def due_reminder(owner, clock):
    owner.account.patch("/me", json={"emailReminders": True})
    return create_reminder(owner, dueAt=clock.now.isoformat())


def test_scheduler_and_worker_deliver_a_due_reminder_over_smtp(
    settings, key_prefix, due_reminder, smtp_inbox
):
    environment = build_environment(
        settings, REDIS_URL=settings.redis_url, TEST_KEY_PREFIX=key_prefix
    )

    with (
        run_module(environment, "celery", "--app", WORKER_APP, "worker", "--pool=solo"),
        run_module(environment, WORKER_APP),
    ):
        assert smtp_inbox.wait_for_message()["Subject"] == "Reminder: Chase the deposit"


def test_email_task_retries_until_the_mail_is_accepted(settings, key_prefix, due_reminder, clock):
    mailer = AsyncMock()
    mailer.send_mail.side_effect = [ServiceUnavailableError(""), ServiceUnavailableError(""), None]
    app = create_celery_app(JobRunner(settings, mailer, clock), key_prefix)

    result = app.tasks["send_reminder_email"].apply([due_reminder["id"]])

    assert (result.state, mailer.send_mail.await_count) == ("SUCCESS", 3)


@pytest.mark.parametrize("task_name", INTERVAL_BY_TASK_NAME)
def test_scheduled_task_is_registered_and_succeeds(settings, key_prefix, mailer, task_name):
    app = create_celery_app(JobRunner(settings, mailer), key_prefix)

    assert app.tasks[task_name].apply().state == "SUCCESS"


def test_api_accepts_writes_while_redis_is_unreachable(settings, owner):
    with run_server_process(settings, REDIS_URL=f"redis://127.0.0.1:{find_free_port()}") as server:
        member = owner.connect_through(server.http_client)

        assert (post_booking(member).status_code, post_reminder(member).status_code) == (201, 201)
