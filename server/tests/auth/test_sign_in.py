from functools import partial

import pytest

from tests.support.clients import UserClient, get_error, read_json
from tests.support.factories import sign_in_with_code
from tests.support.processes import run_simultaneously

EMAIL = "jo@example.com"
CODE = "004271"
WRONG_CODE = "999999"


@pytest.fixture(autouse=True)
def fix_code(services):
    services.generate_code.fixed_code = CODE


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code=CODE, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def test_first_sign_in_creates_an_account_without_memberships(client):
    profile = read_json(sign_in_with_code(client, EMAIL).get("/me"))

    assert (profile["email"], profile["displayName"], profile["memberships"]) == (EMAIL, "", [])


def test_code_response_is_identical_for_known_and_unknown_addresses(client):
    sign_in_with_code(client, EMAIL)

    responses = [request_code(client, email) for email in (EMAIL, "unknown@example.com")]

    assert [(response.status_code, response.text) for response in responses] == [(202, "")] * 2


def test_code_keeps_its_leading_zeros(client, mailer):
    request_code(client)

    assert mailer.get_last_code() == "004271"
    assert verify_code(client, "004271").status_code == 200


def test_code_is_stored_hashed(client, database):
    request_code(client)

    [code_hash] = database.execute("SELECT code_hash FROM sign_in_code").fetchone()
    assert code_hash.startswith("$pbkdf2-sha256$")
    assert CODE not in code_hash


def test_code_works_once_among_simultaneous_attempts(client):
    request_code(client)

    responses = run_simultaneously([partial(verify_code, client)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(client, clock, elapsed_seconds, expected_status):
    request_code(client)
    clock.advance(seconds=elapsed_seconds)

    assert verify_code(client).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, wrong_attempt_count, expected_status):
    request_code(client)
    for _ in range(wrong_attempt_count):
        verify_code(client, WRONG_CODE)

    assert verify_code(client).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, services):
    request_code(client)
    services.generate_code.fixed_code = "111111"
    request_code(client)

    assert get_error(verify_code(client, CODE)) == (400, "invalid_code")


def test_email_letter_case_maps_to_one_account(client):
    first_account = sign_in_with_code(client, "Owner@Example.com")
    request_code(client, "Owner@Example.com")

    token = read_json(verify_code(client, email="owner@example.com"))["token"]

    assert read_json(UserClient(client, token).get("/me")) == read_json(first_account.get("/me"))


def test_email_letter_case_shares_one_attempt_counter(client):
    request_code(client, "Owner@Example.com")
    for local_part in ("owner", "Owner", "OWNER", "oWner", "owneR"):
        verify_code(client, WRONG_CODE, f"{local_part}@example.com")

    assert verify_code(client, email="owner@example.com").status_code == 400


def test_failed_mail_returns_503(client, mailer):
    mailer.is_available = False

    assert get_error(request_code(client)) == (503, "service_unavailable")


def test_failed_mail_keeps_the_previous_code_valid(client, mailer, services):
    request_code(client)
    mailer.is_available = False
    services.generate_code.fixed_code = "111111"
    request_code(client)

    assert verify_code(client, CODE).status_code == 200
