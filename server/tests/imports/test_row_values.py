import pytest

from tests.support.clients import read_json
from tests.support.factories import list_june_bookings
from tests.support.imports import (
    build_csv,
    get_reason,
    list_booking_values,
    preview_import,
    preview_row,
    run_import,
)


@pytest.mark.parametrize(
    ("column", "value", "expected_code", "expected_field"),
    [
        ("client", "", "missing_value", "clientName"),
        ("date", "", "missing_value", "date"),
        ("end", "", "missing_value", "end"),
        ("space", "", "missing_value", "space"),
        ("space", "Loft", "unknown_space", "space"),
        ("date", "31.02.2027", "invalid_value", "date"),
        ("date", "13 June", "invalid_value", "date"),
        ("date", "9999-12-31", "value_out_of_range", "date"),
        ("start", "25:00", "invalid_value", "start"),
        ("start", "evening", "invalid_value", "start"),
        ("end", "13:00", "end_not_after_start", "end"),
        ("end", "14:00", "end_not_after_start", "end"),
        ("end", "2027-08-01 10:00", "duration_too_long", "end"),
        ("time zone", "../etc", "invalid_value", "timeZone"),
        ("guests", "0", "value_out_of_range", "guestCount"),
        ("guests", "10001", "value_out_of_range", "guestCount"),
        ("guests", "20-30", "invalid_value", "guestCount"),
        ("guests", "2.5", "invalid_value", "guestCount"),
        ("guests", "1.000", "ambiguous_number", "guestCount"),
        ("price", "1.234", "ambiguous_number", "totalPrice"),
        ("price", "1,234", "ambiguous_number", "totalPrice"),
        ("price", "-5", "value_out_of_range", "totalPrice"),
        ("email", "anna at home", "invalid_value", "clientEmail"),
        ("phone", "1" * 51, "value_too_long", "clientPhone"),
        ("status", "green", "invalid_value", "status"),
    ],
)
def test_invalid_row_names_its_field_and_value(owner, column, value, expected_code, expected_field):
    row = preview_row(owner, **{column: value})

    assert row["status"] == "invalid"
    assert get_reason(row) == (expected_code, expected_field, value or None)


def test_missing_guest_count_is_set_to_one(owner):
    row = preview_row(owner, guests="TBC")

    assert (row["booking"]["guestCount"], row["adjustments"]) == (1, ["guest_count_defaulted"])


@pytest.mark.parametrize("guests", ["1200", "1,200", "1.200", "1200.0", "1200 pax", "１２００"])
def test_guest_count_forms_give_the_same_count(owner, guests):
    assert preview_row(owner, guests=guests)["booking"]["guestCount"] == 1200


@pytest.mark.parametrize(
    "price", ["1234.5", "1234,50", "£1,234.50", "1.234,50 €", "1\u00a0234,50", "CHF 1'234.50"]
)
def test_amount_forms_give_the_same_price(owner, price):
    assert preview_row(owner, price=price)["booking"]["totalPrice"] == "1234.50"


def test_another_amount_decides_the_decimal_separator_of_the_file(owner):
    result = preview_import(owner, build_csv({"price": "1.234"}, {"price": "99,50"}))

    assert list_booking_values(result, "totalPrice") == ["1234.00", "99.50"]


@pytest.mark.parametrize(("separator", "expected_price"), [(",", "1234.00"), (".", "1.234")])
def test_decimal_separator_resolves_an_ambiguous_amount(owner, separator, expected_price):
    result = preview_import(owner, build_csv({"price": "1.234"}), decimalSeparator=separator)

    assert list_booking_values(result, "totalPrice") == [expected_price]


@pytest.mark.parametrize(
    ("cells", "expected_payment"),
    [
        ({"deposit": "0", "paid": "0"}, ["unpaid", None, None]),
        ({"deposit": "200"}, ["deposit_paid", "200.00", "200.00"]),
        ({"deposit paid": "Yes", "paid": "No"}, ["deposit_paid", None, None]),
        ({"price": "900", "paid": "300"}, ["deposit_paid", None, "300.00"]),
        ({"price": "900", "deposit": "200", "paid": "900"}, ["paid", "200.00", "900.00"]),
        ({"payment status": "Paid in full"}, ["paid", None, None]),
    ],
)
def test_payment_columns_set_the_status_and_amounts(owner, cells, expected_payment):
    run_import(owner, build_csv(cells))

    [booking] = list_june_bookings(owner)

    fields = ("paymentStatus", "depositAmount", "paidAmount")
    assert [booking[field] for field in fields] == expected_payment


@pytest.mark.parametrize(
    "cells", [{"payment status": "unpaid", "paid": "50"}, {"deposit": "200", "paid": "50"}]
)
def test_contradictory_payment_columns_are_invalid(owner, cells):
    assert preview_row(owner, **cells)["reason"]["code"] == "inconsistent_payment"


def test_undo_of_an_imported_full_payment_returns_to_the_deposit(owner):
    run_import(owner, build_csv({"price": "900", "deposit": "200", "paid": "900"}))
    path = f"/bookings/{list_june_bookings(owner)[0]['id']}/undo-payment"

    booking = read_json(owner.post(path, json={"version": 1}))

    assert (booking["paymentStatus"], booking["paidAmount"]) == ("deposit_paid", "200.00")
