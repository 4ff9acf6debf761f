"""Each test process has its own migrated database, which is emptied before every test."""

from functools import cache
from uuid import uuid4

import psycopg
import pytest
from fastapi.testclient import TestClient
from redis import Redis

from dev.databases import connect_to_server, create_temporary_database, migrate_database
from dev.stand_ins import load_dev_settings
from hallday.app import create_app
from hallday.models import metadata
from hallday.settings import Settings
from tests.access.checkpoint import Checkpoint
from tests.access.scenario import create_scenario
from tests.support.factories import create_workspace, sign_in
from tests.support.fakes import FakeClock, FakeCodeGenerator, RecordingMailer
from tests.support.processes import find_free_port, run_server_process, run_smtp_server


def pytest_sessionstart():
    try:
        connect_to_server(load_dev_settings().database_url).close()
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    dev_settings = load_dev_settings()
    with create_temporary_database(dev_settings.database_url) as database_url:
        migrate_database(database_url)
        yield Settings(
            _env_file=None,
            database_url=database_url,
            secret_key="test-key-of-at-least-thirty-two-characters",
            smtp_host="127.0.0.1",
            smtp_port=find_free_port(),
            smtp_security="none",
            redis_url=dev_settings.redis_url,
            upload_directory=tmp_path_factory.mktemp("uploads"),
        )


@pytest.fixture(scope="session")
def database(settings):
    """A direct connection, for state that the API does not expose."""
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture(scope="session")
def shared_client(settings):
    app = create_app(settings, RecordingMailer(), FakeCodeGenerator(), FakeClock())
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def services(shared_client, database):
    tables = reversed(metadata.sorted_tables)
    database.execute("; ".join(f"DELETE FROM {table.name}" for table in tables))
    app_services = shared_client.app.state.services
    for fake in (app_services.mailer, app_services.generate_code, app_services.get_current_time):
        fake.reset()
    return app_services


@pytest.fixture
def client(shared_client, services):
    return shared_client


@pytest.fixture
def clock(services):
    return services.get_current_time


@pytest.fixture
def mailer(services):
    return services.mailer


@pytest.fixture
def owner(client):
    """The owner of a UTC workspace with the spaces Main and Garden."""
    return create_workspace(sign_in(client))


@pytest.fixture
def other_owner(client):
    """The owner of an unrelated workspace."""
    return create_workspace(sign_in(client), name="Other Venue")


@pytest.fixture(scope="module")
def server_processes(settings):
    with run_server_process(settings) as first, run_server_process(settings) as second:
        yield [first, second]


@pytest.fixture
def smtp_inbox(settings):
    with run_smtp_server(settings.smtp_port) as inbox:
        yield inbox


@pytest.fixture
def key_prefix(settings):
    prefix = f"hallday-test-{uuid4().hex}:"
    with Redis.from_url(settings.redis_url) as redis:
        redis.ping()
        yield prefix
        for key in redis.scan_iter(f"{prefix}*"):
            redis.delete(key)


@pytest.fixture(scope="session")
def create_scenario_once(shared_client, database, settings, tmp_path_factory):
    """Defers the creation to the first test, when the database has been emptied."""

    @cache
    def create_with_checkpoint():
        scenario = create_scenario(shared_client, database)
        backup_directory = tmp_path_factory.mktemp("backup")
        return scenario, Checkpoint(database, settings.upload_directory, backup_directory)

    return create_with_checkpoint


@pytest.fixture
def checkpoint(client, create_scenario_once):
    _, checkpoint = create_scenario_once()
    return checkpoint


@pytest.fixture
def scenario(checkpoint, create_scenario_once):
    checkpoint.restore_state()
    scenario, _ = create_scenario_once()
    return scenario
