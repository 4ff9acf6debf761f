"""Sets a new booking's status and payments from its record."""

from datetime import datetime
from decimal import Decimal
from typing import TypeVar
from zoneinfo import ZoneInfo

from hallday.bookings.amounts import check_amounts
from hallday.bookings.models import BookingStatus, PaymentStatus
from hallday.bookings.new_booking import NewBooking
from hallday.errors import InvalidFieldError
from hallday.imports.columns import ImportField, index_synonyms, normalize_label
from hallday.imports.conventions import Conventions, read_amount
from hallday.imports.errors import InvalidRowError
from hallday.imports.records import Record
from hallday.imports.row_times import read_instant

ChoiceT = TypeVar("ChoiceT")

STATUS_BY_LABEL: dict[str, BookingStatus] = index_synonyms(
    {
        "pending": "pending, tentative, provisional, unconfirmed, enquiry, inquiry, hold, on hold, "
        "option, requested, needs action",
        "confirmed": "confirmed, booked, definite, approved, completed, done",
        "cancelled": "cancelled, canceled, declined",
    }
)
PAYMENT_STATUS_BY_LABEL: dict[str, PaymentStatus] = index_synonyms(
    {
        "unpaid": "unpaid, not paid, due, outstanding, pending, invoiced, no, false",
        "deposit_paid": "deposit paid, deposit, deposit received, partial, partially paid, "
        "part paid",
        "paid": "paid, fully paid, paid in full, settled, yes, true",
    }
)
FLAG_BY_LABEL = index_synonyms({True: "yes, y, true, paid", False: "no, n, false, unpaid"})


def read_choice(record: Record, field: ImportField, choices: dict[str, ChoiceT]) -> ChoiceT | None:
    if field not in record.cells:
        return None
    choice = choices.get(normalize_label(record.get_text(field)))
    if choice is None:
        raise InvalidRowError("invalid_value", field)
    return choice


def read_status(record: Record) -> BookingStatus:
    return read_choice(record, "status", STATUS_BY_LABEL) or "pending"


def read_payment(
    record: Record, field: ImportField, conventions: Conventions
) -> tuple[bool, Decimal | None]:
    """Return whether money was received, and how much. The cell holds an amount, yes or no."""
    flag = FLAG_BY_LABEL.get(record.get_text(field).lower())
    if flag is not None:
        return flag, None
    amount = read_amount(record, field, conventions)
    return bool(amount), amount


def derive_payment_status(
    booking: NewBooking, has_deposit: bool, has_payment: bool
) -> PaymentStatus:
    paid_amount, total_price = booking.paid_amount, booking.total_price
    covers_price = paid_amount is None or (total_price is not None and paid_amount >= total_price)
    if has_payment and covers_price:
        return "paid"
    return "deposit_paid" if has_deposit or has_payment else "unpaid"


def apply_payments(
    booking: NewBooking, record: Record, conventions: Conventions, zone: ZoneInfo, now: datetime
) -> None:
    """Leave `booking` as the payment actions would have, so that each of them can be undone."""
    has_deposit, booking.deposit_amount = read_payment(record, "depositAmount", conventions)
    has_payment, booking.paid_amount = read_payment(record, "paidAmount", conventions)
    deposit_paid_at = read_instant(record, "depositPaidAt", conventions, zone)
    has_deposit = has_deposit or deposit_paid_at is not None
    stated_status = read_choice(record, "paymentStatus", PAYMENT_STATUS_BY_LABEL)
    status = stated_status or derive_payment_status(booking, has_deposit, has_payment)
    booking.payment_status = status

    if status == "unpaid":
        if has_deposit or has_payment:
            raise InvalidRowError("inconsistent_payment", "paymentStatus")
        booking.deposit_amount = booking.paid_amount = None
        return
    if has_deposit or status == "deposit_paid":
        booking.deposit_paid_at = deposit_paid_at or now
    else:
        booking.deposit_amount = None
    if status == "paid":
        booking.previous_paid_amount = booking.deposit_amount
    elif booking.paid_amount is None:
        booking.paid_amount = booking.deposit_amount
    try:
        check_amounts(booking)
    except InvalidFieldError:
        raise InvalidRowError("inconsistent_payment", "paidAmount") from None
