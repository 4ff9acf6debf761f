import json
from uuid import uuid4

import pytest

from tests.support.clients import get_error, get_invalid_fields, read_json
from tests.support.factories import (
    add_member,
    build_booking_body,
    build_instant,
    create_booking,
    get_revision,
    list_june_bookings,
    post_booking,
)


def test_new_booking_is_pending_and_unpaid(owner):
    booking = create_booking(owner)

    assert (booking["status"], booking["paymentStatus"], booking["version"]) == (
        "pending",
        "unpaid",
        1,
    )


def test_create_get_and_list_return_the_same_booking(owner):
    booking = create_booking(owner, totalPrice="200.5", notes="Nut-free")

    assert read_json(owner.get(f"/bookings/{booking['id']}")) == booking
    assert list_june_bookings(owner) == [booking]


def test_instants_are_returned_in_utc(owner):
    booking = create_booking(owner, start="2027-06-12T10:00:00+05:45")

    assert booking["start"] == "2027-06-12T04:15:00Z"


def test_creation_is_recorded_in_the_history(owner):
    booking = create_booking(owner)

    [entry] = read_json(owner.get(f"/bookings/{booking['id']}/history"))

    assert (entry["action"], entry["memberId"], entry["at"]) == (
        "created",
        owner.member_id,
        "2027-06-01T09:00:00Z",
    )


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("end", build_instant("14:00")),
        ("end", build_instant("13:00")),
        ("end", build_instant("14:15", "2027-07-13")),
        ("start", build_instant("14:10")),
        ("start", "2027-06-12T14:00:00"),
        ("start", build_instant("14:00", "1999-12-31")),
        ("end", build_instant("14:00", "2101-01-01")),
        ("guestCount", 0),
        ("guestCount", 10_001),
        ("guestCount", True),
        ("clientName", " "),
        ("clientName", "x" * 201),
        ("clientName", "a\x00b"),
        ("clientName", "\ud800"),
        ("clientEmail", "not-an-address"),
        pytest.param("notes", "x" * 10_001, id="notes-too-long"),
        ("totalPrice", "-1"),
        ("spaceId", "00000000-0000-4000-8000-000000000000"),
        ("eventTypeId", "00000000-0000-4000-8000-000000000000"),
        ("status", "confirmed"),
    ],
)
def test_invalid_value_names_its_field_and_writes_nothing(owner, field, value):
    revision = get_revision(owner)
    content = json.dumps(build_booking_body(owner, **{field: value}))

    response = owner.post(
        "/bookings", content=content, headers={"Content-Type": "application/json"}
    )

    assert get_invalid_fields(response) == [field]
    assert get_revision(owner) == revision


def test_guest_count_may_exceed_the_capacity(owner):
    assert post_booking(owner, guestCount=10_000).status_code == 201


def test_repeated_create_returns_the_stored_booking_unchanged(owner):
    booking = create_booking(owner, id=str(uuid4()))

    repeated = create_booking(owner, id=booking["id"], guestCount=31)

    assert repeated == booking
    assert list_june_bookings(owner) == [booking]


def test_id_of_another_users_booking_is_refused(owner, other_owner):
    booking = create_booking(owner)

    assert get_invalid_fields(post_booking(other_owner, id=booking["id"])) == ["id"]


def test_booking_of_another_workspace_is_not_found(owner, other_owner):
    booking = create_booking(owner)

    assert get_error(other_owner.get(f"/bookings/{booking['id']}")) == (404, "not_found")


@pytest.mark.parametrize(("can_book", "expected_status"), [(True, 201), (False, 403)])
def test_staff_need_can_book(database, owner, can_book, expected_status):
    staff = add_member(database, owner, "staff", can_book=can_book)

    assert post_booking(staff).status_code == expected_status
