"""Production entry point: `uvicorn hallday.main:app`."""

from hallday.app import create_app
from hallday.auth.codes import generate_random_code
from hallday.logs.configuration import configure_api_logging
from hallday.mail import SmtpMailer
from hallday.settings import Settings

configure_api_logging()
settings = Settings()
app = create_app(settings, SmtpMailer(settings), generate_random_code)
