import pytest

from hallday.jobs.context import JobRunner


@pytest.fixture
def run_job(settings, mailer, clock):
    return JobRunner(settings, mailer, clock).run_job
