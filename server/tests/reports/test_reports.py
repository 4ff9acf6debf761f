import pytest

from tests.support.clients import get_error, read_json
from tests.support.factories import JUNE, add_member, create_booking, create_workspace, sign_in

YEAR = {"from": "2027-01-01T00:00:00Z", "to": "2028-01-01T00:00:00Z"}


def get_report(member, time_range=JUNE):
    return read_json(member.get("/reports", params=time_range))


def set_payments(database, payment_status, paid_amount):
    database.execute(
        "UPDATE booking SET payment_status = %s, paid_amount = %s", [payment_status, paid_amount]
    )


def test_row_totals_the_bookings_of_one_month_and_space(owner, database):
    create_booking(owner, "10:00", "11:15", guestCount=20, totalPrice="100.10", cleanupMinutes=30)
    create_booking(owner, "14:00", "16:00", guestCount=30, totalPrice="200.20")
    set_payments(database, "deposit_paid", "50.00")

    assert get_report(owner) == [
        {
            "month": "2027-06",
            "spaceId": owner.space_ids[0],
            "bookingCount": 2,
            "bookedMinutes": 195,
            "guestCount": 50,
            "receivedAmount": "100.00",
            "dueAmount": "200.30",
            "cancelledCount": 0,
            "cancelledReceivedAmount": "0.00",
            "unrecordedPaymentCount": 0,
        }
    ]


def test_each_space_has_its_own_row(owner):
    for space_id in reversed(owner.space_ids):
        create_booking(owner, spaceId=space_id)

    assert [row["spaceId"] for row in get_report(owner)] == owner.space_ids


@pytest.mark.parametrize(
    ("total_price", "payment_status", "paid_amount", "expected"),
    [
        ("500", "unpaid", None, ("0.00", "500.00", 0)),
        ("500", "deposit_paid", "200.125", ("200.125", "299.875", 0)),
        ("500", "deposit_paid", None, ("0.00", "0.00", 1)),
        ("500", "paid", None, ("0.00", "0.00", 1)),
        ("500", "paid", "450", ("450.00", "50.00", 0)),
        ("500", "paid", "600", ("600.00", "0.00", 0)),
        (None, "deposit_paid", "200", ("200.00", "0.00", 0)),
    ],
)
def test_money_received_and_due(
    owner, database, total_price, payment_status, paid_amount, expected
):
    create_booking(owner, totalPrice=total_price)
    set_payments(database, payment_status, paid_amount)

    [row] = get_report(owner)

    assert (row["receivedAmount"], row["dueAmount"], row["unrecordedPaymentCount"]) == expected


def test_cancelled_booking_is_totalled_apart_and_owes_nothing(owner, database):
    create_booking(owner, totalPrice="500")
    set_payments(database, "deposit_paid", "200")
    database.execute("UPDATE booking SET status = 'cancelled'")

    [row] = get_report(owner)

    assert (row["cancelledCount"], row["cancelledReceivedAmount"]) == (1, "200.00")
    assert (row["bookingCount"], row["bookedMinutes"], row["guestCount"]) == (0, 0, 0)
    assert (row["receivedAmount"], row["dueAmount"]) == ("0.00", "0.00")


def test_month_is_that_of_the_start_in_the_workspace_zone(client):
    owner = create_workspace(sign_in(client), timeZone="Europe/Kyiv")
    create_booking(owner, start="2027-06-30T21:00:00Z", end="2027-06-30T23:00:00Z")
    create_booking(owner, start="2027-11-30T21:45:00Z", end="2027-12-01T03:00:00Z")

    assert [row["month"] for row in get_report(owner, YEAR)] == ["2027-07", "2027-11"]


def test_booking_that_starts_outside_the_range_is_omitted(owner):
    create_booking(owner, start="2027-05-31T22:00:00Z", end="2027-06-01T02:00:00Z")
    create_booking(owner, start="2027-07-01T00:00:00Z", end="2027-07-01T02:00:00Z")

    assert get_report(owner) == []


def test_deleted_booking_is_omitted(owner, database):
    create_booking(owner)
    database.execute("UPDATE booking SET deleted_at = now()")

    assert get_report(owner) == []


def test_other_workspaces_are_omitted(owner, other_owner):
    create_booking(other_owner)

    assert get_report(owner) == []


def test_staff_cannot_see_reports(owner, database):
    staff = add_member(database, owner, "staff", can_book=True, can_edit_payments=True)

    assert get_error(staff.get("/reports", params=JUNE)) == (403, "forbidden")
