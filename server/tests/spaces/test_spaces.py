import pytest

from tests.support.clients import get_error, get_invalid_fields, read_json
from tests.support.factories import (
    build_instant,
    create_booking,
    get_changes,
    get_revision,
    list_june_bookings,
    post_booking,
)


def patch_space(owner, index=0, **changes):
    return owner.patch(f"/spaces/{owner.space_ids[index]}", json=changes)


def count_future_bookings(owner):
    return read_json(owner.get(f"/spaces/{owner.space_ids[0]}/future-booking-count"))["count"]


def test_new_space_comes_last_with_the_next_color(owner):
    owner.post("/spaces", json={"name": "Большой зал", "capacity": 40})

    space = read_json(owner.get("/spaces"))[-1]

    assert (space["name"], space["capacity"], space["color"]) == ("Большой зал", 40, "#C2317A")


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "Ballroom"},
        {"capacity": None},
        {"color": "#112233"},
        {"archived": True},
        {"setupMinutes": 30, "cleanupMinutes": 45},
    ],
)
def test_edit_changes_only_the_given_fields_and_reaches_sync(owner, changes):
    original = read_json(owner.get("/spaces"))[0]
    revision = get_revision(owner)

    patch_space(owner, **changes)

    assert get_changes(owner, revision)["spaces"] == [
        original | changes | {"revision": revision + 1}
    ]


@pytest.mark.parametrize(
    "changes",
    [
        {"name": None},
        {"name": " "},
        {"capacity": 0},
        {"color": "red"},
        {"archived": None},
        {"setupMinutes": -1},
    ],
)
def test_invalid_edit_names_the_field(owner, changes):
    assert get_invalid_fields(patch_space(owner, **changes)) == list(changes)


def test_last_active_space_cannot_be_archived(owner):
    patch_space(owner, 0, archived=True)

    assert get_error(patch_space(owner, 1, archived=True)) == (409, "last_active_space")


def test_archived_space_keeps_its_bookings(owner):
    booking = create_booking(owner)

    patch_space(owner, archived=True).raise_for_status()

    assert list_june_bookings(owner) == [booking]


def test_unarchived_space_accepts_bookings_again(owner):
    patch_space(owner, archived=True).raise_for_status()

    patch_space(owner, archived=False)

    assert post_booking(owner).status_code == 201


def test_future_booking_count_reaches_past_the_snapshot_range(owner):
    create_booking(owner)
    create_booking(
        owner, start=build_instant("14:00", "2035-06-12"), end=build_instant("16:00", "2035-06-12")
    )

    assert count_future_bookings(owner) == 2


def test_future_booking_count_omits_ended_and_cancelled_bookings_and_other_spaces(owner):
    create_booking(
        owner, start=build_instant("14:00", "2027-05-12"), end=build_instant("16:00", "2027-05-12")
    )
    create_booking(owner, spaceId=owner.space_ids[1])
    owner.post(f"/bookings/{create_booking(owner)['id']}/cancel", json={"version": 1})

    assert count_future_bookings(owner) == 0
