import re

from tests.support.clients import get_error, get_invalid_fields, read_json
from tests.support.factories import sign_in
from tests.support.team import create_invite_code, post_invite, post_join


def test_invite_expires_after_seven_days(owner):
    assert read_json(post_invite(owner))["expiresAt"] == "2027-06-08T09:00:00Z"


def test_codes_have_six_characters_and_no_look_alikes(owner):
    codes = [create_invite_code(owner) for _ in range(20)]

    assert [code for code in codes if not re.fullmatch("[A-HJKMNP-Z2-9]{6}", code)] == []


def test_code_that_is_in_use_is_generated_again(owner, other_owner, monkeypatch):
    codes = iter(["AAAAAA", "AAAAAA", "BBBBBB"])
    monkeypatch.setattr("hallday.invites.service.generate_invite_code", lambda: next(codes))
    create_invite_code(other_owner)

    assert create_invite_code(owner) == "BBBBBB"


def test_invite_for_the_owner_role_is_refused(owner):
    assert get_invalid_fields(post_invite(owner, "owner")) == ["role"]


def test_list_holds_only_the_open_invites_of_the_workspace(client, clock, owner, other_owner):
    create_invite_code(owner)
    clock.advance(days=7)
    post_join(sign_in(client), create_invite_code(owner))
    create_invite_code(other_owner)
    open_invite = read_json(post_invite(owner))

    assert read_json(owner.get("/invites")) == [open_invite]


def test_revoked_code_no_longer_works(client, owner):
    code = create_invite_code(owner)

    owner.delete(f"/invites/{code}")

    assert get_error(post_join(sign_in(client), code)) == (404, "invite_not_found")


def test_revoking_a_used_code_reports_its_use(client, owner):
    code = create_invite_code(owner)
    post_join(sign_in(client), code)

    assert get_error(owner.delete(f"/invites/{code}")) == (410, "invite_used")
