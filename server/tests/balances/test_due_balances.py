import pytest

from tests.support.booking_requests import delete_booking, edit_booking, run_action
from tests.support.clients import read_json
from tests.support.factories import build_instant, create_booking


def list_due_balances(member, before_time="23:00", **params):
    return read_json(
        member.get("/due-balances", params={"before": build_instant(before_time), **params})
    )


def test_lists_bookings_that_start_before_the_instant_latest_first(owner):
    earlier = create_booking(owner, "09:00", "10:00", totalPrice="100")
    later = create_booking(owner, "11:00", "12:00", totalPrice="100")
    create_booking(owner, "14:00", "15:00", totalPrice="100")

    assert list_due_balances(owner, "14:00") == [later, earlier]


def test_limit_keeps_the_latest_bookings(owner):
    create_booking(owner, "09:00", "10:00", totalPrice="100")
    later = create_booking(owner, "11:00", "12:00", totalPrice="100")

    assert list_due_balances(owner, limit=1) == [later]


def test_extras_after_full_payment_are_due(owner):
    paid = run_action(owner, create_booking(owner, totalPrice="100"), "mark-paid", paidAmount="100")
    booking = edit_booking(owner, paid, totalPrice="160")

    assert list_due_balances(owner) == [booking]


@pytest.mark.parametrize(
    ("action", "fields"),
    [("cancel", {}), ("mark-paid", {"paidAmount": "100"}), ("mark-deposit-paid", {})],
    ids=["cancelled", "settled", "amount_not_recorded"],
)
def test_booking_without_a_known_balance_is_omitted(owner, action, fields):
    run_action(owner, create_booking(owner, totalPrice="100"), action, **fields)

    assert list_due_balances(owner) == []


def test_booking_without_a_price_is_omitted(owner):
    create_booking(owner)

    assert list_due_balances(owner) == []


def test_deleted_booking_is_omitted(owner):
    delete_booking(owner, create_booking(owner, totalPrice="100"))

    assert list_due_balances(owner) == []
