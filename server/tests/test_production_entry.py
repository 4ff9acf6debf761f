import re

import pytest
from pydantic import ValidationError

from hallday.settings import Settings
from tests.support.clients import get_error
from tests.support.processes import run_server_process

EMAIL = "jo@example.com"


@pytest.fixture(scope="module")
def production_client(settings):
    with run_server_process(settings, app="hallday.main:app") as server:
        yield server.http_client


def test_code_delivered_over_smtp_signs_the_user_in(production_client, smtp_inbox):
    production_client.post("/auth/code", json={"email": EMAIL})
    code = re.search(r"\d{6}", smtp_inbox.wait_for_message().get_content()).group()

    response = production_client.post("/auth/verify", json={"email": EMAIL, "code": code})

    assert response.status_code == 200


def test_unreachable_smtp_server_returns_503(production_client):
    response = production_client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (503, "service_unavailable")


def test_short_secret_key_is_refused():
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url="postgresql://localhost/x", secret_key="short", smtp_host="localhost")
