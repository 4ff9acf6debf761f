import pytest

from tests.support.processes import run_server_process


@pytest.fixture(scope="module")
def server(settings):
    with run_server_process(settings) as process:
        yield process
