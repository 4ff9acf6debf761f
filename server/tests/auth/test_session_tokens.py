import jwt
import pytest

from tests.support.clients import UserClient, get_error
from tests.support.factories import sign_in


def test_missing_token_returns_401(client):
    assert get_error(client.get("/me")) == (401, "unauthorized")


def test_token_signed_with_another_key_returns_401(client):
    claims = jwt.decode(sign_in(client).token, options={"verify_signature": False})
    token = jwt.encode(
        claims, jwt.Key.load("another-key-of-at-least-thirty-two-characters", "HS256")
    )

    assert get_error(UserClient(client, token).get("/me")) == (401, "unauthorized")


def test_sign_out_revokes_only_the_token_that_sent_it(client):
    phone, tablet = sign_in(client, "jo@example.com"), sign_in(client, "jo@example.com")

    phone.post("/auth/sign-out")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(89, 200), (90, 401)])
def test_token_expires_after_ninety_days(client, clock, elapsed_days, expected_status):
    account = sign_in(client)
    clock.advance(days=elapsed_days)

    assert account.get("/me").status_code == expected_status
