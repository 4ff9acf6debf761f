import pytest

from tests.support.factories import JUNE, create_booking, get_revision


@pytest.mark.parametrize(
    ("path", "parameters"),
    [("/bookings", JUNE), ("/snapshot", {}), ("/exports", {"format": "csv", **JUNE})],
)
def test_large_response_is_compressed(owner, path, parameters):
    create_booking(owner, notes="Round tables. " * 700)

    response = owner.get(path, params=parameters, headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert int(response.headers["Content-Length"]) < len(response.content) / 5


def test_poll_without_changes_is_under_300_bytes(owner):
    create_booking(owner)

    response = owner.get("/changes", params={"since": get_revision(owner)})

    assert response.status_code == 200
    assert len(response.content) < 300
