import pytest

from tests.support.booking_requests import (
    delete_booking,
    edit_booking,
    get_conflicting_item,
    list_history,
    patch_booking,
    post_action,
    request_deletion,
    run_action,
    run_actions,
)
from tests.support.clients import get_error
from tests.support.factories import (
    add_member,
    create_booking,
    get_changes,
    get_revision,
    list_june_bookings,
)


@pytest.fixture
def deleted(owner):
    return delete_booking(owner, create_booking(owner))


def test_deletion_frees_the_time(owner, deleted):
    replacement = create_booking(owner)

    assert list_june_bookings(owner) == [replacement]


def test_deleted_booking_cannot_be_edited(owner, deleted):
    assert get_error(patch_booking(owner, deleted, guestCount=31)) == (404, "not_found")


def test_deletion_is_listed_in_the_changes(owner):
    revision = get_revision(owner)
    booking = delete_booking(owner, create_booking(owner))

    changes = get_changes(owner, revision)

    assert (changes["bookings"], changes["deletedIds"]) == ([], [booking["id"]])


def test_deletion_with_a_stale_version_is_refused(owner):
    booking = create_booking(owner)
    edit_booking(owner, booking, guestCount=31)

    assert get_error(request_deletion(owner, booking)) == (409, "version_mismatch")


def test_staff_cannot_delete_even_their_own_booking(owner, database):
    staff = add_member(database, owner, "staff", can_book=True, can_edit_payments=True)

    assert get_error(request_deletion(staff, create_booking(staff))) == (403, "forbidden")


def test_undelete_brings_back_status_and_payment(owner):
    booking = run_actions(owner, create_booking(owner), ["confirm", "mark-paid"])
    delete_booking(owner, booking)

    undeleted = run_action(owner, booking, "undelete")

    assert (undeleted["status"], undeleted["paymentStatus"]) == ("confirmed", "paid")


def test_changes_list_an_undeleted_booking_without_its_deletion(owner):
    revision = get_revision(owner)
    undeleted = run_action(owner, delete_booking(owner, create_booking(owner)), "undelete")

    changes = get_changes(owner, revision)

    assert (changes["bookings"], changes["deletedIds"]) == ([undeleted], [])


def test_undeleted_booking_can_be_deleted_again(owner, deleted):
    delete_booking(owner, run_action(owner, deleted, "undelete"))

    assert list_june_bookings(owner) == []


def test_history_records_deletion_and_undeletion(owner, deleted):
    run_action(owner, deleted, "undelete")

    actions = [entry["action"] for entry in list_history(owner, deleted)]

    assert actions == ["undeleted", "deleted", "created"]


def test_undelete_conflicts_with_the_booking_that_took_the_time(owner, deleted):
    replacement = create_booking(owner)

    assert get_conflicting_item(post_action(owner, deleted, "undelete")) == replacement


def test_cancelled_booking_is_undeleted_over_an_active_one(owner):
    deleted = delete_booking(owner, run_action(owner, create_booking(owner), "cancel"))
    create_booking(owner)

    assert run_action(owner, deleted, "undelete")["status"] == "cancelled"


@pytest.mark.parametrize(("extra_seconds", "expected_status"), [(0, 200), (1, 404)])
def test_undelete_works_for_thirty_days(owner, clock, deleted, extra_seconds, expected_status):
    clock.advance(days=30, seconds=extra_seconds)

    assert post_action(owner, deleted, "undelete").status_code == expected_status
