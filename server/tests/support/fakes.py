"""Stand-ins that the tests hand to `create_app`."""

import re
from datetime import UTC, datetime, timedelta

from hallday.auth.codes import generate_random_code
from hallday.errors import ServiceUnavailableError

START_TIME = datetime(2027, 6, 1, 9, 0, tzinfo=UTC)


class FakeClock:
    now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)

    def reset(self):
        self.now = START_TIME


class FakeCodeGenerator:
    """Returns `fixed_code` when it is set, and otherwise a random code."""

    fixed_code = None

    def __call__(self):
        return self.fixed_code or generate_random_code()

    def reset(self):
        self.fixed_code = None


class RecordingMailer:
    def __init__(self):
        self.reset()

    async def send_mail(self, mail):
        if not self.is_available:
            raise ServiceUnavailableError("The SMTP server did not accept the mail")
        self.sent_mails.append(mail)

    def get_last_code(self):
        return re.search(r"\d{6}", self.sent_mails[-1].body).group()

    def reset(self):
        self.sent_mails = []
        self.is_available = True
