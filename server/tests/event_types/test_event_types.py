import pytest

from tests.support.clients import get_invalid_fields, read_json
from tests.support.factories import create_booking, get_changes


@pytest.fixture
def event_type(owner):
    return read_json(owner.post("/event-types", json={"name": "Christening"}))


def test_new_event_type_is_listed_by_name(owner, event_type):
    assert read_json(owner.get("/event-types"))[2] == event_type


def test_blank_name_is_refused(owner):
    assert get_invalid_fields(owner.post("/event-types", json={"name": " "})) == ["name"]


def test_new_name_reaches_sync(owner, event_type):
    owner.patch(f"/event-types/{event_type['id']}", json={"name": "Baptism"})

    [changed] = get_changes(owner, event_type["revision"])["eventTypes"]
    assert (changed["id"], changed["name"]) == (event_type["id"], "Baptism")


def test_deletion_reaches_sync_as_a_deleted_id(owner, event_type):
    owner.delete(f"/event-types/{event_type['id']}")

    assert get_changes(owner, event_type["revision"])["deletedIds"] == [event_type["id"]]


def test_deletion_clears_the_type_of_bookings_and_keeps_their_version(owner, event_type):
    revision = create_booking(owner, eventTypeId=event_type["id"])["revision"]

    owner.delete(f"/event-types/{event_type['id']}")

    [booking] = get_changes(owner, revision)["bookings"]
    assert (booking["eventTypeId"], booking["version"]) == (None, 1)
