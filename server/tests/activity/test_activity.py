from tests.support.clients import get_error, read_json
from tests.support.factories import add_member, create_booking


def list_activity(member, **parameters):
    return read_json(member.get("/activity", params=parameters))


def test_entry_names_its_author_and_its_booking(owner, database):
    booking = create_booking(add_member(database, owner, "manager"))
    [history_entry] = read_json(owner.get(f"/bookings/{booking['id']}/history"))

    [entry] = list_activity(owner)

    assert entry == {
        **history_entry,
        **{field: booking[field] for field in ("clientName", "spaceId", "start", "end", "version")},
        "sequenceNumber": entry["sequenceNumber"],
        "memberName": "Manager",
        "isDeleted": False,
        "canUndelete": False,
    }


def test_new_entry_does_not_shift_the_next_page(owner):
    booking_ids = [create_booking(owner, f"{hour}:00", f"{hour}:30")["id"] for hour in (10, 11, 12)]
    first_page = list_activity(owner, limit=2)
    create_booking(owner)

    second_page = list_activity(owner, limit=2, before=first_page[-1]["sequenceNumber"])

    assert [entry["bookingId"] for entry in first_page + second_page] == booking_ids[::-1]


def test_other_workspaces_are_omitted(owner, other_owner):
    create_booking(other_owner)

    assert list_activity(owner) == []


def test_staff_cannot_see_the_activity(owner, database):
    staff = add_member(database, owner, "staff", can_book=True, can_edit_payments=True)

    assert get_error(staff.get("/activity")) == (403, "forbidden")


def delete_booking(member, booking):
    member.delete(
        f"/bookings/{booking['id']}", params={"version": booking["version"]}
    ).raise_for_status()


def undelete_from_entry(member, entry):
    return read_json(
        member.post(f"/bookings/{entry['bookingId']}/undelete", json={"version": entry["version"]})
    )


def test_deletion_entry_has_the_version_that_undelete_needs(owner):
    booking = create_booking(owner)
    delete_booking(owner, booking)

    entry = list_activity(owner)[0]

    assert (entry["action"], entry["isDeleted"], entry["canUndelete"]) == ("deleted", True, True)
    assert undelete_from_entry(owner, entry)["id"] == booking["id"]


def test_only_the_latest_deletion_can_be_undone(owner, clock):
    delete_booking(owner, create_booking(owner))
    clock.advance(minutes=1)
    delete_booking(owner, undelete_from_entry(owner, list_activity(owner)[0]))

    assert [entry["canUndelete"] for entry in list_activity(owner)] == [True, False, False, False]


def test_deletion_older_than_30_days_cannot_be_undone(owner, clock):
    delete_booking(owner, create_booking(owner))

    clock.advance(days=30, seconds=1)

    assert list_activity(owner)[0]["canUndelete"] is False
