import pytest

from tests.support.booking_requests import (
    edit_booking,
    get_conflicting_item,
    get_last_changes,
    list_history,
    patch_booking,
    reload_booking,
    run_action,
)
from tests.support.clients import get_error, get_invalid_fields
from tests.support.factories import (
    add_member,
    build_instant,
    create_booking,
    get_changes,
    get_revision,
)


def archive_space(database, space_id):
    database.execute("UPDATE space SET archived = true WHERE id = %s", [space_id])


def test_booking_moves_over_its_own_time_and_version_rises_by_one(owner):
    booking = create_booking(owner, "14:00", "16:00")

    moved = edit_booking(owner, booking, start=build_instant("15:00"), end=build_instant("17:00"))

    assert (moved["start"], moved["version"]) == (build_instant("15:00"), 2)


def test_history_lists_old_and_new_values_of_the_changed_fields_only(owner):
    booking = create_booking(owner, clientPhone="+447700900123")

    edit_booking(
        owner,
        booking,
        start="2027-06-12T16:00:00+01:00",
        spaceId=owner.space_ids[1],
        guestCount=40,
        clientPhone=None,
        totalPrice="200.5",
        clientName=booking["clientName"],
    )

    assert get_last_changes(owner, booking) == {
        "start": (build_instant("14:00"), build_instant("15:00")),
        "spaceId": tuple(owner.space_ids),
        "guestCount": (30, 40),
        "clientPhone": ("+447700900123", None),
        "totalPrice": (None, "200.50"),
    }


def test_edit_that_changes_nothing_keeps_version_and_history(owner):
    booking = create_booking(owner)

    assert edit_booking(owner, booking, start=booking["start"], notes="") == booking
    assert len(list_history(owner, booking)) == 1


def test_edit_is_listed_in_the_changes(owner):
    booking = create_booking(owner)
    revision = get_revision(owner)

    edited = edit_booking(owner, booking, notes="Nut-free")

    assert get_changes(owner, revision)["bookings"] == [edited]


def test_stale_version_is_refused(owner):
    booking = create_booking(owner)
    edit_booking(owner, booking, guestCount=31)

    response = patch_booking(owner, booking, guestCount=32)

    assert get_error(response) == (409, "version_mismatch")
    assert response.json()["message"] == "This booking changed; reload"


@pytest.mark.parametrize("fields", [{"end": build_instant("16:15")}, {"cleanupMinutes": 1}])
def test_edit_into_another_booking_conflicts_and_saves_nothing(owner, fields):
    booking = create_booking(owner, "14:00", "16:00")
    following = create_booking(owner, "16:00", "18:00")

    response = patch_booking(owner, booking, **fields)

    assert get_conflicting_item(response) == following
    assert reload_booking(owner, booking) == booking


def test_move_to_an_occupied_space_conflicts(owner):
    booking = create_booking(owner)
    occupant = create_booking(owner, spaceId=owner.space_ids[1])

    response = patch_booking(owner, booking, spaceId=owner.space_ids[1])

    assert get_conflicting_item(response) == occupant


def test_cancelled_booking_may_move_over_an_active_one(owner):
    cancelled = run_action(owner, create_booking(owner, "10:00", "12:00"), "cancel")
    create_booking(owner, "14:00", "16:00")

    assert patch_booking(owner, cancelled, end=build_instant("15:00")).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("end", build_instant("14:00")),
        ("end", build_instant("14:15", "2027-07-13")),
        ("start", build_instant("14:10")),
        ("start", build_instant("14:00", "1999-12-31")),
        ("start", None),
        ("spaceId", None),
        ("clientName", None),
        ("clientName", "x" * 201),
        ("guestCount", 0),
        ("cleanupMinutes", -1),
        pytest.param("notes", "x" * 10_001, id="notes-too-long"),
        ("eventTypeId", "00000000-0000-4000-8000-000000000000"),
        ("status", "confirmed"),
        ("version", None),
    ],
)
def test_invalid_edit_names_its_field_and_saves_nothing(owner, field, value):
    booking = create_booking(owner)

    response = patch_booking(owner, booking, **{field: value})

    assert get_invalid_fields(response) == [field]
    assert reload_booking(owner, booking) == booking


def test_move_to_a_space_of_another_workspace_is_refused(owner, other_owner):
    response = patch_booking(owner, create_booking(owner), spaceId=other_owner.space_ids[0])

    assert get_invalid_fields(response) == ["spaceId"]


def test_booking_in_an_archived_space_stays_editable(owner, database):
    booking = create_booking(owner)
    archive_space(database, booking["spaceId"])

    edited = edit_booking(owner, booking, spaceId=booking["spaceId"], end=build_instant("17:00"))

    assert edited["end"] == build_instant("17:00")


def test_move_into_an_archived_space_is_refused(owner, database):
    booking = create_booking(owner)
    archive_space(database, owner.space_ids[1])

    response = patch_booking(owner, booking, spaceId=owner.space_ids[1])

    assert get_invalid_fields(response) == ["spaceId"]


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"guestCount": 31}, 200),
        ({"guestCount": 31, "totalPrice": None}, 200),
        ({"totalPrice": "100"}, 403),
    ],
)
def test_staff_who_can_book_change_all_but_money_on_their_booking(
    owner, database, fields, expected_status
):
    staff = add_member(database, owner, "staff", can_book=True)

    assert patch_booking(staff, create_booking(staff), **fields).status_code == expected_status


@pytest.mark.parametrize("fields", [{}, {"guestCount": 31}])
def test_staff_who_can_book_cannot_edit_a_teammates_booking(owner, database, fields):
    staff = add_member(database, owner, "staff", can_book=True)

    assert get_error(patch_booking(staff, create_booking(owner), **fields)) == (403, "forbidden")


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [({"totalPrice": "100"}, 200), ({"totalPrice": "100", "guestCount": 31}, 403)],
)
def test_staff_who_can_edit_payments_change_only_money(owner, database, fields, expected_status):
    staff = add_member(database, owner, "staff", can_edit_payments=True)

    assert patch_booking(staff, create_booking(owner), **fields).status_code == expected_status
