"""The production jobs with the tests' clock, and with Redis keys that no other process uses."""

import os

from dev.stand_ins import create_offset_clock
from hallday.jobs.context import JobRunner
from hallday.jobs.logs import configure_job_logging
from hallday.jobs.schedule import create_scheduler
from hallday.jobs.tasks import create_celery_app
from hallday.mail import SmtpMailer
from hallday.settings import Settings
from tests.support.fakes import START_TIME

configure_job_logging()
settings = Settings()
runner = JobRunner(settings, SmtpMailer(settings), create_offset_clock(START_TIME))
app = create_celery_app(runner, key_prefix=os.environ["TEST_KEY_PREFIX"])

if __name__ == "__main__":
    create_scheduler(app).start()
