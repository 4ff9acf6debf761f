import pytest

from tests.support.clients import read_json
from tests.support.factories import add_member, create_booking, list_june_bookings
from tests.support.team import assign_worker, create_worker


@pytest.fixture
def staff(database, owner):
    return add_member(database, owner, "staff")


@pytest.fixture
def worker(owner, staff):
    return create_worker(owner, memberId=staff.member_id)


def list_tasks(member):
    return [assignment["task"] for assignment in read_json(member.get("/assignments"))]


def test_assignment_of_a_linked_member_comes_with_its_booking(owner, staff, worker):
    assignment = assign_worker(owner, create_booking(owner), worker, task="Bar")

    assignments = read_json(owner.get("/assignments", params={"memberId": staff.member_id}))

    assert assignments == [assignment | {"booking": list_june_bookings(owner)[0]}]


def test_assignments_are_ordered_by_start(owner, staff, worker):
    assign_worker(owner, create_booking(owner, "18:00", "20:00"), worker, task="Evening")
    assign_worker(owner, create_booking(owner, "09:00", "11:00"), worker, task="Morning")

    assert list_tasks(staff) == ["Morning", "Evening"]


def test_assignments_of_other_workers_are_omitted(owner, staff, worker):
    booking = create_booking(owner)
    assign_worker(owner, booking, worker, task="Bar")
    assign_worker(owner, booking, create_worker(owner, "Leo"), task="Door")

    assert list_tasks(staff) == ["Bar"]


def test_assignment_is_listed_until_its_booking_ends(owner, staff, worker, clock):
    assign_worker(owner, create_booking(owner, "06:00", "08:00"), worker, task="Ended")
    assign_worker(owner, create_booking(owner, "08:00", "10:00"), worker, task="In progress")

    clock.advance(days=11)

    assert list_tasks(staff) == ["In progress"]


def test_assignment_on_a_cancelled_booking_is_omitted(owner, staff, worker):
    booking = create_booking(owner)
    assign_worker(owner, booking, worker)

    owner.post(f"/bookings/{booking['id']}/cancel", json={"version": 1})

    assert list_tasks(staff) == []
