"""When each periodic task is queued."""

from datetime import UTC, timedelta

from apscheduler.schedulers.blocking import BlockingScheduler
from celery import Celery

from hallday.clock import get_system_time

INTERVAL_BY_TASK_NAME = {
    "queue_reminder_emails": timedelta(seconds=30),
    "delete_expired_rows": timedelta(hours=1),
    "erase_deleted_rows": timedelta(hours=6),
}


def create_scheduler(celery_app: Celery) -> BlockingScheduler:
    scheduler = BlockingScheduler(timezone=UTC)
    for task_name, interval in INTERVAL_BY_TASK_NAME.items():
        scheduler.add_job(
            celery_app.send_task,
            "interval",
            seconds=interval.total_seconds(),
            name=task_name,
            args=[task_name],
            # After an outage, a worker discards all but the latest run of each task.
            kwargs={"expires": interval.total_seconds()},
            # Without a run at start-up, frequent restarts would postpone a task indefinitely.
            next_run_time=get_system_time(),
            misfire_grace_time=None,
        )
    return scheduler
