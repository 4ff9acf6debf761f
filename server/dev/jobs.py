"""Dev entry point of the background jobs: `python -m dev.jobs`. Prints mail in place of SMTP."""

from threading import Thread

from dev.databases import create_database_if_missing, migrate_database
from dev.demo.loader import check_is_dev_database
from dev.stand_ins import PrintingMailer, load_dev_settings
from hallday.jobs.context import JobRunner
from hallday.jobs.schedule import create_scheduler
from hallday.jobs.tasks import create_celery_app


def main() -> None:
    settings = load_dev_settings()
    create_database_if_missing(settings.database_url)
    check_is_dev_database(settings.database_url)
    migrate_database(settings.database_url)

    app = create_celery_app(JobRunner(settings, PrintingMailer()), key_prefix="hallday-dev:")
    Thread(target=create_scheduler(app).start, daemon=True).start()
    app.worker_main(["worker", "--pool=solo", "--loglevel=INFO"])


if __name__ == "__main__":
    main()
