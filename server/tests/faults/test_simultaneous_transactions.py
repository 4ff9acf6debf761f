"""A request that waits for another transaction, whose commit then makes the request invalid."""

from concurrent.futures import ThreadPoolExecutor, wait
from uuid import uuid4

import psycopg
import pytest

from hallday.database import create_engine, create_session
from hallday.workspaces.context import lock_workspace
from tests.support.clients import get_error, get_invalid_fields
from tests.support.factories import build_workspace_body, post_booking, sign_in
from tests.support.reminders import post_reminder
from tests.support.team import create_invite_code, post_join

DELETE_ACCOUNT = "DELETE FROM user_account WHERE email = 'jo@example.com'"
SELECT_BLOCKED_BACKEND = "SELECT pid FROM pg_stat_activity WHERE %s = ANY(pg_blocking_pids(pid))"


@pytest.fixture
def send_during(settings, database):
    def send_request_during_statement(statement, send_request):
        with ThreadPoolExecutor(1) as executor, psycopg.connect(settings.database_url) as other:
            other.execute(statement)
            future = executor.submit(send_request)
            while wait([future], timeout=0.01).not_done:
                if database.execute(SELECT_BLOCKED_BACKEND, [other.info.backend_pid]).fetchone():
                    other.commit()
            return future.result()

    return send_request_during_statement


@pytest.fixture
def account(client):
    return sign_in(client, "jo@example.com")


def test_profile_edit_during_account_deletion_is_unauthorized(account, send_during):
    response = send_during(DELETE_ACCOUNT, lambda: account.patch("/me", json={"displayName": "Jo"}))

    assert get_error(response) == (401, "unauthorized")


def test_new_workspace_during_account_deletion_is_unauthorized(account, send_during):
    body = build_workspace_body()

    response = send_during(DELETE_ACCOUNT, lambda: account.post("/workspaces", json=body))

    assert get_error(response) == (401, "unauthorized")


def test_join_during_account_deletion_is_unauthorized(owner, account, send_during):
    code = create_invite_code(owner)

    response = send_during(DELETE_ACCOUNT, lambda: post_join(account, code))

    assert get_error(response) == (401, "unauthorized")


def test_new_reminder_during_account_deletion_is_unauthorized(owner, send_during):
    statement = "DELETE FROM workspace; DELETE FROM user_account"

    assert get_error(send_during(statement, lambda: post_reminder(owner))) == (401, "unauthorized")


def test_new_reminder_during_workspace_deletion_finds_no_workspace(owner, send_during):
    response = send_during("DELETE FROM workspace", lambda: post_reminder(owner))

    assert get_error(response) == (404, "workspace_not_found")


def test_id_that_another_workspace_is_inserting_is_refused(owner, other_owner, send_during):
    body = {"id": str(uuid4()), "name": "Gala"}
    statement = (
        f"INSERT INTO event_type VALUES ('{body['id']}', '{other_owner.workspace_id}', 1, '')"
    )

    response = send_during(statement, lambda: owner.post("/event-types", json=body))

    assert get_invalid_fields(response) == ["id"]


def test_unresponsive_server_loses_the_workspace_lock(settings, client, owner, monkeypatch):
    monkeypatch.setattr("hallday.database.IDLE_TRANSACTION_TIMEOUT", "1s")
    engine = create_engine(settings.database_url)
    session = create_session(engine)
    client.portal.call(lock_workspace, session, owner.workspace_id)

    response = post_booking(owner)

    client.portal.call(session.invalidate)
    assert response.status_code == 201
