"""Production entry point of the background jobs.

Workers, any number: `celery --app hallday.jobs.main worker`
Scheduler, exactly one: `python -m hallday.jobs.main`
"""

from hallday.jobs.context import JobRunner
from hallday.jobs.logs import configure_job_logging
from hallday.jobs.schedule import create_scheduler
from hallday.jobs.tasks import create_celery_app
from hallday.mail import SmtpMailer
from hallday.settings import Settings

configure_job_logging()
settings = Settings()
app = create_celery_app(JobRunner(settings, SmtpMailer(settings)), key_prefix="hallday:")

if __name__ == "__main__":
    create_scheduler(app).start()
