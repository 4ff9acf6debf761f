import pytest

from tests.support.factories import create_booking


@pytest.fixture
def booking(owner):
    return create_booking(owner)
