from fastapi.testclient import TestClient

from hallday.app import create_app
from tests.support.clients import get_error, get_invalid_fields
from tests.support.fakes import FakeCodeGenerator, RecordingMailer
from tests.support.processes import find_free_port

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_route_returns_the_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_malformed_json_names_the_body(client):
    response = client.post("/auth/code", content="{", headers=JSON_HEADERS)

    assert get_invalid_fields(response) == ["body"]


def test_oversized_body_is_refused_with_the_limit(client):
    response = client.post("/auth/code", json={"email": "x" * 256 * 1024})

    assert get_error(response) == (413, "payload_too_large")
    assert "256 KiB" in response.json()["message"]


def test_oversized_body_without_content_length_is_refused(client):
    chunks = (b" " * 1024 for _ in range(257))

    response = client.post("/auth/code", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_unreachable_database_returns_503(settings):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/hallday"
    unreachable_settings = settings.model_copy(update={"database_url": database_url})

    with TestClient(
        create_app(unreachable_settings, RecordingMailer(), FakeCodeGenerator())
    ) as client:
        assert get_error(client.get("/health")) == (503, "service_unavailable")
