"""The production app with the tests' clock, so that tokens are valid across processes."""

from dev.stand_ins import create_offset_clock
from hallday.app import create_app
from hallday.auth.codes import generate_random_code
from hallday.logs.configuration import configure_api_logging
from hallday.mail import SmtpMailer
from hallday.settings import Settings
from tests.support.fakes import START_TIME

configure_api_logging()
settings = Settings()
app = create_app(
    settings, SmtpMailer(settings), generate_random_code, create_offset_clock(START_TIME)
)
