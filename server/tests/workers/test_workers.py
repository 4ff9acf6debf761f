from tests.support.clients import get_invalid_fields, read_json
from tests.support.factories import add_member, create_booking, get_changes, get_revision
from tests.support.team import assign_worker, create_worker, remove_member


def test_workers_are_listed_by_name_in_any_letter_case(owner):
    for name in ("Zoe", "amir", "Dana"):
        create_worker(owner, name)

    names = [worker["name"] for worker in read_json(owner.get("/workers"))]

    assert names == ["amir", "Dana", "Zoe"]


def test_edit_clears_null_fields_and_keeps_omitted_ones(owner):
    worker = create_worker(owner, roleLabel="Host", phone="+447700900123", memberId=owner.member_id)
    changes = {"phone": None, "memberId": None}

    owner.patch(f"/workers/{worker['id']}", json=changes)

    expected = worker | changes | {"revision": worker["revision"] + 1}
    assert get_changes(owner, worker["revision"])["workers"] == [expected]


def test_worker_cannot_be_linked_to_a_removed_member(database, owner):
    staff = add_member(database, owner, "staff")
    remove_member(owner, staff)

    response = owner.post("/workers", json={"name": "Dana Kim", "memberId": staff.member_id})

    assert get_invalid_fields(response) == ["memberId"]


def test_deletion_reaches_sync_as_a_deleted_id(owner):
    worker = create_worker(owner)

    owner.delete(f"/workers/{worker['id']}")

    assert get_changes(owner, worker["revision"])["deletedIds"] == [worker["id"]]


def test_deletion_removes_assignments_and_keeps_the_booking_version(owner):
    worker = create_worker(owner)
    assign_worker(owner, create_booking(owner), worker)
    create_booking(owner, "18:00", "20:00")
    revision = get_revision(owner)

    owner.delete(f"/workers/{worker['id']}")

    [booking] = get_changes(owner, revision)["bookings"]
    assert (booking["assignments"], booking["version"]) == ([], 1)


def test_deletion_is_recorded_in_the_history_of_an_upcoming_booking(owner):
    booking, worker = create_booking(owner), create_worker(owner)
    assign_worker(owner, booking, worker)

    owner.delete(f"/workers/{worker['id']}")

    entry = read_json(owner.get(f"/bookings/{booking['id']}/history"))[0]
    assert (entry["action"], entry["changes"][0]["oldValue"]) == ("worker_unassigned", "Dana Kim")
