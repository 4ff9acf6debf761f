import pytest

from tests.support.clients import get_error, get_invalid_fields, read_json
from tests.support.factories import create_booking, get_changes, get_revision, list_june_bookings
from tests.support.team import assign_worker, create_worker


@pytest.fixture
def booking(owner):
    return create_booking(owner)


@pytest.fixture
def dana(owner):
    return create_worker(owner, "Dana")


@pytest.fixture
def leo(owner):
    return create_worker(owner, "Leo")


def build_path(assignment):
    return f"/bookings/{assignment['bookingId']}/assignments/{assignment['id']}"


def put_assignments(member, booking, *workers_and_tasks):
    items = [{"workerId": worker["id"], "task": task} for worker, task in workers_and_tasks]
    return member.request(
        "PUT", f"/bookings/{booking['id']}/assignments", json={"assignments": items}
    )


def list_assignment_history(member, booking):
    """Return the entries after "created", oldest first, as `(action, {field: (old, new)})`."""
    entries = read_json(member.get(f"/bookings/{booking['id']}/history"))[:-1]
    return [
        (
            entry["action"],
            {item["field"]: (item["oldValue"], item["newValue"]) for item in entry["changes"]},
        )
        for entry in reversed(entries)
    ]


def test_assignment_reaches_sync_without_a_new_booking_version(owner, booking, dana):
    revision = get_revision(owner)

    assignment = assign_worker(owner, booking, dana, task="Bar")

    [changed] = get_changes(owner, revision)["bookings"]
    assert (changed["assignments"], changed["version"]) == ([assignment], 1)


def test_worker_may_be_assigned_to_overlapping_bookings(owner, booking, dana):
    assign_worker(owner, booking, dana)
    overlapping = create_booking(owner, spaceId=owner.space_ids[1])

    assert assign_worker(owner, overlapping, dana)["bookingId"] == overlapping["id"]


@pytest.mark.parametrize("fields", [{}, {"task": "Bar"}])
def test_repeated_assignment_changes_nothing(owner, booking, dana, fields):
    assignment = assign_worker(owner, booking, dana, task="Bar")

    assert assign_worker(owner, booking, dana, **fields) == assignment
    assert len(list_assignment_history(owner, booking)) == 1


@pytest.mark.parametrize("task", [None, "  "])
def test_null_or_blank_task_clears_the_task(owner, booking, dana, task):
    assignment = assign_worker(owner, booking, dana, task="Bar")

    assert read_json(owner.patch(build_path(assignment), json={"task": task}))["task"] is None


def test_new_worker_takes_over_the_task(owner, booking, dana, leo):
    assignment = assign_worker(owner, booking, dana, task="Bar")

    owner.patch(build_path(assignment), json={"workerId": leo["id"]})

    assert list_june_bookings(owner)[0]["assignments"] == [assignment | {"workerId": leo["id"]}]


def test_change_to_an_already_assigned_worker_is_refused(owner, booking, dana, leo):
    assignment = assign_worker(owner, booking, dana)
    assign_worker(owner, booking, leo)

    response = owner.patch(build_path(assignment), json={"workerId": leo["id"]})

    assert get_invalid_fields(response) == ["workerId"]


def test_deleted_assignment_reaches_sync(owner, booking, dana):
    assignment = assign_worker(owner, booking, dana)
    revision = get_revision(owner)

    owner.delete(build_path(assignment))

    [changed] = get_changes(owner, revision)["bookings"]
    assert changed["assignments"] == []


def test_assignment_is_not_found_under_another_booking(owner, booking, dana):
    assignment = assign_worker(owner, booking, dana)
    other_booking = create_booking(owner, "18:00", "20:00")

    response = owner.delete(build_path(assignment | {"bookingId": other_booking["id"]}))

    assert get_error(response) == (404, "not_found")


def test_history_names_the_worker_and_the_task(owner, booking, dana):
    assignment = assign_worker(owner, booking, dana, task="Bar")
    owner.patch(build_path(assignment), json={"task": "Door"})
    owner.delete(build_path(assignment))

    assert list_assignment_history(owner, booking) == [
        ("worker_assigned", {"worker": (None, "Dana"), "task": (None, "Bar")}),
        ("task_changed", {"worker": ("Dana", "Dana"), "task": ("Bar", "Door")}),
        ("worker_unassigned", {"worker": ("Dana", None)}),
    ]


def test_put_replaces_the_whole_list(owner, booking, dana, leo):
    assign_worker(owner, booking, dana)

    put_assignments(owner, booking, (leo, "Door"))

    [assignment] = list_june_bookings(owner)[0]["assignments"]
    assert (assignment["workerId"], assignment["task"]) == (leo["id"], "Door")


def test_put_returns_the_booking_as_it_is_stored(owner, booking, dana, leo):
    response = put_assignments(owner, booking, (dana, "Bar"), (leo, None))

    assert [read_json(response)] == list_june_bookings(owner)


def test_put_records_only_the_differences(owner, booking, dana, leo):
    assign_worker(owner, booking, dana, task="Bar")

    put_assignments(owner, booking, (dana, "Bar"), (leo, None))

    assert list_assignment_history(owner, booking)[1:] == [
        ("worker_assigned", {"worker": (None, "Leo")})
    ]


def test_put_refuses_a_worker_who_is_listed_twice(owner, booking, dana):
    response = put_assignments(owner, booking, (dana, "Bar"), (dana, "Door"))

    assert get_invalid_fields(response) == ["assignments.1.workerId"]


def test_put_with_a_deleted_worker_writes_nothing(owner, booking, dana, leo):
    owner.delete(f"/workers/{leo['id']}")

    response = put_assignments(owner, booking, (dana, None), (leo, None))

    assert get_invalid_fields(response) == ["assignments.1.workerId"]
    assert list_june_bookings(owner) == [booking]
