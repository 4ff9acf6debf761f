from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from hallday.database import create_session
from hallday.invites.cleanup import delete_old_invites
from hallday.rate_limits.dependencies import get_client_address
from tests.support.clients import get_error, get_invalid_fields, read_json
from tests.support.factories import add_member, get_changes, get_revision, sign_in
from tests.support.team import create_invite_code, post_join, post_transfer, remove_member


@pytest.fixture
def account(client):
    return sign_in(client)


async def run_invite_cleanup(services):
    async with create_session(services.engine) as session:
        await delete_old_invites(session, services.get_current_time())
        await session.commit()


@pytest.mark.parametrize(("role", "is_permitted"), [("staff", False), ("manager", True)])
def test_member_gets_the_role_of_the_invite(owner, account, role, is_permitted):
    member = read_json(post_join(account, create_invite_code(owner, role)))

    assert (member["workspaceId"], member["role"]) == (owner.workspace_id, role)
    assert (member["canBook"], member["canEditPayments"]) == (is_permitted, is_permitted)


def test_new_member_reaches_teammates_through_sync(owner, account):
    code = create_invite_code(owner)
    revision = get_revision(owner)

    member = read_json(post_join(account, code))

    assert get_changes(owner, revision)["members"] == [member]


@pytest.mark.parametrize(
    "text", ["abc234", " ABC 234\n", "aBc-234", "\u200eABC\u00a0234", "ＡＢＣ２３４"]
)
def test_code_is_accepted_as_typed_or_pasted(owner, account, monkeypatch, text):
    monkeypatch.setattr("hallday.invites.service.generate_invite_code", lambda: "ABC234")
    create_invite_code(owner)

    assert post_join(account, text).status_code == 200


@pytest.mark.parametrize("text", ["", "ABC23", "ABC2345", "ABC\x00234"])
def test_malformed_code_names_the_field(account, text):
    assert get_invalid_fields(post_join(account, text)) == ["code"]


def test_unknown_code_is_reported_as_unknown(account):
    assert get_error(post_join(account, "ABC234")) == (404, "invite_not_found")


def test_expired_code_is_reported_as_expired(owner, account, clock):
    code = create_invite_code(owner)
    clock.advance(days=7)

    assert get_error(post_join(account, code)) == (410, "invite_expired")


def test_used_code_is_reported_as_used(client, owner, account):
    code = create_invite_code(owner)
    post_join(sign_in(client), code)

    assert get_error(post_join(account, code)) == (410, "invite_used")


def test_refused_join_does_not_advance_the_revision(owner, account, clock):
    code = create_invite_code(owner)
    clock.advance(days=7)
    revision = get_revision(owner)

    post_join(account, code)

    assert get_revision(owner) == revision


@pytest.mark.parametrize(
    ("days_after_expiry", "expected_code"), [(29, "invite_expired"), (30, "invite_not_found")]
)
def test_cleanup_keeps_an_invite_for_thirty_days_after_expiry(
    client, services, clock, owner, account, days_after_expiry, expected_code
):
    code = create_invite_code(owner)
    clock.advance(days=7 + days_after_expiry)

    client.portal.call(run_invite_cleanup, services)

    assert post_join(account, code).json()["code"] == expected_code


def test_one_of_several_simultaneous_joins_succeeds(client, owner, monkeypatch):
    # Joins from one IP address would queue on its rate limit counter and never race.
    monkeypatch.setitem(client.app.dependency_overrides, get_client_address, lambda: uuid4().hex)
    code = create_invite_code(owner)
    accounts = [sign_in(client) for _ in range(5)]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda account: post_join(account, code), accounts))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410, 410]
    assert len(read_json(owner.get("/members"))) == 2


def test_retried_join_returns_the_same_member(owner, account):
    code = create_invite_code(owner)
    member = read_json(post_join(account, code))

    assert read_json(post_join(account, code)) == member


def test_active_member_keeps_their_role(owner):
    assert read_json(post_join(owner.account, create_invite_code(owner)))["role"] == "owner"


def test_active_member_does_not_use_the_code_up(owner, account):
    code = create_invite_code(owner)
    post_join(owner.account, code).raise_for_status()

    assert post_join(account, code).status_code == 200


def test_removed_member_rejoins_with_their_id_and_the_new_role(database, owner):
    manager = add_member(database, owner, "manager", can_book=True)
    remove_member(owner, manager)

    member = read_json(post_join(manager.account, create_invite_code(owner, "staff")))

    assert (member["id"], member["status"]) == (manager.member_id, "active")
    assert (member["role"], member["canBook"]) == ("staff", False)


def test_removed_member_cannot_rejoin_with_their_old_code(owner, account):
    code = create_invite_code(owner)
    member = read_json(post_join(account, code))
    owner.delete(f"/members/{member['id']}")

    assert get_error(post_join(account, code)) == (410, "invite_used")


def test_removed_former_owner_cannot_rejoin_with_a_code_that_they_created(database, owner):
    code = create_invite_code(owner, "manager")
    new_owner = add_member(database, owner, "manager")
    post_transfer(owner, new_owner)
    remove_member(new_owner, owner)

    assert get_error(post_join(owner.account, code)) == (404, "invite_not_found")
