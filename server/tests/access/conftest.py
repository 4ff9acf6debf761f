from functools import cache

import pytest

from tests.access.checkpoint import Checkpoint
from tests.access.scenario import create_scenario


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
