"""Rules that keep `deposit_amount` and `paid_amount` consistent with the payment status."""

from hallday.bookings.changes import BookingValues
from hallday.bookings.models import Booking
from hallday.bookings.new_booking import NewBooking
from hallday.errors import InvalidFieldError


def derive_amounts(booking: Booking, values: BookingValues) -> BookingValues:
    """Return `values` and the amounts that a corrected deposit changes with it.

    The money received before the final payment follows the deposit, unless it held more than
    the old deposit and still covers the new one.
    """
    if "deposit_amount" not in values:
        return values
    deposit_amount = values["deposit_amount"]
    name = "previous_paid_amount" if booking.payment_status == "paid" else "paid_amount"
    received_amount = getattr(booking, name)
    is_below_deposit = received_amount is not None and received_amount < (deposit_amount or 0)
    if received_amount == booking.deposit_amount or is_below_deposit:
        return {name: deposit_amount, **values}
    return values


def check_amounts(booking: Booking | NewBooking) -> None:
    if booking.deposit_amount is not None and booking.deposit_paid_at is None:
        raise InvalidFieldError(
            "depositAmount", "depositAmount requires a deposit recorded by mark-deposit-paid"
        )
    if booking.paid_amount is not None and booking.payment_status == "unpaid":
        raise InvalidFieldError(
            "paidAmount", "paidAmount requires a payment recorded by mark-deposit-paid or mark-paid"
        )
    if booking.paid_amount is not None and booking.paid_amount < (booking.deposit_amount or 0):
        raise InvalidFieldError(
            "paidAmount",
            f"paidAmount ({booking.paid_amount}) includes the deposit, "
            f"so it must be at least depositAmount ({booking.deposit_amount})",
        )
