"""The Celery application. The API never imports it, and so never needs Redis."""

from functools import partial
from uuid import UUID

from celery import Celery

import hallday.models  # noqa: F401 (resolves foreign keys to tables that no job imports)
from hallday.errors import ServiceUnavailableError
from hallday.jobs import cleanup, reminder_emails
from hallday.jobs.context import JobRunner

# Random delays of at most 5, 10, 20, 40, 80 and 160 seconds.
EMAIL_RETRY_BACKOFF_SECONDS = 5
EMAIL_RETRY_COUNT = 6


def create_celery_app(runner: JobRunner, key_prefix: str) -> Celery:
    """`key_prefix` separates the app's Redis keys from those of others on the same server."""
    app = Celery("hallday", broker=runner.settings.redis_url)
    app.conf.update(
        broker_transport_options={"global_keyprefix": key_prefix},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
    )

    # `shared=False` keeps a task, which is bound to `runner`, out of other Celery applications.
    @app.task(
        name="send_reminder_email",
        shared=False,
        autoretry_for=(ServiceUnavailableError,),
        retry_backoff=EMAIL_RETRY_BACKOFF_SECONDS,
        max_retries=EMAIL_RETRY_COUNT,
    )
    def send_reminder_email(reminder_id: str) -> None:
        runner.run_job(partial(reminder_emails.send_reminder_email, reminder_id=UUID(reminder_id)))

    @app.task(name="queue_reminder_emails", shared=False)
    def queue_reminder_emails() -> None:
        for reminder_id in runner.run_job(reminder_emails.claim_due_reminders):
            send_reminder_email.delay(str(reminder_id))

    @app.task(name="delete_expired_rows", shared=False)
    def delete_expired_rows() -> None:
        runner.run_job(cleanup.delete_expired_rows)

    @app.task(name="erase_deleted_rows", shared=False)
    def erase_deleted_rows() -> None:
        runner.run_job(cleanup.erase_deleted_rows)

    return app
