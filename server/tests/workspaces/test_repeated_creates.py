from uuid import uuid4

import pytest

from tests.support.clients import get_invalid_fields, read_json
from tests.support.factories import create_booking, post_booking

PATHS = ["/spaces", "/workers", "/event-types"]


@pytest.fixture
def body():
    return {"id": str(uuid4()), "name": "Terrace"}


@pytest.mark.parametrize("path", PATHS)
def test_repeated_create_returns_the_stored_row(owner, path, body):
    first = read_json(owner.post(path, json=body))

    second = read_json(owner.post(path, json=body))

    assert second == first
    assert [row for row in read_json(owner.get(path)) if row["name"] == "Terrace"] == [first]


@pytest.mark.parametrize("path", PATHS)
def test_id_of_another_kind_of_row_is_refused(owner, path, body):
    response = owner.post(path, json=body | {"id": create_booking(owner)["id"]})

    assert get_invalid_fields(response) == ["id"]


@pytest.mark.parametrize("path", ["/workers", "/event-types"])
def test_late_retry_does_not_recreate_a_deleted_row(owner, path, body):
    owner.post(path, json=body)
    owner.delete(f"{path}/{body['id']}")

    assert get_invalid_fields(owner.post(path, json=body)) == ["id"]


def test_booking_cannot_take_the_id_of_a_worker(owner, body):
    read_json(owner.post("/workers", json=body))

    assert get_invalid_fields(post_booking(owner, id=body["id"])) == ["id"]


def test_booking_cannot_take_the_id_of_a_deleted_worker(owner, body):
    owner.post("/workers", json=body)
    owner.delete(f"/workers/{body['id']}").raise_for_status()

    assert get_invalid_fields(post_booking(owner, id=body["id"])) == ["id"]
