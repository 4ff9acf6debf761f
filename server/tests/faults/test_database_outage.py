"""Cuts the connections to this test process's own database, under a real server process."""

from contextlib import contextmanager

import pytest

from dev.databases import connect_to_server
from hallday.database import POOL_SIZE
from tests.faults.interrupted_writes import create_bookings_during_fault, list_stored_ids, send_body
from tests.support.clients import get_error
from tests.support.factories import post_booking


@pytest.fixture
def cut_connections(client, services, server, database):
    def terminate_backends():
        database.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = current_user"
            " AND pid <> pg_backend_pid()"
        )

    yield terminate_backends
    # Leave no dead connection in a pool for the next test to find.
    client.portal.call(services.engine.dispose)
    wait_until_healthy(server)


@pytest.fixture
def member(owner, server):
    return owner.connect_through(server.http_client)


@contextmanager
def refuse_connections(settings, database):
    with connect_to_server(settings.database_url) as connection:
        connection.execute(f"ALTER DATABASE {database.info.dbname} ALLOW_CONNECTIONS false")
        try:
            yield
        finally:
            connection.execute(f"ALTER DATABASE {database.info.dbname} ALLOW_CONNECTIONS true")


def wait_until_healthy(server):
    """A pooled connection is found dead only when a request uses it."""
    assert any(server.http_client.get("/health").is_success for _ in range(POOL_SIZE + 1))


def test_write_on_a_cut_connection_is_either_stored_or_answered_with_503(
    database, member, cut_connections
):
    results = create_bookings_during_fault(member, cut_connections, fault_count=5)

    assert set(results.status_by_id.values()) == {201, 503}
    assert results.get_acknowledged_ids() <= list_stored_ids(database)


def test_retries_after_cut_connections_add_no_duplicate(database, server, member, cut_connections):
    results = create_bookings_during_fault(member, cut_connections)
    wait_until_healthy(server)

    statuses = {send_body(member, body) for body in results.bodies}

    assert statuses == {201}
    assert list_stored_ids(database) == results.status_by_id.keys()


def test_server_answers_503_during_an_outage_and_then_recovers(
    settings, database, server, member, cut_connections
):
    with refuse_connections(settings, database):
        cut_connections()
        responses = [post_booking(member), member.get("/spaces"), server.http_client.get("/health")]

    assert [get_error(response) for response in responses] == [(503, "service_unavailable")] * 3
    assert post_booking(member).status_code == 201
