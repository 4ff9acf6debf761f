import pytest

from tests.support.booking_requests import (
    edit_booking,
    get_last_changes,
    list_history,
    patch_booking,
    post_action,
    reload_booking,
    run_action,
)
from tests.support.clients import get_error, get_invalid_fields
from tests.support.factories import add_member, create_booking


@pytest.fixture
def unpaid(owner):
    return create_booking(owner, totalPrice="1000")


@pytest.fixture
def with_deposit(owner, unpaid):
    return run_action(owner, unpaid, "mark-deposit-paid", depositAmount="200")


def get_payment(booking):
    return booking["paymentStatus"], booking["depositAmount"], booking["paidAmount"]


def test_deposit_records_its_amount_and_time(with_deposit):
    assert get_payment(with_deposit) == ("deposit_paid", "200.00", "200.00")
    assert with_deposit["depositPaidAt"] == "2027-06-01T09:00:00Z"


def test_deposit_amount_is_in_the_history(owner, with_deposit):
    assert get_last_changes(owner, with_deposit) == {
        "paymentStatus": ("unpaid", "deposit_paid"),
        "depositAmount": (None, "200.00"),
        "paidAmount": (None, "200.00"),
    }


@pytest.mark.parametrize(("amount", "expected"), [(None, None), ("0", "0.00"), (200.5, "200.50")])
def test_deposit_amount_is_stored_as_given(owner, unpaid, amount, expected):
    booking = run_action(owner, unpaid, "mark-deposit-paid", depositAmount=amount)

    assert get_payment(booking) == ("deposit_paid", expected, expected)


@pytest.mark.parametrize("amount", ["-1", "NaN", "0.0001", "1000000000000"])
def test_invalid_deposit_amount_is_refused(owner, unpaid, amount):
    response = post_action(owner, unpaid, "mark-deposit-paid", depositAmount=amount)

    assert get_invalid_fields(response) == ["depositAmount"]


def test_deposit_alone_leaves_the_booking_pending(with_deposit):
    assert with_deposit["status"] == "pending"


def test_also_confirm_records_both_actions_in_one_version(owner, unpaid):
    booking = run_action(owner, unpaid, "mark-deposit-paid", alsoConfirm=True)

    actions = [entry["action"] for entry in list_history(owner, booking)]
    assert (booking["status"], booking["version"]) == ("confirmed", 2)
    assert actions == ["confirmed", "deposit_paid", "created"]


def test_also_confirm_without_the_permission_records_no_deposit(owner, database, unpaid):
    staff = add_member(database, owner, "staff", can_edit_payments=True)

    response = post_action(staff, unpaid, "mark-deposit-paid", alsoConfirm=True)

    assert get_error(response) == (403, "forbidden")
    assert reload_booking(owner, unpaid) == unpaid


def test_full_payment_without_an_amount_guesses_none(owner, with_deposit):
    assert get_payment(run_action(owner, with_deposit, "mark-paid")) == ("paid", "200.00", None)


def test_full_payment_below_the_deposit_is_refused(owner, with_deposit):
    response = post_action(owner, with_deposit, "mark-paid", paidAmount="199.99")

    assert get_invalid_fields(response) == ["paidAmount"]


def test_undo_of_a_payment_at_once_invents_no_deposit(owner, unpaid):
    paid = run_action(owner, unpaid, "mark-paid", paidAmount="1000")

    assert get_payment(run_action(owner, paid, "undo-payment")) == ("unpaid", None, None)


def test_undo_of_a_deposit_clears_its_amount_and_time(owner, with_deposit):
    booking = run_action(owner, with_deposit, "undo-payment")

    assert get_payment(booking) == ("unpaid", None, None)
    assert booking["depositPaidAt"] is None


@pytest.mark.parametrize("final_amount", [None, "500", "1000"])
def test_undo_of_the_full_payment_brings_back_an_instalment(owner, with_deposit, final_amount):
    with_instalment = edit_booking(owner, with_deposit, paidAmount="500")
    paid = run_action(owner, with_instalment, "mark-paid", paidAmount=final_amount)

    booking = run_action(owner, paid, "undo-payment")

    assert get_payment(booking) == ("deposit_paid", "200.00", "500.00")


def test_higher_price_after_full_payment_leaves_the_paid_amount(owner, unpaid):
    paid = run_action(owner, unpaid, "mark-paid", paidAmount="1000")

    assert get_payment(edit_booking(owner, paid, totalPrice="1200")) == ("paid", None, "1000.00")


@pytest.mark.parametrize("amount", ["20.00", "250.00", None])
def test_paid_amount_follows_a_corrected_deposit(owner, with_deposit, amount):
    booking = edit_booking(owner, with_deposit, depositAmount=amount)

    assert get_payment(booking) == ("deposit_paid", amount, amount)


def test_corrected_deposit_leaves_a_paid_amount_that_holds_more(owner, with_deposit):
    with_instalment = edit_booking(owner, with_deposit, paidAmount="500")

    booking = edit_booking(owner, with_instalment, depositAmount="250")

    assert get_payment(booking) == ("deposit_paid", "250.00", "500.00")


def test_undo_keeps_a_deposit_corrected_after_the_full_payment(owner, with_deposit):
    paid = run_action(owner, with_deposit, "mark-paid", paidAmount="1000")
    corrected = edit_booking(owner, paid, depositAmount="250")

    booking = run_action(owner, corrected, "undo-payment")

    assert get_payment(booking) == ("deposit_paid", "250.00", "250.00")


@pytest.mark.parametrize("field", ["depositAmount", "paidAmount"])
def test_amount_on_an_unpaid_booking_is_refused(owner, unpaid, field):
    assert get_invalid_fields(patch_booking(owner, unpaid, **{field: "100"})) == [field]


def test_cancellation_keeps_the_money_received(owner, with_deposit):
    assert get_payment(run_action(owner, with_deposit, "cancel")) == get_payment(with_deposit)
