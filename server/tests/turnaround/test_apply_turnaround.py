from tests.support.booking_requests import get_last_changes, run_action
from tests.support.clients import get_error, read_json
from tests.support.factories import (
    add_member,
    create_booking,
    get_changes,
    get_revision,
    list_june_bookings,
    post_booking,
)


def set_space_minutes(owner, **minutes):
    read_json(owner.patch(f"/spaces/{owner.space_ids[0]}", json=minutes))


def post_turnaround(member, **body):
    return member.post(f"/spaces/{member.space_ids[0]}/apply-turnaround", json=body)


def apply_minutes(owner, **minutes):
    set_space_minutes(owner, **minutes)
    return read_json(post_turnaround(owner))


def test_applied_minutes_count_in_conflicts(owner):
    create_booking(owner, "14:00", "16:00")

    apply_minutes(owner, cleanupMinutes=30)

    assert post_booking(owner, "16:15", "18:00").status_code == 409


def test_applied_minutes_are_in_the_history(owner):
    booking = create_booking(owner)

    apply_minutes(owner, setupMinutes=15, cleanupMinutes=30)

    assert get_last_changes(owner, booking) == {"setupMinutes": (0, 15), "cleanupMinutes": (0, 30)}


def test_updated_booking_is_synced_with_a_new_version(owner, clock):
    create_booking(owner)
    revision = get_revision(owner)
    clock.advance(hours=1)

    apply_minutes(owner, cleanupMinutes=30)

    [booking] = get_changes(owner, revision)["bookings"]
    assert (booking["version"], booking["updatedAt"]) == (2, "2027-06-01T10:00:00Z")


def test_booking_without_room_keeps_its_minutes_and_is_listed(owner):
    first = create_booking(owner, "14:00", "16:00")
    create_booking(owner, "16:15", "18:00")

    result = apply_minutes(owner, cleanupMinutes=30)

    assert result == {"updatedCount": 1, "conflictingBookings": [first]}
    assert [booking["cleanupMinutes"] for booking in list_june_bookings(owner)] == [0, 30]


def test_earlier_booking_takes_a_gap_that_fits_only_one(owner):
    create_booking(owner, "14:00", "16:00")
    second = create_booking(owner, "16:30", "18:00")

    result = apply_minutes(owner, setupMinutes=30, cleanupMinutes=30)

    assert result == {"updatedCount": 1, "conflictingBookings": [second]}


def test_shorter_setup_makes_room_for_a_longer_cleanup(owner):
    for hour in range(10, 20, 2):
        create_booking(owner, f"{hour}:00", f"{hour + 1}:00", setupMinutes=60)

    result = apply_minutes(owner, setupMinutes=0, cleanupMinutes=60)

    assert result == {"updatedCount": 5, "conflictingBookings": []}


def test_setup_does_not_run_into_a_booking_that_has_ended(owner, clock):
    create_booking(owner, "12:00", "13:30")
    upcoming = create_booking(owner, "14:00", "16:00")
    clock.advance(days=11, hours=4, minutes=45)

    result = apply_minutes(owner, setupMinutes=60)

    assert result == {"updatedCount": 0, "conflictingBookings": [upcoming]}


def test_only_active_future_bookings_of_the_space_with_other_minutes_change(owner):
    create_booking(owner, start="2027-06-01T08:00:00Z", end="2027-06-01T10:00:00Z")
    run_action(owner, create_booking(owner), "cancel")
    create_booking(owner, spaceId=owner.space_ids[1])
    create_booking(owner, cleanupMinutes=30)

    assert apply_minutes(owner, cleanupMinutes=30) == {"updatedCount": 0, "conflictingBookings": []}


def test_dry_run_counts_and_writes_nothing(owner):
    booking = create_booking(owner)
    set_space_minutes(owner, cleanupMinutes=30)
    revision = get_revision(owner)

    preview = read_json(post_turnaround(owner, dryRun=True))

    assert preview["updatedCount"] == 1
    assert (list_june_bookings(owner), get_revision(owner)) == ([booking], revision)


def test_manager_cannot_apply_the_minutes(owner, database):
    assert get_error(post_turnaround(add_member(database, owner, "manager"))) == (403, "forbidden")
