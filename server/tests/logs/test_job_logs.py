from hallday.jobs.context import JobRunner
from hallday.jobs.tasks import create_celery_app
from tests.support.job_processes import run_worker
from tests.support.process_log import open_process_log
from tests.support.reminders import create_reminder


def test_failed_job_is_logged_under_its_task_id_without_the_failing_row(
    settings, owner, mailer, clock, key_prefix, reject_writes
):
    create_reminder(owner, title="Call Zebedee", dueAt=clock.now.isoformat())
    reject_writes("reminder")

    with (
        create_celery_app(JobRunner(settings, mailer), key_prefix) as celery_app,
        open_process_log() as log,
        run_worker(settings, key_prefix, output=log.output),
    ):
        task = celery_app.send_task("queue_reminder_emails")
        record = log.wait_for_record(request_id=task.id, level="ERROR")

    assert record["exceptions"][0]["type"] == "sqlalchemy.exc.IntegrityError"
    assert "Zebedee" not in log.get_text()
