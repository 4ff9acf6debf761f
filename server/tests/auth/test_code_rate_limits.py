import pytest

from hallday.rate_limits.dependencies import get_client_address
from tests.support.clients import get_error


@pytest.fixture
def request_code(client):
    def send_request(email="jo@example.com", client_address="client-a"):
        client.app.dependency_overrides[get_client_address] = lambda: client_address
        return client.post("/auth/code", json={"email": email})

    yield send_request
    client.app.dependency_overrides.clear()


def test_sixth_code_in_an_hour_is_refused_with_retry_after(request_code, clock):
    for _ in range(5):
        request_code()
    clock.advance(minutes=10)

    response = request_code()

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "3000"


def test_one_ip_address_cannot_lock_an_email_out_for_others(request_code):
    for _ in range(40):
        request_code(client_address="client-a")

    assert request_code(client_address="client-b").status_code == 202


def test_eleventh_code_in_a_day_from_one_ip_address_is_refused(request_code, clock):
    statuses = []
    for _ in range(11):
        statuses.append(request_code().status_code)
        clock.advance(hours=1)

    assert statuses == [202] * 10 + [429]


def test_email_gets_thirty_codes_a_day_across_ip_addresses(request_code):
    statuses = [request_code(client_address=f"client-{index}").status_code for index in range(31)]

    assert statuses == [202] * 30 + [429]


def test_ip_address_gets_one_hundred_codes_an_hour_across_emails(request_code):
    statuses = [request_code(f"user{index}@example.com").status_code for index in range(101)]

    assert statuses == [202] * 100 + [429]


def test_failed_mail_does_not_count_against_the_limit(request_code, mailer):
    mailer.is_available = False
    for _ in range(5):
        request_code()
    mailer.is_available = True

    assert request_code().status_code == 202
