from concurrent.futures import ThreadPoolExecutor

from tests.support.clients import get_error
from tests.support.factories import sign_in
from tests.support.team import create_invite_code, post_join

# No generated code contains a zero.
WRONG_CODE = "000000"


def submit_wrong_codes(account, count):
    return [post_join(account, WRONG_CODE).status_code for _ in range(count)]


def test_ten_wrong_codes_block_even_a_valid_one(client, owner):
    account = sign_in(client)
    submit_wrong_codes(account, 10)

    response = post_join(account, create_invite_code(owner))

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "3600"


def test_limit_ends_after_an_hour(client, clock, owner):
    account = sign_in(client)
    submit_wrong_codes(account, 11)
    clock.advance(hours=1)

    assert post_join(account, create_invite_code(owner)).status_code == 200


def test_valid_code_neither_counts_nor_resets_the_count(client, owner):
    account = sign_in(client)
    submit_wrong_codes(account, 9)
    post_join(account, create_invite_code(owner)).raise_for_status()

    assert submit_wrong_codes(account, 2) == [404, 429]


def test_ip_address_gets_fifty_wrong_codes_an_hour_across_users(client):
    statuses = [status for _ in range(6) for status in submit_wrong_codes(sign_in(client), 9)]

    assert statuses == [404] * 50 + [429] * 4


def test_simultaneous_wrong_codes_do_not_pass_the_limit(client):
    account = sign_in(client)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: post_join(account, WRONG_CODE), range(14)))

    assert sorted(response.status_code for response in responses) == [404] * 10 + [429] * 4
