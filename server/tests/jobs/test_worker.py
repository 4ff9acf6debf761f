"""Runs the tasks through Celery: in real processes over Redis, and eagerly for the retries."""

from unittest.mock import AsyncMock

import pytest

from hallday.errors import ServiceUnavailableError
from hallday.jobs.context import JobRunner
from hallday.jobs.schedule import INTERVAL_BY_TASK_NAME
from hallday.jobs.tasks import create_celery_app
from tests.support.job_processes import run_scheduler, run_worker
from tests.support.reminders import create_reminder


@pytest.fixture
def due_reminder(owner, clock):
    owner.account.patch("/me", json={"emailReminders": True})
    return create_reminder(owner, dueAt=clock.now.isoformat())


def test_scheduler_and_worker_deliver_a_due_reminder_over_smtp(
    settings, key_prefix, due_reminder, smtp_inbox
):
    with run_worker(settings, key_prefix), run_scheduler(settings, key_prefix):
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
